import {describe, expect, it} from 'vitest';

import {describeConnectionError} from './connection_errors.ts';

function createError(message: string, fields: object = {}): Error {
    return Object.assign(new Error(message), fields);
}

// Which of these a real server returns depends on its pg_hba.conf. main.test.ts covers the failures that do not.
describe('describeConnectionError', () => {
    it.each([
        [createError('role "ada" does not exist', {code: '28000', routine: 'InitializeSessionUserId'}), 'createuser --createdb ada'],
        [createError('password authentication failed for user "ada"', {code: '28P01'}), 'USER:PASSWORD@HOST'],
        [createError('SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string'), 'USER:PASSWORD@HOST'],
        [new AggregateError([createError('connect ECONNREFUSED ::1:5432', {code: 'ECONNREFUSED'})]), 'Start it'],
    ])('gives advice for %s', (error, expectedAdvice) => {
        expect(describeConnectionError(error)).toContain(expectedAdvice);
    });
});
