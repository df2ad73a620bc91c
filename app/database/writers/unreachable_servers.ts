import {VALUE_LIST} from '@database/transaction';

import type {Transaction} from '@database/transaction';

/** A server that is still unreachable keeps its row, and so stays skipped. */
export async function replaceUnreachableServers(transaction: Transaction, roomId: string, serverNames: string[]): Promise<void> {
    await transaction.mutate('unreachable_servers', `
        DELETE FROM unreachable_servers WHERE room_id = ? AND server_name NOT IN ${VALUE_LIST}
    `, roomId, serverNames);

    const rows = serverNames.map((serverName) => ({room_id: roomId, server_name: serverName}));
    await transaction.insertRows('unreachable_servers', rows, 'ON CONFLICT DO NOTHING');
}

export async function markServersSkipped(transaction: Transaction, roomId: string, serverNames: string[]): Promise<void> {
    await transaction.mutate('unreachable_servers', `
        UPDATE unreachable_servers SET is_skipped = 1 WHERE room_id = ? AND server_name IN ${VALUE_LIST}
    `, roomId, serverNames);
}
