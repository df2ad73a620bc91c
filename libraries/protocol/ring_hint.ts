// A suspended phone cannot decrypt, and neither can a pusher. So every encrypted call event carries this hint in clear,
// beside its ciphertext. The hint is not authenticated: it starts and stops ringing, and never affects a connected call.

import * as z from 'zod';

import type {JsonObject} from './events.ts';

/** The key of the hint in the content of an `m.room.encrypted` event. */
export const RING_HINT_KEY = 'app.chancery.ring';

/** The time after its `origin_server_ts` at which an invite stops ringing. */
export const RING_LIFETIME_MS = 90_000;

/** Matrix's opaque identifier grammar, which call and party IDs follow. */
export const callIdSchema = z.string().regex(/^[\w.~-]{1,255}$/);

const ringHintSchema = z.object({
    call_id: callIdSchema,

    /** `start`: an invite. `stop`: an answer, reject or hangup. `none`: other signalling, which notifies nobody. */
    action: z.enum(['start', 'stop', 'none']),
});

export type RingHint = z.infer<typeof ringHintSchema>;

export function parseRingHint(encryptedContent: JsonObject): RingHint | undefined {
    return RING_HINT_KEY in encryptedContent ? ringHintSchema.safeParse(encryptedContent[RING_HINT_KEY]).data : undefined;
}
