/** The endpoints of RFC 7644, section 4, through which a client learns what the server supports. */
import {Router} from 'express';
import SCIMMY from 'scimmy';

import {createNotFoundError} from '#organisation/directory_sync/scim_resources';

import {GROUP_ATTRIBUTE_NAMES} from './group_input.ts';
import {MAX_PAGE_SIZE} from './requests.ts';
import {sendList, sendScim} from './responses.ts';
import {USER_ATTRIBUTE_NAMES} from './user_input.ts';

const RESOURCE_TYPES = [
    {type: SCIMMY.Resources.User, attributeNames: USER_ATTRIBUTE_NAMES},
    {type: SCIMMY.Resources.Group, attributeNames: GROUP_ATTRIBUTE_NAMES},
];

const SERVICE_CONFIGURATION = {
    patch: {supported: true},
    filter: {supported: true, maxResults: MAX_PAGE_SIZE},
    bulk: {supported: false, maxOperations: 0, maxPayloadSize: 0},
    changePassword: {supported: false},
    sort: {supported: false},
    etag: {supported: false},
    authenticationSchemes: [{type: 'oauthbearertoken', name: 'Bearer token', description: "The identity provider's SCIM_TOKEN setting"}],
};

function serveCollection(router: Router, path: string, resources: Array<{id: string}>): void {
    router.get(path, (_request, response) => sendList(response, resources));
    router.get(`${path}/:id`, ({params}, response) => {
        const resource = resources.find(({id}) => id === params.id);
        if (!resource) {
            throw createNotFoundError(params.id);
        }
        sendScim(response, resource);
    });
}

export function createDiscoveryRouter(baseUrl: string): Router {
    const router = Router();
    const configuration = new SCIMMY.Schemas.ServiceProviderConfig(SERVICE_CONFIGURATION, `${baseUrl}/ServiceProviderConfig`);
    router.get('/ServiceProviderConfig', (_request, response) => sendScim(response, configuration));
    serveCollection(router, '/ResourceTypes', RESOURCE_TYPES.map(({type}) => (
        new SCIMMY.Schemas.ResourceType(type.describe(), `${baseUrl}/ResourceTypes`)
    )));
    serveCollection(router, '/Schemas', RESOURCE_TYPES.map(({type, attributeNames}) => {
        const description = type.schema.definition.describe(`${baseUrl}/Schemas`);
        return {...description, attributes: description.attributes.filter(({name}) => attributeNames.includes(name))};
    }));
    return router;
}
