import type {SqlBoolean} from './rows';
import type {ReceiptTypeName} from '@chancery/protocol/read_state';
import type {PreferenceName} from '@typings/preferences';

export type ReceiptRow = {
    room_id: string;
    user_id: string;
    type: ReceiptTypeName;
    thread_id: string;

    /** 1 for a receipt made on this device. It has its own row, so that the echo of an earlier receipt cannot undo it. */
    is_local: SqlBoolean;

    /** 1 until the server has answered a local receipt. */
    is_pending: SqlBoolean;
    event_id: string;
    ts: number;
};

export type UnreadCountRow = {
    room_id: string;

    /** The account has read every event up to this position. */
    read_position: number;
    unread_count: number;
    mention_count: number;

    /** 1 if there may be more unread messages than `unread_count`. */
    is_partial: SqlBoolean;

    /** The gap that must be filled to complete the counts or to find a preview. */
    needed_gap_position: number | null;
};

/** The values are JSON. The effective value is `pending_value`, else `synced_value`, else the default. */
type PreferenceRow = {
    room_id: string;
    name: PreferenceName;
    synced_value: string | null;

    /** A choice made on this device that the server has not answered yet. */
    pending_value: string | null;

    /** Increases whenever sync delivers the preference. */
    revision: number;
};

export type PendingPreferenceRow = PreferenceRow & {pending_value: string};
