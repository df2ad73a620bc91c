import * as fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {createUser, setUpRoomTests} from '@test/rooms/room_fixture';
import {
    buildRoomPath,
    changeMembership,
    createRoom,
    ENCRYPTED,
    getSyncToken,
    listLabels,
    readHistory,
    requestMembership,
    requestSync,
    sendMessage,
} from '@test/rooms/room_requests';

import type {ServerProcess} from '@test/server/server_process';
import type {TestServer} from '@test/server/test_server';

setUpRoomTests();

let sharedProcess: Promise<ServerProcess> | undefined;

/** The process ends with `server`. */
function getSecondProcess(server: TestServer): Promise<ServerProcess> {
    sharedProcess ??= server.startProcess();
    return sharedProcess;
}

/** What a client knows of its rooms from applying sync responses. */
class SyncedRooms {
    readonly rooms = new Map();
    readonly #query: object;
    #since: string | undefined;

    constructor(query: object) {
        this.#query = query;
    }

    async applyUpdates(user) {
        const {rooms = {}, next_batch: nextBatch} = await requestSync(user, {...this.#query, since: this.#since});
        this.#since = nextBatch;
        Object.keys(rooms.leave ?? {}).forEach((roomId) => this.rooms.delete(roomId));
        Object.entries({...rooms.invite, ...rooms.knock}).forEach(([roomId, update]) => this.rooms.set(roomId, update));
        for (const [roomId, {state, state_after: stateAfter, timeline}] of Object.entries(rooms.join ?? {})) {
            const known = this.rooms.get(roomId);
            const stateEvents = stateAfter?.events ?? [...state.events, ...timeline.events.filter((event) => 'state_key' in event)];
            const earlierEvents = timeline.limited ? await readHistory(user, roomId, {from: timeline.prev_batch}) : [];
            const knownIds = timeline.limited ? [] : known?.eventIds ?? [];
            const stateEntries = stateEvents.map((event) => [`${event.type} ${event.state_key}`, event.event_id]);
            this.rooms.set(roomId, {
                state: new Map([...known?.state ?? [], ...stateEntries]),
                eventIds: [...new Set([...knownIds, ...[...earlierEvents, ...timeline.events].map((event) => event.event_id)])],
            });
        }
        return this.rooms;
    }
}

describe('after random actions on two processes', () => {
    const actionsArbitrary = fc.array(fc.record({
        name: fc.oneof(
            fc.constantFrom('send', 'state', 'sync'),
            fc.constantFrom('invite', 'join', 'join', 'join', 'leave', 'knock', 'kick', 'ban', 'unban'),
        ),
        actorIndex: fc.nat(2),
        targetIndex: fc.nat(2),
        roomIndex: fc.nat(1),
        processIndex: fc.nat(1),
    }), {minLength: 60, maxLength: 60});

    function requestAction(name: string, {owner, actor, target, roomId, index}) {
        switch (name) {
            case 'send':
                return actor.request('PUT', buildRoomPath(roomId, 'send', ENCRYPTED, String(index)), {body: {}});
            case 'state':
                return owner.request('PUT', buildRoomPath(roomId, 'state', 'org.example', String(index % 2)), {body: {index}});
            default:
                return requestMembership(['join', 'leave', 'knock'].includes(name) ? actor : owner, roomId, name, target);
        }
    }

    it('the earlier state plus the sync updates equals a fresh sync', async ({server}) => {
        const processes = [server, await getSecondProcess(server)];
        await fc.assert(fc.asyncProperty(actionsArbitrary, async (actions) => {
            const [owner, ...users] = await Promise.all(Array.from({length: 4}, () => createUser(server)));
            const roomIds = await Promise.all(['public', 'knock'].map((joinRule) => (
                createRoom(owner, users, {initial_state: [{type: 'm.room.join_rules', content: {join_rule: joinRule}}]})
            )));
            const clients = [1, 2, 20].map((limit) => new SyncedRooms({filter: {room: {timeline: {limit}}}, use_state_after: limit === 1}));

            for (const [index, {name, actorIndex, targetIndex, roomIndex, processIndex}] of actions.entries()) {
                const actor = users[actorIndex].connectTo(processes[processIndex]);
                const parties = {owner: owner.connectTo(processes[processIndex]), actor, target: users[targetIndex]};
                if (name === 'sync') {
                    await clients[actorIndex].applyUpdates(actor);
                } else {
                    expect([200, 403]).toContain((await requestAction(name, {...parties, roomId: roomIds[roomIndex], index})).status);
                }
            }

            for (const [index, user] of users.entries()) {
                expect(await clients[index].applyUpdates(user)).toEqual(await new SyncedRooms({use_state_after: true}).applyUpdates(user));
            }
        }), {seed: 7, numRuns: 10});
    });
});

describe('two processes', () => {
    const MESSAGE_COUNT = 30;
    const buildLabels = (prefix: string) => Array.from({length: MESSAGE_COUNT}, (_, index) => `${prefix} ${index}`);

    async function receiveLabels(listeners, roomId: string, since: string, count: number): Promise<string[]> {
        const response = await requestSync(listeners[0], {since, timeout: 300_000, filter: {room: {timeline: {limit: 200}}}});
        const labels = listLabels(response.rooms?.join[roomId].timeline.events);
        if (labels.length >= count) {
            return labels;
        }
        return [...labels, ...await receiveLabels(listeners.toReversed(), roomId, response.next_batch, count - labels.length)];
    }

    it('deliver concurrent messages once and in order, although each is sent to both', async ({server, alice, bob, carol}) => {
        const secondProcess = await getSecondProcess(server);
        const roomId = await createRoom(alice, [bob, carol]);
        const delivery = receiveLabels([carol, carol.connectTo(secondProcess)], roomId, await getSyncToken(carol), 2 * MESSAGE_COUNT);
        await Promise.all([alice, bob].map(async (sender) => {
            for (const label of buildLabels(sender.username)) {
                await Promise.all([sender, sender.connectTo(secondProcess)].map((user) => sendMessage(user, roomId, label, label)));
            }
        }));

        const labels = await delivery;
        expect(Object.groupBy(labels, (label) => label.split(' ')[0])).toEqual({
            [alice.username]: buildLabels(alice.username),
            [bob.username]: buildLabels(bob.username),
        });
        expect(listLabels(await readHistory(carol, roomId))).toEqual(labels);
    });

    it('enforce a ban that the other process made', async ({server, alice, bob}) => {
        const remoteBob = bob.connectTo(await getSecondProcess(server));
        const roomId = await createRoom(alice, [remoteBob]);
        await sendMessage(remoteBob, roomId, 'allowed');
        await changeMembership(alice, roomId, 'ban', bob);
        await expect(sendMessage(remoteBob, roomId, 'refused')).rejects.toThrow('403');
    });

    it('stop serving content that the other process redacted', async ({server, alice}) => {
        const roomId = await createRoom(alice);
        const eventId = await sendMessage(alice, roomId, 'secret');
        await alice.connectTo(await getSecondProcess(server)).put(buildRoomPath(roomId, 'redact', eventId, 'txn'));
        expect((await alice.get(buildRoomPath(roomId, 'event', eventId))).content).toEqual({});
    });

    it('store each message once when one is killed and the senders retry on the other', async ({server, alice}) => {
        const secondProcess = await server.startProcess();
        const roomId = await createRoom(alice);
        const labels = buildLabels('message');
        const attempts = labels.map((label) => sendMessage(alice.connectTo(secondProcess), roomId, label, label));
        const sends = attempts.map((attempt, index) => attempt.catch(() => sendMessage(alice, roomId, labels[index], labels[index])));
        await Promise.any(attempts);
        await secondProcess.stop('SIGKILL');

        const eventIds = await Promise.all(sends);
        const messages = (await readHistory(alice, roomId)).filter(({type}) => type === ENCRYPTED);
        expect(messages.map((event) => event.event_id).sort()).toEqual(eventIds.sort());
    });
});
