import {EntitySchema} from 'typeorm';

import type {AuditEntry} from '@chancery/protocol/audit_api';
import type {PartnerStatus} from '@chancery/protocol/policy_api';

/** A trigger refuses every `UPDATE`, `DELETE` and `TRUNCATE`. */
const AuditEntryEntity = new EntitySchema<AuditEntry>({
    name: 'AuditEntry',
    tableName: 'audit_entries',
    columns: {
        id: {type: 'bigint', primary: true, generated: true},
        ts: {type: 'bigint'},
        source: {type: 'text'},
        actorId: {name: 'actor_id', type: 'text', nullable: true},
        action: {type: 'text'},
        userId: {name: 'user_id', type: 'text', nullable: true},
        roomId: {name: 'room_id', type: 'text', nullable: true},
        roomName: {name: 'room_name', type: 'text', nullable: true},
        detail: {type: 'text', nullable: true},
    },
});

/** Derived from each room's current state. `nameWords` is the name without case, accents and punctuation. */
const RoomSummaryEntity = new EntitySchema({
    name: 'RoomSummary',
    tableName: 'room_summaries',
    columns: {
        roomId: {name: 'room_id', type: 'text', primary: true},
        name: {type: 'text', nullable: true},
        nameWords: {name: 'name_words', type: 'text', collation: 'C', nullable: true},
        joinRule: {name: 'join_rule', type: 'text'},
        isEncrypted: {name: 'is_encrypted', type: 'boolean'},
        joinedCount: {name: 'joined_count', type: 'integer'},
        externalCount: {name: 'external_count', type: 'integer'},
    },
    indices: [{name: 'room_summaries_name_idx', columns: ['nameWords', 'roomId']}],
});

export const RoomShutdownEntity = new EntitySchema<{roomId: string}>({
    name: 'RoomShutdown',
    tableName: 'room_shutdowns',
    columns: {
        roomId: {name: 'room_id', type: 'text', primary: true},
    },
});

export const RemovedCreatorEntity = new EntitySchema<{roomId: string; userId: string}>({
    name: 'RemovedCreator',
    tableName: 'removed_creators',
    columns: {
        roomId: {name: 'room_id', type: 'text', primary: true},
        userId: {name: 'user_id', type: 'text', primary: true},
    },
});

/** `subjectId` is a deactivated user or a shut-down room that may still have local memberships. */
export const PendingDepartureEntity = new EntitySchema<{subjectId: string}>({
    name: 'PendingDeparture',
    tableName: 'pending_departures',
    columns: {
        subjectId: {name: 'subject_id', type: 'text', primary: true},
    },
});

const FederationContactEntity = new EntitySchema<PartnerStatus>({
    name: 'FederationContact',
    tableName: 'federation_contacts',
    columns: {
        serverName: {name: 'server_name', type: 'text', primary: true},
        lastContactTs: {name: 'last_contact_ts', type: 'bigint', nullable: true},
        lastErrorTs: {name: 'last_error_ts', type: 'bigint', nullable: true},
        lastError: {name: 'last_error', type: 'text', nullable: true},
        lastErrorKind: {name: 'last_error_kind', type: 'text', nullable: true},
    },
});

export const ADMINISTRATION_ENTITIES = [
    AuditEntryEntity,
    RoomSummaryEntity,
    RoomShutdownEntity,
    RemovedCreatorEntity,
    PendingDepartureEntity,
    FederationContactEntity,
];
