import {EventType} from '@chancery/protocol/events';
import {parsePowerLevels} from '@chancery/protocol/power_levels';

import {parseContent} from './rows';

import type {Reader} from './transaction';
import type {JsonObject} from '@chancery/protocol/events';
import type {PowerLevels} from '@chancery/protocol/power_levels';

type StateRow = {event_id: string | null; sender: string; content: string};

/** Reads the room's state event of `type` whose state key is empty. */
export function readStateRow(reader: Reader, roomId: string, type: string): Promise<StateRow | undefined> {
    const sql = "SELECT event_id, sender, content FROM room_state WHERE room_id = ? AND type = ? AND state_key = ''";
    return reader.queryFirst(sql, roomId, type);
}

/** Resolves to an empty object if the room has no such event. */
export async function readStateContent(reader: Reader, roomId: string, type: string): Promise<JsonObject> {
    return parseContent((await readStateRow(reader, roomId, type))?.content);
}

export async function readPowerLevels(reader: Reader, roomId: string): Promise<PowerLevels> {
    const createRow = await readStateRow(reader, roomId, EventType.Create);
    const levelsRow = await readStateRow(reader, roomId, EventType.PowerLevels);
    const createEvent = {sender: createRow?.sender ?? '', content: parseContent(createRow?.content)};
    return parsePowerLevels(createEvent, levelsRow && parseContent(levelsRow.content));
}
