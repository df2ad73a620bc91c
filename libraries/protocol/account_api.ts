import * as z from 'zod';

import {isValidLocalUsername} from './identifiers.ts';
import {MAX_DISPLAY_NAME_LENGTH} from './limits.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 1_024;
const MAX_EMAIL_LENGTH = 254;

/** A boolean in the responses of `POST /login` and `GET /account/whoami`. */
export const IS_ADMIN_FIELD = 'app.chancery.is_admin';

/** True in a 401 `M_UNKNOWN_TOKEN` whose cause is the deactivation of the account. */
export const DEACTIVATED_FIELD = 'app.chancery.deactivated';

/** PostgreSQL cannot store NUL in a text column. */
export const textSchema = z.string().refine((value) => !value.includes('\0'), 'Expected no NUL character');
export const displayNameSchema = textSchema.trim().max(MAX_DISPLAY_NAME_LENGTH);
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email({pattern: z.regexes.html5Email}));
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** Body of `POST /admin/users`. An account without a password signs in with mailed codes. */
export const createUserBodySchema = z.object({
    username: z.string().trim().toLowerCase().refine(isValidLocalUsername, 'Expected only a-z, 0-9 and the characters . _ = - / +'),
    displayName: displayNameSchema.optional(),
    email: emailSchema.optional(),
    password: newPasswordSchema.optional(),
    admin: z.boolean().optional(),
});

export type CreateUserBody = z.infer<typeof createUserBodySchema>;
