/** A peer in a room supplies events that are forged, unauthorised or malformed, by every route that events take. */
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';

import {MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {buildKeyDocument} from '@chancery/server/federation/keys/key_documents';
import {MAX_EXTREMITIES} from '@chancery/server/rooms/admission/room_advance';
import {signJson, type SigningKey} from '@chancery/server/rooms/protocol/json_signing';

import {changeMembership, getState, listLabels, readHistory, sendMessage} from '../rooms/room_requests.ts';

import {setAllowList, startTestNetwork, type TestNetwork} from './network.ts';
import {generatePeerUser, hostRoom, joinAsPeer} from './peer_rooms.ts';
import {createSharedRoom, joinThrough, readLabels, readStateIds, readSyncedRoom, requestEntry} from './room_assertions.ts';
import {draftMember, draftState, type RoomBranch} from './room_graph.ts';
import {generateSigningKey, V1, V2, type TestPeer} from './test_peer.ts';

import type {TestServer} from '../server/test_server.ts';
import type {TestUser} from '../server/test_user.ts';
import type {RoomEvent} from '@chancery/server/rooms/protocol/pdu';

const KEY_QUERY_PATH = '/_matrix/key/v2/query';

let network: TestNetwork;
let server: TestServer;
let peer: TestPeer;
let alice: TestUser;
let owner: string;
let member: string;
let room: RoomBranch;

function draftLabel(label: string, sender = member) {
    return {sender, type: 'm.room.encrypted', content: {ciphertext: label}};
}

async function pushEvents(...events: Array<Pick<RoomEvent, 'pdu'>>) {
    const {status, body} = await peer.sendTransaction(server, {pdus: events.map(({pdu}) => pdu)});
    expect(status).toBe(200);
    return body.pdus;
}

function relayKey(relay: TestPeer, key: SigningKey): void {
    relay.setHandler(KEY_QUERY_PATH, () => ({body: {server_keys: [signJson(buildKeyDocument(key), relay.signingKey)]}}));
}

function joinAlice(): Promise<void> {
    return joinThrough(alice, room.roomId, {userId: owner});
}

/** Returns everything that Alice's client can read about the room, as text. */
async function readClientView(): Promise<string> {
    return JSON.stringify(await Promise.all([readHistory, readSyncedRoom, readStateIds].map((read) => read(alice, room.roomId))));
}

beforeAll(async () => {
    network = await startTestNetwork();
    server = await network.startServer();
});
beforeEach(async () => {
    [peer, alice] = await Promise.all([network.startPeer(), server.createUser()]);
    await setAllowList(server, [peer]);
    [owner, member] = [generatePeerUser(peer).userId, generatePeerUser(peer).userId];
    room = hostRoom(peer, owner);
    room.append(draftState(owner, 'm.room.power_levels', {}));
    room.append(draftMember(member, 'join'));
});
afterAll(() => network.stop());

describe.each([
    ['a valid event', true, () => room.append(draftState(owner, 'm.room.topic', {}))],
    ['a wrong signature', false, () => room.append(draftState(owner, 'm.room.topic', {}), generateSigningKey(peer.serverName))],
    ["an event in a local user's name", false, () => room.append(draftMember(`@victim:${server.serverName}`, 'join'))],
    ['state without the needed power', false, () => room.append(draftState(member, 'm.room.topic', {}))],
    ['a message from a non-member', false, () => room.append(draftLabel('outsider', generatePeerUser(peer).userId))],
])('%s (visible: %s)', (_description, isVisible, appendSubject) => {
    /** The last event is backdated, so that only the path through the subject gives the right order. */
    function appendAroundSubject() {
        return [room.append(draftLabel('before')), appendSubject(), room.append({...draftLabel('after'), origin_server_ts: 1})];
    }

    async function expectVisibility([, subject]: RoomEvent[]): Promise<void> {
        await expect.poll(() => readLabels(alice, room.roomId)).toEqual(['before', 'after']);
        expect((await readClientView()).includes(subject.eventId)).toBe(isVisible);
    }

    test('in a transaction', async () => {
        await joinAlice();
        const events = appendAroundSubject();
        await pushEvents(...events);
        await expectVisibility(events);
    });

    test('among missing events', async () => {
        await joinAlice();
        const events = appendAroundSubject();
        await pushEvents(events[2]);
        await expectVisibility(events);
    });

    test('in the state of a join and in backfill', async () => {
        const events = appendAroundSubject();
        await joinAlice();
        await expectVisibility(events);
    });
});

test('paging continues past a forged event at the edge of the known history', async () => {
    room.append(draftLabel('genuine'));
    room.append(draftLabel('forged'), generateSigningKey(peer.serverName));
    await joinAlice();
    expect(await readLabels(alice, room.roomId)).toEqual(['genuine']);
});

test('a redacted copy of known state does not erase its content', async () => {
    const encryption = room.append(draftState(owner, 'm.room.encryption', {algorithm: MEGOLM_ALGORITHM}));
    await joinAlice();
    encryption.pdu.content = {};
    expect(await readHistory(alice, room.roomId)).toContainEqual(expect.objectContaining({event_id: encryption.eventId}));
    expect(await getState(alice, room.roomId, 'm.room.encryption')).toEqual({algorithm: MEGOLM_ALGORITHM});
});

test('an event that arrives during the join handshake is kept', async () => {
    const respond = peer.getHandler(`${V2}/send_join/`);
    peer.setHandler(`${V2}/send_join/`, async (request) => {
        const response = await respond(request);
        await pushEvents(room.append(draftLabel('early')));
        return response;
    });
    await joinAlice();
    await expect.poll(() => readLabels(alice, room.roomId)).toEqual(['early']);
});

describe('in a joined room', () => {
    beforeEach(joinAlice);

    test('altered content is removed', async () => {
        const {pdu} = room.append(draftLabel('original'));
        await pushEvents({pdu: {...pdu, content: {ciphertext: 'altered'}}});
        expect((await readHistory(alice, room.roomId)).at(-1).content).toEqual({});
    });

    test('malformed PDUs do not fail their transaction', async () => {
        const {pdu} = room.append(draftLabel('valid'));
        const pdus = [null, {room_id: '\0'}, {...pdu, depth: 2 ** 60}, {...pdu, content: {value: 1.5}}, {...pdu, hashes: 1}, pdu];
        expect(await peer.sendRequest(server, 'PUT', `${V1}/send/1`, JSON.stringify({pdus}))).toMatchObject({status: 200});
        expect(await readLabels(alice, room.roomId)).toEqual(['valid']);
    });

    test('a repeated event is shown once', async () => {
        const event = room.append(draftLabel('once'));
        await Promise.all([pushEvents(event, event), pushEvents(event)]);
        expect(await readLabels(alice, room.roomId)).toEqual(['once']);
    });

    test('a message that evades a ban by citing earlier events is soft-failed', async () => {
        const beforeBan = room.fork();
        await pushEvents(room.append(draftMember(owner, 'ban', member)));
        await pushEvents(beforeBan.append(draftLabel('evasion')), beforeBan.append(draftLabel('concurrent', owner)));
        expect(await readLabels(alice, room.roomId)).toEqual(['concurrent']);
    });

    test('the largest depth does not block the room', async () => {
        await pushEvents(room.append({...draftLabel('deep'), depth: Number.MAX_SAFE_INTEGER}));
        await sendMessage(alice, room.roomId, 'next');
        expect(await readLabels(alice, room.roomId)).toEqual(['deep', 'next']);
    });

    test('state supplied for a gap cannot undo known state', async () => {
        const hidden = room.fork().append(draftLabel('hidden'));
        const topic = room.append(draftState(owner, 'm.room.topic', {topic: 'Known'}));
        peer.setHandler(`${V1}/get_missing_events/`, () => ({body: {events: []}}));
        await pushEvents(topic, room.append({...draftLabel('merge'), prev_events: [topic.eventId, hidden.eventId]}));
        await expect.poll(() => readLabels(alice, room.roomId)).toContain('merge');
        expect(await getState(alice, room.roomId, 'm.room.topic')).toEqual({topic: 'Known'});
    });

    test('an event whose ancestors cannot be fetched is retried after a restart', async () => {
        const path = `${V1}/get_missing_events/`;
        const respond = peer.getHandler(path);
        peer.setHandler(path, () => ({status: 503}));
        room.append(draftLabel('missing'));
        await pushEvents(room.append(draftLabel('received')));
        await expect.poll(() => peer.listRequests(path).length).toBeGreaterThan(0);

        await server.shutDown();
        peer.setHandler(path, respond);
        await server.start();
        await expect.poll(() => readLabels(alice, room.roomId)).toEqual(['missing', 'received']);
    });

    test('a fork beyond MAX_EXTREMITIES waits until forks have been merged', async () => {
        const forks = Array.from({length: MAX_EXTREMITIES}, (_, index) => room.fork().append(draftLabel(`fork ${index}`)));
        await pushEvents(...forks.slice(0, MAX_EXTREMITIES / 2));
        await pushEvents(...forks.slice(MAX_EXTREMITIES / 2));
        await pushEvents(room.append(draftLabel('excess')));
        expect(await readLabels(alice, room.roomId)).toHaveLength(MAX_EXTREMITIES);

        await sendMessage(alice, room.roomId, 'merge');
        await expect.poll(() => readLabels(alice, room.roomId)).toContain('excess');
    });

    test('a gap too long to fetch at once is completed by paging', async () => {
        Array.from({length: 12}, (_, index) => room.append(draftState(owner, 'test', {}, String(index))));
        const labels = Array.from({length: 1_200}, (_, index) => `message ${index}`);
        await pushEvents(labels.map((label) => room.append(draftLabel(label))).at(-1));
        await expect.poll(async () => listLabels((await readSyncedRoom(alice, room.roomId)).timeline.events)).toContain(labels.at(-1));
        expect(await readLabels(alice, room.roomId)).toEqual(labels);
        expect(new Set(Object.values(await readStateIds(alice, room.roomId)))).toEqual(new Set(room.state.values()));
    });
});

describe('the key of an unlisted server', () => {
    let unlisted: TestPeer;
    let sender: string;
    let forgedKey: SigningKey;

    beforeEach(async () => {
        unlisted = await network.startPeer();
        sender = generatePeerUser(unlisted).userId;
        forgedKey = generateSigningKey(unlisted.serverName);
    });

    test('counts only from a peer that is in the room', async () => {
        const outsider = await network.startPeer();
        relayKey(peer, unlisted.signingKey);
        relayKey(outsider, forgedKey);
        await setAllowList(server, [peer, outsider]);
        room.append(draftMember(sender, 'join'), unlisted.signingKey);
        await joinAlice();

        await outsider.sendTransaction(server, {pdus: [room.fork().append(draftLabel('forged', sender), forgedKey).pdu]});
        await pushEvents(room.append(draftLabel('genuine', sender), unlisted.signingKey));

        expect(await readLabels(alice, room.roomId)).toEqual(['genuine']);
    });

    test.each([
        ['by name', () => [peer, unlisted]],
        ['by *', () => [{serverName: '*'}]],
    ])('gives way to its own once it is allowed %s', async (_description, listAllowedServers) => {
        relayKey(peer, forgedKey);
        room.append(draftMember(sender, 'join'), forgedKey);
        await joinAlice();
        await setAllowList(server, listAllowedServers());

        await pushEvents(room.fork().append(draftLabel('forged', sender), forgedKey));
        await pushEvents(room.append(draftLabel('genuine', sender), unlisted.signingKey));

        expect(listLabels((await readSyncedRoom(alice, room.roomId)).timeline.events)).toEqual(['genuine']);
    });
});

describe("while a third server's key is unavailable", () => {
    let third: TestPeer;
    let sender: string;

    function restoreKey(): void {
        relayKey(peer, third.signingKey);
    }

    function requestJoin() {
        return requestEntry(alice, room.roomId, {userId: owner});
    }

    beforeEach(async () => {
        third = await network.startPeer();
        sender = generatePeerUser(third).userId;
        third.setHandler('/_matrix/key/v2/server', () => ({status: 503}));
        peer.setHandler(KEY_QUERY_PATH, () => ({status: 503}));
    });

    test('a join fails, and a later one has the whole state', async () => {
        const {eventId} = room.append(draftMember(sender, 'join'), third.signingKey);
        expect(await requestJoin()).toMatchObject({status: 502, body: {errcode: 'M_CONNECTION_FAILED'}});

        restoreKey();
        await expect.poll(requestJoin, {interval: 500}).toMatchObject({status: 200});
        expect(Object.values(await readStateIds(alice, room.roomId))).toContain(eventId);
    });

    test('backfill leaves its events for a later page', async () => {
        const state = new Map(room.state);
        room.append(draftMember(sender, 'join'), third.signingKey);
        room.append(draftLabel('third', sender), third.signingKey);
        room.state = state;
        await joinAlice();
        await alice.request('GET', `/rooms/${room.roomId}/history`);
        expect(peer.listRequests(KEY_QUERY_PATH)).not.toEqual([]);

        restoreKey();
        await expect.poll(() => readLabels(alice, room.roomId)).toEqual(['third']);
    });

    describe.each([
        ['is listed by name', 502, () => [peer, third]],
        ['is allowed only by *', 200, () => [{serverName: '*'}]],
    ])('a join with a server that %s gives %i', (_description, status, listAllowedServers) => {
        test.each([
            ['lacks', () => peer.setHandler(KEY_QUERY_PATH, () => ({body: {server_keys: []}}))],
            ['relays', restoreKey],
        ])('if the peer %s the key', async (_verb, preparePeer) => {
            await setAllowList(server, listAllowedServers());
            preparePeer();
            room.append(draftMember(sender, 'join'), third.signingKey);
            expect(await requestJoin()).toMatchObject({status});
        });
    });
});

test("a redaction of another server's event needs the redact level", async () => {
    const roomId = await createSharedRoom(alice);
    const targetId = await sendMessage(alice, roomId, 'kept');
    room = await joinAsPeer(peer, server, roomId, member);
    const ownEvent = room.append(draftLabel('own'));
    const appendRedaction = (redacts: string) => room.append({sender: member, type: 'm.room.redaction', content: {redacts}});
    const redactions = [targetId, ownEvent.eventId].map(appendRedaction);
    await pushEvents(ownEvent, ...redactions);
    expect(await readLabels(alice, roomId)).toEqual(['kept', undefined]);

    // Clients apply every redaction that they receive.
    const clientView = await readClientView();
    expect(redactions.map(({eventId}) => clientView.includes(eventId))).toEqual([false, true]);
});

test('nothing is sent to a server after its last member was removed', async () => {
    const roomId = await createSharedRoom(alice);
    const otherRoomId = await createSharedRoom(alice);
    await Promise.all([roomId, otherRoomId].map((id) => joinAsPeer(peer, server, id, member)));
    await changeMembership(alice, roomId, 'kick', {userId: member});
    await sendMessage(alice, roomId, 'private');
    await sendMessage(alice, otherRoomId, 'shared');
    const listSentContent = () => peer.listRequests(`${V1}/send/`).flatMap(({body}) => body.pdus).map(({content}) => content);
    await expect.poll(listSentContent).toEqual([{membership: 'leave'}, {ciphertext: 'shared'}]);
});
