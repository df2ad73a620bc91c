import cors from 'cors';
import express from 'express';
import helmet from 'helmet';

import {MatrixError} from '@chancery/protocol/errors';

import {serialisePipelinedRequests} from './pipelining.ts';
import {createRequestObserver} from './request_observer.ts';
import {createErrorHandler} from './responses.ts';
import {createRouteHandler} from './route_handler.ts';

import type {HttpMethod, Route} from '#api/route';
import type {Services} from '#services';
import type {Express, RequestHandler} from 'express';

const PREFLIGHT_MAX_AGE_SECONDS = 86_400;
const LEGACY_PREFIX_PATTERN = /^\/_matrix\/(client|media)\/r0\//;

/** API responses are JSON, so the headers that only affect documents are left out. */
const setSecurityHeaders = helmet({
    contentSecurityPolicy: {useDefaults: false, directives: {defaultSrc: ["'none'"], frameAncestors: ["'none'"]}},
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    strictTransportSecurity: {includeSubDomains: false},
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xPoweredBy: false,
    xXssProtection: false,
});

const setCorsHeaders = cors({
    methods: ['GET', 'POST', 'PUT', 'DELETE', 'OPTIONS'],
    allowedHeaders: ['X-Requested-With', 'Content-Type', 'Authorization', 'Range', 'If-Range'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
});

/** Matrix 1.1 renamed the `r0` endpoints to `v3`. Older clients and bots still use the former names. */
const rewriteLegacyPath: RequestHandler = (request, _response, next) => {
    request.url = request.url.replace(LEGACY_PREFIX_PATTERN, '/_matrix/$1/v3/');
    next();
};

function registerRoutes(app: Express, services: Services, routes: Route[]): void {
    for (const route of [...routes.filter(({isHotPath}) => isHotPath), ...routes.filter(({isHotPath}) => !isHotPath)]) {
        app[route.method.toLowerCase() as Lowercase<HttpMethod>](route.path, createRouteHandler(services, route));
    }
    for (const [path, pathRoutes] of Map.groupBy(routes, (route) => route.path)) {
        app.all(path, (request, response) => {
            response.setHeader('Allow', pathRoutes.map(({method}) => method).join(', '));
            throw new MatrixError(405, 'M_UNRECOGNIZED', `This endpoint does not support ${request.method}`);
        });
    }
}

/** `fallbackHandlers` receive the requests that match none of `routes`. */
export function createApp(services: Services, routes: Route[], fallbackHandlers: RequestHandler[] = []): Express {
    const app = express();
    app.disable('etag');
    app.disable('x-powered-by');
    app.enable('case sensitive routing');
    app.set('trust proxy', services.settings.trustedProxies);

    if (services.metrics || services.logger.isLevelEnabled('debug')) {
        app.use(createRequestObserver(services));
    }
    app.use(serialisePipelinedRequests, setSecurityHeaders, setCorsHeaders, rewriteLegacyPath);
    registerRoutes(app, services, routes);
    app.use(...fallbackHandlers, () => {
        throw new MatrixError(404, 'M_UNRECOGNIZED', 'Unrecognized endpoint');
    });
    app.use(createErrorHandler(services.logger));
    return app;
}
