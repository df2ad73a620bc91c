import type {JsonObject} from '@chancery/protocol/events';

export type LoginRole = 'new_device' | 'signed_in_device';

export type RendezvousAddress = {
    baseUrl: string;
    rendezvousId: string;
};

/** One ECIES channel at a time. These methods need no account. Null means that the input was rejected. */
export type SecureChannelMethods = {
    createLoginCode: (params: RendezvousAddress & {role: LoginRole}) => Promise<number[]>;

    /** Opens the channel to the device that shows `code`. `message` is the encrypted `plaintext`. */
    scanLoginCode: (params: {code: number[]; role: LoginRole; plaintext: string}) => Promise<RendezvousAddress & {message: string} | null>;

    /** On the device that shows the code, the first message opens the channel. */
    decryptLoginMessage: (message: string) => Promise<{payload: unknown; checkCode: number} | null>;
    encryptLoginMessage: (plaintext: string) => Promise<string | null>;
};

export type QrLoginMethods = {

    /** Returns the private cross-signing keys and the backup key, or null if this device lacks the former. */
    exportSecretsBundle: (params: null) => Promise<JsonObject | null>;

    /** Returns false if `bundle` is malformed. */
    importSecretsBundle: (bundle: JsonObject) => Promise<boolean>;

    /** Returns the signatures of the device key and the master key. */
    signCanonicalJson: (json: string) => Promise<JsonObject>;
};
