import {canTriggerNotification} from '@chancery/protocol/power_levels';
import {readPowerLevels} from '@database/room_state';
import {ROOM_MENTION_LABEL} from '@utils/markup/markdown';
import {getMentionLabel} from '@utils/markup/mentions';
import {toSearchKey} from '@utils/search_key';

import {DatabaseQuery} from './live_query';
import {readMembers} from './room_members';

import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';
import type {Person} from '@typings/timeline';

export type MentionCandidate = {

    /** The text that the composer inserts. */
    label: string;
    searchKey: string;

    /** Unset for the whole room. */
    person?: Person;
};

const ROOM_CANDIDATE: MentionCandidate = {label: ROOM_MENTION_LABEL, searchKey: ROOM_MENTION_LABEL};

/** The search key omits the server name, which most members share. */
function toCandidate(person: Person): MentionCandidate {
    const label = getMentionLabel(person.displayName);
    const searchKey = toSearchKey(`${person.displayName} ${person.userId}`.replace(/:\S+/g, ''));
    return {label: label === ROOM_MENTION_LABEL ? person.userId : label, searchKey, person};
}

async function readCandidates(reader: Reader, roomId: string, ownUserId: string): Promise<MentionCandidate[]> {
    const members = await readMembers(reader, roomId, "membership IN ('join', 'invite') AND user_id != ?", ownUserId);
    const canMentionRoom = canTriggerNotification(await readPowerLevels(reader, roomId), ownUserId, 'room');
    return [...members.map(toCandidate), ...canMentionRoom ? [ROOM_CANDIDATE] : []];
}

/** Reads nothing unless `isActive`, so that opening a large room does not read its members. */
export function observeMentionCandidates(session: SessionContext, roomId: string, isActive: boolean): LiveQuery<MentionCandidate[]> {
    return new DatabaseQuery(session, {
        tables: isActive ? ['members', 'room_state'] : [],
        roomId,
        load: async (reader) => (isActive ? readCandidates(reader, roomId, session.account.userId) : []),
    });
}
