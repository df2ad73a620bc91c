import {parseOpaqueId} from '@chancery/protocol/identifiers';

import {isEventId} from './message_id';

import type {JsonObject} from '@chancery/protocol/events';

/** The type of a send queue entry that holds a `PinChange`. It is applied to the room's current list when it is sent. */
export const PIN_CHANGE_TYPE = 'app.chancery.pin_change';

export type PinChange = {
    messageId: string;
    isPinned: boolean;
};

/** Parses the content of `m.room.pinned_events`, in which the latest pin is last. */
export function parsePinnedIds(content: JsonObject | undefined): string[] {
    const values: unknown[] = Array.isArray(content?.pinned) ? content.pinned : [];
    return [...new Set(values.flatMap((value) => parseOpaqueId(value) ?? []).filter(isEventId))];
}

/** Returns `pinnedIds` itself if the change has no effect. */
export function applyPinChange(pinnedIds: string[], {messageId, isPinned}: PinChange): string[] {
    if (pinnedIds.includes(messageId) === isPinned) {
        return pinnedIds;
    }
    return isPinned ? [...pinnedIds, messageId] : pinnedIds.filter((pinnedId) => pinnedId !== messageId);
}
