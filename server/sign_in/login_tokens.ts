import {LoginTokenEntity} from '#database/entities/sign_in';
import {generateToken, hashToken} from '#utils/tokens';
import {MatrixError} from '@chancery/protocol/errors';

import type {Database} from '#database/database';

/** Long enough for the web client to load again over a slow connection. */
export const LOGIN_TOKEN_LIFETIME_MS = 120_000;

const CONSUME_TOKEN = 'DELETE FROM login_tokens WHERE token_hash = $1 AND expires_ts > $2 RETURNING user_id';

/** The single-use tokens of `m.login.token`. */
export class LoginTokens {
    readonly #database: Database;

    constructor({database}: {database: Database}) {
        this.#database = database;
    }

    /** The caller has already verified the identity of `userId`. */
    async issueToken(userId: string): Promise<string> {
        const token = generateToken();
        const expiresTs = Date.now() + LOGIN_TOKEN_LIFETIME_MS;
        await this.#database.manager.insert(LoginTokenEntity, {tokenHash: hashToken(token), userId, expiresTs});
        return token;
    }

    /** Resolves to the user ID for which `token` was issued. */
    async consumeToken(token: string): Promise<string> {
        const [row] = await this.#database.query<{user_id: string}>(CONSUME_TOKEN, [hashToken(token), Date.now()]);
        if (!row) {
            throw new MatrixError(403, 'M_FORBIDDEN', 'The login token is unknown, used or expired');
        }
        return row.user_id;
    }
}
