import {EntitySchema} from 'typeorm';

import {referenceUser} from './accounts.ts';

type ExternalIdentity = {
    issuer: string;
    subject: string;
    userId: string;
};

/** One visit of a browser to an identity provider. */
export type SsoFlow = {
    stateHash: string;
    browserHash: string;
    providerId: string;
    nonce: string;
    codeVerifier: string;
    purpose: SsoPurpose;
    startedTs: number;
    expiresTs: number;
};

export type SsoPurpose =
    | {type: 'login'; redirectUrl: string; redirectsErrors: boolean}
    | {type: 'confirmation'; challengeId: string; userId: string; redirectUrl?: string};

export type CodePurpose = 'login' | 'confirmation';

type MailedCode = {
    userId: string;
    purpose: CodePurpose;
    codeHash: string;
    attemptCount: number;
    expiresTs: number;
};

export const ExternalIdentityEntity = new EntitySchema<ExternalIdentity>({
    name: 'ExternalIdentity',
    tableName: 'external_identities',
    columns: {
        issuer: {type: 'text', primary: true},
        subject: {type: 'text', primary: true},
        userId: {name: 'user_id', type: 'text'},
    },
    uniques: [{name: 'external_identities_user_id_key', columns: ['userId']}],
    foreignKeys: [referenceUser('external_identities_user_id_fkey')],
});

export const SsoFlowEntity = new EntitySchema<SsoFlow>({
    name: 'SsoFlow',
    tableName: 'sso_flows',
    columns: {
        stateHash: {name: 'state_hash', type: 'text', primary: true},
        browserHash: {name: 'browser_hash', type: 'text'},
        providerId: {name: 'provider_id', type: 'text'},
        nonce: {type: 'text'},
        codeVerifier: {name: 'code_verifier', type: 'text'},
        purpose: {type: 'json'},
        startedTs: {name: 'started_ts', type: 'bigint'},
        expiresTs: {name: 'expires_ts', type: 'bigint'},
    },
});

/** The SAML assertions that have been presented and are still within their validity. */
const SamlAssertionEntity = new EntitySchema<{assertionKey: string; expiresTs: number}>({
    name: 'SamlAssertion',
    tableName: 'saml_assertions',
    columns: {
        assertionKey: {name: 'assertion_key', type: 'text', primary: true},
        expiresTs: {name: 'expires_ts', type: 'bigint'},
    },
});

export const LoginTokenEntity = new EntitySchema<{tokenHash: string; userId: string; approverTokenHash: string | null; expiresTs: number}>({
    name: 'LoginToken',
    tableName: 'login_tokens',
    columns: {
        tokenHash: {name: 'token_hash', type: 'text', primary: true},
        userId: {name: 'user_id', type: 'text'},
        approverTokenHash: {name: 'approver_token_hash', type: 'text', nullable: true},
        expiresTs: {name: 'expires_ts', type: 'bigint'},
    },
    foreignKeys: [referenceUser('login_tokens_user_id_fkey')],
});

export const RendezvousEntity = new EntitySchema<{rendezvousId: string; messages: string[]; isApproved: boolean; expiresTs: number}>({
    name: 'Rendezvous',
    tableName: 'login_rendezvous',
    columns: {
        rendezvousId: {name: 'rendezvous_id', type: 'text', primary: true},
        messages: {type: 'text', array: true},
        isApproved: {name: 'is_approved', type: 'boolean'},
        expiresTs: {name: 'expires_ts', type: 'bigint'},
    },
});

export const MailedCodeEntity = new EntitySchema<MailedCode>({
    name: 'MailedCode',
    tableName: 'mailed_codes',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        purpose: {type: 'text', primary: true},
        codeHash: {name: 'code_hash', type: 'text'},
        attemptCount: {name: 'attempt_count', type: 'integer'},
        expiresTs: {name: 'expires_ts', type: 'bigint'},
    },
    foreignKeys: [referenceUser('mailed_codes_user_id_fkey')],
});

export const EXPIRING_SIGN_IN_ENTITIES = [SsoFlowEntity, SamlAssertionEntity, LoginTokenEntity, RendezvousEntity, MailedCodeEntity];
export const SIGN_IN_ENTITIES = [ExternalIdentityEntity, ...EXPIRING_SIGN_IN_ENTITIES];
