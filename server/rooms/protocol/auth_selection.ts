import {EventType, isJsonObject, type JsonObject} from '@chancery/protocol/events';

import {CREATE_TUPLE, JOIN_RULES_TUPLE, POWER_LEVELS_TUPLE, toMemberTuple, toStateTuple, type EventDraft} from './pdu.ts';

import type {RoomVersion} from './room_versions.ts';

/** Returns `content.third_party_invite.signed` of a member event. */
export function getThirdPartyProof(content: JsonObject): JsonObject | undefined {
    const invite = content.third_party_invite;
    return isJsonObject(invite) && isJsonObject(invite.signed) ? invite.signed : undefined;
}

/** Returns the user whose server vouches for a join to a restricted room. That server must sign the event too. */
export function getJoinAuthoriser({type, content}: EventDraft, version: RoomVersion): string | undefined {
    const authoriser = content.join_authorised_via_users_server;
    const isJoin = type === EventType.Member && content.membership === 'join';
    return version.hasRestrictedJoins && isJoin && typeof authoriser === 'string' ? authoriser : undefined;
}

function selectMembershipTuples(event: EventDraft, targetUserId: string, version: RoomVersion): string[] {
    const {membership} = event.content;
    const tuples = [toMemberTuple(targetUserId)];
    if (membership === 'join' || membership === 'invite' || membership === 'knock') {
        tuples.push(JOIN_RULES_TUPLE);
    }

    const token = getThirdPartyProof(event.content)?.token;
    if (membership === 'invite' && typeof token === 'string') {
        tuples.push(toStateTuple(EventType.ThirdPartyInvite, token));
    }

    const authoriser = getJoinAuthoriser(event, version);
    if (authoriser !== undefined) {
        tuples.push(toMemberTuple(authoriser));
    }
    return tuples;
}

/** Returns the state tuples whose events, where they exist, form the `auth_events` of `event`. */
export function selectAuthTuples(event: EventDraft, version: RoomVersion): string[] {
    if (event.type === EventType.Create) {
        return [];
    }

    const tuples = version.hasHashedRoomId ? [POWER_LEVELS_TUPLE] : [CREATE_TUPLE, POWER_LEVELS_TUPLE];
    tuples.push(toMemberTuple(event.sender));
    if (event.type !== EventType.Member || event.state_key === undefined) {
        return tuples;
    }
    return [...new Set([...tuples, ...selectMembershipTuples(event, event.state_key, version)])];
}
