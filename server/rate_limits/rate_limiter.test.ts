import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {openDatabase} from '#database/database';
import {matchError, V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import {RATE_LIMITS, RateLimiter} from './rate_limiter.ts';

import type {RateLimitClass} from './rate_limiter.ts';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer({environment: {CHANCERY_RATE_LIMIT_FACTOR: '1'}});
});

afterAll(() => server.stop());

function requestLogin(user: string, password: string, clientAddress: string) {
    const body = {type: 'm.login.password', user, password};
    return server.request('POST', `${V3}/login`, {body, headers: {'x-forwarded-for': clientAddress}});
}

async function repeatRequest(count: number, request: (index: number) => Promise<{status: number}>): Promise<number[]> {
    return (await Promise.all(Array.from({length: count}, (_value, index) => request(index)))).map(({status}) => status).sort();
}

describe('wrong passwords', () => {
    const {points: addressLimit} = RATE_LIMITS.passwordFailure;

    it.each([
        ['an existing', async () => (await server.createUser()).username],
        ['an unknown', async () => 'unknown'],
    ])('for %s account are limited, also when concurrent and in varying case', async (_description, getUsername) => {
        const username = await getUsername();
        const statuses = await repeatRequest(addressLimit + 2, (index) => (
            requestLogin(index % 2 ? username : `@${username.toUpperCase()}`, 'wrong', '203.0.113.1')
        ));

        expect(statuses).toEqual([...Array(addressLimit).fill(403), 429, 429]);
    });

    describe('past the limit of one address', () => {
        let user: TestUser;

        beforeAll(async () => {
            user = await server.createUser();
            await repeatRequest(RATE_LIMITS.accountPasswordFailure.points + 1, () => requestLogin(user.username, 'wrong', '203.0.113.2'));
        });

        it('block the correct password from that address, and say when to retry', async () => {
            const response = await requestLogin(user.username, user.password, '203.0.113.2');

            expect(response).toMatchObject(matchError(429, 'M_LIMIT_EXCEEDED'));
            expect(Number(response.headers.get('retry-after'))).toBe(Math.ceil(response.body.retry_after_ms / 1_000));
        });

        it('do not block the owner at another address', async () => {
            expect((await requestLogin(user.username, user.password, '203.0.113.3')).status).toBe(200);
        });

        it('do not block a colleague at the same address', async () => {
            const colleague = await server.createUser();

            expect((await requestLogin(colleague.username, colleague.password, '203.0.113.2')).status).toBe(200);
        });
    });

    it('are limited per account across addresses', async () => {
        const {points} = RATE_LIMITS.accountPasswordFailure;
        const statuses = await repeatRequest(points + 1, (index) => requestLogin('target', 'wrong', `198.51.100.${index}`));

        expect(statuses).toEqual([...Array(points).fill(403), 429]);
    });

    it('do not include successful logins', async () => {
        const user = await server.createUser();
        for (let index = 0; index <= addressLimit; index++) {
            expect((await requestLogin(user.username, user.password, '203.0.113.4')).status).toBe(200);
        }
    });
});

describe('authenticated requests', () => {
    it('are limited per user, not per address', async () => {
        const [user, colleague] = await Promise.all([server.createUser(), server.createUser()]);
        const requestUpload = (device: TestUser) => device.request('POST', `${V3}/keys/signatures/upload`, {body: {}});
        const {points} = RATE_LIMITS.crossSigning;

        expect(await repeatRequest(points + 1, () => requestUpload(user))).toEqual([...Array(points).fill(200), 429]);
        expect((await requestUpload(colleague)).status).toBe(200);
    });
});

describe('the rate limit factor', () => {
    it('multiplies a limit', async () => {
        const limiter = new RateLimiter({...server.services, settings: {...server.services.settings, rateLimitFactor: 2.5}});
        const results = await Promise.allSettled(Array.from({length: 100}, () => limiter.consume('passwordFailure', 'key')));

        expect(results.filter(({status}) => status === 'fulfilled')).toHaveLength(RATE_LIMITS.passwordFailure.points * 2.5);
    });
});

describe('the limiters of two processes', () => {
    /** Alternates between the limiters, and lets each background statement finish. */
    async function countAdmittedRequests(limitClass: RateLimitClass, requestCount: number): Promise<number> {
        const database = await openDatabase(server.services.settings, server.services.logger);
        onTestFinished(() => database.close());
        const limiters = [1, 2].map(() => new RateLimiter({...server.services, database}));
        const isPoolIdle = () => database.pool.waitingCount === 0 && database.pool.idleCount === database.pool.totalCount;
        let admittedCount = 0;
        for (let index = 0; index < requestCount; index++) {
            admittedCount += await limiters[index % 2].consume(limitClass, 'shared').then(() => 1, () => 0);
            await expect.poll(isPoolIdle, {interval: 1}).toBe(true);
        }
        return admittedCount;
    }

    it('together admit exactly the limit of code requests', async () => {
        const {points} = RATE_LIMITS.codeRequest;

        expect(await countAdmittedRequests('codeRequest', 2 * points)).toBe(points);
    });

    it('each exceed another limit by at most a tenth', async () => {
        const {points} = RATE_LIMITS.report;

        expect(await countAdmittedRequests('report', 2 * points)).toBe(points + (2 * points / 10));
    });

    it('store nothing for less than a tenth of a limit', async () => {
        await countAdmittedRequests('send', RATE_LIMITS.send.points / 10);

        expect(await server.services.database.query("SELECT FROM rate_limits WHERE key LIKE 'send:%'")).toEqual([]);
    });
});
