import {EntitySchema} from 'typeorm';

import {referenceDevice} from './accounts.ts';

/** `json` lists the rooms that a connection has received. */
const SlidingSyncSnapshotEntity = new EntitySchema({
    name: 'SlidingSyncSnapshot',
    tableName: 'sliding_sync_snapshots',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        deviceId: {name: 'device_id', type: 'text', primary: true},
        snapshotId: {name: 'snapshot_id', type: 'text', primary: true},
        connectionHash: {name: 'connection_hash', type: 'text'},
        json: {type: 'text'},
        storedTs: {name: 'stored_ts', type: 'bigint'},
    },
    foreignKeys: [referenceDevice('sliding_sync_snapshots_user_id_device_id_fkey')],
});

export const SLIDING_SYNC_ENTITIES = [SlidingSyncSnapshotEntity];
