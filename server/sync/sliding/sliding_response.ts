/**
 * Simplified sliding sync (`org.matrix.simplified_msc3575`), in the form that Synapse serves and not that of the merged MSC4186.
 *
 * It reads rooms as `/sync` does, between two stream positions. The difference is that each room has its own start: the
 * position at which the connection last received it. A room that returns to the client's selection continues from there.
 */
import {listChangedRoomIds} from '#sync/room_ranges';

import {buildExtensions} from './extensions.ts';
import {buildRoomResults} from './room_results.ts';
import {advanceSentRooms, selectRooms} from './room_selection.ts';

import type {StreamHead} from '#stream/types';
import type {SyncServices} from '#sync/types';
import type {UserFeed} from '#sync/user_feed';
import type {Connection} from './connection_store.ts';
import type {SlidingContext, SlidingSyncRequest} from './types.ts';

export async function buildSlidingResult(
    dependencies: SyncServices,
    request: SlidingSyncRequest,
    {feed, head, connection}: {feed: UserFeed; head: StreamHead; connection?: Connection},
) {
    const since = connection?.since;
    const range = {feed, since, upTo: head.position};
    const context: SlidingContext = {
        dependencies,
        request,
        range,
        epoch: head.epoch,
        preferences: await dependencies.preferenceCache.getPreferences(range),
        sentRooms: connection?.sentRooms ?? new Map(),
        changedRoomIds: new Set(since && await listChangedRoomIds(dependencies.database, range, since.position)),
    };

    const selection = await selectRooms(context);
    const [rooms, extensions] = await Promise.all([buildRoomResults(context, selection), buildExtensions(context, selection)]);
    return {
        response: {lists: Object.fromEntries(selection.lists), rooms, extensions: extensions.body},
        hasUpdates: !since || extensions.hasUpdates || Object.keys(rooms).length > 0,
        sentRooms: advanceSentRooms(context, selection),
        head,
    };
}
