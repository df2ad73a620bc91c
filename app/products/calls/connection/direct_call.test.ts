import {afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi} from 'vitest';

import {sendEvent} from '@actions/local/send_event';
import {openRoom} from '@actions/local/timeline';
import {leaveRoom} from '@actions/remote/rooms';
import {
    answerCall,
    declineCall,
    dismissCallOutcome,
    hangUpCall,
    setCameraEnabled,
    setMicrophoneMuted,
    setScreenShared,
    switchCamera,
} from '@calls/actions';
import {readCallEvents} from '@calls/queries';
import {CALL_TIMEOUTS} from '@calls/timeouts';
import {RING_HINT_KEY} from '@chancery/protocol/ring_hint';
import {verifyWithRecoveryKey} from '@encryption/recovery/actions';
import {startSignedInApp} from '@test/app/app_fixture';
import {startHeadlessApp, type HeadlessApp, type HeadlessAppOptions} from '@test/app/headless_app';
import {unwrapResult, waitForState} from '@test/app/results';
import {
    connectDirectCall,
    createSharedRoom,
    getCall,
    getRings,
    getStatuses,
    placeCall,
    readSummary,
    waitForMemberCount,
    waitForOutcome,
    waitForRing,
    waitUntilConnected,
} from '@test/calls/call_fixture';
import {SuspendableCryptoHost} from '@test/calls/suspendable_crypto_host';
import {setUpRecoveryKey} from '@test/recovery/fixture';
import {startTestServer, type TestServer} from '@test/server/test_server';

import type {CallAddress} from '@calls/types';
import type {TestUser} from '@test/server/test_user';

const benEngine = new SuspendableCryptoHost();
let server: TestServer;
let adaUser: TestUser;
let benUser: TestUser;
const apps: HeadlessApp[] = [];
let ada: HeadlessApp;
let ben: HeadlessApp;
let roomId: string;

async function startDevice(user: TestUser, options?: HeadlessAppOptions): Promise<HeadlessApp> {
    const app = await startHeadlessApp(options);
    apps.push(app);
    await app.signIn(server.url, user);
    await waitForState(app.session.store, (state) => state.trust !== undefined);
    return app;
}

beforeAll(async () => {
    server = await startTestServer();
    [adaUser, benUser] = await Promise.all(['Ada', 'Ben'].map((displayName) => server.createUser({displayName})));
    [ada, ben] = await Promise.all([startDevice(adaUser), startDevice(benUser, {cryptoHost: benEngine})]);
    roomId = await createSharedRoom(ada, ben);
});

afterEach(async () => {
    benEngine.resume();
    for (const app of apps) {
        await app.goOnline();
        hangUpCall(app.session);
        dismissCallOutcome(app.session);
        Object.assign(app.calls.timeouts, CALL_TIMEOUTS);
        Object.assign(app.calls.webRtc, {isFirewalled: false}).refusals.clear();
    }
    await expect.poll(() => apps.flatMap(getRings)).toEqual([]);
});

afterAll(async () => {
    await Promise.all(apps.map((app) => app.dispose()));
    await server.stop();
});

async function listServerEvents(eventRoomId = roomId) {
    const {events} = await adaUser.get(`/rooms/${eventRoomId}/history`, {limit: 100});
    return events.filter((event) => event.state_key === undefined).reverse();
}

async function readEventTypes(app: HeadlessApp, address: CallAddress): Promise<string[]> {
    return (await app.session.database.read((reader) => readCallEvents(reader, address))).map((event) => event.type);
}

function buildInvite(callId: string) {
    const content = {call_id: callId, party_id: 'party', version: '1', lifetime: 60_000, offer: {type: 'offer', sdp: 'v=0'}};
    return {type: 'm.call.invite', content};
}

function getRemoteParticipant(app: HeadlessApp) {
    return getCall(app).participants[0];
}

describe('an answered call', () => {
    it('passes through ringing, connecting, active and ended', async () => {
        const states: string[] = [];
        const unsubscribe = ada.session.calls.store.subscribe(({call}) => states.push(call.state));

        await connectDirectCall(ada, ben, roomId);
        hangUpCall(ben.session);
        await waitForOutcome(ada);
        unsubscribe();

        const transitions = states.filter((state, index) => state !== states[index - 1]);
        expect(transitions).toEqual(['connecting', 'ringing', 'connecting', 'active', 'ended']);
    });

    it('shows the server only ciphertext and the ring hint', async () => {
        const {callId} = await connectDirectCall(ada, ben, roomId, 'video');

        const events = await listServerEvents();

        expect(new Set(events.map((event) => event.type))).toEqual(new Set(['m.room.encrypted']));
        expect(events.map((event) => event.content[RING_HINT_KEY])).toContainEqual({call_id: callId, action: 'start'});
        expect(JSON.stringify(events)).not.toMatch(/fingerprint|candidate:/);
    });

    it('releases the devices and the connection on both sides after a hangup', async () => {
        await connectDirectCall(ada, ben, roomId, 'video');

        hangUpCall(ada.session);

        expect(await waitForOutcome(ben)).toEqual({state: 'ended', reason: 'remote_hangup'});
        for (const {calls: {webRtc, audio}} of [ada, ben]) {
            expect([webRtc.openCaptures.size, webRtc.openConnections.length, audio.isInCallMode]).toEqual([0, 0, false]);
        }
    });

    it('is one timeline entry with a duration', async () => {
        await openRoom(ben.session, roomId);
        const ring = await connectDirectCall(ada, ben, roomId, 'video');

        hangUpCall(ada.session);

        await expect.poll(async () => (await readSummary(ben, ring)).durationMs).toBeGreaterThan(0);
        expect((await ben.readMessages(roomId)).at(-1).content).toEqual({kind: 'call', callKind: 'video', callId: ring.callId});
    });

    it('ends when the other person leaves the room', async () => {
        const otherRoomId = await createSharedRoom(ada, ben);
        await connectDirectCall(ada, ben, otherRoomId);

        unwrapResult(await leaveRoom(ben.session, otherRoomId));

        expect([await waitForOutcome(ada), await waitForOutcome(ben)]).toMatchObject([{reason: 'remote_hangup'}, {reason: 'not_in_room'}]);
    });
});

describe('ringing', () => {
    it('resumes after the app restarts', async () => {
        await placeCall(ada, roomId);
        const ring = await waitForRing(ben, ada);

        await ben.restart();

        expect(await waitForRing(ben, ada)).toEqual(ring);
    });

    it('ends as a missed call when nobody answers', async () => {
        ada.calls.timeouts.ringMs = 500;

        await placeCall(ada, roomId);

        expect(await waitForOutcome(ada)).toEqual({state: 'ended', reason: 'no_answer'});
        await expect.poll(() => readSummary(ben, getCall(ada))).toEqual({status: 'missed'});
    });

    it('tells the caller of a decline', async () => {
        await placeCall(ada, roomId);

        declineCall(ben.session, await waitForRing(ben, ada));

        expect(await waitForOutcome(ada)).toEqual({state: 'ended', reason: 'declined'});
    });

    it('tells a second caller that the callee is busy', async () => {
        const cleo = await startSignedInApp(server, await server.createUser());
        const otherRoomId = await createSharedRoom(cleo, ben);
        await connectDirectCall(ada, ben, roomId);

        await placeCall(cleo, otherRoomId);

        expect(await waitForOutcome(cleo)).toEqual({state: 'ended', reason: 'busy'});
        expect(getCall(ben)).toMatchObject({roomId, state: 'active'});
    });
});

describe('a suspended crypto engine', () => {
    beforeEach(async () => {
        benEngine.suspend();
        await placeCall(ada, roomId, 'video');
    });

    it('does not keep a cancelled call ringing', async () => {
        await waitForRing(ben, ada, {callerName: 'Ada'});

        hangUpCall(ada.session);

        await expect.poll(() => getRings(ben)).toEqual([]);
    });

    it('delays an answer, which leaves the camera off', async () => {
        answerCall(ben.session, await waitForRing(ben, ada));
        expect(getCall(ben).state).toBe('connecting');

        benEngine.resume();

        await waitUntilConnected(ada, ben);
        expect(getCall(ben)).toMatchObject({localMedia: {video: undefined}, participants: [{video: {source: 'camera'}}]});
    });

    it('delays a decline, which silences the device at once', async () => {
        declineCall(ben.session, await waitForRing(ben, ada));
        expect(ben.calls.audio.tone).toBeUndefined();

        benEngine.resume();

        expect(await waitForOutcome(ada)).toMatchObject({reason: 'declined'});
    });
});

describe('a race', () => {
    it('between an answer and the delivery of its invite connects', async () => {
        await placeCall(ada, roomId);

        answerCall(ben.session, getCall(ada));

        await waitUntilConnected(ada, ben);
        expect(getRemoteParticipant(ben).displayName).toBe('Ada');
    });

    it('between an answer and a hangup is a missed call', async () => {
        await placeCall(ada, roomId);
        const ring = await waitForRing(ben, ada);
        hangUpCall(ada.session);
        await expect.poll(() => readEventTypes(ben, ring)).toContain('m.call.hangup');

        answerCall(ben.session, ring);

        expect(await waitForOutcome(ben)).toEqual({state: 'ended', reason: 'missed'});
    });

    it('between two invites becomes the call with the lesser ID', async () => {
        await Promise.all([placeCall(ada, roomId), placeCall(ben, roomId)]);
        const [expectedCallId] = [getCall(ada).callId, getCall(ben).callId].sort();

        await waitUntilConnected(ada, ben);

        expect([getCall(ada).callId, getCall(ben).callId]).toEqual([expectedCallId, expectedCallId]);
    });
});

describe('media', () => {
    it('stops sending sound while muted', async () => {
        await connectDirectCall(ada, ben, roomId);

        setMicrophoneMuted(ada.session, true);

        expect(ada.calls.webRtc.openCaptures.get('microphone').track.enabled).toBe(false);
    });

    it('gains video when both turn their cameras on at once', async () => {
        await connectDirectCall(ada, ben, roomId);

        await Promise.all([ada, ben].map((app) => setCameraEnabled(app.session, true)));

        await expect.poll(() => [ada, ben].map((app) => getRemoteParticipant(app).video?.source)).toEqual(['camera', 'camera']);
    });

    it('releases a camera that is turned off', async () => {
        await connectDirectCall(ada, ben, roomId, 'video');

        await setCameraEnabled(ada.session, false);

        expect([...ada.calls.webRtc.openCaptures.keys()]).toEqual(['microphone']);
        await expect.poll(() => getRemoteParticipant(ben).video).toBeUndefined();
    });

    it('sends the other camera after a switch', async () => {
        await connectDirectCall(ada, ben, roomId, 'video');
        const {openCaptures, openConnections: [connection]} = ada.calls.webRtc;

        await switchCamera(ada.session);

        expect(openCaptures.get('camera').camera.id).toBe('back');
        await expect.poll(() => connection.senders[1].track).toBe(openCaptures.get('camera').track);
    });

    it('returns to the camera when the browser ends screen sharing', async () => {
        await connectDirectCall(ada, ben, roomId, 'video');
        await setScreenShared(ada.session, true);
        await expect.poll(() => getRemoteParticipant(ben).video?.source).toBe('screen');

        ada.calls.webRtc.openCaptures.get('screen').track.emit('ended');

        await expect.poll(() => getRemoteParticipant(ben).video?.source).toBe('camera');
    });

    it('is audio only when the camera is denied', async () => {
        ada.calls.webRtc.refusals.set('camera', 'denied');

        await placeCall(ada, roomId, 'video');
        answerCall(ben.session, await waitForRing(ben, ada));

        await waitUntilConnected(ada, ben);
        expect(getCall(ada).localMedia).toMatchObject({video: undefined, cameraRefusal: 'denied'});
    });

    it('blocks the call when the microphone is denied', async () => {
        ada.calls.webRtc.refusals.set('microphone', 'denied');

        await placeCall(ada, roomId);

        expect(await waitForOutcome(ada)).toEqual({state: 'failed', reason: 'microphone', refusal: 'denied'});
        expect(JSON.stringify(await listServerEvents())).not.toContain(getCall(ada).callId);
    });
});

describe('the network', () => {
    it('is recovered by an ICE restart after it changes', async () => {
        ada.calls.timeouts.iceRestartMs = 0;
        await connectDirectCall(ada, ben, roomId);
        const [connection] = ada.calls.webRtc.openConnections;

        await ada.goOffline();
        ada.calls.webRtc.changeNetwork();
        await expect.poll(() => connection.iceGeneration).toBe(1);
        expect(getStatuses(ben)).toEqual(['reconnecting']);
        await ada.goOnline();

        await waitUntilConnected(ada, ben);
    });

    it('fails a call whose other side vanishes', async () => {
        await connectDirectCall(ada, ben, roomId);
        ada.calls.timeouts.connectMs = 100;

        await ben.goOffline();
        ben.calls.webRtc.changeNetwork();

        expect(await waitForOutcome(ada)).toEqual({state: 'failed', reason: 'lost'});
    });

    it('fails a call on both sides when no path exists', async () => {
        ada.calls.timeouts.connectMs = 100;
        ben.calls.webRtc.isFirewalled = true;

        await placeCall(ada, roomId);
        answerCall(ben.session, await waitForRing(ben, ada));

        expect([await waitForOutcome(ada), await waitForOutcome(ben)]).toEqual(Array(2).fill({state: 'failed', reason: 'unreachable'}));
    });

    it('is needed to start a call', async () => {
        await ada.goOffline();

        await placeCall(ada, roomId);

        expect(await waitForOutcome(ada)).toEqual({state: 'failed', reason: 'error', errorCode: 'unreachable'});
    });
});

describe('a plaintext invite', () => {
    async function sendInvite({roomId: inviteRoomId, callId}: CallAddress): Promise<void> {
        await adaUser.put(`/rooms/${inviteRoomId}/events/${callId}`, buildInvite(callId));
    }

    it('is declined with a reason', async () => {
        const publicRoomId = await ada.createRoom({name: 'Lobby', visibility: 'public', encrypted: false, invitees: [ben.userId]});
        await ben.joinRoom(publicRoomId);

        await sendInvite({roomId: publicRoomId, callId: 'public'});

        const expectedReject = {type: 'm.call.reject', content: {call_id: 'public', reason: 'app.chancery.encryption_required'}};
        await expect.poll(async () => (await listServerEvents(publicRoomId))[1]).toMatchObject(expectedReject);
    });

    it('is declined in an encrypted room too', async () => {
        const address = {roomId, callId: 'declined'};

        await sendInvite(address);

        await expect.poll(() => readSummary(ben, address)).toEqual({status: 'unencrypted'});
    });

    it('cannot be answered', async () => {
        const address = {roomId, callId: 'answered'};
        ben.calls.timeouts.inviteMs = 1_000;
        answerCall(ben.session, address);

        await sendInvite(address);

        expect(await waitForOutcome(ben)).toEqual({state: 'failed', reason: 'unauthenticated_invite'});
    });
});

it("ignores a third user's earlier invite with the same call ID", async () => {
    const eve = await startSignedInApp(server, await server.createUser());
    await waitForState(eve.session.store, (state) => state.trust?.isVerified);
    const address = {roomId: await createSharedRoom(ada, ben, eve), callId: 'reused'};
    const {type, content} = buildInvite(address.callId);
    unwrapResult(await sendEvent(eve.session, address.roomId, {type, content: {...content, invitee: eve.userId}}));
    await expect.poll(() => Promise.all([ada, ben].map((app) => readEventTypes(app, address)))).toEqual([[type], [type]]);
    unwrapResult(await leaveRoom(eve.session, address.roomId));
    await waitForMemberCount([ada, ben], address.roomId);
    vi.spyOn(ada.session.device, 'createUuid').mockReturnValueOnce(address.callId);

    expect(await connectDirectCall(ada, ben, address.roomId)).toMatchObject(address);

    expect([ada, ben].map(getRemoteParticipant)).toMatchObject([{userId: ben.userId}, {userId: ada.userId}]);
});

describe('a second device', () => {
    let benTablet: HeadlessApp;

    beforeAll(async () => {
        benTablet = await startDevice(benUser);
    });

    describe('that is unverified', () => {
        it('rings but does not answer', async () => {
            await placeCall(ada, roomId);
            const ring = await waitForRing(benTablet, ada);

            answerCall(benTablet.session, ring);

            expect([getCall(benTablet), getRings(benTablet)]).toEqual([undefined, [ring]]);
        });

        it('cannot start a call', async () => {
            await placeCall(benTablet, roomId);

            expect(await waitForOutcome(benTablet)).toEqual({state: 'failed', reason: 'unverified'});
        });

        it('is not answered if it sends an invite regardless', async () => {
            ada.calls.timeouts.inviteMs = 1_000;
            const address = {roomId, callId: 'unverified'};
            unwrapResult(await sendEvent(benTablet.session, roomId, buildInvite(address.callId)));
            await expect.poll(() => getRings(ada)).toMatchObject([address]);

            answerCall(ada.session, address);

            expect(await waitForOutcome(ada)).toEqual({state: 'failed', reason: 'unauthenticated_invite'});
        });
    });

    describe('that is verified', () => {
        beforeAll(async () => {
            unwrapResult(await verifyWithRecoveryKey(benTablet.session, await setUpRecoveryKey(ben)));
            await waitForState(benTablet.session.store, (state) => state.trust?.isVerified);
            await ada.session.encryption.services.keyExchange.queryKeys([ben.userId]);
        });

        it('rings with the first', async () => {
            await placeCall(ada, roomId);

            await Promise.all([ben, benTablet].map((app) => waitForRing(app, ada, {roomId, callerName: 'Ada'})));
            expect([ada, ben, benTablet].map((app) => app.calls.audio.tone)).toEqual(['ringback', 'ringtone', 'ringtone']);
        });

        it.each([['answers', answerCall], ['declines', declineCall]])('stops ringing when the first %s', async (_verb, respond) => {
            await placeCall(ada, roomId);
            await waitForRing(benTablet, ada);

            respond(ben.session, await waitForRing(ben, ada));

            await expect.poll(() => getRings(benTablet)).toEqual([]);
            expect(benTablet.calls.audio.tone).toBeUndefined();
        });

        it('does not end an answered call by declining late', async () => {
            const ring = await connectDirectCall(ada, ben, roomId);

            declineCall(benTablet.session, ring);
            await expect.poll(() => readEventTypes(ada, ring)).toContain('m.call.reject');
            [ada, ben].forEach((app) => setMicrophoneMuted(app.session, true));

            const expected = {status: 'connected', isMuted: true};
            await expect.poll(() => [ada, ben].map(getRemoteParticipant)).toMatchObject([expected, expected]);
        });

        it('does not connect as well as the first when both answer', async () => {
            await placeCall(ada, roomId);
            const [ring] = await Promise.all([waitForRing(ben, ada), waitForRing(benTablet, ada)]);

            [ben, benTablet].forEach((app) => answerCall(app.session, ring));

            const listResults = () => [ben, benTablet].map((app) => getCall(app).outcome?.reason ?? getCall(app).state).sort();
            await expect.poll(listResults).toEqual(['active', 'other_device']);
        });

        it('can answer when the microphone of the first is denied', async () => {
            ben.calls.webRtc.refusals.set('microphone', 'denied');
            await placeCall(ada, roomId);
            answerCall(ben.session, await waitForRing(ben, ada));
            await waitForOutcome(ben);

            answerCall(benTablet.session, await waitForRing(benTablet, ada));

            await expect.poll(() => getStatuses(ada)).toEqual(['connected']);
        });
    });
});
