import {MatrixError} from '@chancery/protocol/errors';
import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {isRoomVerificationRequest} from '@chancery/protocol/verification';

import {ENCRYPTION_TUPLE} from './room_state.ts';

import type {EventDraft} from './protocol/pdu.ts';
import type {RoomView} from './store/room_draft.ts';

/** Reactions are absent because Matrix clients send them unencrypted. */
const MESSAGE_TYPES = new Set([EventType.Message, 'm.sticker', 'm.poll.start', 'org.matrix.msc3381.poll.start']);

export function isRoomEncrypted(room: RoomView, stateId = room.currentStateId): boolean {
    return room.states.getEntry(stateId, ENCRYPTION_TUPLE) !== undefined;
}

/** Applies to local users only: refusing such an event from another server would split the room. */
export function assertEncryptionPolicy(room: RoomView, {type, content}: EventDraft): void {
    // Verification events are not encrypted, because the two devices may not share room keys yet.
    if (MESSAGE_TYPES.has(type) && !isRoomVerificationRequest({type, content}) && isRoomEncrypted(room)) {
        throw new MatrixError(403, 'M_FORBIDDEN', 'The room is encrypted, so it does not accept unencrypted messages');
    }
    if (type === EventType.Encryption && content.algorithm !== MEGOLM_ALGORITHM) {
        throw new MatrixError(403, 'M_FORBIDDEN', `Encryption cannot be turned off: content.algorithm must be ${MEGOLM_ALGORITHM}`);
    }
}
