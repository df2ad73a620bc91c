/** The endpoints that a browser visits during single sign-on. Unlike the route table, they answer with redirects and pages. */
import express, {Router} from 'express';
import {z} from 'zod';

import {getClientAddress} from '#api/http/authentication';
import {getRoutePattern} from '#api/http/request_observer';
import {convertExpectedError} from '#api/http/responses';
import {CLIENT_V3} from '#api/route';
import {parseInput} from '#api/validation';
import {SSO_PATH} from '#sign_in/providers/create_providers';
import {SsoFlowError} from '#sign_in/single_sign_on';
import {MatrixError} from '@chancery/protocol/errors';
import {identifierSchema} from '@chancery/protocol/room_api';
import {LoginType, REDIRECT_ERRORS_PARAMETER} from '@chancery/protocol/sign_in_api';

import {createBrowserCookie} from './browser_cookie.ts';
import {sendConfirmationPage, sendConfirmedPage, sendFailurePage, sendProviderChoicePage} from './pages.ts';

import type {Services} from '#services';
import type {ErrorRequestHandler, Request, RequestHandler, Response} from 'express';

const REDIRECT_PATH = `${CLIENT_V3}/login/sso/redirect`;
const FALLBACK_PATH = `${CLIENT_V3}/auth/${LoginType.Sso}/fallback/web`;
const MAX_SAML_RESPONSE_BYTES = 524_288;

const redirectUrlSchema = z.string().max(2_048);
const loginQuerySchema = z.object({redirectUrl: redirectUrlSchema, [REDIRECT_ERRORS_PARAMETER]: z.stringbool().default(false)});
const fallbackQuerySchema = z.object({session: identifierSchema, redirectUrl: redirectUrlSchema.optional()});
const providerResponseSchema = z.record(z.string(), z.string());

type Context = {services: Services; cookie: ReturnType<typeof createBrowserCookie>};
type ProviderRequest = Request<{providerId: string}>;

async function startLogin({services, cookie}: Context, providerId: string, request: Request, response: Response): Promise<void> {
    const {redirectUrl, [REDIRECT_ERRORS_PARAMETER]: redirectsErrors} = parseInput(loginQuerySchema, request.query, 'M_INVALID_PARAM');
    const browserToken = cookie.renewToken(request, response);
    response.redirect(await services.singleSignOn.startLogin({providerId, browserToken, redirectUrl, redirectsErrors}));
}

async function chooseProvider(context: Context, request: Request, response: Response): Promise<void> {
    const {ssoProviders, settings} = context.services;
    const [firstProvider, secondProvider] = ssoProviders;
    if (!firstProvider) {
        throw new MatrixError(404, 'M_NOT_FOUND', 'The server has no SSO provider');
    }
    if (!secondProvider) {
        await startLogin(context, firstProvider.id, request, response);
        return;
    }

    const {search} = new URL(request.originalUrl, settings.publicUrl);
    sendProviderChoicePage(response, settings.serverName, ssoProviders.map(({id, name}) => (
        {providerName: name, providerUrl: `${settings.publicUrl}${REDIRECT_PATH}/${id}${search}`}
    )));
}

async function startConfirmation({services, cookie}: Context, request: Request, response: Response): Promise<void> {
    const {session: challengeId, redirectUrl} = parseInput(fallbackQuerySchema, request.query, 'M_INVALID_PARAM');
    const browserToken = cookie.renewToken(request, response);
    sendConfirmationPage(response, await services.singleSignOn.startConfirmation({challengeId, browserToken, redirectUrl}));
}

/** OpenID Connect answers in the query of a GET, and SAML in the form of a POST. */
async function completeFlow({services, cookie}: Context, request: ProviderRequest, response: Response): Promise<void> {
    const parameters = parseInput(providerResponseSchema, request.method === 'POST' ? request.body : request.query, 'M_INVALID_PARAM');
    const state = parameters.state ?? parameters.RelayState ?? '';
    const key = {providerId: request.params.providerId, state, browserToken: cookie.readToken(request)};
    const returnUrl = await services.singleSignOn.completeFlow(key, parameters);
    if (returnUrl === undefined) {
        sendConfirmedPage(response);
    } else {
        response.redirect(303, returnUrl);
    }
}

function sendMetadata({singleSignOn}: Services, {params: {providerId}}: ProviderRequest, response: Response): void {
    const metadata = singleSignOn.getProvider(providerId).generateMetadata?.();
    if (metadata === undefined) {
        throw new MatrixError(404, 'M_NOT_FOUND', `The provider ${providerId} does not use SAML`);
    }
    response.type('application/samlmetadata+xml').send(metadata);
}

function createGuard({rateLimiter}: Services): RequestHandler {
    return async (request, response, next) => {
        response.set({'Cache-Control': 'no-store', 'Referrer-Policy': 'no-referrer'});
        await rateLimiter.consume('sso', getClientAddress(request));
        next();
    };
}

function createFailureHandler({logger, settings}: Services): ErrorRequestHandler {
    return (cause: unknown, request, response, _next) => {
        const error = convertExpectedError(cause);
        if (!error) {
            logger.error({err: cause, method: request.method, route: getRoutePattern(request)}, 'Request failed');
        }
        const returnUrl = error instanceof SsoFlowError ? error.returnUrl : settings.webClientUrl;
        sendFailurePage(response.status(error?.status ?? 500), error?.errcode, returnUrl);
    };
}

export function createSsoRouter(services: Services): Router {
    const context = {services, cookie: createBrowserCookie(services.settings.publicUrl)};
    const readForm = express.urlencoded({inflate: false, limit: MAX_SAML_RESPONSE_BYTES});
    const handleCallback = (request: ProviderRequest, response: Response) => completeFlow(context, request, response);

    const router = Router({caseSensitive: true});
    router.use([REDIRECT_PATH, FALLBACK_PATH, SSO_PATH], createGuard(services));
    router.get(REDIRECT_PATH, (request, response) => chooseProvider(context, request, response));
    router.get(`${REDIRECT_PATH}/:providerId`, (request, response) => startLogin(context, request.params.providerId, request, response));
    router.get(FALLBACK_PATH, (request, response) => startConfirmation(context, request, response));
    router.get(`${SSO_PATH}/:providerId/callback`, handleCallback);
    router.post(`${SSO_PATH}/:providerId/callback`, readForm, handleCallback);
    router.get(`${SSO_PATH}/:providerId/metadata`, (request, response) => sendMetadata(services, request, response));
    router.use(createFailureHandler(services));
    return router;
}
