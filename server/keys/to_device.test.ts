import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {matchError, V3} from '@test/server/http_client';
import {generateName} from '@test/server/names';
import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

const TYPE = 'org.example.ping';

let sender: TestUser;
let phone: TestUser;
let laptop: TestUser;

beforeEach(async () => {
    [sender, phone] = await Promise.all([server.createUser(), server.createUser()]);
    laptop = await server.logIn(phone);
});

function sendMessages(contentsByDevice: object, {txnId = generateName('txn'), type = TYPE, device = sender} = {}) {
    return device.request('PUT', `${V3}/sendToDevice/${type}/${txnId}`, {body: {messages: {[phone.userId]: contentsByDevice}}});
}

async function receiveContents(device: TestUser, since?: string) {
    const response = await device.get(`${V3}/sync`, {since});
    return (response.to_device?.events ?? []).map((event) => event.content);
}

describe('to-device messages', () => {
    it('wake a waiting sync, with their sender and type', async () => {
        const {next_batch: since} = await phone.get(`${V3}/sync`);
        const pendingSync = phone.get(`${V3}/sync`, {since, timeout: 60_000});
        await sendMessages({[phone.deviceId]: {text: 'a\0b'}});

        expect((await pendingSync).to_device.events).toEqual([{sender: sender.userId, type: TYPE, content: {text: 'a\0b'}}]);
    });

    it('reach only the addressed device', async () => {
        await sendMessages({[phone.deviceId]: {index: 1}, UNKNOWN: {index: 2}});

        expect([await receiveContents(phone), await receiveContents(laptop)]).toEqual([[{index: 1}], []]);
    });

    it('to "*" reach each device that has no message of its own', async () => {
        await sendMessages({'*': {target: 'all'}, [phone.deviceId]: {target: 'phone'}});

        expect([await receiveContents(phone), await receiveContents(laptop)]).toEqual([[{target: 'phone'}], [{target: 'all'}]]);
    });

    it('arrive in the order of sending', async () => {
        const contents = Array.from({length: 12}, (_value, index) => ({index}));
        for (const content of contents) {
            await sendMessages({'*': content});
        }

        expect(await receiveContents(phone)).toEqual(contents);
    });

    it('are delivered again while the sync token has not advanced', async () => {
        const {next_batch: since} = await phone.get(`${V3}/sync`);
        await sendMessages({'*': {}});
        await receiveContents(phone, since);

        expect(await receiveContents(phone, since)).toEqual([{}]);
    });

    it('are deleted for a device once its sync token has advanced', async () => {
        await sendMessages({'*': {}});
        await receiveContents(phone, (await phone.get(`${V3}/sync`)).next_batch);

        await expect.poll(() => receiveContents(phone)).toEqual([]);
        expect(await receiveContents(laptop)).toEqual([{}]);
    });

    it('are all refused if one is too large', async () => {
        const response = await sendMessages({[phone.deviceId]: {}, [laptop.deviceId]: {text: 'a'.repeat(70_000)}});

        expect(response).toMatchObject(matchError(413, 'M_TOO_LARGE'));
        expect(await receiveContents(phone)).toEqual([]);
    });
});

describe('a to-device transaction ID', () => {
    it('sends once under concurrent retries', async () => {
        const responses = await Promise.all(Array.from({length: 5}, () => sendMessages({'*': {}}, {txnId: 'same'})));

        expect(responses.map(({status}) => status)).toEqual(Array(5).fill(200));
        expect(await receiveContents(phone)).toHaveLength(1);
    });

    it('is remembered across a restart', async () => {
        await sendMessages({'*': {}}, {txnId: 'same'});
        await server.restart();
        await sendMessages({'*': {}}, {txnId: 'same'});

        expect(await receiveContents(phone)).toHaveLength(1);
    });

    it('is scoped to the device and the event type', async () => {
        await sendMessages({'*': {}}, {txnId: 'same'});
        await sendMessages({'*': {}}, {txnId: 'same', type: 'org.example.other'});
        await sendMessages({'*': {}}, {txnId: 'same', device: await server.logIn(sender)});

        expect(await receiveContents(phone)).toHaveLength(3);
    });

    it('is not used up by a refused request', async () => {
        await sendMessages({'*': {text: 'a'.repeat(70_000)}}, {txnId: 'same'});
        await sendMessages({'*': {}}, {txnId: 'same'});

        expect(await receiveContents(phone)).toEqual([{}]);
    });
});
