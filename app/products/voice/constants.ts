export const MAX_RECORDING_MS = 30 * 60 * 1_000;

/** A shorter recording is an accidental touch, and is not kept. */
export const MIN_RECORDING_MS = 500;
