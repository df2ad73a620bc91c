import {expect, test} from 'vitest';

import {createStubFetch} from '@test/app/stub_fetch';

import {createAccountsApi} from './accounts';

const LOCATION = {name: 'example.test', baseUrl: 'https://example.test'};
const VERSIONS = {versions: ['v1.19']};

function createApi(responses: Record<string, unknown>) {
    return createAccountsApi(createStubFetch(new Map(Object.entries(responses).map(([suffix, response]) => [suffix, () => response]))));
}

test('follows the well-known document to another host', async () => {
    const api = createApi({
        '/.well-known/matrix/client': {'m.homeserver': {base_url: 'https://chat.example.test/matrix/'}},
        'https://chat.example.test/matrix/_matrix/client/versions': VERSIONS,
    });

    expect(await api.discoverServer(LOCATION)).toEqual({name: 'example.test', baseUrl: 'https://chat.example.test/matrix'});
});

test('uses the address itself when it has no well-known document', async () => {
    const api = createApi({'/.well-known/matrix/client': new Response('Not found', {status: 404}), '/versions': VERSIONS});

    expect(await api.discoverServer(LOCATION)).toEqual(LOCATION);
});

test('refuses a well-known document that downgrades to HTTP', async () => {
    const api = createApi({'/.well-known/matrix/client': {'m.homeserver': {base_url: 'http://example.test'}}, '/versions': VERSIONS});

    await expect(api.discoverServer(LOCATION)).rejects.toMatchObject({code: 'not_a_homeserver'});
});

test.each([
    ['no response', {}, 'unreachable'],
    ['a proxy error page', {'/versions': new Response('Bad gateway', {status: 502})}, 'unreachable'],
    ['a web site', {'/versions': new Response('<html>')}, 'not_a_homeserver'],
])('reports %s', async (_description, responses, code) => {
    await expect(createApi(responses).discoverServer(LOCATION)).rejects.toMatchObject({code});
});

test('lists the well-formed identity providers of a server without passwords', async () => {
    const api = createApi({'/login': {flows: [{type: 'm.login.sso', identity_providers: [{id: 'staff', name: 'Staff'}, {id: 7}]}]}});

    expect(await api.getLoginOptions(LOCATION.baseUrl)).toEqual({
        supportsPassword: false,
        supportsCode: false,
        providers: [{id: 'staff', name: 'Staff'}],
    });
});
