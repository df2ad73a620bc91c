/** A message ID is an event ID, or the transaction ID of a message that this device queued. Only an event ID has a sigil. */
export function isEventId(messageId: unknown): boolean {
    return typeof messageId === 'string' && messageId.startsWith('$');
}

export function hasMessageId(message: {eventId?: string; txnId?: string}, messageId: string): boolean {
    return message.eventId === messageId || message.txnId === messageId;
}
