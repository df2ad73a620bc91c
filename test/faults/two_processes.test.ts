import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {RATE_LIMITS} from '@chancery/server/rate_limits/rate_limiter';
import {setAllowList, startTestNetwork} from '@test/federation/network';
import {V1} from '@test/federation/test_peer';
import {getTypingUserIds, setTyping} from '@test/rooms/ephemeral_requests';
import {createRoom, getSyncToken, requestSync} from '@test/rooms/room_requests';
import {connectSocket} from '@test/rooms/socket_client';
import {V3} from '@test/server/http_client';

import type {TestNetwork} from '@test/federation/network';
import type {TestPeer} from '@test/federation/test_peer';
import type {ServerProcess} from '@test/server/server_process';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

const WITHOUT_TLS_LISTENER = {CHANCERY_FEDERATION_PORT: '', CHANCERY_TLS_CERT: '', CHANCERY_TLS_KEY: ''};

let network: TestNetwork;
let server: TestServer;
let secondProcess: ServerProcess;

beforeAll(async () => {
    network = await startTestNetwork();
    server = await network.startServer({environment: {CHANCERY_RATE_LIMIT_FACTOR: '1'}});
    secondProcess = await server.startProcess(WITHOUT_TLS_LISTENER);
});

afterAll(() => network.stop());

/** Returns `user` `count` times, connected to each process in turn. */
function alternateProcesses(user: TestUser, count: number): TestUser[] {
    return Array.from({length: count}, (_value, index) => user.connectTo(index % 2 === 0 ? server : secondProcess));
}

it('admits exactly the limit of wrong passwords', async () => {
    const {points} = RATE_LIMITS.passwordFailure;
    const responses = await Promise.all(alternateProcesses(await server.createUser(), 2 * points).map((user) => (
        user.request('POST', `${V3}/login`, {body: {type: 'm.login.password', user: user.username, password: 'wrong'}})
    )));

    expect(responses.map(({status}) => status).sort()).toEqual([...Array(points).fill(403), ...Array(points).fill(429)]);
});

it('wakes a waiting sync when someone types on the other process', async () => {
    const [alice, bob] = await Promise.all([server.createUser(), server.createUser()]);
    const roomId = await createRoom(alice, [bob]);
    const response = requestSync(alice, {since: await getSyncToken(alice), timeout: 300_000});
    await setTyping(bob.connectTo(secondProcess), roomId, true);

    expect(getTypingUserIds((await response).rooms.join[roomId])).toEqual([bob.userId]);
});

it('ends the socket of an account that the other process deactivates', async () => {
    const [admin, user] = await Promise.all([server.createUser({admin: true}), server.createUser()]);
    const socket = await connectSocket(user.connectTo(secondProcess));
    const response = socket.emitWithAck('sync', {since: await getSyncToken(user)});
    await socket.emitWithAck('sync', {});
    await admin.post(`/admin/users/${user.userId}/deactivate`);

    expect(await response).toMatchObject({status: 401});
    await expect(connectSocket(user.connectTo(secondProcess))).rejects.toMatchObject({data: {status: 401}});
});

describe('the federation outbox', () => {
    async function startAllowedPeer(): Promise<TestPeer> {
        const peer = await network.startPeer();
        await setAllowList(server, [peer]);
        return peer;
    }

    function sendToPeer(user: TestUser, {serverName}: TestPeer, index: number) {
        return user.put(`${V3}/sendToDevice/message.${index}/txn`, {messages: {[`@rita:${serverName}`]: {DEVICE: {}}}});
    }

    it('delivers the items of both processes once and in order', async () => {
        const peer = await startAllowedPeer();
        const senders = alternateProcesses(await server.createUser(), 20);
        peer.setHandler(`${V1}/send/`, () => ({}));
        for (const [index, sender] of senders.entries()) {
            await sendToPeer(sender, peer, index);
        }

        const listTypes = () => peer.listRequests(`${V1}/send/`).flatMap(({body}) => body.edus).map(({content}) => content.type);
        await expect.poll(listTypes).toEqual(senders.map((_sender, index) => `message.${index}`));
    });

    // This test is the last, because it ends the second process.
    it("repeats a killed process's unanswered transaction once its lease has expired", async () => {
        const peer = await startAllowedPeer();
        const sender = (await server.createUser()).connectTo(secondProcess);
        peer.setHandler(`${V1}/send/`, () => Promise.withResolvers().promise);

        // While the first process is down, only the second can claim the transaction.
        await server.shutDown();
        await sendToPeer(sender, peer, 0);
        await expect.poll(() => peer.requests).toHaveLength(1);
        await server.start();
        await secondProcess.stop('SIGKILL');
        await server.services.database.query('UPDATE federation_destinations SET lease_expires_ts = 0');

        await expect.poll(() => peer.requests[1]).toEqual(peer.requests[0]);
    });
});
