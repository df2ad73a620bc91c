import {Router} from 'express';
import serveStaticFiles from 'express-static-gzip';
import helmet from 'helmet';

import {MatrixError} from '@chancery/protocol/errors';

import {getClientAddress} from './http/authentication.ts';

import type {Services} from '#services';
import type {RequestHandler} from 'express';
import type {ServerResponse} from 'node:http';

const BASE_PATH = '/app';
const REDIRECT_MAX_AGE_SECONDS = 30 * 24 * 60 * 60;

/** Metro puts an MD5 hash of the content in the name of each bundle and asset. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[.@][^/\\]+$/;
const BUNDLED_FILE_PATTERN = /^\/(_expo|assets)\//;
const LOOPBACK_SOURCES = ['http://localhost:*', 'ws://localhost:*', 'http://127.0.0.1:*', 'ws://127.0.0.1:*'];

function createSecurityHeaders(publicUrl: string): RequestHandler {
    const {origin} = new URL(publicUrl);
    return helmet({
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: ["'none'"],
                baseUri: ["'none'"],
                formAction: ["'none'"],
                frameAncestors: ["'none'"],
                scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
                workerSrc: ["'self'"],
                fontSrc: ["'self'"],
                imgSrc: ["'self'", 'blob:', 'data:'],
                mediaSrc: ["'self'", 'blob:'],

                // react-native-web inserts style elements at run time.
                styleSrc: ["'self'", "'unsafe-inline'"],

                // The user may select any homeserver. Without TLS, only this one and those on their own computer.
                connectSrc: ["'self'", 'https:', 'wss:', origin, origin.replace(/^http/, 'ws'), ...LOOPBACK_SOURCES],
            },
        },
        strictTransportSecurity: {includeSubDomains: false},
        xFrameOptions: {action: 'deny'},
    });
}

function setCacheControl(response: ServerResponse, filePath: string): void {
    response.setHeader('Cache-Control', HASHED_FILE_PATTERN.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** The service worker's scope is `/app/`, so the bare address opens offline only if the browser has cached this redirect. */
const redirectToClient: RequestHandler = (request, response) => {
    response.setHeader('Cache-Control', `private, max-age=${REDIRECT_MAX_AGE_SECONDS}`);
    response.redirect(`${BASE_PATH}/${request.url.replace(/^[^?]*/, '')}`);
};

/** A path that is no file is a route of the client. A missing bundle or asset stays a 404. */
const rewriteToIndex: RequestHandler = (request, _response, next) => {
    if (BUNDLED_FILE_PATTERN.test(request.path) || !['GET', 'HEAD'].includes(request.method)) {
        next('router');
        return;
    }
    request.url = '/index.html';
    next();
};

/** Serves the exported web client in `directory` under `/app/`, preferring the `.br` and `.gz` variants that exist at start. */
export function createWebClientRouter({settings, rateLimiter}: Services, directory: string): Router {
    const serveFile = serveStaticFiles(directory, {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: {cacheControl: false, redirect: false, setHeaders: setCacheControl},
    });

    const router = Router({strict: true, caseSensitive: true});
    router.use(async (request, _response, next) => {
        await rateLimiter.consume('anonymous', getClientAddress(request));
        next();
    });
    router.get(['/', BASE_PATH], redirectToClient);
    router.use(BASE_PATH, createSecurityHeaders(settings.publicUrl), serveFile, rewriteToIndex, serveFile, () => {
        throw new MatrixError(404, 'M_NOT_FOUND', 'The web client is not built. Run "npm run build" and restart the server');
    });
    return router;
}
