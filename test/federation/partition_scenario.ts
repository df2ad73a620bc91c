import * as fc from 'fast-check';
import {expect} from 'vitest';

import {buildRoomPath, ENCRYPTED, getState, listLabels, requestMembership, sendMessage} from '../rooms/room_requests.ts';

import {runDisconnected} from './network.ts';
import {createSharedRoom, readLabels, readSyncedRoom, waitForSameState} from './room_assertions.ts';

import type {TestServer} from '../server/test_server.ts';
import type {TestUser} from '../server/test_user.ts';

const ROOM_VERSION_IDS = ['10', '11', '12'];
const STEP_COUNT = 40;
const CONVERGENCE_POLL = {timeout: 100_000, interval: 250};

/** The users of one server. The observer has the highest level and is never a target, so it can always read the room. */
type Side = {observer: TestUser; members: TestUser[]};
type StepContext = {roomId: string; actor: TestUser; observer: TestUser; target: TestUser; label: string; value: number};
type Action = (context: StepContext) => ReturnType<TestUser['request']>;

/** Matrix hides a message on a server whose state says that its sender was removed meanwhile. */
type SentMessage = {label: string; eventId: string; side: Side; canSoftFail: boolean};

function putState({actor, roomId}: StepContext, type: string, content: object) {
    return actor.request('PUT', buildRoomPath(roomId, 'state', type, ''), {body: content});
}

const MEMBERSHIP_ACTIONS: Record<string, Action> = {
    kick: ({actor, roomId, target}) => requestMembership(actor, roomId, 'kick', target),
    ban: ({actor, roomId, target}) => requestMembership(actor, roomId, 'ban', target),
    unban: ({actor, roomId, target}) => requestMembership(actor, roomId, 'unban', target),
    join: ({roomId, target}) => requestMembership(target, roomId, 'join'),
    leave: ({roomId, target}) => requestMembership(target, roomId, 'leave'),
};

/** Any of these may be refused, since earlier steps change who may do what. */
const ACTIONS: Record<string, Action> = {
    message: ({actor, roomId, label}) => actor.request('PUT', buildRoomPath(roomId, 'send', ENCRYPTED, label), {body: {ciphertext: label}}),
    topic: (context) => putState(context, 'm.room.topic', {topic: context.label}),
    name: (context) => putState(context, 'm.room.name', {name: context.label}),
    joinRule: (context) => putState(context, 'm.room.join_rules', {join_rule: context.value % 2 ? 'invite' : 'public'}),
    async level(context) {
        const content = await getState(context.observer, context.roomId, 'm.room.power_levels');
        return putState(context, 'm.room.power_levels', {...content, users: {...content.users, [context.target.userId]: context.value}});
    },
    ...MEMBERSHIP_ACTIONS,
};

const stepArbitrary = fc.record({
    action: fc.oneof({weight: 1, arbitrary: fc.constant('message')}, {weight: 2, arbitrary: fc.constantFrom(...Object.keys(ACTIONS))}),
    sideIndex: fc.nat(1),
    actorIndex: fc.nat(3),
    targetIndex: fc.nat(3),
    value: fc.nat(99),
});

async function createSide(createUser: () => Promise<TestUser>): Promise<Side> {
    return {observer: await createUser(), members: [await createUser(), await createUser()]};
}

async function createPopulatedRoom([host, guest]: Side[], versionId: string): Promise<string> {
    const members = [...host.members, ...guest.members];
    const users = Object.fromEntries(members.map(({userId}, index) => [userId, index % 2 ? 50 : 75]));
    users[guest.observer.userId] = 100;
    users[host.observer.userId] = versionId === '12' ? undefined : 100;
    const options = {room_version: versionId, power_level_content_override: {users, events: {}}};
    const roomId = await createSharedRoom(host.observer, [...members, guest.observer], options);
    await waitForSameState(guest.observer, host.observer, roomId);
    return roomId;
}

/** Resolves to the messages that were accepted. */
async function runRandomSteps(sides: Side[], roomId: string, seed: number): Promise<SentMessage[]> {
    const messages = [];
    const changedMembers = new Set<TestUser>();
    for (const [index, step] of (await fc.sample(fc.noBias(stepArbitrary), {seed, numRuns: STEP_COUNT})).entries()) {
        const side = sides[step.sideIndex];
        const actor = side.members[step.actorIndex] ?? side.observer;
        const target = sides.flatMap(({members}) => members)[step.targetIndex];
        const label = `step-${index}`;
        const {status, body} = await ACTIONS[step.action]({roomId, actor, observer: side.observer, target, label, value: step.value});
        expect(status, `status of ${step.action}`).toBeOneOf([200, 403]);
        if (status === 200 && step.action === 'message') {
            messages.push({label, eventId: body.event_id, side, actor});
        } else if (status === 200 && step.action in MEMBERSHIP_ACTIONS) {
            changedMembers.add(target);
        }
    }
    return messages.map(({actor, ...message}) => ({...message, canSoftFail: changedMembers.has(actor)}));
}

function sendFromEachSide(sides: Side[], roomId: string, prefix: string): Promise<SentMessage[]> {
    return Promise.all(sides.map(async (side, index) => {
        const label = `${prefix}-${index}`;
        return {label, eventId: await sendMessage(side.observer, roomId, label), side, canSoftFail: false};
    }));
}

async function waitForConvergence(sides: Side[], roomId: string, messages: SentMessage[]): Promise<void> {
    for (const side of sides) {
        const expectedLabels = messages.filter((message) => message.side === side || !message.canSoftFail).map(({label}) => label);
        await expect.poll(() => readLabels(side.observer, roomId), CONVERGENCE_POLL).toEqual(expect.arrayContaining(expectedLabels));
        const labels = await readLabels(side.observer, roomId);
        expect(labels, 'no message is shown twice').toEqual([...new Set(labels)]);
    }
    await waitForSameState(sides[0].observer, sides[1].observer, roomId);
}

/**
 * Cuts `server` off, lets both sides make conflicting changes that `seed` determines, restarts and reconnects `server`,
 * and expects both sides to hold every message once and the same state: with the fork still open, and after it is merged.
 */
export async function runPartitionScenario(server: TestServer, createRemoteUser: () => Promise<TestUser>, seed: number): Promise<void> {
    const sides = [await createSide(() => server.createUser()), await createSide(createRemoteUser)];
    const roomId = await createPopulatedRoom(seed % 2 ? sides : sides.toReversed(), ROOM_VERSION_IDS[seed % ROOM_VERSION_IDS.length]);
    const messages = await runDisconnected(server, async () => {
        const sentMessages = [...await runRandomSteps(sides, roomId, seed), ...await sendFromEachSide(sides, roomId, 'last')];
        for (const [index, {observer}] of sides.entries()) {
            const {timeline} = await readSyncedRoom(observer, roomId);
            expect(listLabels(timeline.events).filter((label) => label.startsWith('last')), 'the link is cut').toEqual([`last-${index}`]);
        }
        return sentMessages;
    });

    await waitForConvergence(sides, roomId, messages);
    await waitForConvergence(sides, roomId, [...messages, ...await sendFromEachSide(sides, roomId, 'merge')]);
    const storedEvents = await server.services.graph.events.listEvents(messages.map(({eventId}) => eventId));
    expect(storedEvents.map(({status}) => status)).toEqual(messages.map(() => expect.toBeOneOf(['accepted', 'soft_failed'])));
}
