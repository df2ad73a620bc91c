import {EntitySchema} from 'typeorm';

/** The columns are described by `RoomHead` in rooms/store/room.ts. */
const RoomEntity = new EntitySchema({
    name: 'Room',
    tableName: 'rooms',
    columns: {
        roomId: {name: 'room_id', type: 'text', primary: true},
        version: {type: 'text'},
        revision: {type: 'bigint'},
        extremities: {type: 'text'},
        gaps: {type: 'text'},
        lastPosition: {name: 'last_position', type: 'bigint'},
        activityPosition: {name: 'activity_position', type: 'bigint'},
        activityTs: {name: 'activity_ts', type: 'bigint'},
        isPublished: {name: 'is_published', type: 'boolean'},
    },
    indices: [{name: 'rooms_published_idx', columns: ['roomId'], where: 'is_published'}],
});

/** The columns are described by `StoredEvent` in rooms/store/stored_event.ts. */
const EventEntity = new EntitySchema({
    name: 'Event',
    tableName: 'events',
    columns: {
        eventId: {name: 'event_id', type: 'text', primary: true},
        roomId: {name: 'room_id', type: 'text'},
        status: {type: 'text'},
        historyPosition: {name: 'history_position', type: 'bigint', nullable: true},
        historyOffset: {name: 'history_offset', type: 'bigint', nullable: true},
        stateBefore: {name: 'state_before', type: 'integer', nullable: true},
        stateAfter: {name: 'state_after', type: 'integer', nullable: true},
        followsGap: {name: 'follows_gap', type: 'boolean'},
        isActivity: {name: 'is_activity', type: 'boolean'},
        authEventIds: {name: 'auth_event_ids', type: 'text', array: true},
        redacts: {type: 'text', nullable: true},
        redactedBy: {name: 'redacted_by', type: 'text', nullable: true},
        relatesTo: {name: 'relates_to', type: 'text', nullable: true},
        relType: {name: 'rel_type', type: 'text', nullable: true},
        relEventType: {name: 'rel_event_type', type: 'text', nullable: true},
        annotationHash: {name: 'annotation_hash', type: 'text', nullable: true},
        transactionKey: {name: 'transaction_key', type: 'text', nullable: true},
        deviceId: {name: 'device_id', type: 'text', nullable: true},
        txnId: {name: 'txn_id', type: 'text', nullable: true},
        json: {type: 'text'},
    },
    indices: [
        {name: 'events_history_idx', columns: ['roomId', 'historyPosition', 'historyOffset'], unique: true},
        {name: 'events_transaction_idx', columns: ['transactionKey'], unique: true, where: 'transaction_key IS NOT NULL'},
        {name: 'events_redacts_idx', columns: ['redacts'], where: 'redacts IS NOT NULL'},
        {name: 'events_relations_idx', columns: ['relatesTo', 'historyPosition', 'historyOffset'], where: 'relates_to IS NOT NULL'},
        {name: 'events_threads_idx', columns: ['roomId', 'historyPosition', 'historyOffset'], where: "rel_type = 'm.thread'"},
    ],
});

/** The columns are described by `StateDelta` in rooms/store/state_history.ts. */
const RoomStateEntity = new EntitySchema({
    name: 'RoomState',
    tableName: 'room_states',
    columns: {
        roomId: {name: 'room_id', type: 'text', primary: true},
        stateId: {name: 'state_id', type: 'integer', primary: true},
        parentId: {name: 'parent_id', type: 'integer'},
        position: {type: 'bigint', nullable: true},
        changes: {type: 'text'},
    },
});

/** The member events of each room's current state, for local and remote users. */
const RoomMemberEntity = new EntitySchema({
    name: 'RoomMember',
    tableName: 'room_members',
    columns: {
        roomId: {name: 'room_id', type: 'text', primary: true},
        userId: {name: 'user_id', type: 'text', primary: true},
        membership: {type: 'text'},
    },
    indices: [{name: 'room_members_user_idx', columns: ['userId', 'roomId']}, {name: 'room_members_server_idx', synchronize: false}],
});

/** Every membership transition of a local user, including those in rooms whose state this server lacks. */
const MembershipChangeEntity = new EntitySchema({
    name: 'MembershipChange',
    tableName: 'membership_changes',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        position: {type: 'bigint', primary: true},
        roomId: {name: 'room_id', type: 'text'},
        membership: {type: 'text'},
        eventId: {name: 'event_id', type: 'text', nullable: true},
        strippedState: {name: 'stripped_state', type: 'text', nullable: true},
        isForgotten: {name: 'is_forgotten', type: 'boolean', nullable: true},
    },
    indices: [{name: 'membership_changes_room_idx', columns: ['userId', 'roomId', 'position']}],
});

export const RoomAliasEntity = new EntitySchema<{alias: string; roomId: string; creator: string}>({
    name: 'RoomAlias',
    tableName: 'room_aliases',
    columns: {
        alias: {type: 'text', primary: true},
        roomId: {name: 'room_id', type: 'text'},
        creator: {type: 'text'},
    },
    indices: [{name: 'room_aliases_room_idx', columns: ['roomId']}],
});

export const SyncFilterEntity = new EntitySchema<{userId: string; filterId: string; json: string}>({
    name: 'SyncFilter',
    tableName: 'sync_filters',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        filterId: {name: 'filter_id', type: 'text', primary: true},
        json: {type: 'text'},
    },
});

export const ROOM_ENTITIES = [
    RoomEntity,
    EventEntity,
    RoomStateEntity,
    RoomMemberEntity,
    MembershipChangeEntity,
    RoomAliasEntity,
    SyncFilterEntity,
];
