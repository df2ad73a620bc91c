import {z} from 'zod';

import {MatrixError} from '@chancery/protocol/errors';
import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {userIdSchema} from '@chancery/protocol/room_api';
import {VERIFICATION_REQUEST_TYPE} from '@chancery/protocol/verification';

import {ENCRYPTION_TUPLE} from './room_state.ts';

import type {EventDraft} from './protocol/pdu.ts';
import type {RoomView} from './store/room_draft.ts';

/** Reactions are absent because Matrix clients send them unencrypted. */
const MESSAGE_TYPES = new Set([EventType.Message, 'm.sticker', 'm.poll.start', 'org.matrix.msc3381.poll.start']);

/** The crypto engine that Chancery shares with matrix-js-sdk writes this text after the sender's user ID. */
const VERIFICATION_BODY_SUFFIX = ' is requesting to verify your key, but your client does not support in-chat key verification. ' +
    'You will need to use legacy key verification to verify keys.';

const verificationRequestSchema = z.strictObject({
    msgtype: z.literal(VERIFICATION_REQUEST_TYPE),
    body: z.string(),
    from_device: z.string(),
    methods: z.array(z.string()),
    to: userIdSchema,
});

/** matrix-js-sdk sends this message unencrypted. With the fixed `body` and no other field, it has no text for a client to display. */
function isStandardVerificationRequest({type, sender, content}: EventDraft): boolean {
    return type === EventType.Message && verificationRequestSchema.safeParse(content).data?.body === sender + VERIFICATION_BODY_SUFFIX;
}

export function isRoomEncrypted(room: RoomView, stateId = room.currentStateId): boolean {
    return room.states.getEntry(stateId, ENCRYPTION_TUPLE) !== undefined;
}

/** Applies to local users only: refusing such an event from another server would split the room. */
export function assertEncryptionPolicy(room: RoomView, draft: EventDraft): void {
    const {type, content} = draft;
    if (MESSAGE_TYPES.has(type) && isRoomEncrypted(room) && !isStandardVerificationRequest(draft)) {
        throw new MatrixError(403, 'M_FORBIDDEN', 'The room is encrypted, so it does not accept unencrypted messages');
    }
    if (type === EventType.Encryption && content.algorithm !== MEGOLM_ALGORITHM) {
        throw new MatrixError(403, 'M_FORBIDDEN', `Encryption cannot be turned off: content.algorithm must be ${MEGOLM_ALGORITHM}`);
    }
}
