import {afterEach, expect, test, vi} from 'vitest';

import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {waitForState} from '@test/app/results';
import {startScriptedApp} from '@test/app/scripted_app';
import {buildRoomUpdate, buildState, buildText, ROOM_ID} from '@test/app/sync_fixtures';
import {AppError} from '@utils/errors';

afterEach(() => {
    vi.useRealTimers();
});

function installFakeClock(): void {
    vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout', 'Date'], now: 0});
}

/** The server fails at time 0 of the fake clock. */
async function startOutage() {
    const {app, socketServer} = await startScriptedApp();
    installFakeClock();
    socketServer.connectionError = new AppError('unreachable', 'Connection refused');
    socketServer.connectionTimes.length = 0;
    socketServer.closeConnections();
    await waitForState(app.session.store, (state) => state.connectionState === 'offline');
    return {app, socketServer};
}

test('backs off 2, 4, 8 ... up to 60 seconds', async () => {
    const {socketServer: {connectionTimes}} = await startOutage();

    await vi.advanceTimersByTimeAsync(200_000);

    expect(connectionTimes.map((time, index) => (time - (connectionTimes[index - 1] ?? 0)) / 1000)).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

test.each([
    ['the network returns', (app) => app.network.goOnline()],
    ['the app comes to the foreground', (app) => app.foregroundState.emit(true)],
])('reconnects at once when %s', async (_description, trigger) => {
    const {app, socketServer} = await startOutage();
    await vi.advanceTimersByTimeAsync(70_000);
    socketServer.connectionError = undefined;

    trigger(app);
    await app.waitUntilOnline();

    expect(socketServer.connectionTimes.at(-1)).toBe(70_000);
});

test('restarts the back-off after a successful sync', async () => {
    const {app, socketServer} = await startOutage();
    await vi.advanceTimersByTimeAsync(29_000);
    socketServer.connectionError = undefined;
    await vi.advanceTimersByTimeAsync(1_000);
    await app.waitUntilOnline();

    socketServer.closeConnections();
    await waitForState(app.session.store, (state) => state.connectionState === 'offline');
    await vi.advanceTimersByTimeAsync(2_000);

    expect(socketServer.connectionTimes.slice(-2)).toEqual([30_000, 32_000]);
});

test('replaces a connection that died in the background, and misses nothing', async () => {
    const {app, socketServer} = await startScriptedApp();
    installFakeClock();
    socketServer.silenceConnections();
    socketServer.pushUpdate(buildRoomUpdate([buildText('sent meanwhile')]));

    app.foregroundState.emit(true);
    await vi.advanceTimersByTimeAsync(5_000);
    vi.useRealTimers();

    await expect.poll(() => app.readTexts(ROOM_ID)).toEqual(['sent meanwhile']);
});

test('a message sent into a dead connection goes out on its replacement', async () => {
    const {app, socketServer, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildRoomUpdate([]));
    socketServer.silenceConnections();
    await app.sendText(ROOM_ID, 'hello');
    await expect.poll(() => app.readMessages(ROOM_ID)).toMatchObject([{sendStatus: {state: 'sending'}}]);
    installFakeClock();

    app.foregroundState.emit(true);
    await vi.advanceTimersByTimeAsync(5_000);
    await app.waitUntilOnline();
    vi.useRealTimers();

    await expect.poll(() => socketServer.acceptedEvents.size).toBe(1);
});

test('keeps a live connection when the app comes to the foreground', async () => {
    const {app, socketServer} = await startScriptedApp();
    installFakeClock();

    app.foregroundState.emit(true);
    await vi.advanceTimersByTimeAsync(10_000);

    expect(socketServer.connectionTimes).toHaveLength(1);
});

test('a kill before the commit of a batch loses neither its events nor its position', async () => {
    const {app, socketServer} = await startScriptedApp();
    const killed = app.killBeforeStorageCall((_name, [sql]) => String(sql).includes('INSERT INTO sync_state'));
    socketServer.pushUpdate(buildRoomUpdate([buildText('first'), buildText('second')]));
    await killed;

    await app.open();
    await app.waitUntilOnline();

    expect(await app.readTexts(ROOM_ID)).toEqual(['first', 'second']);
});

test('cached rooms open with no network', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildRoomUpdate([buildText('cached')]));
    await app.goOffline();

    await app.restart();

    expect(app.session.store.getState().isInitialSyncDone).toBe(true);
    expect(await app.readTexts(ROOM_ID)).toEqual(['cached']);
});

test('an epoch reset replaces the cached rooms', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildRoomUpdate([buildText('lost in the restore')]));
    await deliverUpdate(buildRoomUpdate([], {}, '!lost'));

    await deliverUpdate({...buildRoomUpdate([buildText('restored')]), is_reset: true});

    expect((await app.readRoomList()).map((room) => room.roomId)).toEqual([ROOM_ID]);
    expect(await app.readTexts(ROOM_ID)).toEqual(['restored']);
});

test('a room stays encrypted when the server hides its encryption state', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildRoomUpdate([buildState(EventType.Encryption, {algorithm: MEGOLM_ALGORITHM})]));

    await deliverUpdate({...buildRoomUpdate([]), is_reset: true});

    expect(await app.readRoom(ROOM_ID)).toMatchObject({isEncrypted: true});
});
