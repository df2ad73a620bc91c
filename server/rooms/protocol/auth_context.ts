import {parsePowerLevels, type PowerLevels} from '@chancery/protocol/power_levels';

import {JOIN_RULES_TUPLE, POWER_LEVELS_TUPLE, toMemberTuple, type RoomEvent, type StateLookup} from './pdu.ts';

import type {RoomVersion} from './room_versions.ts';

/** Why an authorisation rule rejects an event; undefined if the rule allows it. */
export type RejectionReason = string | undefined;

/** The room state against which an event is authorised. */
export type AuthContext = {
    version: RoomVersion;
    createEvent: RoomEvent;
    levels: PowerLevels;
    getState: StateLookup;
};

export function createAuthContext(createEvent: RoomEvent, getState: StateLookup, version: RoomVersion): AuthContext {
    return {version, createEvent, getState, levels: parsePowerLevels(createEvent.pdu, getState(POWER_LEVELS_TUPLE)?.pdu.content)};
}

export function getMembership({getState}: AuthContext, userId: string): unknown {
    return getState(toMemberTuple(userId))?.pdu.content.membership;
}

export function getJoinRule({getState}: AuthContext): unknown {
    const joinRule = getState(JOIN_RULES_TUPLE)?.pdu.content.join_rule;
    return joinRule === undefined ? 'invite' : joinRule;
}

function isKnockRestricted(context: AuthContext): boolean {
    return context.version.hasKnockRestrictedJoins && getJoinRule(context) === 'knock_restricted';
}

export function isJoinRestricted(context: AuthContext): boolean {
    return (context.version.hasRestrictedJoins && getJoinRule(context) === 'restricted') || isKnockRestricted(context);
}

export function isKnockingAllowed(context: AuthContext): boolean {
    return (context.version.hasKnocking && getJoinRule(context) === 'knock') || isKnockRestricted(context);
}
