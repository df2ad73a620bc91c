import {pino} from 'pino';

import type {DestinationStream, LevelWithSilent, Logger} from 'pino';

/** Keeps an allow-list of fields, because database errors carry query parameters and row values. */
function serializeError(error: unknown): object {
    if (!(error instanceof Error)) {
        return {message: String(error)};
    }
    return {
        type: error.name,
        message: error.message,
        code: 'code' in error ? error.code : undefined,
        stack: error.stack,
        cause: error.cause === undefined ? undefined : serializeError(error.cause),
    };
}

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
    return pino({level, serializers: {err: serializeError}}, destination);
}
