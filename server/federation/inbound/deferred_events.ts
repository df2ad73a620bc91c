import {findIdsWithoutVerdict} from '#federation/rooms/event_graph';
import {verifyEvent} from '#federation/rooms/event_verification';
import {admitWithAncestors} from '#federation/rooms/missing_events';
import {assertAllowedByAcl} from '#federation/rooms/server_acl';
import {admitEvent} from '#rooms/admission/admit_event';
import {listMembershipChangesInRoom} from '#rooms/membership/membership_queries';
import {EventType, type StrippedStateEvent} from '@chancery/protocol/events';
import {getServerName} from '@chancery/protocol/identifiers';

import type {InboxItem} from '#database/entities/federation';
import type {PeerContext, RoomFederationDependencies} from '#federation/rooms/types';
import type {RoomEvent} from '#rooms/protocol/pdu';

/**
 * Whether `event` withdraws the pending invite of a local user, or denies their knock. Outside the room the auth rules
 * cannot run, so the event must cite what it ends, and an invite can be withdrawn only by the server that sent it.
 */
async function endsPendingMembership({database, graph}: PeerContext, {roomId, pdu}: RoomEvent): Promise<boolean> {
    if (pdu.type !== EventType.Member || (pdu.content.membership !== 'leave' && pdu.content.membership !== 'ban')) {
        return false;
    }

    const {eventId, membership} = (await listMembershipChangesInRoom(database, pdu.state_key ?? '', roomId)).at(-1) ?? {};
    const pendingEvent = eventId && pdu.auth_events.includes(eventId) ? await graph.events.findEvent(eventId) : undefined;
    if (!pendingEvent) {
        return false;
    }
    return membership === 'knock' || (membership === 'invite' && getServerName(pendingEvent.pdu.sender) === getServerName(pdu.sender));
}

/** Resolves to `waiting` if the item can be decided only after this server has joined or left the room. */
export async function processDeferredEvent(dependencies: RoomFederationDependencies, item: InboxItem): Promise<'done' | 'waiting'> {
    const {graph} = dependencies;
    const room = await graph.getLatestRoom(item.roomId);
    const {version, revision} = room.head;
    if (revision === 0) {
        return 'waiting';
    }

    const peer = {...dependencies, peerName: item.origin, roomId: item.roomId, version};
    const event = await verifyEvent(peer, JSON.parse(item.pdu));

    // An event that has meanwhile become an outlier precedes one that is admitted, so it belongs to the history.
    if ((await findIdsWithoutVerdict(graph.events, [event.eventId])).size === 0) {
        return 'done';
    }
    if (room.isResident && item.inviteState === null) {
        await assertAllowedByAcl(graph, room, item.origin);
        await admitWithAncestors(peer, event);
        return 'done';
    }
    if (!room.isResident && (item.inviteState !== null || await endsPendingMembership(peer, event))) {
        const strippedState = JSON.parse(item.inviteState ?? '[]') as StrippedStateEvent[];
        await graph.write((batch) => admitEvent(batch, {event, version, origin: 'out_of_band', strippedState}));
        return 'done';
    }
    return 'waiting';
}
