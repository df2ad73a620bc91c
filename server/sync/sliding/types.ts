import type {DeviceAddress} from '#accounts/session';
import type {Preferences} from '#sync/preferences';
import type {SyncRange, SyncServices} from '#sync/types';
import type {SlidingSyncBody} from './request.ts';
import type {StateSelector} from './required_state.ts';

export const ROOM_EXTENSIONS = ['account_data', 'receipts', 'typing'] as const;

/** The parts of a room that a connection can receive independently of each other. */
export const ROOM_SECTIONS = ['events', ...ROOM_EXTENSIONS] as const;

export type RoomSection = typeof ROOM_SECTIONS[number];

export type SlidingSyncRequest = {
    requester: DeviceAddress;
    pos?: string;
    timeoutMs: number;
    body: SlidingSyncBody;
};

/** What a connection has received of one room. */
export type SentRoom = {
    timelineLimit: number;
    selectorHashes: string[];

    /** The stream position up to which the client has each section, or 0 if it has never received it. */
    positions: Record<RoomSection, number>;
};

export type SentRooms = ReadonlyMap<string, SentRoom>;

/** The union of the configurations of all lists and subscriptions that contain a room. */
export type CombinedConfig = {timelineLimit: number; selectors: StateSelector[]};

export type RoomSelection = {
    lists: Map<string, {count: number; ops: Array<{op: 'SYNC'; range: [number, number]; room_ids: string[]}>}>;
    configs: Map<string, CombinedConfig>;

    /** The rooms for which the client requests each section. */
    roomIds: Record<RoomSection, string[]>;
};

export type SlidingContext = {
    dependencies: SyncServices;
    request: SlidingSyncRequest;
    range: SyncRange;
    epoch: string;
    preferences: Preferences;
    sentRooms: SentRooms;

    /** The rooms that may have changed within `range`. Empty for an initial sync. */
    changedRoomIds: ReadonlySet<string>;
};
