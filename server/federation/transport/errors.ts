import {z} from 'zod';

import {MatrixError} from '@chancery/protocol/errors';

import {classifyConnectionError, classifyRefusal} from './error_kinds.ts';

import type {PartnerErrorKind} from '@chancery/protocol/policy_api';

const MAX_REMOTE_MESSAGE_LENGTH = 300;

/** The refusals that mean the same to our client. Any other, such as a 401, would be mistaken for a fault of its own request. */
const FORWARDED_STATUSES = new Map([
    ['M_FORBIDDEN', 403],
    ['M_INCOMPATIBLE_ROOM_VERSION', 400],
    ['M_INVITE_BLOCKED', 403],
    ['M_NOT_FOUND', 404],
    ['M_NOT_YET_UPLOADED', 504],
    ['M_TOO_LARGE', 502],
    ['M_UNABLE_TO_AUTHORISE_JOIN', 400],
    ['M_UNABLE_TO_GRANT_JOIN', 400],
    ['M_UNSUPPORTED_ROOM_VERSION', 400],
]);

/** Without a Matrix error in the body, these come from a reverse proxy whose homeserver is down. */
const GATEWAY_STATUSES = new Set([502, 503, 504]);

const errorBodySchema = z.looseObject({errcode: z.string(), error: z.string().optional()});

/** A request to another server failed. The status and code are safe to pass on to a client. */
export class FederationError extends MatrixError {}

export class ServerUnreachableError extends FederationError {
    readonly kind: PartnerErrorKind;

    constructor(serverName: string, cause: unknown) {
        super(502, 'M_CONNECTION_FAILED', `Cannot reach ${serverName}`);
        this.cause = cause;
        this.kind = classifyConnectionError(cause);
    }
}

export class InvalidResponseError extends FederationError {
    constructor(serverName: string, reason: string) {
        super(502, 'M_UNKNOWN', `${serverName} sent an invalid response: ${reason.slice(0, MAX_REMOTE_MESSAGE_LENGTH)}`);
    }
}

export class RemoteRefusalError extends FederationError {
    readonly kind: PartnerErrorKind;
    readonly remoteStatus: number;

    /** Undefined if the response was not a Matrix error, as from a reverse proxy. */
    readonly remoteBody?: z.output<typeof errorBodySchema>;

    constructor(serverName: string, remoteStatus: number, responseBody: unknown) {
        const body = errorBodySchema.safeParse(responseBody).data;
        const defaultErrcode = !body && GATEWAY_STATUSES.has(remoteStatus) ? 'M_CONNECTION_FAILED' : 'M_UNKNOWN';
        const errcode = body && FORWARDED_STATUSES.has(body.errcode) ? body.errcode : defaultErrcode;
        const reason = (body?.error ?? `HTTP ${remoteStatus}`).slice(0, MAX_REMOTE_MESSAGE_LENGTH);
        super(FORWARDED_STATUSES.get(errcode) ?? 502, errcode, `${serverName} refused the request: ${reason}`);
        this.kind = classifyRefusal(remoteStatus);
        this.remoteStatus = remoteStatus;
        this.remoteBody = body;
    }
}

/** Whether `error` means that a server is down or overloaded, as opposed to having answered. */
export function isOutageError(error: unknown): boolean {
    if (error instanceof RemoteRefusalError) {
        return error.kind === 'outage';
    }
    return error instanceof ServerUnreachableError;
}

/** Whether `error` blames what a peer sent, so that processing it again cannot succeed. */
export function isInvalidInputError(error: unknown): error is Error {
    return error instanceof z.ZodError || (error instanceof MatrixError && error.status < 500 && error.status !== 429);
}
