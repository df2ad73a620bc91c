import {z} from 'zod';

import {defineRoute} from '#api/route';
import {buildKeyDocument} from '#federation/keys/key_documents';
import {KEY_V2} from '#federation/keys/key_ring';
import {FEDERATION_V1} from '#federation/transport/client';
import {parseServerName} from '@chancery/protocol/identifiers';

import manifest from '../../package.json' with {type: 'json'};

import {defineFederationRoute} from './route.ts';

const HTTPS_PORT = 443;
const MAX_QUERIED_SERVERS = 1_000;

const serverNameSchema = z.string().refine((name) => parseServerName(name) !== undefined, 'Expected a server name');
const queriedServersSchema = z.looseObject({}).
    transform((criteria) => Object.keys(criteria)).
    pipe(z.array(serverNameSchema).max(MAX_QUERIED_SERVERS));

export const SERVER_DISCOVERY_ROUTES = [
    defineRoute({
        method: 'GET',
        path: '/.well-known/matrix/server',
        auth: 'none',
        rateLimit: 'anonymous',
        handler({services: {settings}}) {
            const {hostname, port} = new URL(settings.publicUrl);
            return {'m.server': `${hostname}:${settings.federationPort ?? (port || HTTPS_PORT)}`};
        },
    }),
    defineRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/version`,
        auth: 'none',
        rateLimit: 'anonymous',
        handler: () => ({server: {name: 'Chancery', version: manifest.version}}),
    }),
    defineRoute({
        method: 'GET',
        path: `${KEY_V2}/server`,
        auth: 'none',
        rateLimit: 'anonymous',
        handler: ({services}) => buildKeyDocument(services.signingKey),
    }),

    // Key queries reveal which servers this one has met, so only peers may make them.
    defineFederationRoute({
        method: 'GET',
        path: `${KEY_V2}/query/:serverName`,
        params: z.object({serverName: serverNameSchema}),
        handler: async ({services, params}) => ({server_keys: await services.federation.keyRing.listKeyDocuments([params.serverName])}),
    }),
    defineFederationRoute({
        method: 'POST',
        path: `${KEY_V2}/query`,
        body: z.object({server_keys: queriedServersSchema}),
        handler: async ({services, body}) => ({server_keys: await services.federation.keyRing.listKeyDocuments(body.server_keys)}),
    }),
];
