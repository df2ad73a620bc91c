import {beforeAll, expect, it} from 'vitest';

import {HttpClient, matchError, V3} from '../server/http_client.ts';

import {setUpHomeserver} from './homeserver.ts';

import type {TestUser} from '../server/test_user.ts';

const homeserver = setUpHomeserver();

let alice: TestUser;
let bob: TestUser;
let anonymous: HttpClient;

beforeAll(async () => {
    [alice, bob] = await Promise.all([homeserver.createUser(), homeserver.createUser()]);
    anonymous = new HttpClient(alice.baseUrl);
});

function logIn(fields: object = {}) {
    return anonymous.request('POST', `${V3}/login`, {body: {...alice.buildPasswordAuth(), ...fields}});
}

it('refuses a wrong password', async () => {
    expect(await logIn({password: 'wrong'})).toMatchObject(matchError(403, 'M_FORBIDDEN'));
});

it('issues no refresh token unless the client asks for one', async () => {
    const {status, body} = await logIn();

    expect([status, body.refresh_token, body.expires_in_ms]).toEqual([200, undefined, undefined]);
});

it('exchanges a refresh token for an access token of the same device', async () => {
    const {body: login} = await logIn({refresh_token: true});
    const tokens = await anonymous.post(`${V3}/refresh`, {refresh_token: login.refresh_token});

    expect(tokens).toMatchObject({refresh_token: expect.any(String), expires_in_ms: expect.any(Number)});
    expect((await new HttpClient(alice.baseUrl, tokens.access_token).get(`${V3}/account/whoami`)).device_id).toBe(login.device_id);
});

it('keeps a long poll open across a refresh', async () => {
    const {body: login} = await logIn({refresh_token: true});
    const client = new HttpClient(alice.baseUrl, login.access_token);
    const poll = client.request('GET', `${V3}/sync`, {query: {since: (await client.get(`${V3}/sync`)).next_batch, timeout: 30_000}});
    await client.get(`${V3}/devices`);

    await anonymous.post(`${V3}/refresh`, {refresh_token: login.refresh_token});
    await alice.put(`${V3}/user/${alice.userId}/account_data/org.example.update`, {});

    expect((await poll).status).toBe(200);
});

it('revokes the access token at a logout', async () => {
    const client = new HttpClient(alice.baseUrl, (await logIn()).body.access_token);
    await client.post(`${V3}/logout`);

    expect(await client.request('GET', `${V3}/account/whoami`)).toMatchObject(matchError(401, 'M_UNKNOWN_TOKEN'));
});

it('serves an r0 path with the token in the query string', async () => {
    expect((await anonymous.get('/_matrix/client/r0/account/whoami', {access_token: alice.accessToken})).user_id).toBe(alice.userId);
});

it('answers a CORS preflight without a token', async () => {
    const {headers} = await fetch(`${alice.baseUrl}${V3}/sync`, {method: 'OPTIONS'});

    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect(headers.get('access-control-allow-headers')).toContain('Authorization');
});

it('answers an unknown endpoint with M_UNRECOGNIZED', async () => {
    expect(await alice.request('GET', `${V3}/unknown`)).toMatchObject(matchError(404, 'M_UNRECOGNIZED'));
});

it('issues an OpenID token', async () => {
    const token = await alice.post(`${V3}/user/${alice.userId}/openid/request_token`);

    expect([token.token_type, `@${alice.username}:${token.matrix_server_name}`]).toEqual(['Bearer', alice.userId]);
});

it('refuses an OpenID token for another user', async () => {
    expect(await alice.request('POST', `${V3}/user/${bob.userId}/openid/request_token`, {body: {}})).
        toMatchObject(matchError(403, 'M_FORBIDDEN'));
});

it('shows a new display name to another user', async () => {
    await alice.put(`${V3}/profile/${alice.userId}/displayname`, {displayname: 'Alice'});

    expect(await bob.get(`${V3}/profile/${alice.userId}`)).toMatchObject({displayname: 'Alice'});
});

it('deletes a device after interactive authentication', async () => {
    const path = `${V3}/devices/${(await logIn()).body.device_id}`;
    const challenge = await alice.request('DELETE', path, {body: {}});
    await alice.requestOk('DELETE', path, {body: {auth: alice.buildPasswordAuth(challenge.body.session)}});

    expect(challenge.status).toBe(401);
    expect(await alice.request('GET', path)).toMatchObject(matchError(404, 'M_NOT_FOUND'));
});
