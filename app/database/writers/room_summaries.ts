// The name, topic, avatar and preview of a room are stored in its row, so that the room list reads no state and no timeline.

import {EventType} from '@chancery/protocol/events';
import {MAX_ROOM_NAME_LENGTH, MAX_ROOM_TOPIC_LENGTH} from '@chancery/protocol/limits';
import {toMxcUri} from '@chancery/protocol/media_api';
import {buildMemberAvatarSql, buildMemberNameSql} from '@database/member_names';
import {parseContent} from '@database/rows';
import {VALUE_LIST} from '@database/transaction';
import {sanitizeLabel} from '@utils/untrusted_text';

import {hideIgnoredMessages} from './ignored_users';

import type {Transaction} from '@database/transaction';

type NameSourceRow = {
    room_id: string;
    member_count: number;
    name_content: string | null;
    alias_content: string | null;
    topic_content: string | null;
    avatar_content: string | null;
    hero_names: string;
    hero_avatar_url: string | null;
};

const MAX_NAMED_MEMBERS = 3;
const STATE_CONTENT = "(SELECT content FROM room_state WHERE room_id = rooms.room_id AND type = ? AND state_key = '')";

/** A room that is named after one person has their avatar too, unless it has its own. */
function computeNameAndAvatar(row: NameSourceRow): {name: string; unnamedMemberCount: number; avatarUrl: string | null} {
    const avatarUrl = toMxcUri(parseContent(row.avatar_content).url) ?? null;
    const explicitName = sanitizeLabel(parseContent(row.name_content).name, MAX_ROOM_NAME_LENGTH) ??
        sanitizeLabel(parseContent(row.alias_content).alias, MAX_ROOM_NAME_LENGTH);
    if (explicitName !== undefined) {
        return {name: explicitName, unnamedMemberCount: 0, avatarUrl};
    }

    const names = (JSON.parse(row.hero_names) as string[]).slice(0, MAX_NAMED_MEMBERS);
    return {
        name: names.join(', '),
        unnamedMemberCount: Math.max(row.member_count - 1 - names.length, 0),
        avatarUrl: avatarUrl ?? (names.length === 1 ? row.hero_avatar_url : null),
    };
}

async function updateNames(transaction: Transaction, roomIds: string[]): Promise<void> {
    const sources = await transaction.query<NameSourceRow>(`
        SELECT room_id, joined_member_count + invited_member_count AS member_count,
            ${STATE_CONTENT} AS name_content, ${STATE_CONTENT} AS alias_content, ${STATE_CONTENT} AS topic_content,
            ${STATE_CONTENT} AS avatar_content, ${buildMemberAvatarSql('rooms.room_id', 'hero_ids ->> 0')} AS hero_avatar_url,
            (SELECT json_group_array(${buildMemberNameSql('rooms.room_id', 'hero.value')}) FROM json_each(hero_ids) hero) AS hero_names
        FROM rooms WHERE room_id IN ${VALUE_LIST}
    `, EventType.Name, EventType.CanonicalAlias, EventType.Topic, EventType.Avatar, roomIds);

    const summaries = sources.map((row) => ({
        roomId: row.room_id,
        topic: sanitizeLabel(parseContent(row.topic_content).topic, MAX_ROOM_TOPIC_LENGTH),
        ...computeNameAndAvatar(row),
    }));
    await transaction.mutate('rooms', `
        UPDATE rooms SET name = value ->> 'name', unnamed_member_count = value ->> 'unnamedMemberCount', topic = value ->> 'topic',
            avatar_url = value ->> 'avatarUrl'
        FROM json_each(?) WHERE room_id = value ->> 'roomId'
    `, summaries);
}

async function updatePreviews(transaction: Transaction, roomIds: string[]): Promise<void> {
    // SQLite uses the partial index `events_visible` only if the query repeats its condition.
    await transaction.mutate('rooms', `
        UPDATE rooms SET (preview_event_id, last_event_ts) = (
            SELECT event_id, origin_ts FROM events
            WHERE room_id = rooms.room_id AND category != 'hidden' AND category != 'state' AND position IS NOT NULL
            ORDER BY position DESC LIMIT 1
        )
        WHERE room_id IN ${VALUE_LIST}
    `, roomIds);
}

/** Recomputes the summaries that depend on what `transaction` has changed so far. */
export async function updateRoomSummaries(transaction: Transaction): Promise<void> {
    const stateRoomIds = transaction.changes.getRoomIds(['members', 'room_state']);
    if (stateRoomIds.size > 0) {
        await updateNames(transaction, [...stateRoomIds]);
    }

    const timelineRoomIds = transaction.changes.getRoomIds(['events']);
    if (timelineRoomIds.size > 0) {
        await hideIgnoredMessages(transaction, [...timelineRoomIds]);
        await updatePreviews(transaction, [...timelineRoomIds]);
    }
}
