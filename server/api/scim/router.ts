/** SCIM 2.0. Unlike the route table, it authenticates an identity provider and answers in SCIM's error format. */
import express, {Router} from 'express';
import SCIMMY from 'scimmy';

import {getBearerToken, getClientAddress} from '#api/http/authentication';
import {assertUrlHasNoNul} from '#api/http/request_input';
import {assertWellFormedJson} from '#api/validation';
import {getProviderPrefix} from '#settings/provider_schema';
import {StartupError} from '#utils/startup_error';
import {hashToken} from '#utils/tokens';

import {createDiscoveryRouter} from './discovery.ts';
import {createGroupRouter} from './groups.ts';
import {createScimErrorHandler} from './responses.ts';
import {createUserRouter} from './users.ts';

import type {ScimClient} from '#organisation/directory_sync/scim_resources';
import type {Services} from '#services';
import type {RequestHandler} from 'express';

const SCIM_PATH = '/scim/v2';

/** Okta replaces a group by sending all of its members, at about 100 bytes each. */
const MAX_BODY_BYTES = 10 * 1024 * 1024;

function indexClientsByTokenHash({settings, ssoProviders}: Services): Map<string, ScimClient> {
    const clients = new Map<string, ScimClient>();
    for (const provider of settings.providers) {
        const issuer = ssoProviders.find(({id}) => id === provider.id)?.issuer;
        if (provider.type === 'ldap' || provider.SCIM_TOKEN === undefined || issuer === undefined) {
            continue;
        }

        const tokenHash = hashToken(provider.SCIM_TOKEN);
        if (clients.has(tokenHash)) {
            throw new StartupError(`${getProviderPrefix(provider.id)}SCIM_TOKEN is invalid: another provider has the same token.`);
        }
        clients.set(tokenHash, {issuer, subjectAttribute: provider.SCIM_SUBJECT});
    }
    return clients;
}

function createAuthenticator(services: Services): RequestHandler {
    const clients = indexClientsByTokenHash(services);
    return async (request, response, next) => {
        const client = clients.get(hashToken(getBearerToken(request) ?? ''));
        if (!client) {
            await services.rateLimiter.consume('anonymous', getClientAddress(request));
            response.set('WWW-Authenticate', 'Bearer');
            throw new SCIMMY.Types.Error(401, null, 'Expected the SCIM_TOKEN of an identity provider in an "Authorization: Bearer" header');
        }
        await services.rateLimiter.consume('admin', client.issuer);
        response.locals.client = client;
        next();
    };
}

const validateInput: RequestHandler = (request, _response, next) => {
    assertUrlHasNoNul(request);
    assertWellFormedJson(request.body);
    next();
};

export function createScimRouter(services: Services): Router {
    const baseUrl = services.settings.publicUrl + SCIM_PATH;
    const router = Router();
    router.use(createAuthenticator(services), express.json({type: () => true, limit: MAX_BODY_BYTES}), validateInput);
    router.use('/Users', createUserRouter(services.scimUsers, `${baseUrl}/Users`));
    router.use('/Groups', createGroupRouter(services.scimGroups, `${baseUrl}/Groups`));
    router.use(createDiscoveryRouter(baseUrl), () => {
        throw new SCIMMY.Types.Error(404, null, 'Unrecognized endpoint');
    });
    router.use(createScimErrorHandler(services.logger));
    return Router().use(SCIM_PATH, router);
}
