import {RawResponse} from '#api/route';

import {authorizeRequest, reauthorizeRequest} from './authentication.ts';
import {createBodyReader, parseUrlParameters} from './request_input.ts';
import {sendJson, sendRawResponse} from './responses.ts';

import type {Session} from '#accounts/session';
import type {Route} from '#api/route';
import type {Services} from '#services';
import type {MatrixError} from '@chancery/protocol/errors';
import type {RequestHandler, Response} from 'express';

function createRequestSignal(
    services: Services,
    session: Session | undefined,
    response: Response,
    onRevocation: (error: MatrixError) => void,
): AbortSignal {
    if (response.closed || services.shutdown.hasStarted) {
        return AbortSignal.abort();
    }

    const controller = new AbortController();
    const unwatchShutdown = services.shutdown.watch(() => controller.abort());
    const unwatchRevocation = session && services.sessions.watchRevocation(session, (error) => {
        onRevocation(error);
        controller.abort();
    });
    response.once('close', () => {
        unwatchShutdown();
        unwatchRevocation?.();
        if (!response.writableEnded) {
            controller.abort();
        }
    });
    return controller.signal;
}

export function createRouteHandler(services: Services, route: Route): RequestHandler {
    const readBody = createBodyReader(route, services.settings);

    return async (request, response) => {
        let session = await authorizeRequest(services, route, request);
        const {body, rawBody} = await readBody(request, response);
        if (session && request.body !== undefined) {
            session = await reauthorizeRequest(services, route, request);
        }
        const {params, query} = parseUrlParameters(route, request);

        let revocationError: MatrixError | undefined;
        const createAbortSignal = () => createRequestSignal(services, session, response, (error) => {
            revocationError = error;
        });
        const result = await route.handler({services, session, params, query, body, rawBody, request, createAbortSignal});
        if (revocationError) {
            throw revocationError;
        }
        if (result instanceof RawResponse) {
            await sendRawResponse(response, result);
        } else {
            sendJson(response, 200, result);
        }
    };
}
