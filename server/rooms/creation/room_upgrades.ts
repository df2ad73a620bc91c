/**
 * Replaces a room by one of another version, in one transaction: either the successor, the moved aliases and the tombstone all
 * exist, or none does. The successor is written like any new room, so the encryption policy applies to it.
 */
import {appendLocalEvent} from '#rooms/admission/local_events';
import {assertCanEnterRoom} from '#rooms/membership/room_entry';
import {toMemberDraft} from '#rooms/membership/room_membership';
import {POWER_LEVELS_TUPLE, toStateTuple} from '#rooms/protocol/pdu';
import {assertJoined, loadPowerLevels, loadStateEvent} from '#rooms/room_state';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';
import {canSendState, getRequiredLevel, getUserLevel, MODERATOR_LEVEL} from '@chancery/protocol/power_levels';

import {writeRoom} from './room_creator.ts';
import {buildSuccessorLevels, buildSuccessorOptions} from './successor_state.ts';

import type {Profile, Users} from '#accounts/users';
import type {RoomGraph} from '#rooms/room_graph';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {RoomDraft} from '#rooms/store/room_draft';
import type {Upgrade} from './successor_state.ts';
import type {JsonObject} from '@chancery/protocol/events';

/** Every other write waits while the bans are copied. */
const MAX_COPIED_BANS = 1_000;

type RoomUpgradesDependencies = {graph: RoomGraph; users: Users};

function appendState(batch: RoomBatch, room: RoomDraft, sender: string, type: string, content: JsonObject): Promise<string> {
    return appendLocalEvent(batch, room, {type, state_key: '', sender, content});
}

async function assertCanUpgrade(batch: RoomBatch, room: RoomDraft, sender: string): Promise<void> {
    assertJoined(room, sender);

    // The members of a room that is shut down stay joined until their departures have been sent.
    await assertCanEnterRoom(batch.transaction, room.roomId, sender);

    const levels = await loadPowerLevels(batch, room);
    if (!canSendState(levels, sender, EventType.Tombstone)) {
        throw new MatrixError(403, 'M_FORBIDDEN', `An upgrade requires power level ${getRequiredLevel(levels, EventType.Tombstone, true)}`);
    }
    if ((await loadStateEvent(batch, room, toStateTuple(EventType.Tombstone, '')))?.pdu.content.replacement_room) {
        throw new MatrixError(400, 'M_BAD_STATE', 'The room has already been replaced');
    }
}

function listBannedUsers(room: RoomDraft): string[] {
    const bans = [...room.states.iterateMembers(room.currentStateId)].filter(({value}) => value === 'ban');
    if (bans.length > MAX_COPIED_BANS) {
        throw new MatrixError(400, 'M_TOO_LARGE', `A room with more than ${MAX_COPIED_BANS} bans cannot be upgraded`);
    }
    return bans.map(({userId}) => userId);
}

async function writeSuccessor(batch: RoomBatch, room: RoomDraft, upgrade: Upgrade, profiles: Map<string, Profile>): Promise<string> {
    const {sender, version} = upgrade;
    const bannedUsers = listBannedUsers(room);
    const {initialLevels, finalLevels} = buildSuccessorLevels(room, await loadPowerLevels(batch, room), upgrade);
    const options = {...await buildSuccessorOptions(batch, room, upgrade), power_level_content_override: initialLevels};
    const successor = await batch.getRoom(await writeRoom(batch, {creator: sender, version, invitees: [], options}, profiles));
    for (const target of bannedUsers) {
        await appendLocalEvent(batch, successor, toMemberDraft({sender, target}, {membership: 'ban'}));
    }
    if (initialLevels !== finalLevels) {
        await appendState(batch, successor, sender, EventType.PowerLevels, finalLevels);
    }
    return successor.roomId;
}

/** Clears the canonical alias and stops ordinary members from sending and inviting, as far as the sender's level permits. */
async function restrictPredecessor(batch: RoomBatch, room: RoomDraft, sender: string): Promise<void> {
    const levels = await loadPowerLevels(batch, room);
    const aliasEntry = room.states.getEntry(room.currentStateId, toStateTuple(EventType.CanonicalAlias, ''));
    if (aliasEntry && canSendState(levels, sender, EventType.CanonicalAlias)) {
        await appendState(batch, room, sender, EventType.CanonicalAlias, {});
    }

    const levelsEvent = await loadStateEvent(batch, room, POWER_LEVELS_TUPLE);
    const minLevel = Math.max(MODERATOR_LEVEL, levels.usersDefault + 1);
    if (levelsEvent && canSendState(levels, sender, EventType.PowerLevels) && getUserLevel(levels, sender) >= minLevel) {
        const raisedLevels = {events_default: Math.max(levels.eventsDefault, minLevel), invite: Math.max(levels.invite, minLevel)};
        await appendState(batch, room, sender, EventType.PowerLevels, {...levelsEvent.pdu.content, ...raisedLevels});
    }
}

export class RoomUpgrades {
    readonly #dependencies: RoomUpgradesDependencies;

    constructor(dependencies: RoomUpgradesDependencies) {
        this.#dependencies = dependencies;
    }

    /** Resolves to the ID of the successor. */
    async upgradeRoom(roomId: string, upgrade: Upgrade): Promise<string> {
        const {graph, users} = this.#dependencies;
        const {sender} = upgrade;
        const profiles = await users.getProfiles([sender]);
        return graph.write(async (batch) => {
            const room = await batch.getRoom(roomId);
            await assertCanUpgrade(batch, room, sender);

            const successorId = await writeSuccessor(batch, room, upgrade, profiles);
            await batch.transaction.query('UPDATE room_aliases SET room_id = $2 WHERE room_id = $1', [roomId, successorId]);
            await appendState(batch, room, sender, EventType.Tombstone, {body: 'This room has moved.', replacement_room: successorId});
            await restrictPredecessor(batch, room, sender);
            room.updateHead({isPublished: false});
            return successorId;
        });
    }
}
