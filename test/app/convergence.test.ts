import * as fc from 'fast-check';
import {afterAll, beforeAll, expect, it} from 'vitest';

import {setPreference} from '@actions/local/preferences';
import {markEventSeen, markRoomRead} from '@actions/local/receipts';
import {readPendingPreferences, readPreference} from '@queries/preferences';
import {readPendingReceipts} from '@queries/receipts';
import {readNeededGaps} from '@queries/unread_counts';
import {sendReceipt} from '@test/rooms/ephemeral_requests';
import {createPlaintextRoom, sendEvent, sendMention, sendText, sendTexts} from '@test/rooms/plaintext_requests';
import {createUser} from '@test/rooms/room_fixture';
import {buildRoomPath, changeMembership, requestMembership, setState} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';
import {generateName} from '@test/server/names';
import {startTestServer, type TestServer} from '@test/server/test_server';

import {startSignedInApp} from './app_fixture';

import type {HeadlessApp} from './headless_app';
import type {TestUser} from '@test/server/test_user';

/** `ada` is another device of the app's account. `eventId` is the newest message of `ben`, or else the room's name. */
type Step = {app: HeadlessApp; ada: TestUser; ben: TestUser; roomId: string; eventId: string; flag: boolean};

const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 6);

function relateTo(eventId: string, type: string) {
    return {'m.relates_to': {rel_type: type, event_id: eventId, key: generateName('key')}};
}

/** Each resolves to the ID of a new message. */
const MESSAGE_ACTIONS: Record<string, (step: Step) => Promise<string>> = {
    receiveText: ({ben, roomId}) => sendText(ben, roomId, generateName('text')),
    receiveMention: ({ada, ben, roomId}) => sendMention(ben, roomId, ada),
    receiveRoomMention: ({ben, roomId}) => sendText(ben, roomId, '@room', {'m.mentions': {room: true}}),
};

/** The requests of `ada` are refused while she is not in the room, which is one of the cases. */
const OTHER_ACTIONS: Record<string, (step: Step) => Promise<unknown>> = {
    receiveBurst: ({ben, roomId, flag}) => sendTexts(ben, roomId, flag ? 105 : 25),
    receiveReaction: ({ben, roomId, eventId}) => sendEvent(ben, roomId, 'm.reaction', relateTo(eventId, 'm.annotation')),
    receiveRedaction: ({ben, roomId, eventId}) => ben.put(buildRoomPath(roomId, 'redact', eventId, generateName('txn'))),
    receiveReceipt: ({ben, roomId, eventId}) => sendReceipt(ben, roomId, eventId),
    renameRoom: ({ben, roomId, flag}) => setState(ben, roomId, 'm.room.name', {name: flag ? generateName('room') : ''}),
    renameUser({ada, ben, flag}) {
        const user = flag ? ada : ben;
        return user.put(`${V3}/profile/${user.userId}/displayname`, {displayname: generateName('name')});
    },
    sendElsewhere: ({ada, roomId}) => (
        ada.request('PUT', buildRoomPath(roomId, 'send', 'm.room.message', generateName('txn')), {body: {msgtype: 'm.text', body: 'own'}})
    ),
    readElsewhere: ({ada, roomId, eventId, flag}) => (
        ada.request('POST', buildRoomPath(roomId, 'receipt', flag ? 'm.read' : 'm.read.private', eventId))
    ),
    tagElsewhere: ({ada, roomId, flag}) => (
        ada.requestOk(flag ? 'PUT' : 'DELETE', `${V3}/user/${ada.userId}/rooms/${roomId}/tags/m.favourite`, {body: {}})
    ),
    seeEvent: ({app, roomId, eventId}) => markEventSeen(app.session, roomId, eventId),
    markRead: ({app, roomId}) => markRoomRead(app.session, roomId),
    markUnread: ({app, roomId}) => setPreference(app.session, 'isMarkedUnread', true, roomId),
    setFavourite: ({app, roomId, flag}) => setPreference(app.session, 'isFavourite', flag, roomId),
    setMuted: ({app, roomId, flag}) => setPreference(app.session, 'notificationLevel', flag ? 'muted' : 'all', roomId),
    setMentionsOnly: ({app, roomId}) => setPreference(app.session, 'notificationLevel', 'mentions', roomId),
    setPrivateReceipts: ({app, flag}) => setPreference(app.session, 'hasPrivateReceipts', flag),
    join: ({ada, roomId}) => changeMembership(ada, roomId, 'join'),
    async leave({ada, ben, roomId, flag}) {
        await requestMembership(ada, roomId, 'leave');
        await (flag ? changeMembership(ben, roomId, 'invite', ada) : undefined);
    },
    switchNetwork: ({app, flag}) => (flag ? app.goOnline() : app.goOffline()),
    restart: ({app}) => app.restart(),
};

const stepArbitrary = fc.record({
    action: fc.constantFrom(...Object.keys({...MESSAGE_ACTIONS, ...OTHER_ACTIONS})),
    roomIndex: fc.nat(1),
    flag: fc.boolean(),
});

let server: TestServer;

function readPendingWork({session}: HeadlessApp) {
    return session.database.read(async (reader) => (
        [...await readPendingPreferences(reader), ...await readPendingReceipts(reader), ...await readNeededGaps(reader, [], 1)]
    ));
}

async function readSyncedState(app: HeadlessApp) {
    const isJoined = "room_id IN (SELECT room_id FROM rooms WHERE membership = 'join')";
    return {
        rooms: await app.readRoomList(),
        ...await app.session.database.read(async (reader) => ({
            hasPrivateReceipts: await readPreference(reader, 'hasPrivateReceipts'),
            receipts: await reader.query(`SELECT * FROM receipts WHERE is_local = 0 AND ${isJoined} ORDER BY room_id, user_id, type`),
            state: await reader.query(`SELECT * FROM room_state WHERE ${isJoined} ORDER BY room_id, type, state_key`),
        })),
    };
}

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

it("after any sequence of actions, the synced state equals a fresh sign-in's", {timeout: RUN_COUNT * 60_000}, async () => {
    await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, {minLength: 20, maxLength: 40}), async (steps) => {
        const [ada, ben] = await Promise.all([server.createUser(), createUser(server, 'Ben')]);
        const rooms = await Promise.all(['First', 'Second'].map(async (name) => {
            const roomId = await createPlaintextRoom(ben, [ada]);
            return {roomId, eventId: await setState(ben, roomId, 'm.room.name', {name})};
        }));
        const app = await startSignedInApp(server, ada);
        for (const {action, roomIndex, flag} of steps) {
            const step = {app, ada, ben, flag, ...rooms[roomIndex]};
            await OTHER_ACTIONS[action]?.(step);
            rooms[roomIndex].eventId = await MESSAGE_ACTIONS[action]?.(step) ?? step.eventId;
        }

        await app.goOnline();
        await expect.poll(() => readPendingWork(app)).toEqual([]);
        const freshApp = await startSignedInApp(server, ada);
        await expect.poll(() => readPendingWork(freshApp)).toEqual([]);
        await expect.poll(() => readSyncedState(app)).toEqual(await readSyncedState(freshApp));
        await Promise.all([app.dispose(), freshApp.dispose()]);
    }), {seed: 6, numRuns: RUN_COUNT, endOnFailure: true});
});
