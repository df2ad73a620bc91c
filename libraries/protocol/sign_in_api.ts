import * as z from 'zod';

import {emailSchema, newPasswordSchema} from './account_api.ts';

export const LoginType = {
    Password: 'm.login.password',
    Sso: 'm.login.sso',
    Token: 'm.login.token',
    Code: 'app.chancery.login.code',
} as const;

export const SignInErrcode = {
    Denied: 'APP.CHANCERY_SIGN_IN_DENIED',
    InvalidCode: 'APP.CHANCERY_INVALID_CODE',
    MailUnavailable: 'APP.CHANCERY_MAIL_UNAVAILABLE',
    NewPasswordRequired: 'APP.CHANCERY_NEW_PASSWORD_REQUIRED',
    ProviderUnavailable: 'APP.CHANCERY_PROVIDER_UNAVAILABLE',
    RedirectNotAllowed: 'APP.CHANCERY_REDIRECT_NOT_ALLOWED',
    SsoCancelled: 'APP.CHANCERY_SSO_CANCELLED',
    SsoExpired: 'APP.CHANCERY_SSO_EXPIRED',
    SsoFailed: 'APP.CHANCERY_SSO_FAILED',
    SubjectMismatch: 'APP.CHANCERY_SUBJECT_MISMATCH',
} as const;

/** `POST {email}` mails a sign-in code if the address belongs to an account that may use one. The response is the same either way. */
export const SIGN_IN_CODE_PATH = '/sign-in/code';

/** `POST` mails the signed-in user a code for user-interactive authentication. */
export const CONFIRMATION_CODE_PATH = '/account/confirmation-code';

/** With this query parameter set to `true`, a failed SSO login returns to `redirectUrl` with an `errcode` instead of showing a page. */
export const REDIRECT_ERRORS_PARAMETER = 'app.chancery.redirect_errors';

/** With this field of `POST /login` set to true, `device_id` is used only if that device, and therefore its keys, still exists. */
export const RESUME_DEVICE_FIELD = 'app.chancery.resume_device';

export const CODE_LENGTH = 8;

export const codeSchema = z.string().
    overwrite((text) => text.replace(/[\s-]/g, '')).
    regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Expected ${CODE_LENGTH} digits`);

/** The fields of `POST /login` for `LoginType.Code`. `new_password` is required after a reset of the login, and ignored otherwise. */
export const codeLoginSchema = z.object({email: emailSchema, code: codeSchema, new_password: newPasswordSchema.optional()});

export type CodeLogin = z.output<typeof codeLoginSchema>;

/** Response of `POST /admin/users/:userId/reset-login`. An account of an identity provider gets no code. */
export const resetLoginResponseSchema = z.object({codeDelivery: z.enum(['sent', 'failed', 'not_applicable'])});

export type ResetLoginResponse = z.output<typeof resetLoginResponseSchema>;
