import {AccountDataEntity} from '#database/entities/accounts';
import {prepareStatement} from '#database/sql';
import {buildDefaultPushRules} from '#push/default_rules';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';

import type {Database} from '#database/database';
import type {Stream} from '#stream/stream';
import type {BasicEvent, JsonObject} from '@chancery/protocol/events';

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

export class AccountData {
    readonly #database: Database;
    readonly #stream: Stream;

    constructor({database, stream}: {database: Database; stream: Stream}) {
        this.#database = database;
        this.#stream = stream;
    }

    async getContent({userId, type, roomId = GLOBAL_ROOM_ID}: AccountDataKey): Promise<JsonObject | undefined> {
        if (type === EventType.PushRules && roomId === GLOBAL_ROOM_ID) {
            return buildDefaultPushRules(userId);
        }

        const entry = await this.#database.manager.findOneBy(AccountDataEntity, {userId, roomId, type});
        return entry ? JSON.parse(entry.contentJson) as JsonObject : undefined;
    }

    async setContent({userId, type, roomId = GLOBAL_ROOM_ID}: AccountDataKey, content: JsonObject): Promise<void> {
        if (SERVER_MANAGED_TYPES.has(type)) {
            throw new MatrixError(405, 'M_BAD_JSON', `Account data of type ${type} is managed by the server`);
        }

        const contentJson = JSON.stringify(content);
        await this.#stream.write(async (transaction) => {
            await transaction.query(UPSERT_ENTRY, [userId, roomId, type, contentJson, transaction.allocatePosition()]);
            transaction.notify('account_data', userId);
        });
    }

    /** Lists the entries last written after the stream position `after`. Without `after`, lists all, including the push rules. */
    async listAccountData(userId: string, after: number | undefined): Promise<Array<BasicEvent & {roomId?: string}>> {
        const rows = await this.#database.query<EntryRow>(SELECT_ENTRIES, [userId, after ?? 0]);
        const entries = rows.map((row) => ({
            type: row.type,
            content: JSON.parse(row.content_json) as JsonObject,
            roomId: row.room_id === GLOBAL_ROOM_ID ? undefined : row.room_id,
        }));
        return after === undefined ? [{type: EventType.PushRules, content: buildDefaultPushRules(userId)}, ...entries] : entries;
    }
}
