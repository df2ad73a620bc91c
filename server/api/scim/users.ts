import {Router} from 'express';
import SCIMMY from 'scimmy';

import {parseListRequest} from './requests.ts';
import {sendList, sendScim} from './responses.ts';
import {parseUser, patchUser} from './user_input.ts';

import type {ScimUser, ScimUsers} from '#organisation/directory_sync/scim_users';
import type {ScimResponse} from './responses.ts';

export function createUserRouter(users: ScimUsers, endpointUrl: string): Router {
    const formatUser = ({id, attributes, isActive, createdTs}: ScimUser) => (
        new SCIMMY.Schemas.User({...attributes, id, active: isActive, meta: {created: new Date(createdTs)}}, 'out', endpointUrl)
    );

    const router = Router();
    router.get('/', async ({query}, response: ScimResponse) => {
        const listRequest = parseListRequest(query);
        const {resources, totalCount} = await users.listUsers(response.locals.client, listRequest);
        sendList(response, resources.map(formatUser), totalCount, listRequest.offset);
    });
    router.post('/', async (request, response: ScimResponse) => {
        const user = formatUser(await users.createUser(response.locals.client, await parseUser(request.body)));
        sendScim(response.location(user.meta.location), user, 201);
    });
    router.get('/:id', async ({params}, response: ScimResponse) => {
        sendScim(response, formatUser(await users.getUser(response.locals.client, params.id)));
    });
    router.put('/:id', async (request, response: ScimResponse) => {
        const {client} = response.locals;
        const user = await users.getUser(client, request.params.id);
        sendScim(response, formatUser(await users.updateUser(client, user, await parseUser(request.body))));
    });
    router.patch('/:id', async (request, response: ScimResponse) => {
        const {client} = response.locals;
        const user = await users.getUser(client, request.params.id);
        sendScim(response, formatUser(await users.updateUser(client, user, await patchUser(user, request.body))));
    });
    router.delete('/:id', async ({params}, response: ScimResponse) => {
        await users.deleteUser(response.locals.client, params.id);
        response.sendStatus(204);
    });
    return router;
}
