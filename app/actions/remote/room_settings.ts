import {runAction} from '@actions/run_action';
import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {buildTopicContent} from '@chancery/protocol/room_settings';
import {readEncryptedRoomRow} from '@queries/encryption';

import {setRoomState} from './room_state';

import type {HistoryVisibility, JoinRule} from '@chancery/protocol/events';
import type {RoomSettings} from '@typings/room_details';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

async function ensureEncryption(session: SessionContext, roomId: string): Promise<void> {
    if (!await session.database.read((reader) => readEncryptedRoomRow(reader, roomId))) {
        await setRoomState(session, roomId, EventType.Encryption, {algorithm: MEGOLM_ALGORITHM});
    }
}

/** An omitted field stays as it is, and an empty one is removed. */
export function changeNameAndTopic(
    session: SessionContext,
    roomId: string,
    {name, topic}: Partial<Pick<RoomSettings, 'name' | 'topic'>>,
): Promise<ActionResult> {
    return runAction(async () => {
        if (name !== undefined) {
            await setRoomState(session, roomId, EventType.Name, {name});
        }
        if (topic !== undefined) {
            await setRoomState(session, roomId, EventType.Topic, buildTopicContent(topic));
        }
    });
}

/** Any rule but `public` turns encryption on first, so that a failure never leaves a private room unencrypted. */
export function changeJoinRule(session: SessionContext, roomId: string, joinRule: JoinRule): Promise<ActionResult> {
    return runAction(async () => {
        if (joinRule !== 'public') {
            await ensureEncryption(session, roomId);
        }
        await setRoomState(session, roomId, EventType.JoinRules, {join_rule: joinRule});
    });
}

export function changeHistoryVisibility(session: SessionContext, roomId: string, visibility: HistoryVisibility): Promise<ActionResult> {
    return runAction(() => setRoomState(session, roomId, EventType.HistoryVisibility, {history_visibility: visibility}));
}

export function enableEncryption(session: SessionContext, roomId: string): Promise<ActionResult> {
    return runAction(() => ensureEncryption(session, roomId));
}
