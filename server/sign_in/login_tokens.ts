import {LoginTokenEntity} from '#database/entities/sign_in';
import {generateToken, hashToken} from '#utils/tokens';
import {MatrixError} from '@chancery/protocol/errors';

import type {Authentication} from '#accounts/logins';
import type {Database} from '#database/database';

/** Long enough for the web client to load again over a slow connection. */
const LOGIN_TOKEN_LIFETIME_MS = 120_000;

const CONSUME_TOKEN = `
    WITH consumed AS (DELETE FROM login_tokens WHERE token_hash = $1 AND expires_ts > $2 RETURNING user_id, approver_token_hash)
    SELECT consumed.user_id, approver.issued_ts
    FROM consumed LEFT JOIN access_tokens approver ON approver.token_hash = approver_token_hash
    WHERE approver_token_hash IS NULL OR approver.token_hash IS NOT NULL
`;

type TokenRow = {user_id: string; issued_ts: number | null};

/** The single-use tokens of `m.login.token`. */
export class LoginTokens {
    readonly #database: Database;

    constructor({database}: {database: Database}) {
        this.#database = database;
    }

    /**
     * The caller has already verified the identity of `userId`. With `approverTokenHash`, the token is void once that access token
     * is revoked, and the session that it creates expires when that access token does.
     */
    async issueToken(userId: string, approverTokenHash?: string): Promise<string> {
        const token = generateToken();
        const expiresTs = Date.now() + LOGIN_TOKEN_LIFETIME_MS;
        await this.#database.manager.insert(LoginTokenEntity, {tokenHash: hashToken(token), userId, approverTokenHash, expiresTs});
        return token;
    }

    async consumeToken(token: string): Promise<Authentication> {
        const [row] = await this.#database.query<TokenRow>(CONSUME_TOKEN, [hashToken(token), Date.now()]);
        if (!row) {
            throw new MatrixError(403, 'M_FORBIDDEN', 'The login token is unknown, used or expired');
        }
        return {userId: row.user_id, authenticatedTs: row.issued_ts ?? undefined};
    }
}
