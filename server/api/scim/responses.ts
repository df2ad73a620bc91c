import SCIMMY from 'scimmy';

import {convertExpectedError} from '#api/http/responses';

import type {ScimClient} from '#organisation/directory_sync/scim_resources';
import type {ErrorRequestHandler, Response} from 'express';
import type {Logger} from 'pino';

export type ScimResponse = Response<unknown, {client: ScimClient}>;

export function sendScim(response: Response, body: object, status = 200): void {
    response.status(status).set('Cache-Control', 'no-store').type('application/scim+json').json(body);
}

/** scimmy's `ListResponse` pages its input again, so a page that the database has cut is not passed through it. */
export function sendList(response: Response, resources: object[], totalResults = resources.length, offset = 0): void {
    const schemas = [SCIMMY.Messages.ListResponse.id];
    sendScim(response, {schemas, totalResults, startIndex: offset + 1, itemsPerPage: resources.length, Resources: resources});
}

export function createScimErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error: unknown, request, response, _next) => {
        const scimError = error instanceof SCIMMY.Types.Error ? error : undefined;
        const {status, message} = scimError ?? convertExpectedError(error) ?? {status: 500, message: 'Internal server error'};
        logger[status >= 500 ? 'error' : 'debug']({err: error, method: request.method, path: request.path}, 'A SCIM request failed');

        const scimType = scimError?.scimType ?? (status === 400 ? 'invalidValue' : undefined);
        sendScim(response, {schemas: [SCIMMY.Messages.Error.id], status: String(status), scimType, detail: message}, status);
    };
}
