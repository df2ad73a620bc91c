import {MatrixError} from '@chancery/protocol/errors';

import type {StreamHead} from './types.ts';

const TOKEN_PATTERN = /^s([0-9a-z]{1,32})_(\d{1,15})(?:_(\d{1,15})_(\d{1,9}))?$/;

export type SyncToken = StreamHead & {

    /** Below `position` while the device has more to-device messages than one response holds. */
    toDevicePosition: number;

    /** The number of rooms that an unfinished initial sync has delivered. 0 once it is complete. */
    roomOffset: number;
};

export function formatSyncToken({epoch, position, toDevicePosition, roomOffset}: SyncToken): string {
    const isComplete = toDevicePosition === position && roomOffset === 0;
    return isComplete ? `s${epoch}_${position}` : `s${epoch}_${position}_${toDevicePosition}_${roomOffset}`;
}

export function parseSyncToken(text: string): SyncToken {
    const [, epoch, position, toDevicePosition = position, roomOffset = 0] = TOKEN_PATTERN.exec(text) ?? [];
    if (epoch === undefined) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'The token was not issued by this server');
    }
    return {epoch, position: Number(position), toDevicePosition: Number(toDevicePosition), roomOffset: Number(roomOffset)};
}
