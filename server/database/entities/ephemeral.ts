import {EntitySchema} from 'typeorm';

/** The newest receipt of each user, type and thread. */
const ReceiptEntity = new EntitySchema({
    name: 'Receipt',
    tableName: 'receipts',
    columns: {
        roomId: {name: 'room_id', type: 'text', primary: true},
        userId: {name: 'user_id', type: 'text', primary: true},
        type: {type: 'text', primary: true},
        threadId: {name: 'thread_id', type: 'text', primary: true},
        eventId: {name: 'event_id', type: 'text'},
        ts: {type: 'bigint'},
        position: {type: 'bigint'},
    },
    indices: [{name: 'receipts_position_idx', columns: ['roomId', 'position']}],
});

/** `typists` is a JSON object of expiry times by user ID. `position` is that of the last change of its keys. */
const RoomTypingEntity = new EntitySchema({
    name: 'RoomTyping',
    tableName: 'room_typing',
    columns: {
        roomId: {name: 'room_id', type: 'text', primary: true},
        typists: {type: 'text'},
        nextExpiryTs: {name: 'next_expiry_ts', type: 'bigint', nullable: true},
        position: {type: 'bigint'},
    },
    indices: [{name: 'room_typing_expiry_idx', columns: ['nextExpiryTs'], where: 'next_expiry_ts IS NOT NULL'}],
});

export const EPHEMERAL_ENTITIES = [ReceiptEntity, RoomTypingEntity];
