import {expect} from 'vitest';

import {answerCall, startCall} from '@calls/actions';
import {observeCallSummary} from '@calls/call_summary';
import {observeRoom} from '@queries/rooms';
import {readQuery, unwrapResult, waitForQuery} from '@test/app/results';

import type {CallAddress, LocalCall, IncomingRing} from '@calls/types';
import type {HeadlessApp} from '@test/app/headless_app';

type CallKind = 'voice' | 'video';

export function getCall(app: HeadlessApp): LocalCall | undefined {
    return app.session.calls.store.getState().call;
}

export function getRings(app: HeadlessApp): IncomingRing[] {
    return app.session.calls.store.getState().rings;
}

export function getStatuses(app: HeadlessApp): string[] {
    return getCall(app).participants.map((participant) => participant.status);
}

export function readSummary(app: HeadlessApp, address: CallAddress) {
    return readQuery(observeCallSummary(app.session, address));
}

export async function placeCall(app: HeadlessApp, roomId: string, kind: CallKind = 'voice'): Promise<void> {
    unwrapResult(await startCall(app.session, roomId, kind));
}

export async function waitForRing(callee: HeadlessApp, caller: HeadlessApp, fields: Partial<IncomingRing> = {}): Promise<IncomingRing> {
    await expect.poll(() => getRings(callee)).toMatchObject([{callId: getCall(caller).callId, ...fields}]);
    return getRings(callee)[0];
}

/** Waits until each of `apps` is connected to all the others, and to nobody else. */
export async function waitUntilConnected(...apps: HeadlessApp[]): Promise<void> {
    await expect.poll(() => apps.map(getStatuses)).toEqual(apps.map(() => Array(apps.length - 1).fill('connected')));
}

export async function waitForOutcome(app: HeadlessApp) {
    await expect.poll(() => getCall(app).outcome).toBeDefined();
    return getCall(app).outcome;
}

export async function connectDirectCall(caller: HeadlessApp, callee: HeadlessApp, roomId: string, kind: CallKind = 'voice') {
    await placeCall(caller, roomId, kind);
    const ring = await waitForRing(callee, caller, {isVideo: kind === 'video'});
    answerCall(callee.session, ring);
    await waitUntilConnected(caller, callee);
    return ring;
}

/** Creates an encrypted room in which all of `apps` are joined. */
export async function createSharedRoom(...apps: HeadlessApp[]): Promise<string> {
    const [creator, ...invitees] = apps;
    const roomId = await creator.createRoom({invitees: invitees.map((app) => app.userId)});
    await Promise.all(invitees.map((app) => app.joinRoom(roomId)));
    await waitForMemberCount(apps, roomId);
    return roomId;
}

export async function waitForMemberCount(apps: HeadlessApp[], roomId: string, joinedMemberCount = apps.length): Promise<void> {
    for (const app of apps) {
        await waitForQuery(observeRoom(app.session, roomId), (room) => room?.joinedMemberCount === joinedMemberCount);
    }
}
