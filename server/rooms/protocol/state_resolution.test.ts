import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {createRoomBranch, draftMember, draftState, type RoomBranch} from '@test/federation/room_graph';

import {JOIN_RULES_TUPLE, POWER_LEVELS_TUPLE} from './pdu.ts';
import {resolveState} from './state_resolution.ts';

const ALICE = '@alice:a.test';
const BOB = '@bob:b.test';
const CAROL = '@carol:c.test';
const DAVE = '@dave:d.test';

function draftLevels(room: RoomBranch, sender: string, users: Record<string, number>) {
    return draftState(sender, 'm.room.power_levels', {users: room.version.hasPrivilegedCreators ? users : {[ALICE]: 100, ...users}});
}

function draftTopic(sender: string, topic: string, timestamp: number) {
    return {...draftState(sender, 'm.room.topic', {topic}), origin_server_ts: timestamp};
}

/** Alice created the room, and Bob is a moderator. */
function createForks(versionId: string): RoomBranch[] {
    const room = createRoomBranch(ALICE, {versionId});
    room.append(draftLevels(room, ALICE, {[BOB]: 50}));
    room.append(draftMember(BOB, 'join'));
    room.append(draftMember(CAROL, 'join'));
    return [room, room.fork(), room.fork()];
}

function resolveBranches(branches: RoomBranch[]) {
    return resolveState(branches.map(({state}) => state), branches[0].version, branches[0]);
}

async function resolveContent(branches: RoomBranch[], type: string, stateKey = '') {
    return branches[0].getStateEvent(type, stateKey, await resolveBranches(branches))?.pdu.content;
}

describe.each(['11', '12'])('room version %s', (versionId) => {
    test('the later of two equally authorised events wins', async () => {
        const [left, right] = createForks(versionId);
        left.append(draftTopic(BOB, 'later', 2));
        right.append(draftTopic(ALICE, 'earlier', 1));
        expect(await resolveContent([left, right], 'm.room.topic')).toEqual({topic: 'later'});
    });

    test('an event under newer power levels wins over a later timestamp', async () => {
        const [left, right] = createForks(versionId);
        left.append(draftLevels(left, ALICE, {[BOB]: 60}));
        left.append(draftTopic(BOB, 'new levels', 1));
        right.append(draftTopic(BOB, 'old levels', 2));
        expect(await resolveContent([left, right], 'm.room.topic')).toEqual({topic: 'new levels'});
    });

    test('a ban discards concurrent changes by the banned user', async () => {
        const [left, right] = createForks(versionId);
        left.append(draftMember(ALICE, 'ban', BOB));
        right.append(draftTopic(BOB, 'by Bob', 1));
        expect(await resolveContent([left, right], 'm.room.topic')).toBeUndefined();
    });

    test('a demotion discards a backdated ban by the demoted user', async () => {
        const [left, right] = createForks(versionId);
        left.append(draftLevels(left, ALICE, {}));
        right.append({...draftMember(BOB, 'ban', CAROL), origin_server_ts: 1});
        expect(await resolveContent([left, right], 'm.room.member', CAROL)).toEqual({membership: 'join'});
    });

    test('closing the room discards a concurrent join', async () => {
        const [left, right] = createForks(versionId);
        left.append({...draftState(ALICE, 'm.room.join_rules', {join_rule: 'invite'}), origin_server_ts: Date.now() + 1});
        right.append(draftMember(DAVE, 'join'));
        expect(await resolveContent([left, right], 'm.room.member', DAVE)).toBeUndefined();
    });

    test('a promotion that only the auth difference holds is replayed', async () => {
        const [left, right] = createForks(versionId);
        left.append(draftLevels(left, ALICE, {[CAROL]: 80}));
        const {pdu} = left.append(draftLevels(left, CAROL, {[CAROL]: 80, [DAVE]: 70}));
        expect(await resolveContent([left, right], 'm.room.power_levels')).toEqual(pdu.content);
    });

    test('the result does not depend on the order of the states', async () => {
        const user = fc.constantFrom(BOB, CAROL, DAVE);
        const step = fc.tuple(fc.nat(2), fc.nat(3), fc.oneof(fc.constant(ALICE), user), user, fc.nat(90));
        await fc.assert(fc.asyncProperty(fc.array(step, {minLength: 20, maxLength: 40}), async (steps) => {
            const branches = createForks(versionId);
            for (const [branchIndex, draftIndex, sender, target, value] of steps) {
                const branch = branches[branchIndex];
                const draft = [
                    draftTopic(sender, target, value),
                    draftLevels(branch, sender, {[target]: value}),
                    draftMember(sender, value % 2 ? 'ban' : 'leave', target),
                    draftMember(target, 'join'),
                ][draftIndex];
                if (branch.isAllowed(draft)) {
                    branch.append({...draft, origin_server_ts: value % 3});
                }
            }
            expect(await resolveBranches(branches.toReversed())).toEqual(await resolveBranches(branches));
        }), {seed: 1, numRuns: 50});
    });
});

describe('state resets that v2.1 prevents', () => {
    test.each([
        ['11', undefined],
        ['12', {join_rule: 'invite'}],
    ])('join rules of a user who left, version %s', async (versionId, expected) => {
        const [room] = createForks(versionId);
        const outdatedId = room.state.get(JOIN_RULES_TUPLE);
        room.append({...draftState(ALICE, 'm.room.join_rules', {join_rule: 'invite'}), origin_server_ts: Date.now() + 1});
        room.append(draftMember(ALICE, 'leave'));
        const outdated = room.fork();
        outdated.state.set(JOIN_RULES_TUPLE, outdatedId);
        expect(await resolveContent([room, outdated], 'm.room.join_rules')).toEqual(expected);
    });

    test.each([['11', undefined], ['12', 70]])('power levels between two conflicted ones, version %s', async (versionId, expected) => {
        const [room] = createForks(versionId);
        const outdatedId = room.state.get(POWER_LEVELS_TUPLE);
        room.append(draftLevels(room, ALICE, {[CAROL]: 80}));
        room.append(draftLevels(room, CAROL, {[CAROL]: 80, [DAVE]: 70}));
        room.append(draftMember(DAVE, 'join'));
        const outdated = room.fork();
        outdated.state.set(POWER_LEVELS_TUPLE, outdatedId);
        expect((await resolveContent([room, outdated], 'm.room.power_levels')).users[DAVE]).toBe(expected);
    });
});
