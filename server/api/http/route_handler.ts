import {RawResponse} from '#api/route';
import {countResponseBytes} from '#rate_limits/memory_budgets';

import {authorizeRequest, getClientAddress, reauthorizeRequest} from './authentication.ts';
import {createBodyReader, getBufferedBodyBytes, parseUrlParameters} from './request_input.ts';
import {sendJson, sendRawResponse} from './responses.ts';

import type {Session} from '#accounts/session';
import type {Route} from '#api/route';
import type {RateLimitClass} from '#rate_limits/rate_limiter';
import type {Services} from '#services';
import type {MatrixError} from '@chancery/protocol/errors';
import type {RequestHandler, Response} from 'express';

/** Such a request can be repeated, so it can still be refused when its response is ready. */
const READ_CLASSES = new Set<RateLimitClass>(['historyScan', 'read', 'search', 'sync']);

/** Counts the request against the memory budget of `clientKey` until its response has been written. */
function reserveRequestMemory({memoryBudgets}: Services, route: Route, clientKey: string, response: Response): void {
    if (!response.closed) {
        const measureOutput = () => countResponseBytes(response.writableLength);
        response.once('close', memoryBudgets.reserveMemory(clientKey, getBufferedBodyBytes(route, response.req), measureOutput));
    }
}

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
        const clientKey = session?.userId ?? getClientAddress(request);
        reserveRequestMemory(services, route, clientKey, response);
        const {body, rawBody} = await readBody(request, response);
        if (session && request.body !== undefined) {
            session = await reauthorizeRequest(services, route, request);
        }
        const {params, query} = parseUrlParameters(route, request);

        let revocationError: MatrixError | undefined;
        const createAbortSignal = () => createRequestSignal(services, session, response, (error) => {
            revocationError = error;
        });
        const context = {services, session, params, query, body, rawBody, request, createAbortSignal};
        const result = await services.shutdown.runHandler(() => route.handler(context));
        if (revocationError) {
            throw revocationError;
        }
        if (READ_CLASSES.has(route.rateLimit)) {
            services.memoryBudgets.assertWithinBudget(clientKey);
        }
        if (result instanceof RawResponse) {
            await sendRawResponse(response, result);
        } else {
            sendJson(response, 200, result);
        }
    };
}
