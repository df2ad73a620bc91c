import {afterAll, beforeAll, describe, expect, it, onTestFinished, vi} from 'vitest';

import {RING_HINT_KEY} from '@chancery/protocol/ring_hint';
import {listPushers, LOOPBACK_ENVIRONMENT, TestGateway} from '@test/notifications/test_gateway';
import {sendReceipt} from '@test/rooms/ephemeral_requests';
import {createPlaintextRoom, sendEvent, sendMention, sendText, sendTexts} from '@test/rooms/plaintext_requests';
import {changeMembership, createRoom, ENCRYPTED} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';
import {startTestServer, type TestServer} from '@test/server/test_server';

import {EVENT_PAGE_SIZE} from './event_queries.ts';

import type {TestUser} from '@test/server/test_user';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer({environment: LOOPBACK_ENVIRONMENT});
});

afterAll(() => server.stop());

async function createPushedRoom() {
    const [sender, recipient, gateway] = await Promise.all([server.createUser(), server.createUser(), new TestGateway().start()]);
    const roomId = await createPlaintextRoom(sender, [recipient], {name: 'Budget'});
    await gateway.setPusher(recipient);
    onTestFinished(() => gateway.setPusher(recipient, {kind: null}));
    return {sender, recipient, gateway, roomId};
}

function sendRingHint(sender: TestUser, roomId: string, action: string): Promise<string> {
    return sendEvent(sender, roomId, ENCRYPTED, {ciphertext: 'opaque', [RING_HINT_KEY]: {call_id: 'call', action, extra: 'text'}});
}

function setMentionsOnly(user: TestUser, roomId: string) {
    return user.put(`${V3}/pushrules/global/room/${encodeURIComponent(roomId)}`, {actions: []});
}

describe('push payloads', () => {
    it('holds only IDs and the unread count, also for a plaintext message', async () => {
        const {sender, gateway, roomId} = await createPushedRoom();

        const eventId = await sendText(sender, roomId, 'Confidential');

        const devices = [{app_id: 'org.example.app', pushkey: gateway.pushkey, pushkey_ts: expect.any(Number), data: {}}];
        const expected = {room_id: roomId, event_id: eventId, counts: {unread: 1}, prio: 'high', devices};
        await expect.poll(() => gateway.notifications).toEqual([expected]);
    });

    it("follows the room's push rules and skips the user's own events", async () => {
        const {sender, recipient, gateway, roomId} = await createPushedRoom();
        await setMentionsOnly(recipient, roomId);

        await sendText(sender, roomId, 'General remark');
        await sendMention(recipient, roomId, recipient);

        await gateway.expectEventIds(await sendMention(sender, roomId, recipient));
    });

    it('skips what arrives while the account is locked', async () => {
        const {sender, recipient: {userId}, gateway, roomId} = await createPushedRoom();
        const {accountLifecycle, database, stream} = server.services;
        await accountLifecycle.setUserLocked({source: 'scim'}, userId, true);
        await sendText(sender, roomId, 'While locked');
        const parameters = [userId, stream.head.position];
        await expect.poll(() => database.query('SELECT FROM pushers WHERE user_id = $1 AND position >= $2', parameters)).toHaveLength(1);

        await accountLifecycle.setUserLocked({source: 'scim'}, userId, false);

        await gateway.expectEventIds(await sendText(sender, roomId, 'After unlocking'));
    });

    it('pushes an invite', async () => {
        const {sender, recipient, gateway} = await createPushedRoom();

        const roomId = await createRoom(sender, [], {invite: [recipient.userId]});

        await expect.poll(() => gateway.notifications).toMatchObject([{room_id: roomId, counts: {unread: 1}}]);
    });

    it('pushes the events of a room only while the user is joined', async () => {
        const {sender, recipient, gateway, roomId: leftRoomId} = await createPushedRoom();
        const roomId = await createPlaintextRoom(sender, []);
        await changeMembership(recipient, leftRoomId, 'leave');
        await sendText(sender, leftRoomId, 'After leaving');
        await sendText(sender, roomId, 'Before joining');

        await changeMembership(recipient, roomId, 'join');

        await gateway.expectEventIds(await sendText(sender, roomId, 'After joining'));
    });

    it('pushes the lower count after a receipt', async () => {
        const {sender, recipient, gateway, roomId} = await createPushedRoom();
        const eventId = await sendText(sender, roomId, 'Hello');
        await gateway.expectEventIds(eventId);

        await sendReceipt(recipient, roomId, eventId);

        await expect.poll(() => gateway.notifications[1]).toEqual({counts: {unread: 0}, prio: 'low', devices: expect.any(Array)});
    });

    it("pushes the start of a ring and its stop by the user's other device, and no other signalling", async () => {
        const {sender, recipient, gateway, roomId} = await createPushedRoom();
        await setMentionsOnly(recipient, roomId);

        const startId = await sendRingHint(sender, roomId, 'start');
        await sendRingHint(sender, roomId, 'none');
        const stopId = await sendRingHint(recipient, roomId, 'stop');
        await sendRingHint(sender, roomId, 'stop');

        await gateway.expectEventIds(startId, stopId, await sendMention(sender, roomId, recipient));
        const hints = gateway.notifications.flatMap((notification) => notification[RING_HINT_KEY] ?? []);
        expect(hints).toEqual([{call_id: 'call', action: 'start'}, {call_id: 'call', action: 'stop'}]);
    });

    it('does not ring in a room of three', async () => {
        const {sender, gateway, roomId} = await createPushedRoom();
        await changeMembership(await server.createUser(), roomId, 'join');

        await gateway.expectEventIds(await sendRingHint(sender, roomId, 'start'));

        expect(gateway.notifications[0][RING_HINT_KEY]).toBeUndefined();
    });
});

describe('push delivery', () => {
    it('deletes a pusher whose pushkey is rejected', async () => {
        const {sender, recipient, gateway, roomId} = await createPushedRoom();
        gateway.rejectedPushkeys.push(gateway.pushkey);

        await gateway.expectEventIds(await sendText(sender, roomId, 'Hello'));

        await expect.poll(() => listPushers(recipient)).toEqual([]);
    });

    it('delivers a backlog of several pages in order after a gateway outage and a restart', async () => {
        const {sender, recipient, gateway, roomId} = await createPushedRoom();
        gateway.status = 503;
        const firstId = await sendText(sender, roomId, 'First');
        await sendTexts(recipient, roomId, EVENT_PAGE_SIZE + 1);
        const secondId = await sendText(sender, roomId, 'Second');
        await expect.poll(() => gateway.requestCount).toBeGreaterThan(0);

        await server.shutDown();
        gateway.status = 200;
        await server.start();

        await gateway.expectEventIds(firstId, secondId);
    });

    it('delivers after a restart what was committed while no sender ran', async () => {
        const {sender, gateway, roomId} = await createPushedRoom();
        await server.services.pushSender.stop();
        const eventId = await sendText(sender, roomId, 'Hello');

        await server.restart();

        await gateway.expectEventIds(eventId);
    });

    it('looks up the pushers of a room once, however many messages it receives', async () => {
        const sender = await server.createUser();
        const query = vi.spyOn(server.services.database, 'query');
        onTestFinished(() => query.mockRestore());
        const roomId = await createPlaintextRoom(sender, []);

        for (const body of ['One', 'Two', 'Three']) {
            await sendText(sender, roomId, body);
        }

        expect(query.mock.calls.filter(([{text}, values]) => text?.includes('pushers') && values?.includes(roomId))).toHaveLength(1);
    });

    it('pushes each event once when two processes run', async () => {
        const {sender, gateway, roomId} = await createPushedRoom();
        const otherSender = sender.connectTo(await server.startProcess());

        const eventIds: string[] = [];
        for (let index = 0; index < 20; index++) {
            eventIds.push(await sendText(index % 2 === 0 ? sender : otherSender, roomId, `Entry ${index}`));
        }

        await gateway.expectEventIds(...eventIds);
    });
});
