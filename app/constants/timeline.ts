export const TIMELINE_PAGE_SIZE = 50;

/** The number of visible events that a timeline holds at most, however far it is paged. */
export const MAX_TIMELINE_WINDOW_SIZE = 400;

export const MIN_POSITION = -(2 ** 52);
export const MAX_POSITION = 2 ** 52;

export const MAX_SHOWN_PINS = 50;
