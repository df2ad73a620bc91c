import type {CodeLogin} from '@chancery/protocol/sign_in_api';

export type ServerLocation = {

    /** The name that the person entered, normalised: `example.org` or `localhost:8008`. */
    name: string;

    /** The origin and path prefix of the APIs, without a trailing slash. */
    baseUrl: string;
};

export type IdentityProvider = {
    id: string;
    name: string;
};

export type LoginOptions = {
    supportsPassword: boolean;
    supportsCode: boolean;
    providers: IdentityProvider[];
};

export type Homeserver = ServerLocation & LoginOptions;

export type Credentials = {
    userId: string;
    deviceId: string;
    accessToken: string;
};

export type LoginDevice = {
    displayName: string;

    /** Set after a soft logout, so that the device keeps its ID and its keys. */
    deviceId?: string;
};

/** Methods reject with `MatrixError` when the server refuses and with `AppError` otherwise. */
export type AccountsApi = {

    /** Resolves `location` through its well-known document and checks that a homeserver answers there. */
    discoverServer: (location: ServerLocation) => Promise<ServerLocation>;
    getLoginOptions: (baseUrl: string) => Promise<LoginOptions>;
    loginWithPassword: (baseUrl: string, username: string, password: string, device: LoginDevice) => Promise<Credentials>;
    requestSignInCode: (baseUrl: string, email: string) => Promise<void>;
    loginWithCode: (baseUrl: string, login: CodeLogin, device: LoginDevice) => Promise<Credentials>;
    exchangeLoginToken: (baseUrl: string, loginToken: string, device: LoginDevice) => Promise<Credentials>;
};
