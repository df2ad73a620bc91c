import type {BasicEvent, ClientEvent, StrippedStateEvent, ToDeviceEvent} from './events.ts';

type EventList<Event> = {
    events: Event[];
};

type SyncTimeline = EventList<ClientEvent> & {

    /** True when events between the request's token and the first of `events` are omitted. */
    limited?: boolean;

    /** History token for the events before the first of `events`. */
    prev_batch?: string;
};

export type SyncRoomSummary = {
    'm.heroes'?: string[];
    'm.joined_member_count'?: number;
    'm.invited_member_count'?: number;

    /** The joined and invited users of other servers, whom lazy loading may omit from the state. */
    'app.chancery.external_member_count'?: number;

    /** The joined and invited guests of this server. */
    'app.chancery.guest_member_count'?: number;
};

export type LeftRoomUpdate = {

    /** State changes up to the start of `timeline`. */
    state?: EventList<ClientEvent>;

    /** State changes up to the end of `timeline`. Replaces `state` on the socket and with `use_state_after`. */
    state_after?: EventList<ClientEvent>;

    /** State that state resolution removed without a replacement, which Matrix cannot express. */
    'app.chancery.removed_state'?: Array<{type: string; state_key: string}>;
    timeline?: SyncTimeline;
    account_data?: EventList<BasicEvent>;
};

export type NotificationCounts = {
    notification_count: number;
    highlight_count: number;
};

export type JoinedRoomUpdate = LeftRoomUpdate & {
    summary?: SyncRoomSummary;
    ephemeral?: EventList<BasicEvent>;

    /** The counts are absent on the socket. */
    unread_notifications?: NotificationCounts;
    unread_thread_notifications?: Record<string, NotificationCounts>;
};

export type SyncResponse = {
    next_batch: string;
    account_data?: EventList<BasicEvent>;
    to_device?: EventList<ToDeviceEvent>;
    device_lists?: {changed?: string[]; left?: string[]};
    device_one_time_keys_count?: Record<string, number>;
    device_unused_fallback_key_types?: string[];
    rooms?: {
        join?: Record<string, JoinedRoomUpdate>;
        invite?: Record<string, {invite_state: EventList<StrippedStateEvent>}>;
        knock?: Record<string, {knock_state: EventList<StrippedStateEvent>}>;
        leave?: Record<string, LeftRoomUpdate>;
    };
};
