import * as fc from 'fast-check';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createGuest} from '@test/organisation/guests';
import {createRoom} from '@test/rooms/room_requests';
import {matchError, V3} from '@test/server/http_client';
import {buildPath, createRequestArbitrary} from '@test/server/request_arbitrary';
import {startTestServer} from '@test/server/test_server';

import {DEFAULT_MAX_BODY_BYTES} from './route.ts';
import {ROUTES} from './routes.ts';

import type {Route} from './route.ts';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer({environment: {CHANCERY_MAX_UPLOAD_BYTES: String(DEFAULT_MAX_BODY_BYTES)}});
});

afterAll(() => server.stop());

/** Adding an endpoint that needs no token is a decision, so it has to be made here too. */
const PUBLIC_PATH_PATTERN = /^\/(health$|qr-logins(?!.*approval)|sign-in\/code$|\.well-known\/|_matrix\/(federation\/|key\/|media\/v3\/(download|thumbnail)\/|client\/(versions|v[13]\/register.*|v3\/(login|refresh|account\/.+\/requestToken|directory\/.+))$))/;
const FUZZ_RUNS_PER_ROUTE = 30;

let admin: TestUser;
let member: TestUser;

beforeAll(async () => {
    [admin, member] = await Promise.all([server.createUser({admin: true}), server.createUser()]);
});

function buildPlaceholderPath(route: Route): string {
    return buildPath(route, () => 'placeholder');
}

describe('the route table', () => {
    it('has one entry per method and path', () => {
        expect(new Set(ROUTES.map(({method, path}) => `${method} ${path}`)).size).toBe(ROUTES.length);
    });

    it('has only the known public endpoints', () => {
        expect(ROUTES.filter(({auth, path}) => auth === 'none' && !PUBLIC_PATH_PATTERN.test(path)).map(({path}) => path)).toEqual([]);
    });

    it.each(ROUTES.filter(({auth}) => auth !== 'none'))('requires a token for $method $path', async (route) => {
        expect(await server.request(route.method, buildPlaceholderPath(route))).toMatchObject(matchError(401, 'M_MISSING_TOKEN'));
    });

    it.each(ROUTES.filter(({path}) => path.startsWith('/admin/')))('requires an administrator for $method $path', async (route) => {
        expect(await member.request(route.method, buildPlaceholderPath(route))).toMatchObject(matchError(403, 'M_FORBIDDEN'));
        expect((await admin.request(route.method, buildPlaceholderPath(route))).status).not.toBe(403);
    });

    it.each(ROUTES.filter(({method}) => method !== 'GET'))('caps the body of $method $path', async (route) => {
        const rawBody = Buffer.alloc((route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES) + 1, ' ');

        expect(await admin.request(route.method, buildPlaceholderPath(route), {rawBody})).toMatchObject(matchError(413, 'M_TOO_LARGE'));
    });

    it.each(ROUTES)('answers generated input to $method $path without a server error', async (route) => {
        // An earlier route may have changed the allow-list, and generated server names must never be contacted.
        await server.services.policy.updatePolicy({federationAllow: []});
        const user = await server.createUser({admin: true});
        const {roomId} = await user.post('/rooms', {invitees: [member.userId]});
        const {eventId} = await user.put(`/rooms/${roomId}/events/txn`, {type: 'org.example.test', content: {}});
        const {next_batch: syncToken} = await user.get(`${V3}/sync`);
        const knownStrings = [user.userId, member.userId, user.deviceId, roomId, eventId, syncToken];

        await fc.assert(fc.asyncProperty(createRequestArbitrary(route, knownStrings), async ({path, query, body}) => {
            expect((await user.request(route.method, path, {query, body})).status).toBeLessThan(500);
        }), {seed: 1, numRuns: FUZZ_RUNS_PER_ROUTE, endOnFailure: true});
    });
});

describe('a guest', () => {
    const refusal = matchError(403, 'M_GUEST_ACCESS_FORBIDDEN');

    /** Opening a route to guests without a scope is a decision, so it has to be made here too. */
    const openPathPatterns = [
        /^\/(rooms|media|account\/confirmation-code|qr-logins\/.+\/approval)$/,
        /^\/_matrix\/(media|client\/v1\/media)\//,
        /\/v3\/(account\/whoami|capabilities|delete_devices|devices|joined_rooms|logout|pushers|pushrules|sync|voip)\b/,
        /\/v3\/(keys|room_keys|sendToDevice)\//,
        /\/org\.matrix\.simplified_msc3575\/sync$/,
        /\/v3\/user\/:userId.*\/(account_data|filter|tags)\b/,
        /\/v3\/(profile\/:userId\/:field|rooms\/:roomId\/leave)$/,
    ];
    let guest: TestUser;
    let ownRoomId: string;
    let publicRoomId: string;

    beforeAll(async () => {
        const worldReadable = {type: 'm.room.history_visibility', content: {history_visibility: 'world_readable'}};
        guest = await createGuest(server);
        ownRoomId = await createRoom(member, [guest]);
        publicRoomId = await createRoom(admin, [member], {preset: 'public_chat', initial_state: [worldReadable]});
    });

    function requestWithId(route: Route, id: string) {
        return guest.request(route.method, buildPath(route, (name) => (/^(room|user)Id/.test(name) ? id : 'placeholder')));
    }

    it('has only the known routes without a scope', () => {
        const openPaths = ROUTES.filter(({guests}) => guests === 'open').map(({path}) => path);

        expect(openPaths.filter((path) => !openPathPatterns.some((pattern) => pattern.test(path)))).toEqual([]);
    });

    it.each(ROUTES.filter(({path}) => path.startsWith('/admin/')))('is refused the admin route $method $path', async (route) => {
        expect(await requestWithId(route, ownRoomId)).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it.each(ROUTES.filter(({auth, guests}) => auth === 'user' && !guests))('is refused $method $path', async (route) => {
        expect(await requestWithId(route, ownRoomId)).toMatchObject(refusal);
    });

    it.each(ROUTES.filter(({guests}) => guests === 'own_rooms'))('reaches only their own rooms with $method $path', async (route) => {
        expect(await requestWithId(route, publicRoomId)).toMatchObject(refusal);
        expect(await requestWithId(route, ownRoomId)).not.toMatchObject(refusal);
    });

    it.each(ROUTES.filter(({guests}) => guests === 'room_peers'))("reaches only their rooms' members with $method $path", async (route) => {
        expect(await requestWithId(route, admin.userId)).toMatchObject(refusal);
        expect(await requestWithId(route, member.userId)).not.toMatchObject(refusal);
    });

    it.each(['/rooms', '/createRoom', '/invite', '/guests', '/publicRooms', '/user_directory/search'])('cannot POST %s', async (suffix) => {
        const route = ROUTES.find(({method, path}) => method === 'POST' && path.endsWith(suffix));

        expect(await requestWithId(route, ownRoomId)).toMatchObject(refusal);
    });
});

describe('with the smallest rate limits', () => {
    let limitedServer: TestServer;
    let user: TestUser;

    beforeAll(async () => {
        limitedServer = await startTestServer({environment: {CHANCERY_RATE_LIMIT_FACTOR: '0.000001'}});
        user = await limitedServer.createUser();
    });

    afterAll(() => limitedServer.stop());

    it.each(ROUTES)('limits $method $path', async (route) => {
        // The NUL makes an admitted request fail before its handler runs, so that the token is never logged out.
        const sendRequest = () => user.request(route.method, buildPlaceholderPath(route), {query: {invalid: '\0'}});
        const responses = await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

        expect(responses.map(({body}) => body.errcode)).toContain('M_LIMIT_EXCEEDED');
    });
});
