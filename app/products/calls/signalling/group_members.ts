import {z} from 'zod';

import {CALL_TIMEOUTS} from '@calls/timeouts';
import {callIdSchema} from '@chancery/protocol/ring_hint';

import type {CallAddress} from '@calls/types';
import type {JsonObject} from '@chancery/protocol/events';
import type {Person} from '@typings/timeline';

/** A later expiry would let a device that has vanished hold its slot indefinitely. */
const MAX_REMAINING_LIFETIME_MS = 2 * CALL_TIMEOUTS.membershipMs;

/** Times are in the server's clock. Content without `device` means that the user has left the call. */
const memberContentSchema = z.object({
    call_id: callIdSchema,
    device: z.object({device_id: z.string().min(1), party_id: callIdSchema, joined_ts: z.int(), expires_ts: z.int()}).optional(),
});

export type MemberContent = z.infer<typeof memberContentSchema>;

export type CallMember = CallAddress & {
    person: Person;
    deviceId: string;
    partyId: string;
    joinedTs: number;
    expiresTs: number;
};

export function parseCallMember(roomId: string, person: Person, content: JsonObject): CallMember | undefined {
    const {data} = memberContentSchema.safeParse(content);
    if (!data?.device) {
        return undefined;
    }
    const {device_id: deviceId, party_id: partyId, joined_ts: joinedTs, expires_ts: expiresTs} = data.device;
    return {roomId, person, callId: data.call_id, deviceId, partyId, joinedTs, expiresTs};
}

/** Returns the unexpired members in joining order, which is the same on every device. */
export function listActiveMembers(members: CallMember[], serverTs: number): CallMember[] {
    return members.
        filter(({expiresTs}) => expiresTs > serverTs && expiresTs <= serverTs + MAX_REMAINING_LIFETIME_MS).
        sort((first, second) => first.joinedTs - second.joinedTs || (first.person.userId < second.person.userId ? -1 : 1));
}
