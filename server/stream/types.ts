import type {PreparedStatement, SqlExecutor} from '#database/sql';

/**
 * Keyed by user ID. `session` means that at least one of the user's access tokens may no longer be valid, `pusher` that the
 * user set a pusher, and `receipt` that a local user sent a read marker.
 */
type UserChangeKind = 'account_data' | 'device_list' | 'key_counts' | 'membership' | 'pusher' | 'receipt' | 'session' | 'to_device';

/**
 * Keyed by room ID. `room_devices` means that the device list of a member changed, `ephemeral` that receipts or typing did,
 * and `backfill` that an event was inserted before the end of the history.
 */
type RoomChangeKind = 'backfill' | 'ephemeral' | 'room' | 'room_devices';

/** `event` is keyed by event ID and means that the event was rewritten or has a new bundled child. `outbox` is keyed by server name. */
export type ChangeKind = UserChangeKind | RoomChangeKind | 'event' | 'outbox';

export type StreamChange = {
    kind: ChangeKind;
    key: string;
};

/** One committed batch, as every process observes it. */
export type StreamUpdate = {

    /** The last position of the batch. */
    position: number;
    changes: StreamChange[];

    /** True when this process committed the batch, so that its participants have already updated their caches. */
    isLocal: boolean;
};

export type StreamSubscriber = {

    /** Called synchronously, in commit order, before any write of the batch is acknowledged. */
    onUpdate: (update: StreamUpdate) => void;

    /** Called when updates were missed or the epoch changed. The subscriber must discard everything that it caches. */
    onReset: () => void;
};

/** `statement` is one `INSERT`, `UPDATE` or `DELETE` that reads `rows` once, as the JSON array `$1`. Given NULL, it changes nothing. */
export type BufferedRows = {
    statement: PreparedStatement;
    rows: unknown[];
};

/** Buffers the rows of all writes in a batch. */
export type BatchParticipant = {

    /** Returns the rows to store. The statements of a batch run as one, so none of them sees the changes of another. */
    flush: (reader: SqlExecutor) => BufferedRows[] | Promise<BufferedRows[]>;
    onCommit?: () => void;

    /** Also called when it is unknown whether the batch has committed. */
    onRollback?: () => void;
};

/** Statements run in the batch's transaction. They do not see the rows that participants have buffered. */
export type StreamTransaction = SqlExecutor & {

    /** False during the optimistic attempt of `Stream.writeIdempotent`. */
    readonly isLocked: boolean;

    /** Returns the next stream position. Rows that are always delivered together may share one. */
    allocatePosition: () => number;

    /** Announces a change to the subscribers of every process once the batch has committed. */
    notify: (kind: ChangeKind, key: string) => void;

    /** Returns the batch's participant for `create`, which is called at most once per batch. */
    getParticipant: <Participant extends BatchParticipant>(create: (transaction: StreamTransaction) => Participant) => Participant;
};

/**
 * Runs while the counter row is locked, so it must not call another server or `Stream.write`.
 * It runs again when its batch is rebuilt, so it must have no effects outside `transaction`.
 */
export type StreamWrite<Result> = (transaction: StreamTransaction) => Result | Promise<Result>;

export type StreamHead = {
    epoch: string;
    position: number;
};
