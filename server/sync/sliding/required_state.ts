import {hash} from 'node:crypto';

import {parseStateTuple, toMemberTuple, toStateTuple} from '#rooms/protocol/pdu';
import {isStateEntry} from '#rooms/store/state_history';
import {listStateChanges} from '#sync/state_update';
import {EventType} from '@chancery/protocol/events';

import type {StateEntry, StateHistory} from '#rooms/store/state_history';
import type {StoredEvent} from '#rooms/store/stored_event';
import type {RoomRange} from '#sync/types';
import type {RoomConfig} from './request.ts';

export const WILDCARD = '*';

const OWN_USER_KEY = '$ME';
const LAZY_KEY = '$LAZY';
const HASH_LENGTH = 11;

/** The `required_state` of one list or subscription. */
export type StateSelector = {
    hash: string;
    keysByType: Map<string, Set<string>>;

    /** The patterns as state tuples, so that those without a wildcard need no scan of the state. */
    tuples: string[];
};

export function createStateSelector({required_state: patterns}: RoomConfig, userId: string): StateSelector {
    const keysByType = new Map<string, Set<string>>();
    const tuples: string[] = [];
    for (const [type, key] of patterns) {
        const stateKey = key === OWN_USER_KEY ? userId : key;
        keysByType.set(type, (keysByType.get(type) ?? new Set<string>()).add(stateKey));
        tuples.push(toStateTuple(type, stateKey));
    }
    return {hash: hash('sha256', tuples.sort().join(), 'base64url').slice(0, HASH_LENGTH), keysByType, tuples};
}

function loadsMembersLazily({keysByType}: StateSelector): boolean {
    return keysByType.get(EventType.Member)?.has(LAZY_KEY) ?? false;
}

function matchesTuple({keysByType}: StateSelector, tuple: string): boolean {
    const {type, stateKey} = parseStateTuple(tuple);
    return [keysByType.get(type), keysByType.get(WILDCARD)].some((keys) => keys?.has(stateKey) || keys?.has(WILDCARD));
}

/** With `$LAZY`, every change of a member matches, because the client may hold that member's previous event. */
export function matchesChange(selectors: StateSelector[], tuple: string): boolean {
    const isMember = parseStateTuple(tuple).type === EventType.Member;
    return selectors.some((selector) => (isMember && loadsMembersLazily(selector)) || matchesTuple(selector, tuple));
}

function listMatchingEntries(states: StateHistory, stateId: number, selector: StateSelector): Array<StateEntry | undefined> {
    const {keysByType, tuples} = selector;
    const scansMembers = keysByType.has(WILDCARD) || keysByType.get(EventType.Member)?.has(WILDCARD);
    const scannedEntries = scansMembers ? states.listEntries(stateId) : states.listNonMemberEntries(stateId);
    const exactEntries = tuples.map((tuple) => states.getEntry(stateId, tuple));
    return [...scannedEntries.filter(({tuple}) => matchesTuple(selector, tuple)), ...exactEntries];
}

/** Selects from the state at the end of the range: all that `newSelectors` match, and what has changed of the rest. */
export function selectRequiredState(
    range: RoomRange,
    {selectors, newSelectors}: {selectors: StateSelector[]; newSelectors: StateSelector[]},
    timeline: StoredEvent[],
): StateEntry[] {
    const {states} = range.room;
    const stateId = range.room.getStateIdAt(range.upTo);
    const lazyUserIds = (selectors.some(loadsMembersLazily) ? timeline : []).
        flatMap(({pdu}) => (pdu.type === EventType.Member && pdu.state_key !== undefined ? [pdu.sender, pdu.state_key] : pdu.sender));
    const entries = [
        ...newSelectors.flatMap((selector) => listMatchingEntries(states, stateId, selector)),
        ...listStateChanges(range).filter(({tuple}) => matchesChange(selectors, tuple)),
        ...lazyUserIds.map((userId) => states.getEntry(stateId, toMemberTuple(userId))),
    ];
    return [...new Set(entries)].filter(isStateEntry);
}
