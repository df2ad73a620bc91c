import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {UserEntity} from '#database/entities/accounts';
import {GUEST_INVITES_CAPABILITY, GuestErrcode} from '@chancery/protocol/guest_api';
import {LoginType, SIGN_IN_CODE_PATH} from '@chancery/protocol/sign_in_api';
import {createGuest, signInAs} from '@test/organisation/guests';
import {
    buildRoomPath,
    changeMembership,
    createRoom,
    getState,
    getSyncToken,
    requestMembership,
    requestSync,
} from '@test/rooms/room_requests';
import {connectSocket} from '@test/rooms/socket_client';
import {matchError, V3} from '@test/server/http_client';
import {generateName} from '@test/server/names';
import {claimKey, generatePreKeys, publishDeviceKeys} from '@test/server/test_keys';
import {startTestServer} from '@test/server/test_server';
import {startMailbox} from '@test/sign_in/mailbox';
import {logInWithBody} from '@test/sign_in/requests';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';
import type {Mailbox} from '@test/sign_in/mailbox';

const GUEST_REFUSAL = matchError(403, 'M_GUEST_ACCESS_FORBIDDEN');

let server: TestServer;
let mailbox: Mailbox;
let admin: TestUser;
let member: TestUser;
let outsider: TestUser;

beforeAll(async () => {
    mailbox = await startMailbox();
    server = await startTestServer({environment: mailbox.environment});
    const accounts = [{admin: true}, {displayName: 'Ada Archer'}, {}];
    [admin, member, outsider] = await Promise.all(accounts.map((account) => server.createUser(account)));
});

beforeEach(() => setGuestAccess(true));

afterAll(() => Promise.all([server.stop(), mailbox.stop()]));

async function setGuestAccess(guestAccess: boolean): Promise<void> {
    await admin.put('/admin/policy', {guestAccess});
}

async function inviteByEmail(roomId: string, {inviter = member, email = `${generateName('a')}@client.example`, displayName = 'Gil'} = {}) {
    return {email, ...await inviter.request('POST', `/rooms/${roomId}/guests`, {body: {email, displayName}})};
}

async function createGuestRoom(options?: object) {
    const guest = await createGuest(server);
    return {guest, roomId: await createRoom(member, [guest], options)};
}

function hasAccount(email: string): Promise<boolean> {
    return server.services.database.manager.existsBy(UserEntity, {email});
}

describe('inviting by e-mail', () => {
    it('creates a guest who signs in with a mailed code and finds the invitation', async () => {
        const roomId = await createRoom(member);
        const {email} = await inviteByEmail(roomId, {displayName: 'Jürgen Groß'});
        await mailbox.takeMail(email);

        await server.post(SIGN_IN_CODE_PATH, {email});
        const guest = await logInWithBody(server, {type: LoginType.Code, email, code: await mailbox.takeCode(email)});

        expect(guest.userId).toBe('@guest+jurgen.gross:chancery.test');
        expect(Object.keys((await requestSync(guest)).rooms.invite)).toEqual([roomId]);
    });

    it('names the inviter and the room in the mail, escaped and on one line', async () => {
        const {email} = await inviteByEmail(await createRoom(member, [], {name: '<b>Tender</b>\n2027'}));

        const {subject, html} = await mailbox.takeMail(email);

        expect(subject).toBe('Ada Archer invited you to “<b>Tender</b> 2027”');
        expect(html).not.toContain('<b>');
    });

    it('uses one account for concurrent invitations of an address', async () => {
        const roomIds = [await createRoom(member), await createRoom(member)];
        const emails = ['same@client.example', ' Same@Client.Example'];

        const [first, second] = await Promise.all(roomIds.map((roomId, index) => inviteByEmail(roomId, {email: emails[index]})));

        expect(second.body).toEqual({userId: first.body.userId, mailDelivery: 'sent'});
    });

    it("invites a colleague's address as that colleague", async () => {
        const {userId} = await server.createUser({email: 'colleague@chancery.test'});
        const roomId = await createRoom(member);

        expect((await inviteByEmail(roomId, {email: 'colleague@chancery.test'})).body).toEqual({userId, mailDelivery: 'not_applicable'});
        expect(await getState(member, roomId, 'm.room.member', userId)).toMatchObject({membership: 'invite'});
    });

    it('creates no account for an inviter who lacks the power level', async () => {
        const roomId = await createRoom(admin, [member], {power_level_content_override: {invite: 50}});

        const response = await inviteByEmail(roomId);

        expect(response).toMatchObject(matchError(403, 'M_FORBIDDEN'));
        expect(await hasAccount(response.email)).toBe(false);
    });

    it('reports a ban', async () => {
        const roomId = await createRoom(member);
        const {email, body} = await inviteByEmail(roomId);
        await changeMembership(member, roomId, 'ban', body);

        expect(await inviteByEmail(roomId, {email})).toMatchObject(matchError(403, GuestErrcode.InviteeBanned));
    });

    it('is the only way to get a guest ID', async () => {
        const body = {username: 'guest+ada', password: generateName('password')};

        expect(await admin.request('POST', '/admin/users', {body})).toMatchObject({status: 400});
    });
});

describe('a guest', () => {
    it("counts in the room's summary until they leave", async () => {
        const {guest, roomId} = await createGuestRoom();
        const readGuestCount = async () => (await requestSync(member)).rooms.join[roomId].summary['app.chancery.guest_member_count'];
        expect(await readGuestCount()).toBe(1);

        await changeMembership(guest, roomId, 'leave');

        expect(await readGuestCount()).toBe(0);
    });

    it('cannot invite through a state event', async () => {
        const {guest, roomId} = await createGuestRoom();
        const path = buildRoomPath(roomId, 'state', 'm.room.member', admin.userId);

        expect(await guest.request('PUT', path, {body: {membership: 'invite'}})).toMatchObject(GUEST_REFUSAL);
        expect(await member.request('PUT', path, {body: {membership: 'invite'}})).toMatchObject({status: 200});
    });

    it('cannot issue a third-party invite', async () => {
        const {guest, roomId} = await createGuestRoom();
        const path = buildRoomPath(roomId, 'state', 'm.room.third_party_invite', 'token');
        const body = {display_name: 'Pat', key_validity_url: 'https://identity.test', public_key: 'key'};

        expect(await guest.request('PUT', path, {body})).toMatchObject(GUEST_REFUSAL);
        expect(await member.request('PUT', path, {body})).toMatchObject({status: 200});
    });

    it('cannot return to a public room after being removed', async () => {
        const {guest, roomId} = await createGuestRoom({preset: 'public_chat'});
        await changeMembership(member, roomId, 'kick', guest);

        expect(await requestMembership(guest, roomId, 'join')).toMatchObject(GUEST_REFUSAL);
    });

    it("claims only the keys of their rooms' members", async () => {
        const {guest} = await createGuestRoom();
        await Promise.all([member, outsider].map((user) => user.post(`${V3}/keys/upload`, {one_time_keys: generatePreKeys([1])})));

        expect(await claimKey(guest, member)).toBeDefined();
        expect(await claimKey(guest, outsider)).toBeUndefined();
    });

    it("sees only the devices of their rooms' members", async () => {
        const {guest} = await createGuestRoom();
        await Promise.all([member, outsider].map(publishDeviceKeys));

        const {device_keys: devices} = await guest.post(`${V3}/keys/query`, {device_keys: {[member.userId]: [], [outsider.userId]: []}});

        expect(devices).toEqual({[member.userId]: {[member.deviceId]: expect.anything()}, [outsider.userId]: {}});
    });

    it("sends to-device messages only to their rooms' members", async () => {
        const {guest} = await createGuestRoom();

        await guest.put(`${V3}/sendToDevice/org.example.test/txn`, {messages: {[member.userId]: {'*': {}}, [outsider.userId]: {'*': {}}}});

        expect((await requestSync(member)).to_device.events).toMatchObject([{sender: guest.userId}]);
        expect((await requestSync(outsider)).to_device?.events ?? []).toEqual([]);
    });

    it('is refused a socket event that is not open to guests', async () => {
        const socket = await connectSocket(await createGuest(server));

        expect(await socket.emitWithAck('sync', {})).toHaveProperty('next_batch');
        expect(await socket.emitWithAck('other', {})).toMatchObject(GUEST_REFUSAL.body);
    });

    it('sends over the socket only to their own rooms', async () => {
        const {guest, roomId} = await createGuestRoom();
        const otherRoomId = await createRoom(member, [], {preset: 'public_chat'});
        const socket = await connectSocket(guest);
        const event = {txnId: 'txn', type: 'org.example.test', content: {}};

        expect(await socket.emitWithAck('send', {...event, roomId})).toHaveProperty('eventId');
        expect(await socket.emitWithAck('send', {...event, roomId: otherRoomId})).toMatchObject({errcode: 'M_FORBIDDEN'});
    });
});

describe('turning guest access off', () => {
    it("ends a guest's waiting sync and socket in another process", async () => {
        const guest = (await createGuest(server)).connectTo(await server.startProcess());
        const waitingSync = guest.request('GET', `${V3}/sync`, {query: {since: await getSyncToken(guest), timeout: 30_000}});
        const socket = await connectSocket(guest);

        await setGuestAccess(false);

        expect(await waitingSync).toMatchObject(matchError(401, 'M_USER_LOCKED'));
        await expect.poll(() => socket.connected).toBe(false);
    });

    it('refuses a new sign-in', async () => {
        const {userId} = await createGuest(server);

        await setGuestAccess(false);

        await expect(signInAs(server, userId)).rejects.toMatchObject({errcode: 'M_USER_LOCKED'});
    });

    it('stops invitations', async () => {
        await setGuestAccess(false);

        expect((await member.get(`${V3}/capabilities`)).capabilities[GUEST_INVITES_CAPABILITY]).toEqual({enabled: false});
        expect(await inviteByEmail(await createRoom(member))).toMatchObject(matchError(403, GuestErrcode.AccessDisabled));
    });

    it('is undone by turning it on', async () => {
        const {guest, roomId} = await createGuestRoom();
        await setGuestAccess(false);
        expect(await guest.request('GET', `${V3}/joined_rooms`)).toMatchObject(matchError(401, 'M_USER_LOCKED'));

        await setGuestAccess(true);

        expect(await guest.get(`${V3}/joined_rooms`)).toEqual({joined_rooms: [roomId]});
    });
});
