import {EntitySchema} from 'typeorm';

/** The columns and their order are those of rate-limiter-flexible. `key` is a hash, and `expire` the end of the window. */
export const RateLimitEntity = new EntitySchema<{key: string; points: number; expire: number}>({
    name: 'RateLimit',
    tableName: 'rate_limits',
    columns: {
        key: {type: 'text', primary: true},
        points: {type: 'integer'},
        expire: {type: 'bigint'},
    },
});
