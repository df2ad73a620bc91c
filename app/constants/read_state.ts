/** Bounds both a room's unread count and the history that is fetched in the background to compute it. */
export const MAX_COUNTED_EVENTS = 500;
