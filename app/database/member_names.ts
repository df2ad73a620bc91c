/**
 * Returns an SQL expression for a member's name, given SQL expressions for the room ID and the user ID. The user ID is
 * appended where another member of the room has the same name, or where the name itself looks like a user ID.
 */
export function buildMemberNameSql(roomIdSql: string, userIdSql: string): string {
    return `coalesce((
        SELECT iif(
            member.name_key LIKE '%@%:%' OR EXISTS (
                SELECT 1 FROM members other INDEXED BY members_by_name
                WHERE other.room_id = member.room_id AND other.name_key = member.name_key AND other.user_id != member.user_id
            ),
            member.display_name || ' (' || member.user_id || ')',
            member.display_name
        )
        FROM members member
        WHERE member.room_id = ${roomIdSql} AND member.user_id = ${userIdSql} AND member.display_name != member.user_id
    ), ${userIdSql})`;
}

export function buildMemberAvatarSql(roomIdSql: string, userIdSql: string): string {
    return `(SELECT member.avatar_url FROM members member WHERE member.room_id = ${roomIdSql} AND member.user_id = ${userIdSql})`;
}
