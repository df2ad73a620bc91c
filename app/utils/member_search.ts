import type {RoomMember} from '@typings/room_details';

const COMBINING_MARK = /\p{Mn}/gu;

export function toSearchKey(text: string): string {
    return text.normalize('NFKD').replace(COMBINING_MARK, '').toLowerCase();
}

/** Returns the members whose name or user ID contains every word of `term`, ignoring case and accents. */
export function searchMembers(members: RoomMember[], term: string): RoomMember[] {
    const words = toSearchKey(term).split(/\s+/);
    return members.filter(({searchKey}) => words.every((word) => searchKey.includes(word)));
}
