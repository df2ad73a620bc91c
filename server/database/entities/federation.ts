import {EntitySchema} from 'typeorm';

import type {OrganisationPolicy} from '@chancery/protocol/policy_api';

export type RemoteServerKey = {
    serverName: string;

    /** The server that supplied the key: `serverName` itself, or a peer that relayed one of its events. */
    providerName: string;
    keyId: string;
    publicKey: string;
    validUntilTs: number;

    /** The signed key response that listed the key as current. Null for a key that is only known as retired. */
    document: string | null;
};

type Destination = {serverName: string; failureCount: number; nextAttemptTs: number; leaseExpiresTs: number; lastItemId: number};

type OutboxItem = {
    destination: string;
    id: number;
    eventId: string | null;
    edu: string | null;

    /** A later item with the same key deletes this one, unless it is in flight. */
    replacementKey: string | null;
    createdTs: number;
};

export type InboxItem = {
    origin: string;
    roomId: string;
    id: number;
    pdu: string;

    /** The stripped state, as JSON, of an invite that arrived through `/invite`. Null for a PDU of a transaction. */
    inviteState: string | null;
    attemptCount: number;
    nextAttemptTs: number;
};

/** One row. */
const OrganisationPolicyEntity = new EntitySchema<OrganisationPolicy & {id: number}>({
    name: 'OrganisationPolicy',
    tableName: 'organisation_policy',
    columns: {
        id: {type: 'smallint', primary: true},
        federationAllow: {name: 'federation_allow', type: 'text', array: true},
        guestAccess: {name: 'guest_access', type: 'boolean'},
    },
});

/** One row. */
export const SigningKeyEntity = new EntitySchema<{id: number; keyId: string; seed: Buffer}>({
    name: 'SigningKey',
    tableName: 'signing_key',
    columns: {
        id: {type: 'smallint', primary: true},
        keyId: {name: 'key_id', type: 'text'},
        seed: {type: 'bytea'},
    },
});

export const RemoteServerKeyEntity = new EntitySchema<RemoteServerKey>({
    name: 'RemoteServerKey',
    tableName: 'remote_server_keys',
    columns: {
        serverName: {name: 'server_name', type: 'text', primary: true},
        providerName: {name: 'provider_name', type: 'text', primary: true},
        keyId: {name: 'key_id', type: 'text', primary: true},
        publicKey: {name: 'public_key', type: 'text'},
        validUntilTs: {name: 'valid_until_ts', type: 'bigint'},
        document: {type: 'text', nullable: true},
    },
});

const DestinationEntity = new EntitySchema<Destination>({
    name: 'FederationDestination',
    tableName: 'federation_destinations',
    columns: {
        serverName: {name: 'server_name', type: 'text', primary: true},
        failureCount: {name: 'failure_count', type: 'integer', default: 0},
        nextAttemptTs: {name: 'next_attempt_ts', type: 'bigint', default: 0},
        leaseExpiresTs: {name: 'lease_expires_ts', type: 'bigint', default: 0},
        lastItemId: {name: 'last_item_id', type: 'bigint', default: 0},
    },
});

const OutboxItemEntity = new EntitySchema<OutboxItem>({
    name: 'FederationOutboxItem',
    tableName: 'federation_outbox',
    columns: {
        destination: {type: 'text', primary: true},
        id: {type: 'bigint', primary: true, generated: 'increment'},
        eventId: {name: 'event_id', type: 'text', nullable: true},
        edu: {type: 'text', nullable: true},
        replacementKey: {name: 'replacement_key', type: 'text', nullable: true},
        createdTs: {name: 'created_ts', type: 'bigint'},
    },
    indices: [{name: 'federation_outbox_replacement_idx', columns: ['replacementKey'], where: 'replacement_key IS NOT NULL'}],
});

const InboxItemEntity = new EntitySchema<InboxItem>({
    name: 'FederationInboxItem',
    tableName: 'federation_inbox',
    columns: {
        origin: {type: 'text', primary: true},
        roomId: {name: 'room_id', type: 'text', primary: true},
        id: {type: 'bigint', primary: true, generated: 'increment'},
        pdu: {type: 'text'},
        inviteState: {name: 'invite_state', type: 'text', nullable: true},
        attemptCount: {name: 'attempt_count', type: 'integer', default: 0},
        nextAttemptTs: {name: 'next_attempt_ts', type: 'bigint', default: 0},
    },
});

export const FEDERATION_ENTITIES = [
    OrganisationPolicyEntity,
    SigningKeyEntity,
    RemoteServerKeyEntity,
    DestinationEntity,
    OutboxItemEntity,
    InboxItemEntity,
];
