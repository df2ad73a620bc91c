import {AutoDiscovery, createClient, FeatureSupport} from 'matrix-js-sdk';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

describe('discovery', () => {
    it('publishes the public URL', async () => {
        expect(await server.get('/.well-known/matrix/client')).toEqual({'m.homeserver': {base_url: server.url}});
    });

    it('satisfies the homeserver validation of matrix-js-sdk', async () => {
        const configuration = await AutoDiscovery.fromDiscoveryConfig(await server.get('/.well-known/matrix/client'));

        expect(configuration['m.homeserver']).toMatchObject({state: AutoDiscovery.SUCCESS, base_url: server.url});
    });

    it('advertises the version by which clients detect authenticated media', async () => {
        expect(await createClient({baseUrl: server.url}).isVersionSupported('v1.11')).toBe(true);
    });

    it('lets matrix-js-sdk page relations forwards with the stable parameter', async () => {
        expect(await createClient({baseUrl: server.url}).doesServerSupportThread()).toMatchObject({fwdPagination: FeatureSupport.Stable});
    });

    it('advertises the version of new rooms', async () => {
        const user = await server.createUser();
        const {room_id: roomId} = await user.post(`${V3}/createRoom`);
        const {room_version: roomVersion} = await user.get(`${V3}/rooms/${roomId}/state/m.room.create/`);

        expect((await user.get(`${V3}/capabilities`)).capabilities['m.room_versions']).
            toMatchObject({default: roomVersion, available: {[roomVersion]: 'stable'}});
    });
});
