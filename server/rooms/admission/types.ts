import type {SerializedEvent, StateMap} from '#rooms/protocol/pdu';
import type {RoomVersion} from '#rooms/protocol/room_versions';
import type {ClientTransaction, EventStatus, HistoryOrder} from '#rooms/store/stored_event';
import type {StrippedStateEvent} from '@chancery/protocol/events';

/** Built in this batch, on the room's extremities. */
type LocalOrigin = {origin: 'local'; transaction?: ClientTransaction};

/** Built elsewhere for this server to distribute: a countersigned invite, or a remote user's join, leave or knock. */
type SubmittedOrigin = {origin: 'submitted'};

/** A live event from another server. `stateBefore` is required unless all of its `prev_events` have state. */
type ReceivedOrigin = {origin: 'received'; stateBefore?: StateMap};

/** A local user's join through another server. Unless this server is resident already, it replaces the extremities. */
type RemoteJoinOrigin = {origin: 'remote_join'; stateBefore: StateMap};

/** An earlier event. It enters the history and not the stream. See `admitBackfilledEvents`. */
type BackfilledOrigin = {origin: 'backfilled'; order: HistoryOrder; stateBefore?: StateMap};

/** Part of a state or an auth chain. It is checked against its `auth_events` only. */
type OutlierOrigin = {origin: 'outlier'};

/** An invite, knock or leave of a local user, without its auth chain. While this server is resident, the room's state prevails. */
type OutOfBandOrigin = {origin: 'out_of_band'; strippedState?: StrippedStateEvent[]};

/** The caller has checked the format, hash and signatures of `event`, and has admitted its auth events and supplied state. */
export type Admission = {event: SerializedEvent; version: RoomVersion} & (
    LocalOrigin | SubmittedOrigin | ReceivedOrigin | RemoteJoinOrigin | BackfilledOrigin | OutlierOrigin | OutOfBandOrigin
);

export type AdmissionResult = {
    status: EventStatus;

    /** Why the event was rejected or soft-failed. Absent for an event that was already stored. */
    reason?: string;
};
