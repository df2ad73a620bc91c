import {parseSyncToken} from '#stream/sync_token';

import type {HistoryOrder} from '#rooms/store/stored_event';

const TOKEN_PATTERN = /^h(\d{1,15})_(-?\d{1,15})$/;

export function getOrderAfter({position, offset}: HistoryOrder): HistoryOrder {
    return {position, offset: offset + 1};
}

/** A token names the point just before `order`. */
export function formatHistoryToken({position, offset}: HistoryOrder): string {
    return `h${position}_${offset}`;
}

/** Accepts a sync token too, which names the point after its position. */
export function parseHistoryToken(text: string): HistoryOrder {
    const [, position, offset] = TOKEN_PATTERN.exec(text) ?? [];
    if (position === undefined) {
        return getOrderAfter({position: parseSyncToken(text).position, offset: 0});
    }
    return {position: Number(position), offset: Number(offset)};
}
