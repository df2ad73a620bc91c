import {z} from 'zod';

import {runAction} from '@actions/run_action';
import {MatrixError} from '@chancery/protocol/errors';
import {parseResponse} from '@client/http';

import type {JsonObject} from '@chancery/protocol/events';
import type {HttpMethod} from '@client/http';
import type {Page} from '@typings/page';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export type PageQuery = {search: string; token?: string};

/** Clears the admin flag on a 403, which hides the console. */
export async function guardAdminRequest<Response>({store}: SessionContext, request: Promise<Response>): Promise<Response> {
    try {
        return await request;
    } catch (error) {
        if (error instanceof MatrixError && error.status === 403) {
            store.setState({isAdmin: false});
        }
        throw error;
    }
}

export function requestAsAdmin(session: SessionContext, method: HttpMethod, path: string, body?: JsonObject): Promise<JsonObject> {
    return guardAdminRequest(session, session.client.request(method, path, body));
}

export function buildAdminPath(...segments: string[]): string {
    return `/admin/${segments.map(encodeURIComponent).join('/')}`;
}

export function sendAdminCommand(session: SessionContext, method: HttpMethod, path: string, body?: JsonObject): Promise<ActionResult> {
    return runAction(async () => {
        await requestAsAdmin(session, method, path, body);
    });
}

export function fetchAdminResource<Data>(session: SessionContext, path: string, schema: z.ZodType<Data>): Promise<ActionResult<Data>> {
    return runAction(async () => parseResponse(schema, await requestAsAdmin(session, 'GET', path)));
}

export function fetchAdminPage<Item>(
    session: SessionContext,
    path: string,
    itemSchema: z.ZodType<Item>,
    {search, token = '0'}: PageQuery,
): Promise<ActionResult<Page<Item>>> {
    const pageSchema = z.object({items: z.array(itemSchema), next: z.number().optional()}).
        transform(({items, next}) => ({items, nextToken: next?.toString()}));
    return fetchAdminResource(session, `${path}?${new URLSearchParams({search, from: token})}`, pageSchema);
}
