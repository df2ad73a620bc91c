import type {Database} from '#database/database';
import type {KeyRing} from '#federation/keys/key_ring';
import type {Outbox} from '#federation/outbox/outbox';
import type {FederationClient} from '#federation/transport/client';
import type {Policy} from '#organisation/policy';
import type {SigningKey} from '#rooms/protocol/json_signing';
import type {RoomVersion} from '#rooms/protocol/room_versions';
import type {RoomGraph} from '#rooms/room_graph';
import type {Stream} from '#stream/stream';
import type {Logger} from 'pino';

export type RoomFederationDependencies = {
    client: FederationClient;
    database: Database;
    graph: RoomGraph;
    keyRing: KeyRing;
    logger: Logger;
    outbox: Outbox;
    policy: Policy;
    signingKey: SigningKey;
    stream: Stream;
};

/** The context of an exchange with one peer about one room. */
export type PeerContext = RoomFederationDependencies & {
    peerName: string;
    roomId: string;
    version: RoomVersion;
};

/** A peer's request about a room. */
export type RoomRequest = {origin: string; roomId: string};
export type EventRequest = RoomRequest & {eventId: string};
