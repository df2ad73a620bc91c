import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {sendEvent} from '@actions/local/send_event';
import {hangUpCall} from '@calls/actions';
import {RING_HINT_KEY} from '@chancery/protocol/ring_hint';
import {putNotificationLevel} from '@client/rest/notification_levels';
import {setNotificationSetting} from '@notifications/actions';
import {startAppConversation} from '@test/app/app_fixture';
import {unwrapResult} from '@test/app/results';
import {placeCall, waitForOutcome, waitForRing, waitUntilConnected} from '@test/calls/call_fixture';
import {SuspendableCryptoHost} from '@test/calls/suspendable_crypto_host';
import {listPushers, LOOPBACK_ENVIRONMENT, TestGateway} from '@test/notifications/test_gateway';
import {startTestServer, type TestServer} from '@test/server/test_server';

import type {PushPayload} from '@chancery/protocol/push_api';
import type {HeadlessApp} from '@test/app/headless_app';

const RING = {kind: 'ring', title: 'Ada', body: 'Incoming call'};

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer({environment: LOOPBACK_ENVIRONMENT});
});

afterAll(() => server.stop());

/** Ben's app is in the background, with a pusher. `forwardPush` passes one of the server's pushes from the gateway to the app. */
async function startBackgroundConversation() {
    const gateway = await new TestGateway().start();
    const cryptoHost = new SuspendableCryptoHost();
    const handlers = new Set<(payload: PushPayload) => void>();
    const pushGateway = {
        register: async (deviceId: string) => ({url: gateway.url, appId: 'org.example.app', pushkey: deviceId}),
        onIncoming(handler: (payload: PushPayload) => void) {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
    };
    const forwardPush = async (action: 'start' | 'stop') => {
        const findPayload = () => gateway.notifications.find((payload) => payload[RING_HINT_KEY]?.action === action);
        await expect.poll(findPayload).toBeDefined();
        handlers.forEach((handler) => handler(findPayload()));
    };

    const conversation = await startAppConversation(server, {ben: {cryptoHost, pushGateway}});
    await expect.poll(() => listPushers(conversation.benUser)).toMatchObject([{pushkey: conversation.ben.session.account.deviceId}]);
    conversation.ben.foregroundState.emit(false);
    return {...conversation, cryptoHost, forwardPush};
}

async function countShownRings(app: HeadlessApp): Promise<number> {
    await app.readRoomList();
    return app.notifications.history.filter(({kind}) => kind === 'ring').length;
}

describe('a pushed ring', () => {
    it('appears without sync or decryption, and connects the call when answered', async () => {
        const {ada, ben, roomId, cryptoHost, forwardPush} = await startBackgroundConversation();
        await ben.goOffline();
        cryptoHost.suspend();
        await placeCall(ada, roomId);
        await forwardPush('start');
        await expect.poll(() => ben.notifications.visible).toMatchObject([RING]);

        ben.notifications.respondToLatest('answer');
        cryptoHost.resume();
        await ben.goOnline();

        await waitUntilConnected(ada, ben);
        expect(ben.notifications.visible).toEqual([]);
    });

    it('ends with the pushed stop, and a repeated push does not restart it', async () => {
        const {ada, ben, roomId, forwardPush} = await startBackgroundConversation();
        await ben.goOffline();
        await placeCall(ada, roomId);
        await forwardPush('start');
        await expect.poll(() => ben.notifications.visible).toMatchObject([RING]);

        hangUpCall(ada.session);
        await forwardPush('stop');
        await forwardPush('start');

        await expect.poll(() => ben.notifications.visible).toEqual([]);
        expect(await countShownRings(ben)).toBe(1);
    });

    it('appears once although sync delivers it too', async () => {
        const {ada, ben, roomId, forwardPush} = await startBackgroundConversation();
        await ben.goOffline();
        await placeCall(ada, roomId);
        await forwardPush('start');

        await ben.goOnline();
        await waitForRing(ben, ada);

        expect(await countShownRings(ben)).toBe(1);
    });
});

describe('a synced ring', () => {
    it('is declined from its notification', async () => {
        const {ada, ben, roomId} = await startBackgroundConversation();
        await placeCall(ada, roomId);
        await expect.poll(() => ben.notifications.visible).toMatchObject([RING]);

        ben.notifications.respondToLatest('decline');

        expect(await waitForOutcome(ada)).toMatchObject({reason: 'declined'});
        expect(ben.notifications.visible).toEqual([]);
    });

    it('becomes a missed call when the caller hangs up', async () => {
        const {ada, ben, roomId} = await startBackgroundConversation();
        await placeCall(ada, roomId);
        await expect.poll(() => ben.notifications.visible).toMatchObject([RING]);

        hangUpCall(ada.session);

        await expect.poll(() => ben.notifications.visible).toMatchObject([{kind: 'message', body: 'Ada: Missed call'}]);
    });

    it('becomes a missed call when the invite expires without a hangup', async () => {
        const {ada, ben, roomId} = await startBackgroundConversation();
        const content = {call_id: 'abandoned', party_id: 'party', version: '1', lifetime: 1_000, offer: {type: 'offer', sdp: 'v=0'}};

        unwrapResult(await sendEvent(ada.session, roomId, {type: 'm.call.invite', content}));

        await expect.poll(() => ben.notifications.visible).toMatchObject([{kind: 'message', body: 'Ada: Missed call'}]);
    });

    it.each([
        ['in the foreground', (app) => app.foregroundState.emit(true)],
        ['with its toggle off', (app) => setNotificationSetting(app.session, 'ring', false)],
        ['in a muted room', (app, roomId) => putNotificationLevel(app.session.client, roomId, 'muted')],
    ])('has no notification %s', async (_description, prepareApp) => {
        const {ada, ben, roomId} = await startBackgroundConversation();
        await prepareApp(ben, roomId);

        await placeCall(ada, roomId);
        await waitForRing(ben, ada);

        expect(await countShownRings(ben)).toBe(0);
    });
});
