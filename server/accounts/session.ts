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
};
