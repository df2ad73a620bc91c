export type TableName =
    | 'account_data'
    | 'cached_files'
    | 'changed_identities'
    | 'direct_rooms'
    | 'drafts'
    | 'encrypted_rooms'
    | 'events'
    | 'gaps'
    | 'key_inbox'
    | 'members'
    | 'notification_candidates'
    | 'preferences'
    | 'receipts'
    | 'room_state'
    | 'rooms'
    | 'search_texts'
    | 'send_queue'
    | 'unreachable_servers'
    | 'unread_counts';

/** The tables that one transaction changed, and for each table the rooms. */
export class ChangeSet {
    private readonly roomIdsByTable = new Map<TableName, Set<string>>();

    add(table: TableName, roomId?: string): void {
        const roomIds = this.roomIdsByTable.get(table) ?? new Set();
        this.roomIdsByTable.set(table, roomIds);
        if (roomId !== undefined) {
            roomIds.add(roomId);
        }
    }

    hasTable(table: TableName): boolean {
        return this.roomIdsByTable.has(table);
    }

    getRoomIds(tables: TableName[]): Set<string> {
        return new Set(tables.flatMap((table) => [...this.roomIdsByTable.get(table) ?? []]));
    }
}
