import {beforeEach, expect, it, onTestFinished, vi} from 'vitest';

import {EngineClient} from '@chancery/crypto-engine/client';

import {createInProcessCryptoHost} from './in_process_host';

import type {OutgoingRequest} from '@chancery/crypto-engine/messages';
import type {CryptoHost} from '@typings/platform/crypto_host';

const OWN_USER_ID = '@alice:home.example';
const REMOTE_SERVER_NAME = 'partner.example';
const REMOTE_USER_ID = `@bob:${REMOTE_SERVER_NAME}`;

let host: CryptoHost;
let engine: EngineClient;

function createEngineClient(): EngineClient {
    const account = {userId: OWN_USER_ID, deviceId: 'DEVICE', storeKey: '0'.repeat(64)};
    return new EngineClient({account, openPort: () => host.openPort('store')});
}

beforeEach(async () => {
    host = createInProcessCryptoHost();
    engine = createEngineClient();
    await receiveDeviceChanges([]);
    await answerQuery(await engine.call('createKeyQuery', [OWN_USER_ID]));
    return () => engine.close();
});

function listQueriedUserIds({body}: OutgoingRequest): string[] {
    return Object.keys(body.device_keys);
}

function answerQuery(query: OutgoingRequest): Promise<void> {
    const deviceKeys = Object.fromEntries(listQueriedUserIds(query).map((userId) => [userId, {}]));
    return engine.call('receiveResponse', {handle: query.handle, body: {device_keys: deviceKeys}});
}

async function trackRemoteUser(): Promise<OutgoingRequest> {
    const [query] = await engine.call('trackUsers', [REMOTE_USER_ID]);
    return query;
}

function receiveDeviceChanges(changedUserIds: string[]): Promise<void> {
    return engine.call('receiveSyncChanges', {toDeviceEvents: [], changedUserIds, leftUserIds: []});
}

async function failRemoteQuery(): Promise<void> {
    const {handle} = await trackRemoteUser();
    await engine.call('receiveResponse', {handle, body: {failures: {[REMOTE_SERVER_NAME]: {}}}});
}

async function listBackgroundUserIds(): Promise<string[]> {
    const requests = await engine.call('getOutgoingRequests', null);
    return requests.filter(({path}) => path.endsWith('/keys/query')).flatMap(listQueriedUserIds);
}

/** A call that waits for a timeout never resolves afterwards. */
function freezeTimers(): void {
    vi.useFakeTimers({toFake: ['setTimeout', 'Date']});
    onTestFinished(() => void vi.useRealTimers());
}

it('reads an identity without waiting for a pending query', async () => {
    await trackRemoteUser();
    await receiveDeviceChanges([REMOTE_USER_ID]);
    freezeTimers();

    expect(await engine.call('getIdentityStates', [REMOTE_USER_ID])).toEqual(['missing']);
});

it('creates a key claim without waiting for a pending query', async () => {
    await trackRemoteUser();
    freezeTimers();

    expect(await engine.call('createKeyClaim', [REMOTE_USER_ID])).toBeNull();
});

it('creates the identity of a first device without waiting', async () => {
    freezeTimers();

    await engine.call('createKeyUploads', null);

    expect(await engine.call('getIdentityStates', [OWN_USER_ID])).toEqual(['verified']);
});

it('has nothing to query once every query is answered', async () => {
    await answerQuery(await trackRemoteUser());

    expect(await listBackgroundUserIds()).toEqual([]);
});

it('queries again a list that changed while its query was in flight', async () => {
    const query = await trackRemoteUser();

    await receiveDeviceChanges([REMOTE_USER_ID]);
    await answerQuery(query);

    expect(await listBackgroundUserIds()).toEqual([REMOTE_USER_ID]);
});

it('remembers an outdated list across a restart', async () => {
    await answerQuery(await trackRemoteUser());
    await receiveDeviceChanges([REMOTE_USER_ID]);

    await engine.close();
    engine = createEngineClient();

    expect(await listBackgroundUserIds()).toEqual([REMOTE_USER_ID]);
});

it('omits a failed server from background queries for a minute', async () => {
    freezeTimers();
    await failRemoteQuery();

    expect(await listBackgroundUserIds()).toEqual([]);
    vi.advanceTimersByTime(60_000);
    expect(await listBackgroundUserIds()).toEqual([REMOTE_USER_ID]);
});

it('queries a failed server at once for a recipient', async () => {
    await failRemoteQuery();

    expect(listQueriedUserIds(await trackRemoteUser())).toEqual([REMOTE_USER_ID]);
});
