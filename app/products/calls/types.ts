export type CallAddress = {
    roomId: string;
    callId: string;
};

export type IncomingRing = CallAddress & {
    eventId: string;
    callerId: string;
    callerName: string;

    /** In the server's clock. */
    expiresTs: number;

    /** False until the invite is decrypted. */
    isVideo: boolean;
};

export type CallsState = {

    /** Oldest first. A ring is removed once it expires or is answered, declined or cancelled, on any device. */
    rings: IncomingRing[];
};
