import {Inbox} from './inbound/inbox.ts';
import {PduReceiver} from './inbound/pdu_receiver.ts';
import {TransactionReceiver} from './inbound/transactions.ts';
import {fetchRemoteHierarchy, listRemotePublicRooms, resolveRemoteAlias} from './remote_queries.ts';
import {backfillHistory} from './rooms/backfill.ts';
import {HistoryReader} from './rooms/history_reader.ts';
import {InboundMembership} from './rooms/inbound_membership.ts';
import {Invites} from './rooms/invites.ts';
import {joinRemoteRoom, knockOnRemoteRoom, leaveRemoteRoom} from './rooms/outbound_membership.ts';
import {requestFromAnyServer} from './rooms/peer_requests.ts';

import type {Users} from '#accounts/users';
import type {RoomFederation} from '#rooms/room_federation';
import type {EduRegistry} from './inbound/edu_registry.ts';
import type {RoomFederationDependencies} from './rooms/types.ts';

/** The part of federation that builds on the room graph. */
export function createFederatedRooms(dependencies: RoomFederationDependencies & {edus: EduRegistry; users: Users}) {
    const {client, edus, policy} = dependencies;
    const inbox = new Inbox(dependencies);
    const invites = new Invites({...dependencies, inbox});

    const outbound: RoomFederation = {
        assertServerAllowed: (serverName) => policy.assertServerAllowed(serverName),
        async joinRoom(request) {
            await joinRemoteRoom(dependencies, request);
            await inbox.retryRoom(request.roomId);
        },
        knockOnRoom: (request) => knockOnRemoteRoom(dependencies, request),
        leaveRoom: (request) => leaveRemoteRoom(dependencies, request),
        sendInvite: (room, invite) => invites.sendInvite(room, invite),
        backfill: (room, gaps) => backfillHistory(dependencies, room, gaps),
        resolveAlias: (alias) => resolveRemoteAlias(client, alias),
        fetchHierarchy: (roomId, serverNames) => (
            requestFromAnyServer(dependencies, serverNames, (peerName) => fetchRemoteHierarchy(client, peerName, roomId))
        ),
        listPublicRooms: (serverName, query) => listRemotePublicRooms(client, serverName, query),
    };

    return {
        inbox,
        invites,
        outbound,
        history: new HistoryReader(dependencies),
        membership: new InboundMembership(dependencies),
        transactions: new TransactionReceiver({edus, pduReceiver: new PduReceiver({...dependencies, inbox})}),
    };
}
