/**
 * Builds `unsigned['m.relations']`: an event's thread summary, latest edit and references, as one viewer sees them.
 *
 * Only the events that have children cause queries, which they share.
 */

import {formatTimelineEvents} from '#rooms/client_events';
import {listChildStateIds, listRelationGroups} from '#rooms/store/aggregation_queries';
import {canSeeEvent, findReadablePosition, isStateVisible} from '#rooms/visibility';
import {EventType, isJsonObject} from '@chancery/protocol/events';
import {parseRelation, RelationType} from '@chancery/protocol/relations';

import type {SqlExecutor} from '#database/sql';
import type {EventAudience} from '#rooms/client_events';
import type {RoomGraph} from '#rooms/room_graph';
import type {RelationGroup, VisibleStates} from '#rooms/store/aggregation_queries';
import type {Viewer} from '#rooms/visibility';
import type {BundledAggregations, ClientEvent} from '@chancery/protocol/events';

type AggregationDependencies = {database: SqlExecutor; graph: RoomGraph};

/** `children` are those of `childIds` that the viewer may see. */
type VisibleGroup = RelationGroup & {children: ClientEvent[]};

/** The query has compared the rooms and the senders. */
function findLatestEdit(original: ClientEvent, edits: ClientEvent[]): ClientEvent | undefined {
    if (original.unsigned?.redacted_because || parseRelation(original.content)?.type === RelationType.Replace) {
        return undefined;
    }
    return edits.
        filter((edit) => edit.type === original.type && edit.state_key === undefined).
        filter(({type, content}) => type === EventType.Encrypted || isJsonObject(content['m.new_content'])).
        toSorted((left, right) => left.origin_server_ts - right.origin_server_ts || (left.event_id < right.event_id ? -1 : 1)).
        at(-1);
}

/** An event that has a relation of its own cannot be the root of a thread. */
function summariseThread(root: ClientEvent, group: VisibleGroup, userId: string | undefined): BundledAggregations['m.thread'] {
    const [latestEvent] = group.children;
    if (!latestEvent || parseRelation(root.content)) {
        return undefined;
    }

    const hiddenCount = group.childIds.length - group.children.length;
    return {
        latest_event: latestEvent,
        count: group.childCount - hiddenCount,
        current_user_participated: group.hasOwnChild || root.sender === userId,
    };
}

function addAggregations(parent: ClientEvent, groups: VisibleGroup[], userId: string | undefined): ClientEvent {
    const findGroup = (type: string) => groups.find(({relType, children}) => relType === type && children.length > 0);
    const [thread, edits, references] = [RelationType.Thread, RelationType.Replace, RelationType.Reference].map(findGroup);
    const aggregations: BundledAggregations = {
        'm.thread': thread && summariseThread(parent, thread, userId),
        'm.replace': edits && findLatestEdit(parent, edits.children),
        'm.reference': references && {chunk: references.children.map((child) => ({event_id: child.event_id})).reverse()},
    };
    return Object.values(aggregations).some(Boolean) ? {...parent, unsigned: {...parent.unsigned, 'm.relations': aggregations}} : parent;
}

/** The visibility of a state differs only between the positions up to `viewer.joinedUntil` and those beyond it. */
function selectVisibleStates(viewer: Viewer, stateIds: number[], upTo: number): VisibleStates {
    const position = Math.min(viewer.joinedUntil, upTo);
    const loadedIds = stateIds.filter((stateId) => stateId < viewer.room.firstUncommittedStateId);
    return {
        position,
        earlierIds: loadedIds.filter((stateId) => isStateVisible(viewer, stateId, position)),
        laterIds: loadedIds.filter((stateId) => isStateVisible(viewer, stateId, upTo)),
    };
}

async function loadVisibleGroup({events}: RoomGraph, audience: EventAudience, group: RelationGroup): Promise<VisibleGroup> {
    const children = (await events.listEvents(group.childIds)).filter((child) => canSeeEvent(audience.viewer, child));
    return {...group, children: await formatTimelineEvents(events, audience, children)};
}

/** Returns `events` in the same order, each with its aggregations. Children that `ignoredUsers` sent do not count. */
export async function bundleAggregations(
    dependencies: AggregationDependencies,
    audience: EventAudience,
    events: ClientEvent[],
    ignoredUsers: ReadonlySet<string>,
): Promise<ClientEvent[]> {
    const storedEvents = await dependencies.graph.events.getEvents(events.map((event) => event.event_id));
    const parents = events.filter((event) => event.state_key === undefined && storedEvents.get(event.event_id)?.hasBundledChildren);
    if (parents.length === 0) {
        return events;
    }

    const {room, userId} = audience.viewer;
    const upTo = Math.min(findReadablePosition(audience.viewer), room.head.lastPosition);
    const childQuery = {roomId: room.roomId, parents, upTo};
    const stateIds = await listChildStateIds(dependencies.database, childQuery);
    if (stateIds.length === 0) {
        return events;
    }

    const visibleStates = selectVisibleStates(audience.viewer, stateIds, upTo);
    const groups = await listRelationGroups(dependencies.database, {...childQuery, userId, ignoredUsers, visibleStates});
    const visibleGroups = await Promise.all(groups.map((group) => loadVisibleGroup(dependencies.graph, audience, group)));
    const groupsByParent = Map.groupBy(visibleGroups, ({parentId}) => parentId);
    const bundledEvents = events.map((event) => addAggregations(event, groupsByParent.get(event.event_id) ?? [], userId));

    // A reply is never the root of a thread, so the recursion ends after one level.
    const threads = bundledEvents.flatMap(({unsigned}) => unsigned?.['m.relations']?.['m.thread'] ?? []);
    const replies = await bundleAggregations(dependencies, audience, threads.map((thread) => thread.latest_event), ignoredUsers);
    threads.forEach((thread, index) => Object.assign(thread, {latest_event: replies[index]}));
    return bundledEvents;
}
