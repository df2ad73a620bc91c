import {AccountDataEntity} from '#database/entities/accounts';
import {prepareStatement} from '#database/sql';
import {buildRuleset} from '#push/stored_rules';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';

import type {Database} from '#database/database';
import type {SqlExecutor} from '#database/sql';
import type {Stream} from '#stream/stream';
import type {StreamTransaction} from '#stream/types';
import type {BasicEvent, JsonObject} from '@chancery/protocol/events';

/** `m.direct` grows by about 100 bytes per conversation, and `m.push_rules` by about 200 per muted room. */
export const MAX_ACCOUNT_DATA_BYTES = 1_048_576;

const GLOBAL_ROOM_ID = '';

/** Matrix reserves these types for their own endpoints. */
const SERVER_MANAGED_TYPES = new Set(['m.fully_read', EventType.PushRules]);

const UPSERT_ENTRY = prepareStatement(`
    INSERT INTO account_data (user_id, room_id, type, content_json, position) VALUES ($1, $2, $3, $4, $5)
    ON CONFLICT (user_id, room_id, type) DO UPDATE SET content_json = excluded.content_json, position = excluded.position
`);

const SELECT_ENTRIES = prepareStatement('SELECT room_id, type, content_json FROM account_data WHERE user_id = $1 AND position > $2');

type AccountDataKey = {
    userId: string;
    type: string;

    /** Absent for global account data. */
    roomId?: string;
};

type EntryRow = {room_id: string; type: string; content_json: string};

function formatContent({userId, type, roomId}: AccountDataKey, content: JsonObject | undefined): JsonObject | undefined {
    return type === EventType.PushRules && roomId === undefined ? {global: buildRuleset(userId, content)} : content;
}

async function loadStoredContent({manager}: SqlExecutor, {userId, type, roomId = GLOBAL_ROOM_ID}: AccountDataKey) {
    const entry = await manager.findOneBy(AccountDataEntity, {userId, roomId, type});
    return entry ? JSON.parse(entry.contentJson) as JsonObject : undefined;
}

export class AccountData {
    readonly #database: Database;
    readonly #stream: Stream;

    constructor({database, stream}: {database: Database; stream: Stream}) {
        this.#database = database;
        this.#stream = stream;
    }

    async getContent(key: AccountDataKey): Promise<JsonObject | undefined> {
        return formatContent(key, await loadStoredContent(this.#database, key));
    }

    /** Stores the content that a client has supplied. */
    async setContent(key: AccountDataKey, content: JsonObject): Promise<void> {
        if (SERVER_MANAGED_TYPES.has(key.type)) {
            throw new MatrixError(405, 'M_BAD_JSON', `Account data of type ${key.type} is managed by the server`);
        }
        await this.#stream.write((transaction) => this.storeContent(transaction, key, content));
    }

    /** Replaces the stored content atomically. `update` must be pure. */
    updateContent(key: AccountDataKey, update: (content: JsonObject | undefined) => JsonObject): Promise<void> {
        return this.#stream.write(async (transaction) => {
            await this.storeContent(transaction, key, update(await loadStoredContent(transaction, key)));
        });
    }

    async storeContent(transaction: StreamTransaction, {userId, type, roomId = GLOBAL_ROOM_ID}: AccountDataKey, content: JsonObject) {
        const contentJson = JSON.stringify(content);
        if (Buffer.byteLength(contentJson) > MAX_ACCOUNT_DATA_BYTES) {
            throw new MatrixError(413, 'M_TOO_LARGE', `Account data of type ${type} must not exceed ${MAX_ACCOUNT_DATA_BYTES} bytes`);
        }
        await transaction.query(UPSERT_ENTRY, [userId, roomId, type, contentJson, transaction.allocatePosition()]);
        transaction.notify('account_data', userId);
    }

    /** Lists the entries last written after the stream position `after`. Without `after`, lists all, including the push rules. */
    async listAccountData(userId: string, after: number | undefined): Promise<Array<BasicEvent & {roomId?: string}>> {
        const rows = await this.#database.query<EntryRow>(SELECT_ENTRIES, [userId, after ?? 0]);
        if (after === undefined && !rows.some(({type}) => type === EventType.PushRules)) {
            rows.unshift({room_id: GLOBAL_ROOM_ID, type: EventType.PushRules, content_json: '{}'});
        }
        return rows.map(({room_id: storedRoomId, type, content_json: contentJson}) => {
            const roomId = storedRoomId === GLOBAL_ROOM_ID ? undefined : storedRoomId;
            return {type, roomId, content: formatContent({userId, type, roomId}, JSON.parse(contentJson) as JsonObject) ?? {}};
        });
    }
}
