import * as fc from 'fast-check';

import {NOTIFICATION_CHANNEL} from '@chancery/server/stream/follower';

import {DATABASE_TIMEOUT_SECONDS} from './proxied_process.ts';

import type {ProxiedProcess} from './proxied_process.ts';
import type {ResponsePattern} from './tcp_proxy.ts';

/** Each resolves only once its fault has happened, so a pattern that no longer matches fails the run. */
export type FaultInjectors = Record<string, (target: ProxiedProcess) => Promise<void> | void>;

const ROOM_CHANGE = '"kind":"room"';

/** PostgreSQL's ReadyForQuery message ends in `I` outside a transaction, and in `T` inside one. */
const READY_FOR_QUERY = 'Z\0\0\0\x05';

const COMMIT_RESPONSE: ResponsePattern = {request: ROOM_CHANGE, response: `${READY_FOR_QUERY}I`};
const UNCOMMITTED_RESPONSE: ResponsePattern = {request: ROOM_CHANGE, response: `${READY_FOR_QUERY}T`};
const NOTIFICATION: ResponsePattern = {request: '', response: NOTIFICATION_CHANNEL};
const HTTP_ACKNOWLEDGEMENT: ResponsePattern = {request: '/send/', response: '\r\n{"event_id":'};
const SOCKET_ACKNOWLEDGEMENT: ResponsePattern = {request: '', response: '[{"eventId":'};

export const FAULT_INJECTORS: FaultInjectors = {
    killProcess: (target) => target.restart('SIGKILL'),
    terminateProcess: (target) => target.restart('SIGTERM'),
    suspendProcess: (target) => target.suspend(DATABASE_TIMEOUT_SECONDS * 1_000),
    cutDatabaseConnections: ({databaseProxy}) => databaseProxy.failConnections('cut'),
    cutListeningConnection: ({databaseProxy}) => databaseProxy.failResponse(NOTIFICATION, 'cut'),
    cutBeforeCommit: ({databaseProxy}) => databaseProxy.failResponse(UNCOMMITTED_RESPONSE, 'cut'),
    cutAfterCommit: ({databaseProxy}) => databaseProxy.failResponse(COMMIT_RESPONSE, 'cut'),
    silenceDatabaseConnections: ({databaseProxy}) => databaseProxy.failConnections('silence'),
    silenceListeningConnection: ({databaseProxy}) => databaseProxy.failResponse(NOTIFICATION, 'silence'),
    silenceBeforeCommit: ({databaseProxy}) => databaseProxy.failResponse(UNCOMMITTED_RESPONSE, 'silence'),
    silenceAfterCommit: ({databaseProxy}) => databaseProxy.failResponse(COMMIT_RESPONSE, 'silence'),
    cutClientConnections: ({clientProxy}) => clientProxy.failConnections('cut'),
    loseHttpAcknowledgement: ({clientProxy}) => clientProxy.failResponse(HTTP_ACKNOWLEDGEMENT, 'cut'),
    loseSocketAcknowledgement: ({clientProxy}) => clientProxy.failResponse(SOCKET_ACKNOWLEDGEMENT, 'cut'),
};

/** Returns the names of `injectors` once per round, each round in another order. */
export async function planFaults(injectors: FaultInjectors, roundCount: number, seed: number): Promise<string[]> {
    const names = Object.keys(injectors);
    return (await fc.sample(fc.shuffledSubarray(names, {minLength: names.length}), {seed, numRuns: roundCount})).flat();
}
