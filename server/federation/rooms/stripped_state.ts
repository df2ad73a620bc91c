import {z} from 'zod';

import {encodeCanonicalJson} from '#rooms/protocol/canonical_json';
import {EventType, isJsonObject, type JsonObject, type StrippedStateEvent} from '@chancery/protocol/events';
import {isUserId, isWithinIdentifierLimit} from '@chancery/protocol/identifiers';
import {MAX_EVENT_BYTES} from '@chancery/protocol/limits';

export const MAX_STRIPPED_STATE_EVENTS = 16;

function isWithinEventLimits(event: object): boolean {
    try {
        return Buffer.byteLength(encodeCanonicalJson(event)) <= MAX_EVENT_BYTES;
    } catch {
        return false;
    }
}

const strippedEventSchema = z.object({
    type: z.string().refine(isWithinIdentifierLimit),
    state_key: z.string().refine(isWithinIdentifierLimit),
    sender: z.string().refine(isUserId),
    content: z.custom<JsonObject>(isJsonObject),
}).refine(isWithinEventLimits);

/**
 * Returns the well-formed entries of the room preview that a peer supplies with an invite or a knock. The preview is only
 * the peer's claim. An entry for the membership of `userId` is left out, because the signed event is the source for that.
 */
export function parseStrippedState(values: unknown[], userId: string): StrippedStateEvent[] {
    return values.
        slice(0, MAX_STRIPPED_STATE_EVENTS).
        flatMap((value) => strippedEventSchema.safeParse(value).data ?? []).
        filter((event) => event.type !== EventType.Member || event.state_key !== userId);
}
