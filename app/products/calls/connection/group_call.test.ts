import {afterAll, afterEach, beforeAll, describe, expect, it} from 'vitest';

import {openRoom} from '@actions/local/timeline';
import {hangUpCall, setCameraEnabled} from '@calls/actions';
import {observeCallMembers} from '@calls/queries';
import {openDeviceChannel, sendGroupSignal} from '@calls/signalling/device_channel';
import {CALL_TIMEOUTS} from '@calls/timeouts';
import {CallEventType, MAX_CALL_PARTICIPANTS} from '@chancery/protocol/calls';
import {startSignedInApp} from '@test/app/app_fixture';
import {startHeadlessApp, type HeadlessApp} from '@test/app/headless_app';
import {readQuery, waitForState} from '@test/app/results';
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
    waitUntilConnected,
} from '@test/calls/call_fixture';
import {startTestNetwork, type TestNetwork} from '@test/federation/network';
import {setUpRecoveryKey, startRecoveredApp} from '@test/recovery/fixture';
import {V3} from '@test/server/http_client';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let network: TestNetwork;
let server: TestServer;
let adaUser: TestUser;
let benUser: TestUser;
let apps: HeadlessApp[] = [];
let ada: HeadlessApp;
let ben: HeadlessApp;
let cleo: HeadlessApp;
let roomOfThreeId: string;

/** On another server. */
let dev: HeadlessApp;

beforeAll(async () => {
    network = await startTestNetwork();
    const [home, partner] = await network.startFederatedServers();
    const servers = [home, home, home, partner];
    const users = await Promise.all(servers.map((homeserver) => homeserver.createUser()));
    apps = await Promise.all(users.map(() => startHeadlessApp()));
    await Promise.all(apps.map((app, index) => app.signIn(servers[index].url, users[index])));
    await Promise.all(apps.map((app) => waitForState(app.session.store, (state) => state.trust?.isVerified)));
    server = home;
    [adaUser, benUser] = users;
    [ada, ben, cleo, dev] = apps;
    roomOfThreeId = await createSharedRoom(ada, ben, cleo);
});

afterEach(async () => {
    for (const app of apps) {
        await app.goOnline();
        hangUpCall(app.session);
        Object.assign(app.calls.timeouts, CALL_TIMEOUTS);
    }
    await expect.poll(() => Promise.all([ada, ben, cleo].map((app) => readMembers(app, roomOfThreeId)))).toEqual([[], [], []]);
});

afterAll(async () => {
    await Promise.all(apps.map((app) => app.dispose()));
    await network.stop();
});

async function joinCall(roomId: string, ...participants: HeadlessApp[]): Promise<void> {
    await Promise.all(participants.map((app) => placeCall(app, roomId)));
    await expect.poll(() => participants.map((app) => getCall(app).state)).toEqual(participants.map(() => 'active'));
}

async function startCallOfThree(roomId = roomOfThreeId): Promise<string> {
    await joinCall(roomId, ada, ben, cleo);
    await waitUntilConnected(ada, ben, cleo);
    return roomId;
}

async function createPublicRoom(member: HeadlessApp): Promise<string> {
    const {room_id: roomId} = await adaUser.post(`${V3}/createRoom`, {preset: 'public_chat', invite: [member.userId]});
    await member.joinRoom(roomId);
    await waitForMemberCount([ada, member], roomId);
    return roomId;
}

function putMembership(user: TestUser, roomId: string, deviceId = user.deviceId) {
    const device = {device_id: deviceId, party_id: 'party', joined_ts: 1, expires_ts: Date.now() + CALL_TIMEOUTS.membershipMs};
    return user.put(`${V3}/rooms/${roomId}/state/${CallEventType.GroupMember}/${user.userId}`, {call_id: 'call', device});
}

/** Adds participants who have no app, and who joined before anyone else. */
async function addIdleParticipants(roomId: string, count: number): Promise<void> {
    await Promise.all(Array.from({length: count}, async () => {
        const user = await server.createUser();
        await user.post(`${V3}/rooms/${roomId}/join`);
        await putMembership(user, roomId);
    }));
}

function readMembers(app: HeadlessApp, roomId: string) {
    return readQuery(observeCallMembers(app.session, roomId));
}

function findParticipant(app: HeadlessApp, other: HeadlessApp) {
    return getCall(app).participants.find((participant) => participant.userId === other.userId);
}

describe('across two servers', () => {
    it('a direct call connects', async () => {
        await connectDirectCall(dev, ada, await createSharedRoom(ada, dev));

        expect(getCall(ada)).toMatchObject({isGroup: false, state: 'active'});
    });

    it('four people connect, and one leaves and rejoins', async () => {
        const roomId = await createSharedRoom(ada, ben, cleo, dev);
        await joinCall(roomId, ada, ben, cleo, dev);
        await waitUntilConnected(ada, ben, cleo, dev);

        hangUpCall(dev.session);
        await waitUntilConnected(ada, ben, cleo);
        await joinCall(roomId, dev);

        await waitUntilConnected(ada, ben, cleo, dev);
        expect(apps.map((app) => app.calls.webRtc.openConnections.length)).toEqual([3, 3, 3, 3]);
    });

    it('two people in an unencrypted room get a group call, with no SDP in the room', async () => {
        const roomId = await createPublicRoom(dev);

        await joinCall(roomId, ada, dev);
        await waitUntilConnected(ada, dev);

        expect([getCall(ada).isGroup, getRings(dev)]).toEqual([true, []]);
        expect(JSON.stringify(await adaUser.get(`/rooms/${roomId}/history`, {limit: 100}))).not.toMatch(/fingerprint|candidate:/);
    });
});

describe('a group call', () => {
    it('is one timeline entry with a duration', async () => {
        const roomId = await createSharedRoom(ada, ben, cleo);
        await openRoom(cleo.session, roomId);
        await joinCall(roomId, ada);
        await expect.poll(() => readMembers(ben, roomId)).toHaveLength(1);
        await joinCall(roomId, ben);
        await expect.poll(() => readMembers(cleo, roomId)).toHaveLength(2);

        [ada, ben].forEach((app) => hangUpCall(app.session));

        await expect.poll(() => readMembers(cleo, roomId)).toEqual([]);
        await expect.poll(() => cleo.readMessages(roomId)).toMatchObject([{content: {kind: 'call', callKind: 'group'}}]);
        expect((await readSummary(cleo, getCall(ben))).durationMs).toBeGreaterThan(0);
    });

    it('sends a camera to every participant', async () => {
        await startCallOfThree();

        await setCameraEnabled(ben.session, true);

        await expect.poll(() => [ada, cleo].map((app) => findParticipant(app, ben).video?.source)).toEqual(['camera', 'camera']);
    });

    it('marks the loudest participant as the speaker', async () => {
        await startCallOfThree();

        ben.calls.webRtc.voiceLevel = 0.1;
        cleo.calls.webRtc.voiceLevel = 0.5;

        await expect.poll(() => getCall(ada).speakerId).toBe(cleo.userId);
    });

    it('moves to the device that joined last', async () => {
        const benTablet = await startRecoveredApp(server, benUser, await setUpRecoveryKey(ben));
        const roomId = await createPublicRoom(ben);
        await joinCall(roomId, ada, ben);
        await waitForMemberCount([benTablet], roomId, 2);

        await joinCall(roomId, benTablet);

        expect(await waitForOutcome(ben)).toEqual({state: 'ended', reason: 'other_device'});
        await waitUntilConnected(ada, benTablet);
    });

    it('disconnects someone who is removed from the room', async () => {
        const roomId = await startCallOfThree(await createSharedRoom(ada, ben, cleo));
        await cleo.goOffline();

        await adaUser.post(`${V3}/rooms/${roomId}/kick`, {user_id: cleo.userId});

        await waitUntilConnected(ada, ben);
        expect(ada.calls.webRtc.openConnections).toHaveLength(1);
    });
});

describe('a participant who vanishes', () => {
    async function dropCleoFromCall(): Promise<void> {
        await startCallOfThree();
        apps.forEach((app) => Object.assign(app.calls.timeouts, {connectMs: 100, iceRestartMs: 0}));
        await cleo.goOffline();
        cleo.calls.webRtc.changeNetwork();
        await waitUntilConnected(ada, ben);
    }

    it('is hidden after the connect timeout, and reappears with the network', async () => {
        await dropCleoFromCall();

        await cleo.goOnline();

        await expect.poll(() => [ada, ben].map((app) => findParticipant(app, cleo)?.status)).toEqual(['connected', 'connected']);
    });

    it('is disconnected when the membership expires', async () => {
        const roomId = await createPublicRoom(ben);
        await joinCall(roomId, ada);
        ben.calls.timeouts.membershipMs = 3_000;
        await joinCall(roomId, ben);
        await waitUntilConnected(ada, ben);

        await ben.goOffline();

        await expect.poll(() => ada.calls.webRtc.openConnections).toEqual([]);
        expect(await waitForOutcome(ben)).toEqual({state: 'failed', reason: 'lost'});
    });

    it('leaves the call when the app starts again', async () => {
        const roomId = await startCallOfThree();

        await cleo.restart();

        await expect.poll(() => readMembers(ada, roomId)).toHaveLength(2);
    });
});

describe('the participant limit', () => {
    it('admits the eighth person and refuses the ninth', async () => {
        const roomId = await createPublicRoom(ben);
        await addIdleParticipants(roomId, MAX_CALL_PARTICIPANTS - 1);
        await joinCall(roomId, ada);
        await expect.poll(() => readMembers(ben, roomId)).toHaveLength(MAX_CALL_PARTICIPANTS);

        await placeCall(ben, roomId);

        expect(await waitForOutcome(ben)).toEqual({state: 'failed', reason: 'full'});
    });

    it('admits one of two people who join for the last slot at once', async () => {
        const roomId = await createPublicRoom(ben);
        await addIdleParticipants(roomId, MAX_CALL_PARTICIPANTS - 1);

        await Promise.all([placeCall(ada, roomId), placeCall(ben, roomId)]);

        const listResults = () => [ada, ben].map((app) => getCall(app).outcome?.reason ?? getCall(app).state).sort();
        await expect.poll(listResults).toEqual(['active', 'full']);
    });
});

describe('trust', () => {
    it('withholds a connection from a device that its owner has not signed', async () => {
        const roomId = await createPublicRoom(ben);
        const {session: {account}} = await startSignedInApp(server, benUser);
        await putMembership(benUser, roomId, account.deviceId);

        await joinCall(roomId, ada);

        await expect.poll(() => getStatuses(ada)).toEqual(['untrusted']);
        expect(ada.calls.webRtc.openConnections).toEqual([]);
    });

    it("ignores signalling from another of the participant's devices", async () => {
        await joinCall(await createPublicRoom(ben), ada, ben);
        await waitUntilConnected(ada, ben);
        const otherDevice = await startSignedInApp(server, benUser);
        const decryptedEvents = [];
        ada.session.encryption.services.subscribe((updates) => decryptedEvents.push(...updates.callEvents));
        const signal = {
            sender_party_id: getCall(ben).partyId,
            recipient_party_id: getCall(ada).partyId,
            message: {type: CallEventType.Metadata, content: {sdp_stream_metadata: {}}},
        };

        await openDeviceChannel(otherDevice.session, getCall(ada).roomId, ada.session.account);
        await sendGroupSignal(otherDevice.session, ada.session.account, 'first', signal);
        await expect.poll(() => decryptedEvents.map((event) => event.content)).toContainEqual(signal);
        expect(findParticipant(ada, ben).audioTracks).toHaveLength(1);

        await sendGroupSignal(ben.session, ada.session.account, 'second', signal);
        await expect.poll(() => findParticipant(ada, ben).audioTracks).toEqual([]);
    });
});

describe('a room without a power level for calls', () => {
    async function createLegacyRoom(): Promise<string> {
        const options = {preset: 'public_chat', invite: [ben.userId], power_level_content_override: {events: {}}};
        const {room_id: roomId} = await adaUser.post(`${V3}/createRoom`, options);
        await ben.joinRoom(roomId);
        await waitForMemberCount([ada, ben], roomId);
        return roomId;
    }

    it('refuses an ordinary member', async () => {
        await placeCall(ben, await createLegacyRoom());

        expect(await waitForOutcome(ben)).toEqual({state: 'failed', reason: 'not_permitted'});
    });

    it('admits an ordinary member once an admin has started a call', async () => {
        const roomId = await createLegacyRoom();
        await joinCall(roomId, ada);
        await expect.poll(() => readMembers(ben, roomId)).toHaveLength(1);

        await joinCall(roomId, ben);

        await expect.poll(() => getStatuses(ben)).toEqual(['connected']);
    });
});
