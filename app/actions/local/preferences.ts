import {runAction} from '@actions/run_action';
import {EventType} from '@chancery/protocol/events';
import {parseUnmutedLevel} from '@client/rest/notification_levels';
import {GLOBAL_ROOM_ID} from '@database/rows';
import {storePendingPreference} from '@database/writers/preferences';
import {readAccountData} from '@queries/account_data';
import {readPreference} from '@queries/preferences';

import type {PreferenceName, Preferences} from '@typings/preferences';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

/** Applies at once, and reaches the server when it can. `roomId` is required for the names of `RoomPreferences`. */
export async function setPreference<Name extends PreferenceName>(
    {database, store}: SessionContext,
    name: Name,
    value: Preferences[Name],
    roomId = GLOBAL_ROOM_ID,
): Promise<ActionResult> {
    const result = await runAction(() => database.write(async (transaction) => {
        if (await readPreference(transaction, name, roomId) !== value) {
            await storePendingPreference(transaction, roomId, name, value);
        }
    }));
    if (result.error) {
        store.setState({hasPreferenceError: true});
    }
    return result;
}

/** Restores the notification level that the room had before it was muted. */
export async function unmuteRoom(session: SessionContext, roomId: string): Promise<ActionResult> {
    const {data: pushRules = {}} = await runAction(() => session.database.read((reader) => readAccountData(reader, EventType.PushRules)));
    return setPreference(session, 'notificationLevel', parseUnmutedLevel(pushRules, roomId), roomId);
}

export function dismissPreferenceError({store}: SessionContext): void {
    store.setState({hasPreferenceError: false});
}
