import {EntitySchema} from 'typeorm';

/** One row: the last allocated stream position, and the epoch that it counts in. */
const StreamCounterEntity = new EntitySchema({
    name: 'StreamCounter',
    tableName: 'stream_counter',
    columns: {
        id: {type: 'smallint', primary: true},
        epoch: {type: 'text'},
        position: {type: 'bigint'},
    },
});

/** One row per recent batch, from which the other processes learn what changed. */
const StreamLogEntity = new EntitySchema({
    name: 'StreamLog',
    tableName: 'stream_log',
    columns: {
        position: {type: 'bigint', primary: true},
        previousPosition: {name: 'previous_position', type: 'bigint'},
        changes: {type: 'text'},
    },
});

export const STREAM_ENTITIES = [StreamCounterEntity, StreamLogEntity];
