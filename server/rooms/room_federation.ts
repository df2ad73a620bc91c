import type {FederatedHierarchy} from '#rooms/directory/room_preview';
import type {SerializedEvent} from './protocol/pdu.ts';
import type {HistoryGap, Room} from './store/room.ts';
import type {JsonObject} from '@chancery/protocol/events';

export type RemoteMembershipRequest = {
    roomId: string;
    userId: string;

    /** The content of the member event, with `membership`, the profile and the reason. */
    content: JsonObject;

    /** Other servers that may be in the room, the likeliest first. It may be empty for a leave. */
    serverNames: string[];
};

export type ResolvedAlias = {
    roomId: string;
    servers: string[];
};

export type PublicRoomsQuery = {
    limit?: number;
    since?: string;
    searchTerm?: string;
    roomTypes?: Array<string | null>;
};

/** What the room services need from other servers. Each call applies the allow-list and rejects with a `MatrixError`. */
export type RoomFederation = {
    assertServerAllowed: (serverName: string) => void | Promise<void>;

    /** These resolve once the resulting event is admitted. They are called only when this server cannot build the event. */
    joinRoom: (request: RemoteMembershipRequest) => Promise<void>;
    knockOnRoom: (request: RemoteMembershipRequest) => Promise<void>;

    /** Rejects an invite or withdraws a knock. If it fails, the caller ends the membership locally. */
    leaveRoom: (request: RemoteMembershipRequest) => Promise<void>;

    /** Resolves to `invite` with the signature of the invitee's server. The caller admits it. */
    sendInvite: (room: Room, invite: SerializedEvent) => Promise<SerializedEvent>;

    /** Fetches and admits some of the history that is missing at `gaps`, which all have the same position. */
    backfill: (room: Room, gaps: HistoryGap[]) => Promise<void>;
    resolveAlias: (alias: string) => Promise<ResolvedAlias>;
    fetchHierarchy: (roomId: string, serverNames: string[]) => Promise<FederatedHierarchy>;

    /** Resolves to the body of a `/publicRooms` response. */
    listPublicRooms: (serverName: string, query: PublicRoomsQuery) => Promise<object>;
};
