import {EntitySchema} from 'typeorm';

export const StreamCounterEntity = new EntitySchema<{id: number; epoch: string; position: string}>({
    name: 'StreamCounter',
    tableName: 'stream_counter',
    columns: {
        id: {type: 'smallint', primary: true},
        epoch: {type: 'text'},
        position: {type: 'bigint'},
    },
});

export const StreamLogEntity = new EntitySchema<{position: string; previousPosition: string; changes: string}>({
    name: 'StreamLog',
    tableName: 'stream_log',
    columns: {
        position: {type: 'bigint', primary: true},
        previousPosition: {type: 'bigint', name: 'previous_position'},
        changes: {type: 'text'},
    },
});
