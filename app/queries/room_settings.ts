import {EventType} from '@chancery/protocol/events';
import {MAX_ROOM_NAME_LENGTH, MAX_ROOM_TOPIC_LENGTH} from '@chancery/protocol/limits';
import {parseHistoryVisibility, parseJoinRule} from '@chancery/protocol/room_settings';
import {readPowerLevels, readStateContent} from '@database/room_state';
import {replaceLoneSurrogates, sanitizeLabel} from '@utils/untrusted_text';

import {DatabaseQuery, reuseIfEqual} from './live_query';

import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {RoomSettings} from '@typings/room_details';
import type {SessionContext} from '@typings/session';

export async function readRoomSettings(reader: Reader, roomId: string): Promise<RoomSettings> {
    const readField = async (type: string, field: string) => (await readStateContent(reader, roomId, type))[field];
    const topic = await readField(EventType.Topic, 'topic');
    return {
        name: sanitizeLabel(await readField(EventType.Name, 'name'), MAX_ROOM_NAME_LENGTH) ?? '',
        topic: typeof topic === 'string' ? replaceLoneSurrogates(topic.trim().slice(0, MAX_ROOM_TOPIC_LENGTH)) : '',
        joinRule: parseJoinRule(await readField(EventType.JoinRules, 'join_rule')),
        historyVisibility: parseHistoryVisibility(await readField(EventType.HistoryVisibility, 'history_visibility')),
        isFederated: await readField(EventType.Create, 'm.federate') !== false,
        powerLevels: await readPowerLevels(reader, roomId),
    };
}

export function observeRoomSettings(session: SessionContext, roomId: string): LiveQuery<RoomSettings> {
    return new DatabaseQuery<RoomSettings>(session, {
        tables: ['room_state'],
        roomId,
        load: async (reader, previous) => reuseIfEqual(previous, await readRoomSettings(reader, roomId)),
    });
}
