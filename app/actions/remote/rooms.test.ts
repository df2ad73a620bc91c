import {expect, it, onTestFinished, vi} from 'vitest';

import {startScriptedApp} from '@test/app/scripted_app';
import {buildRoomUpdate, ROOM_ID} from '@test/app/sync_fixtures';

import {joinRoomByAddress} from './rooms';

/** A reverse proxy ends the join request after `elapsedMs`, and sync then delivers the room. */
async function joinThroughFailingProxy(elapsedMs: number) {
    const {app, routes, socketServer} = await startScriptedApp();
    vi.useFakeTimers({toFake: ['Date']});
    onTestFinished(() => void vi.useRealTimers());
    routes.set('/join', () => {
        vi.setSystemTime(Date.now() + elapsedMs);
        socketServer.pushUpdate(buildRoomUpdate([]));
        return new Response('Gateway Timeout', {status: 504});
    });
    return joinRoomByAddress(app.session, ROOM_ID);
}

it('completes a slow join whose request was cut off', async () => {
    expect(await joinThroughFailingProxy(60_000)).toEqual({data: {roomId: ROOM_ID}});
});

it('reports a join request that fails at once', async () => {
    expect(await joinThroughFailingProxy(0)).toMatchObject({error: {code: 'unreachable'}});
});
