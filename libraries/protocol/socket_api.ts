import * as z from 'zod';

import {identifierSchema, roomIdSchema, sendEventBodySchema} from './room_api.ts';

import type {ErrorBody} from './errors.ts';
import type {SendEventResponse} from './room_api.ts';
import type {SyncResponse} from './sync.ts';

/** A failed acknowledgement, and the `data` of a refused connection. `status` is the equivalent HTTP status. */
export type SocketError = ErrorBody & {status: number};

export const socketSendRequestSchema = sendEventBodySchema.extend({
    roomId: roomIdSchema,
    txnId: identifierSchema,
});

export const socketSyncRequestSchema = z.object({
    since: identifierSchema.optional(),

    /** Shortens the long poll, which never exceeds `SYNC_TIMEOUT_MS`. With 0 the server answers immediately. */
    timeoutMs: z.int().min(0).optional(),
});

export type SocketSendRequest = z.infer<typeof socketSendRequestSchema>;
export type SocketSyncRequest = z.infer<typeof socketSyncRequestSchema>;

/** A Matrix sync response with `state_after` and lazy-loaded members. */
export type SocketSyncResponse = SyncResponse & {

    /** True when `since` belongs to an earlier epoch: the response is an initial sync that replaces cached rooms. */
    is_reset?: boolean;

    /** True while the initial sync has more rooms. They follow in later responses, most recent first. */
    has_more_rooms?: boolean;
};

type Acknowledge<Response> = (response: Response | SocketError) => void;

export type ClientToServerEvents = {
    send: (request: SocketSendRequest, acknowledge: Acknowledge<SendEventResponse>) => void;
    sync: (request: SocketSyncRequest, acknowledge: Acknowledge<SocketSyncResponse>) => void;
};
