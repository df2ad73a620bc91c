import {EventType} from '@chancery/protocol/events';

/** Returns an SQL expression for the field at `jsonPath` in the content of the `m.room.create` event of the room `roomIdSql`. */
export function buildCreationFieldSql(roomIdSql: string, jsonPath: string): string {
    return `(
        SELECT iif(json_valid(creation.content), creation.content ->> '${jsonPath}', NULL) FROM room_state creation
        WHERE creation.room_id = ${roomIdSql} AND creation.type = '${EventType.Create}' AND creation.state_key = ''
    )`;
}

/** Returns an SQL expression for the ID of the room that `roomIdSql` claims to have replaced in an upgrade. */
export function buildPredecessorIdSql(roomIdSql: string): string {
    return buildCreationFieldSql(roomIdSql, '$.predecessor.room_id');
}
