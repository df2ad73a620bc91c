import {toSearchKey} from './search_key';

import type {RoomMember} from '@typings/room_details';

/** Returns the members whose name or user ID contains every word of `term`, ignoring case and accents. */
export function searchMembers(members: RoomMember[], term: string): RoomMember[] {
    const words = toSearchKey(term).split(/\s+/);
    return members.filter(({searchKey}) => words.every((word) => searchKey.includes(word)));
}
