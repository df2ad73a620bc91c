import {randomUUID} from 'node:crypto';

import {beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {sendReceipt} from '@test/rooms/ephemeral_requests';
import {createPlaintextRoom, sendMention, sendText} from '@test/rooms/plaintext_requests';
import {buildRoomPath, changeMembership, getSyncToken, requestSync} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';

import {setUpHomeserver} from './homeserver.ts';

import type {TestUser} from '@test/server/test_user';

const LAST_EVENT = {timeline: {limit: 1}};
const THREAD_FILTER = {room: {timeline: {unread_thread_notifications: true}}};

const homeserver = setUpHomeserver();
let alice: TestUser;
let bob: TestUser;
let roomId: string;

async function syncRoom(query: Record<string, unknown> = {}) {
    return (await requestSync(bob, query)).rooms.join[roomId];
}

function sendThreadReply(rootId: string): Promise<string> {
    return sendText(alice, roomId, 'reply', {'m.relates_to': {rel_type: 'm.thread', event_id: rootId}});
}

function buildCounts(notificationCount: number, highlightCount = 0) {
    return {notification_count: notificationCount, highlight_count: highlightCount};
}

beforeAll(async () => {
    alice = await homeserver.createUser();
});
beforeEach(async () => {
    bob = await homeserver.createUser();
    roomId = await createPlaintextRoom(alice, []);
    await changeMembership(bob, roomId, 'join');
});

describe('filters', () => {
    it('returns only event_fields', async () => {
        await sendText(alice, roomId, 'hello', {'com.example': 1});
        const {timeline} = await syncRoom({filter: {event_fields: ['type', 'content.body', 'content.com\\.example'], room: LAST_EVENT}});

        expect(timeline.events).toEqual([{type: 'm.room.message', content: {body: 'hello', 'com.example': 1}}]);
    });

    it('returns the federation format', async () => {
        const {timeline} = await syncRoom({filter: {event_format: 'federation', room: LAST_EVENT}});

        expect(timeline.events).toMatchObject([{room_id: roomId, prev_events: [expect.any(String)], hashes: {sha256: expect.any(String)}}]);
    });

    it('includes left rooms on request, unless they are forgotten', async () => {
        const forgottenId = await createPlaintextRoom(alice, [bob]);
        await changeMembership(bob, roomId, 'leave');
        await changeMembership(bob, forgottenId, 'leave');
        await changeMembership(bob, forgottenId, 'forget');

        expect(Object.keys((await requestSync(bob, {filter: {room: {include_leave: true}}})).rooms.leave)).toEqual([roomId]);
    });

    it('repeats the member event of a sender with include_redundant_members', async () => {
        const filter = {room: {...LAST_EVENT, state: {lazy_load_members: true, include_redundant_members: true}}};
        await sendText(alice, roomId, 'first');
        const {next_batch: since} = await requestSync(bob, {filter});
        await sendText(alice, roomId, 'second');

        expect((await syncRoom({filter, since})).state.events).toMatchObject([{state_key: alice.userId}]);
    });

    it('omits the messages and invites of an ignored user', async () => {
        await bob.put(`${V3}/user/${bob.userId}/account_data/m.ignored_user_list`, {ignored_users: {[alice.userId]: {}}});
        const eventId = await sendText(alice, roomId, 'ignored');
        await createPlaintextRoom(alice, [], {invite: [bob.userId]});
        const {invite = {}, join} = (await requestSync(bob)).rooms;

        expect(join[roomId].timeline.events.map((event) => event.event_id)).not.toContain(eventId);
        expect([invite, join[roomId].unread_notifications]).toEqual([{}, buildCounts(0)]);
    });

    it('bundles the summary of a thread into an initial timeline', async () => {
        const replyId = await sendThreadReply(await sendText(alice, roomId, 'root'));
        const [root] = (await syncRoom({filter: {room: {timeline: {limit: 2}}}})).timeline.events;

        expect(root.unsigned['m.relations']['m.thread']).toMatchObject({count: 1, latest_event: {event_id: replyId}});
    });
});

describe('notification counts', () => {
    it('counts messages and mentions, but not notices', async () => {
        await sendText(alice, roomId, 'plain');
        const since = await getSyncToken(bob);
        await sendMention(alice, roomId, bob);
        await sendText(alice, roomId, 'automatic', {msgtype: 'm.notice'});

        expect((await syncRoom({since})).unread_notifications).toEqual(buildCounts(2, 1));
    });

    it.each(['m.read', 'm.read.private'])('counts only what follows an %s receipt', async (type) => {
        const eventId = await sendMention(alice, roomId, bob);
        await sendText(alice, roomId, 'unread');
        const since = await getSyncToken(bob);
        await sendReceipt(bob, roomId, eventId, {type});

        expect((await syncRoom({since})).unread_notifications).toEqual(buildCounts(1));
    });

    it('stops counting a redacted event', async () => {
        const eventId = await sendMention(alice, roomId, bob);
        const since = await getSyncToken(bob);
        await alice.put(buildRoomPath(roomId, 'redact', eventId, randomUUID()));

        expect((await syncRoom({since})).unread_notifications.highlight_count).toBe(0);
    });

    it('follows a push rule that was added after the last sync', async () => {
        const since = await getSyncToken(bob);
        await bob.put(`${V3}/pushrules/global/room/${encodeURIComponent(roomId)}`, {actions: []});
        await sendText(alice, roomId, 'silent');
        await sendMention(alice, roomId, bob);

        expect((await syncRoom({since})).unread_notifications).toEqual(buildCounts(1, 1));
    });

    it('counts threads separately only on request', async () => {
        const rootId = await sendText(alice, roomId, 'root');
        await sendThreadReply(rootId);

        expect((await syncRoom()).unread_notifications).toEqual(buildCounts(2));
        expect(await syncRoom({filter: THREAD_FILTER})).
            toMatchObject({unread_notifications: buildCounts(1), unread_thread_notifications: {[rootId]: buildCounts(1)}});
    });

    it('applies a threaded receipt to its thread alone', async () => {
        const rootId = await sendText(alice, roomId, 'root');
        await sendReceipt(bob, roomId, await sendThreadReply(rootId), {threadId: rootId});
        const room = await syncRoom({filter: THREAD_FILTER});

        expect([room.unread_notifications, room.unread_thread_notifications]).toEqual([buildCounts(1), undefined]);
    });
});

describe('GET /notifications', () => {
    it('pages from the newest, and marks what was read', async () => {
        const [readId, unreadId] = [await sendText(alice, roomId, 'read'), await sendText(alice, roomId, 'unread')];
        await sendReceipt(bob, roomId, readId);
        const firstPage = await bob.get(`${V3}/notifications`, {limit: 1});
        const secondPage = await bob.get(`${V3}/notifications`, {limit: 1, from: firstPage.next_token});

        expect([...firstPage.notifications, ...secondPage.notifications]).toMatchObject([
            {room_id: roomId, event: {event_id: unreadId}, read: false, actions: expect.arrayContaining(['notify'])},
            {event: {event_id: readId}, read: true},
        ]);
    });

    it('lists only highlights on request', async () => {
        const eventId = await sendMention(alice, roomId, bob);
        await sendText(alice, roomId, 'plain');

        expect((await bob.get(`${V3}/notifications`, {only: 'highlight'})).notifications).toMatchObject([{event: {event_id: eventId}}]);
    });
});
