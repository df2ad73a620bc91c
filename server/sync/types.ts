import type {DeviceAddress} from '#accounts/session';
import type {Database} from '#database/database';
import type {EphemeralReader} from '#ephemeral/ephemeral_reader';
import type {Metrics} from '#metrics/metrics';
import type {PushRules} from '#push/push_rules';
import type {MembershipChange} from '#rooms/membership/membership_queries';
import type {RoomGraph} from '#rooms/room_graph';
import type {Room} from '#rooms/store/room';
import type {Settings} from '#settings/schema';
import type {Stream} from '#stream/stream';
import type {SyncToken} from '#stream/sync_token';
import type {SyncFilter} from './filters.ts';
import type {PreferenceCache} from './preferences.ts';
import type {SyncSources} from './sources.ts';
import type {UnreadCounter} from './unread_counts.ts';
import type {UserFeed} from './user_feed.ts';

export type SyncDependencies = SyncSources & {
    database: Database;
    ephemeralReader: EphemeralReader;
    graph: RoomGraph;
    metrics?: Metrics;
    pushRules: PushRules;
    settings: Settings;
    stream: Stream;
};

/** The engine's dependencies, and the caches that it owns. */
export type SyncServices = SyncDependencies & {preferenceCache: PreferenceCache; unreadCounter: UnreadCounter};

export type SyncRequest = {
    requester: DeviceAddress;
    since?: string;
    timeoutMs: number;
    filter: SyncFilter;
    useStateAfter: boolean;
    fullState?: boolean;

    /** Applies the user's ignore list, and adds notification counts and bundled aggregations. */
    usesPreferences?: boolean;

    /** Splits the initial sync into pages of rooms, the most recently active first, each with a timeline of this length. */
    initialPaging?: {firstPageSize: number; pageSize: number; timelineLimit: number};

    /** Shortens the timelines so that together they hold at most this many events. Each keeps at least one. */
    maxTimelineEvents?: number;
};

/** The stream positions `(since.position, upTo]`, as one user sees them. */
export type SyncRange = {
    feed: UserFeed;

    /** Absent for every page of an initial sync. */
    since?: SyncToken;
    upTo: number;
};

/** The part of one room that falls into a `SyncRange`. */
export type RoomRange = {
    room: Room;

    /** The user's last transition up to the end of the range. */
    change: MembershipChange;

    /** See `Viewer.joinedUntil`. */
    joinedUntil: number;

    /** The client has the room up to this position. 0 if the room is new to it. */
    after: number;

    /** The end of the range, or the position at which the user left. */
    upTo: number;

    /** False if the user was joined at no point of the range. */
    hasTimeline: boolean;
};
