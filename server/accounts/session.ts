export type DeviceAddress = {
    userId: string;
    deviceId: string;
};

/** The signed-in device behind a request. */
export type Session = DeviceAddress & {
    isAdmin: boolean;
    isLocked: boolean;
    tokenHash: string;
    issuedTs: number;

    /** When the access token has to be refreshed. Null if the session has no refresh token. */
    expiresTs: number | null;
};
