import {z} from 'zod';

import {RoomAliasEntity} from '#database/entities/rooms';
import {recordAudit, toConsoleActor} from '#organisation/audit_log';
import {toStateTuple} from '#rooms/protocol/pdu';
import {assertJoined, loadPowerLevels, loadStateEvent} from '#rooms/room_state';
import {getHistoryVisibility} from '#rooms/visibility';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';
import {getServerName, parseRoomAlias} from '@chancery/protocol/identifiers';
import {getRequiredLevel, getUserLevel} from '@chancery/protocol/power_levels';
import {roomAliasSchema} from '@chancery/protocol/room_api';

import type {Session} from '#accounts/session';
import type {Database} from '#database/database';
import type {SqlExecutor} from '#database/sql';
import type {Actor} from '#organisation/audit_log';
import type {ResolvedAlias, RoomFederation} from '#rooms/room_federation';
import type {RoomGraph} from '#rooms/room_graph';
import type {Settings} from '#settings/schema';
import type {JsonObject} from '@chancery/protocol/events';

const MAX_ALTERNATIVE_ALIASES = 50;
const MAX_LISTED_SERVERS = 20;

const canonicalAliasSchema = z.object({
    alias: z.union([roomAliasSchema, z.literal('')]).nullish(),
    alt_aliases: z.array(roomAliasSchema).max(MAX_ALTERNATIVE_ALIASES).default([]),
}).transform(({alias, alt_aliases: alternatives}) => new Set(alias ? [alias, ...alternatives] : alternatives));

type RoomAliasesDependencies = {database: Database; graph: RoomGraph; roomFederation: RoomFederation; settings: Settings};

export function assertLocalAlias(alias: string, serverName: string): void {
    const parsed = parseRoomAlias(alias);
    if (parsed?.serverName !== serverName || !/^\S+$/.test(parsed.localpart)) {
        throw new MatrixError(400, 'M_INVALID_PARAM', `Expected an alias of the form #name:${serverName}, without spaces`);
    }
}

/** Resolves to false if the alias is taken. */
export async function insertAlias(executor: SqlExecutor, alias: string, roomId: string, creator: string): Promise<boolean> {
    const statement = 'INSERT INTO room_aliases (alias, room_id, creator) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING alias';
    return (await executor.query(statement, [alias, roomId, creator])).length > 0;
}

/**
 * How a room is listed is up to administrators and to the members who may set its canonical alias. Resolves to the actor for the
 * audit record if only the admin flag permits the change.
 */
export async function authorizeListingChange(graph: RoomGraph, session: Session, roomId: string): Promise<Actor | undefined> {
    const {userId, isAdmin} = session;
    const room = await graph.getLatestRoom(roomId);
    const levels = await loadPowerLevels(graph.events, room);
    const requiredLevel = getRequiredLevel(levels, EventType.CanonicalAlias, true);
    if (room.states.getMembership(room.currentStateId, userId) === 'join' && getUserLevel(levels, userId) >= requiredLevel) {
        return undefined;
    }
    if (isAdmin) {
        return toConsoleActor(session);
    }

    assertJoined(room, userId);
    throw new MatrixError(403, 'M_FORBIDDEN', `Changing how the room is listed requires power level ${requiredLevel}`);
}

export class RoomAliases {
    readonly #dependencies: RoomAliasesDependencies;

    constructor(dependencies: RoomAliasesDependencies) {
        this.#dependencies = dependencies;
    }

    async createAlias(userId: string, alias: string, roomId: string): Promise<void> {
        const {database, graph, settings} = this.#dependencies;
        assertLocalAlias(alias, settings.serverName);
        assertJoined(await graph.getLatestRoom(roomId), userId);
        if (!await insertAlias(database, alias, roomId, userId)) {
            throw new MatrixError(409, 'M_UNKNOWN', `The alias ${alias} is already taken`);
        }
    }

    async deleteAlias(session: Session, alias: string): Promise<void> {
        const {database, graph} = this.#dependencies;
        const {roomId, creator} = await this.#getLocalAlias(alias);
        const actor = creator === session.userId ? undefined : await authorizeListingChange(graph, session, roomId);
        await database.runTransaction(async (transaction) => {
            await transaction.manager.delete(RoomAliasEntity, {alias, roomId});
            if (actor) {
                await recordAudit(transaction, actor, {action: 'alias_deleted', roomId, detail: alias});
            }
        });
    }

    async resolveAlias(alias: string): Promise<ResolvedAlias> {
        const {roomFederation, settings} = this.#dependencies;
        return getServerName(alias) === settings.serverName ? this.resolveLocalAlias(alias) : roomFederation.resolveAlias(alias);
    }

    /** `servers` are those that a client named for a room ID. An alias supplies its own. */
    async resolveAddress(roomIdOrAlias: string, servers: string[] = []): Promise<ResolvedAlias> {
        return roomIdOrAlias.startsWith('#') ? this.resolveAlias(roomIdOrAlias) : {roomId: roomIdOrAlias, servers};
    }

    async resolveLocalAlias(alias: string): Promise<ResolvedAlias> {
        const {graph, settings} = this.#dependencies;
        const {roomId} = await this.#getLocalAlias(alias);
        const room = await graph.getLatestRoom(roomId);
        const servers = new Set([settings.serverName, ...room.states.listJoinedServers(room.currentStateId)]);
        return {roomId, servers: [...servers].slice(0, MAX_LISTED_SERVERS)};
    }

    async listAliases(userId: string, roomId: string): Promise<string[]> {
        const {database, graph} = this.#dependencies;
        const room = await graph.getLatestRoom(roomId);
        if (getHistoryVisibility(room, room.currentStateId) !== 'world_readable') {
            assertJoined(room, userId);
        }

        const rows = await database.manager.find(RoomAliasEntity, {where: {roomId}, order: {alias: 'ASC'}});
        return rows.map(({alias}) => alias);
    }

    /** Throws unless each alias that `content` adds to the room's `m.room.canonical_alias` points to the room. */
    async assertValidCanonicalAlias(userId: string, roomId: string, content: JsonObject): Promise<void> {
        const {graph} = this.#dependencies;
        const {data: aliases} = canonicalAliasSchema.safeParse(content);
        if (!aliases) {
            throw new MatrixError(400, 'M_INVALID_PARAM', `Expected a valid alias and up to ${MAX_ALTERNATIVE_ALIASES} valid alt_aliases`);
        }

        const room = await graph.getLatestRoom(roomId);
        assertJoined(room, userId);
        const current = await loadStateEvent(graph.events, room, toStateTuple(EventType.CanonicalAlias, ''));
        for (const alias of aliases.difference(canonicalAliasSchema.safeParse(current?.pdu.content).data ?? new Set())) {
            if (await this.#findRoomId(alias) !== roomId) {
                throw new MatrixError(400, 'M_BAD_ALIAS', `The alias ${alias} does not point to this room`);
            }
        }
    }

    async #findRoomId(alias: string): Promise<string | undefined> {
        try {
            return (await this.resolveAlias(alias)).roomId;
        } catch (error) {
            if (error instanceof MatrixError && error.status === 404) {
                return undefined;
            }
            throw error;
        }
    }

    async #getLocalAlias(alias: string): Promise<{roomId: string; creator: string}> {
        const row = await this.#dependencies.database.manager.findOneBy(RoomAliasEntity, {alias});
        if (!row) {
            throw new MatrixError(404, 'M_NOT_FOUND', `There is no room with the alias ${alias}`);
        }
        return row;
    }
}
