import {createTranslator} from '#i18n/translator';
import {loadHtmlTemplate} from '#utils/templates';
import {generateToken} from '#utils/tokens';
import {SignInErrcode} from '@chancery/protocol/sign_in_api';

import type {MessageId, Translator} from '#i18n/translator';
import type {PendingConfirmation} from '#sign_in/single_sign_on';
import type {Response} from 'express';

type Page = {
    title: string;
    message: string;
    links?: Array<{label: string; url: string}>;
    signalsAuthDone?: boolean;
};

type ProviderLink = {providerName: string; providerUrl: string};

const FAILURE_MESSAGES = new Map<string | undefined, MessageId>([
    ['M_LIMIT_EXCEEDED', 'page.failure.rate_limited'],
    [SignInErrcode.Denied, 'page.failure.denied'],
    [SignInErrcode.ProviderUnavailable, 'page.failure.provider_unavailable'],
    [SignInErrcode.RedirectNotAllowed, 'page.failure.redirect_not_allowed'],
    [SignInErrcode.SsoCancelled, 'page.failure.cancelled'],
    [SignInErrcode.SsoExpired, 'page.failure.expired'],
    [SignInErrcode.SubjectMismatch, 'page.failure.subject_mismatch'],
]);

const renderPage = loadHtmlTemplate<Page & {locale: string; nonce: string}>(new URL('page.hbs', import.meta.url));

function sendPage(response: Response, buildPage: (translator: Translator) => Page): void {
    const translator = createTranslator(response.req.acceptsLanguages());
    const nonce = generateToken();
    const policy = `default-src 'none'; base-uri 'none'; frame-ancestors 'none'; style-src 'nonce-${nonce}'; script-src 'nonce-${nonce}'`;
    response.set('Content-Security-Policy', policy).send(renderPage({...buildPage(translator), locale: translator.locale, nonce}));
}

function buildProviderLink({formatMessage}: Translator, {providerName, providerUrl}: ProviderLink) {
    return {label: formatMessage('page.continue_with_provider', {providerName}), url: providerUrl};
}

export function sendProviderChoicePage(response: Response, serverName: string, providers: ProviderLink[]): void {
    sendPage(response, (translator) => ({
        title: translator.formatMessage('page.provider_choice.title'),
        message: translator.formatMessage('page.provider_choice.message', {serverName}),
        links: providers.map((provider) => buildProviderLink(translator, provider)),
    }));
}

export function sendConfirmationPage(response: Response, confirmation: PendingConfirmation): void {
    const {userId, operationName} = confirmation;
    sendPage(response, (translator) => ({
        title: translator.formatMessage('page.confirmation.title'),
        message: translator.formatMessage('page.confirmation.message', {userId, operation: operationName}),
        links: [buildProviderLink(translator, confirmation)],
    }));
}

export function sendConfirmedPage(response: Response): void {
    sendPage(response, ({formatMessage}) => ({
        title: formatMessage('page.confirmed.title'),
        message: formatMessage('page.confirmed.message'),
        signalsAuthDone: true,
    }));
}

export function sendFailurePage(response: Response, errcode: string | undefined, returnUrl: string | undefined): void {
    sendPage(response, ({formatMessage}) => ({
        title: formatMessage('page.failure.title'),
        message: formatMessage(FAILURE_MESSAGES.get(errcode) ?? 'page.failure.unknown'),
        links: returnUrl === undefined ? [] : [{label: formatMessage('page.back_to_app'), url: returnUrl}],
    }));
}
