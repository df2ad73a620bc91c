import {EntitySchema} from 'typeorm';

export type RemoteDeviceList = {
    userId: string;
    serverName: string;

    /** Replaced by each invalidation, so that the response to an earlier request is not stored. */
    revision: string;

    /** Null while the current keys are unknown. */
    keysJson: string | null;
    failureCount: number;
    refreshTs: number;
};

/** The content of the last `m.device_list_update` of each local user. */
export const LatestDeviceUpdateEntity = new EntitySchema<{userId: string; contentJson: string}>({
    name: 'LatestDeviceUpdate',
    tableName: 'latest_device_updates',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        contentJson: {name: 'content_json', type: 'text'},
    },
});

export const RemoteDeviceListEntity = new EntitySchema<RemoteDeviceList>({
    name: 'RemoteDeviceList',
    tableName: 'remote_device_lists',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        serverName: {name: 'server_name', type: 'text'},
        revision: {type: 'uuid'},
        keysJson: {name: 'keys_json', type: 'text', nullable: true},
        failureCount: {name: 'failure_count', type: 'integer', default: 0},
        refreshTs: {name: 'refresh_ts', type: 'bigint', default: 0},
    },
    indices: [{name: 'remote_device_lists_refresh_idx', columns: ['refreshTs']}],
});

export const ReceivedToDeviceEduEntity = new EntitySchema<{origin: string; messageId: string; createdTs: number}>({
    name: 'ReceivedToDeviceEdu',
    tableName: 'received_to_device_edus',
    columns: {
        origin: {type: 'text', primary: true},
        messageId: {name: 'message_id', type: 'text', primary: true},
        createdTs: {name: 'created_ts', type: 'bigint'},
    },
    indices: [{name: 'received_to_device_edus_created_idx', columns: ['createdTs']}],
});

export const FEDERATED_DEVICE_ENTITIES = [LatestDeviceUpdateEntity, RemoteDeviceListEntity, ReceivedToDeviceEduEntity];
