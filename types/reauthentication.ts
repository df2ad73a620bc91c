import type {JsonObject} from '@chancery/protocol/events';

/** `password` also covers accounts of an LDAP directory. */
export type ReauthenticationMethod = 'password' | 'code' | 'sso';

export type AuthChallenge = {
    challengeId: string;
    method: ReauthenticationMethod;
};

/** A request that waits for the person to authenticate again. */
export type ReauthenticationPrompt = {
    readonly challenge: AuthChallenge;

    /** Repeats the request with `auth`. Resolves to false if the server challenges it again, and rejects on a temporary failure. */
    submit: (auth: JsonObject) => Promise<boolean>;
    cancel: () => void;
};
