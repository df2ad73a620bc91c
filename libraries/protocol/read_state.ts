export const ReceiptType = {
    Private: 'm.read.private',
    Public: 'm.read',
} as const;

export type ReceiptTypeName = typeof ReceiptType[keyof typeof ReceiptType];

/** The `thread_id` of a receipt for the events that are in no thread. */
export const MAIN_THREAD_ID = 'main';

/** Stored in place of the `thread_id` of an unthreaded receipt, which applies to the whole room. */
export const NO_THREAD_ID = '';
