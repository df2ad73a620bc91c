import {Router} from 'express';
import SCIMMY from 'scimmy';

import {parseGroup, patchGroup} from './group_input.ts';
import {parseListRequest} from './requests.ts';
import {sendList, sendScim} from './responses.ts';

import type {ScimGroup, ScimGroups} from '#organisation/directory_sync/scim_groups';
import type {ScimResponse} from './responses.ts';
import type {Request} from 'express';

function excludesMembers({excludedAttributes}: Request['query']): boolean {
    return typeof excludedAttributes === 'string' && excludedAttributes.toLowerCase().split(',').includes('members');
}

export function createGroupRouter(groups: ScimGroups, endpointUrl: string): Router {
    const formatGroup = async (group: ScimGroup, query: Request['query']) => ({
        schemas: [SCIMMY.Schemas.Group.id],
        id: group.id,
        ...group.attributes,
        members: excludesMembers(query) ? undefined : await groups.listMembers(group),
        meta: {resourceType: 'Group', created: new Date(group.createdTs), location: `${endpointUrl}/${group.id}`},
    });

    const router = Router();
    router.get('/', async ({query}, response: ScimResponse) => {
        const listRequest = parseListRequest(query);
        const {resources, totalCount} = await groups.listGroups(response.locals.client, listRequest);
        sendList(response, await Array.fromAsync(resources, (group) => formatGroup(group, query)), totalCount, listRequest.offset);
    });
    router.post('/', async (request, response: ScimResponse) => {
        const group = await formatGroup(await groups.createGroup(response.locals.client, await parseGroup(request.body)), request.query);
        sendScim(response.location(group.meta.location), group, 201);
    });
    router.get('/:id', async ({params, query}, response: ScimResponse) => {
        sendScim(response, await formatGroup(await groups.getGroup(response.locals.client, params.id), query));
    });
    router.put('/:id', async (request, response: ScimResponse) => {
        const {client} = response.locals;
        const group = await groups.getGroup(client, request.params.id);
        sendScim(response, await formatGroup(await groups.updateGroup(client, group, await parseGroup(request.body)), request.query));
    });
    router.patch('/:id', async (request, response: ScimResponse) => {
        const {client} = response.locals;
        const group = await groups.getGroup(client, request.params.id);
        await groups.updateGroup(client, group, await patchGroup(group, request.body));
        response.sendStatus(204);
    });
    router.delete('/:id', async ({params}, response: ScimResponse) => {
        await groups.deleteGroup(await groups.getGroup(response.locals.client, params.id));
        response.sendStatus(204);
    });
    return router;
}
