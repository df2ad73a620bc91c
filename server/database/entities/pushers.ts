import {EntitySchema} from 'typeorm';

import {referenceDevice} from './accounts.ts';

/** `json` is the pusher as its client set it. `dueTs` ends a lease or a back-off, and is null while the pusher is idle. */
const PusherEntity = new EntitySchema({
    name: 'Pusher',
    tableName: 'pushers',
    columns: {
        pusherId: {name: 'pusher_id', type: 'text', primary: true},
        userId: {name: 'user_id', type: 'text'},
        deviceId: {name: 'device_id', type: 'text'},
        appId: {name: 'app_id', type: 'text'},
        pushkey: {type: 'text'},
        pushkeyTs: {name: 'pushkey_ts', type: 'bigint'},
        json: {type: 'text'},
        position: {type: 'bigint'},
        unreadCount: {name: 'unread_count', type: 'integer'},
        ringingCallIds: {name: 'ringing_call_ids', type: 'text', array: true},
        failureCount: {name: 'failure_count', type: 'integer'},
        dueTs: {name: 'due_ts', type: 'bigint', nullable: true},
    },
    indices: [
        {name: 'pushers_key_idx', columns: ['appId', 'pushkey', 'userId'], unique: true},
        {name: 'pushers_device_idx', columns: ['userId', 'deviceId']},
        {name: 'pushers_due_idx', columns: ['dueTs'], where: 'due_ts IS NOT NULL'},
    ],
    foreignKeys: [referenceDevice('pushers_user_id_device_id_fkey')],
});

export const PUSHER_ENTITIES = [PusherEntity];
