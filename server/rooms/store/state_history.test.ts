import * as fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {toMemberTuple} from '#rooms/protocol/pdu';

import {StateHistory} from './state_history.ts';

const USER_IDS = ['@a:local', '@b:local', '@c:one', '@d:two'];

const stepsArbitrary = fc.array(fc.record({
    parentSeed: fc.nat(),
    isRollback: fc.nat(9).map((value) => value === 0),
    memberships: fc.dictionary(fc.constantFrom(...USER_IDS), fc.constantFrom('join', 'invite', 'leave', undefined)),
}), {maxLength: 30, size: 'max'});

/** Applies `steps` to a history, and to a model that holds a full copy of each state. */
function buildHistory(steps) {
    const history = new StateHistory('local');
    const model = [new Map()];
    for (const [index, {parentSeed, isRollback, memberships}] of steps.entries()) {
        const parentId = parentSeed % model.length;
        if (isRollback) {
            history.truncate(parentId + 1);
            model.splice(parentId + 1);
            continue;
        }

        const changes = Object.entries(memberships).
            map(([userId, value]) => ({tuple: toMemberTuple(userId), eventId: value && `$${index}`, value}));
        history.listJoinedServers(history.append(parentId, changes));
        model.push(applyChanges(model[parentId], changes));
    }
    return {history, model};
}

function applyChanges(state, changes) {
    const merged = new Map([...state, ...changes.map((change) => [change.tuple, change])]);
    return new Map([...merged].filter(([, {eventId}]) => eventId));
}

function assertForEveryState(check: (history: StateHistory, model, stateId: number) => void): Promise<void> {
    return fc.assert(fc.property(stepsArbitrary, (steps) => {
        const {history, model} = buildHistory(steps);
        model.keys().forEach((stateId) => check(history, model, stateId));
    }), {seed: 1, numRuns: 200});
}

function listJoinedUsers(state): string[] {
    return USER_IDS.filter((userId) => state.get(toMemberTuple(userId))?.value === 'join');
}

describe('StateHistory', () => {
    it('holds the same entries as full copies of the states', () => assertForEveryState((history, model, stateId) => {
        expect(history.getStateMap(stateId)).toEqual(new Map(model[stateId].values().map(({tuple, eventId}) => [tuple, eventId])));
    }));

    it('returns the changes between any two states', () => assertForEveryState((history, model, stateId) => {
        const otherId = (stateId * 7) % model.length;
        expect(applyChanges(model[otherId], history.diffStates(otherId, stateId))).toEqual(model[stateId]);
    }));

    it('counts the joined members', () => assertForEveryState((history, model, stateId) => {
        const joinedUsers = listJoinedUsers(model[stateId]);
        const localUsers = joinedUsers.filter((userId) => userId.endsWith(':local'));
        expect(history.getMemberCounts(stateId)).toMatchObject({joined: joinedUsers.length, joinedLocally: localUsers.length});
    }));

    it('lists the joined servers', () => assertForEveryState((history, model, stateId) => {
        expect(history.listJoinedServers(stateId)).toEqual(new Set(listJoinedUsers(model[stateId]).map((userId) => userId.split(':')[1])));
    }));
});
