/** A person whom a provider has authenticated. */
export type ExternalProfile = {

    /** Unique and permanent within one issuer. */
    subject: string;
    username?: string;
    displayName?: string;
    email?: string;
    isAllowed: boolean;

    /** Undefined if the provider does not decide who is an administrator. */
    isAdmin?: boolean;
};

export type IdentityProvider = {
    id: string;

    /** The namespace of the provider's subjects. It starts with the protocol, since one product may use one URL for several. */
    issuer: string;
};

/** The values that tie a provider's response to the request that caused it. */
export type AuthorizationRequest = {
    state: string;
    nonce: string;
    codeVerifier: string;

    /** If set, an existing session at the provider does not suffice: the person must authenticate after this time. */
    minAuthenticationTs?: number;
};

/** Methods reject with a `MatrixError` whose errcode is a `SignInErrcode`, or with the library's error for an invalid response. */
export type SsoProvider = IdentityProvider & {
    name: string;
    buildAuthorizationUrl: (request: AuthorizationRequest) => Promise<string>;
    verifyResponse: (parameters: Record<string, string>, request: AuthorizationRequest) => Promise<ExternalProfile>;
    generateMetadata?: () => string;
};
