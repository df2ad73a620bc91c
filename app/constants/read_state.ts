/** Bounds both a room's unread count and the history that is fetched in the background to compute it. */
export const MAX_COUNTED_EVENTS = 500;

/** Longer than the open room takes to report a new message as read, so that such a message shows no badge. */
export const BADGE_DELAY_MS = 600;
