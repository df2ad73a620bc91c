import {DEFAULT_PREFERENCES} from '@constants/preferences';
import {GLOBAL_ROOM_ID} from '@database/rows';

import {DatabaseQuery} from './live_query';

import type {PendingPreferenceRow} from '@database/read_state_rows';
import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {PreferenceName, Preferences} from '@typings/preferences';
import type {SessionContext} from '@typings/session';

/** Returns an SQL expression for the effective value of a preference as JSON, given an SQL expression for the room ID. */
export function buildPreferenceSql(name: PreferenceName, roomIdSql: string): string {
    return `coalesce(
        (SELECT coalesce(pending_value, synced_value) FROM preferences WHERE room_id = ${roomIdSql} AND preferences.name = '${name}'),
        '${JSON.stringify(DEFAULT_PREFERENCES[name])}'
    )`;
}

export async function readPreference<Name extends PreferenceName>(reader: Reader, name: Name, roomId = GLOBAL_ROOM_ID) {
    const [{value}] = await reader.query(`SELECT ${buildPreferenceSql(name, '?')} AS value`, roomId) as [{value: string}];
    return JSON.parse(value) as Preferences[Name];
}

/** `roomId` is required for the names of `RoomPreferences`. */
export function observePreference<Name extends PreferenceName>(
    session: SessionContext,
    name: Name,
    roomId = GLOBAL_ROOM_ID,
): LiveQuery<Preferences[Name]> {
    return new DatabaseQuery(session, {tables: ['preferences'], roomId, load: (reader) => readPreference(reader, name, roomId)});
}

export function readPendingPreferences(reader: Reader): Promise<PendingPreferenceRow[]> {
    return reader.query('SELECT * FROM preferences WHERE pending_value IS NOT NULL');
}
