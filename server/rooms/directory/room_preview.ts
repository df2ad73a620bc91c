/** What someone outside a room may learn of it, in the form of Matrix's directory entries and room summaries. */
import {z} from 'zod';

import {isRoomEncrypted} from '#rooms/encryption_policy';
import {loadAllowedRoomIds} from '#rooms/membership/restricted_joins';
import {parseStateTuple} from '#rooms/protocol/pdu';
import {describeRoom} from '#rooms/room_description';
import {loadStateEvents, STRIPPED_STATE_TUPLES, stripStateEvent} from '#rooms/room_state';
import {getHistoryVisibility} from '#rooms/visibility';
import {MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {isRoomId} from '@chancery/protocol/identifiers';
import {isListableJoinRule} from '@chancery/protocol/room_settings';

import type {RoomGraph} from '#rooms/room_graph';
import type {EventStore} from '#rooms/store/event_store';
import type {Room} from '#rooms/store/room';
import type {StrippedStateEvent} from '@chancery/protocol/events';
import type {PublicRoom} from '@chancery/protocol/room_api';

export const SPACE_ROOM_TYPE = 'm.space';
export const SPACE_CHILD_TYPE = 'm.space.child';

const MAX_SPACE_CHILDREN = 500;

/** Sorts after every valid `order`. */
const LAST_ORDER = '\x7F';

const childContentSchema = z.object({
    via: z.array(z.string()).min(1),
    order: z.string().regex(/^[ -~]{0,50}$/).catch(LAST_ORDER),
    suggested: z.boolean().catch(false),
});

export type RoomPreview = PublicRoom & {allowed_room_ids?: string[]; encryption?: string; room_version?: string};
type ChildEvent = StrippedStateEvent & {origin_server_ts: number};
export type HierarchyRoom = RoomPreview & {children_state: ChildEvent[]};

/** The body of a federation `/hierarchy` response. */
export type FederatedHierarchy = {room: HierarchyRoom; children: RoomPreview[]; inaccessible_children: string[]};

export async function loadDirectoryEntry(events: EventStore, room: Room): Promise<{entry: PublicRoom; isFederated: boolean}> {
    const stateEvents = await loadStateEvents(events, room, STRIPPED_STATE_TUPLES);
    const description = describeRoom([...stateEvents.values()].map(({pdu}) => pdu));
    const entry = {
        room_id: room.roomId,
        name: description.name,
        topic: description.topic,
        avatar_url: description.avatarUrl,
        canonical_alias: description.canonicalAlias,
        room_type: description.roomType,
        join_rule: description.joinRule,
        num_joined_members: room.states.getMemberCounts(room.currentStateId).joined,
        world_readable: getHistoryVisibility(room, room.currentStateId) === 'world_readable',

        // This server has no anonymous accounts, which is what Matrix means by guests.
        guest_can_join: false,
    };
    return {entry, isFederated: description.createContent['m.federate'] !== false};
}

export async function loadRoomPreview(events: EventStore, room: Room): Promise<{preview: RoomPreview; isFederated: boolean}> {
    const {entry, isFederated} = await loadDirectoryEntry(events, room);
    const preview = {
        ...entry,
        allowed_room_ids: await loadAllowedRoomIds(events, room),
        encryption: isRoomEncrypted(room) ? MEGOLM_ALGORITHM : undefined,
        room_version: room.head.version.id,
    };
    return {preview, isFederated};
}

/** Applies to a user or a server that has `membership` in the previewed room. `isJoined` answers for any other room. */
export async function canPreviewRoom(
    graph: RoomGraph,
    preview: RoomPreview,
    membership: string | undefined,
    isJoined: (room: Room) => boolean,
): Promise<boolean> {
    if (membership === 'join' || membership === 'invite' || preview.world_readable || isListableJoinRule(preview.join_rule)) {
        return true;
    }

    const allowedRooms = await graph.rooms.getRooms(preview.allowed_room_ids ?? []);
    return membership !== 'ban' && allowedRooms.some((room) => room.isResident && isJoined(room));
}

/** A room that is not a space has no children, whatever its state holds. */
export async function loadChildEvents(events: EventStore, room: Room, preview: RoomPreview): Promise<ChildEvent[]> {
    const entries = preview.room_type === SPACE_ROOM_TYPE ? room.states.listNonMemberEntries(room.currentStateId) : [];
    const eventIds = entries.filter(({tuple}) => parseStateTuple(tuple).type === SPACE_CHILD_TYPE).map(({eventId}) => eventId);
    return (await events.listEvents(eventIds)).map(({pdu}) => ({...stripStateEvent(pdu), origin_server_ts: pdu.origin_server_ts}));
}

function compareText(left: string, right: string): number {
    return Number(left > right) - Number(left < right);
}

/** Returns the valid children in the order that Matrix specifies. */
export function selectChildren(events: ChildEvent[], isSuggestedOnly: boolean): Array<{event: ChildEvent; via: string[]}> {
    const children = events.flatMap((event) => {
        const {data: content} = childContentSchema.safeParse(event.content);
        return content && isRoomId(event.state_key) && (content.suggested || !isSuggestedOnly) ? {...content, event} : [];
    });
    return children.sort((left, right) => (
        compareText(left.order, right.order) ||
        left.event.origin_server_ts - right.event.origin_server_ts ||
        compareText(left.event.state_key, right.event.state_key)
    )).slice(0, MAX_SPACE_CHILDREN);
}
