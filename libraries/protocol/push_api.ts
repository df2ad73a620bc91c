import * as z from 'zod';

import {CallEventType} from './calls.ts';

import type {PushEvent} from './push_evaluator.ts';
import type {RING_HINT_KEY, RingHint} from './ring_hint.ts';

export const PUSH_GATEWAY_PATH = '/_matrix/push/v1/notify';
export const MAX_PUSHERS_PER_USER = 50;

const MAX_PUSHER_DATA_LENGTH = 4_096;

const printableTextSchema = z.string().regex(/^\P{Cc}+$/u, 'must not be empty or contain control characters');
const labelSchema = z.string().max(255);
const pusherKeySchema = z.object({app_id: printableTextSchema.max(64), pushkey: printableTextSchema.max(512)});

const gatewayUrlSchema = z.
    url({protocol: /^https?$/, abort: true}).
    refine((url) => new URL(url).pathname === PUSH_GATEWAY_PATH, `must have the path ${PUSH_GATEWAY_PATH}`);

const pusherSchema = pusherKeySchema.extend({
    kind: z.literal('http'),
    app_display_name: labelSchema,
    device_display_name: labelSchema,
    lang: labelSchema,
    profile_tag: labelSchema.optional(),
    data: z.
        looseObject({url: gatewayUrlSchema}).
        refine((data) => JSON.stringify(data).length <= MAX_PUSHER_DATA_LENGTH, `must not exceed ${MAX_PUSHER_DATA_LENGTH} characters`),
});

/** Body of `POST /pushers/set`. A `kind` of null deletes the pusher. */
export const setPusherBodySchema = z.discriminatedUnion('kind', [
    pusherSchema.extend({append: z.boolean().optional()}),
    pusherKeySchema.extend({kind: z.null()}),
]);

export type PusherKey = z.infer<typeof pusherKeySchema>;
export type Pusher = z.infer<typeof pusherSchema>;

/** What a gateway learns and passes to the device. Without `event_id`, only the count has changed. */
export type PushPayload = {
    room_id?: string;
    event_id?: string;

    /** `unread` counts rooms, as the app's badge does. */
    counts?: {unread: number};
    [RING_HINT_KEY]?: RingHint;
};

/** Returns the event that stands for a ring in push rules. It mentions the callee, so only a muted room silences it. */
export function buildRingEvent(roomId: string, callerId: string, calleeId: string): PushEvent {
    return {type: CallEventType.Invite, room_id: roomId, sender: callerId, content: {'m.mentions': {user_ids: [calleeId]}}};
}
