import {randomInt} from 'node:crypto';

import {hashPassword, verifyPassword} from '#accounts/passwords';
import {MailedCodeEntity} from '#database/entities/sign_in';
import {CODE_LENGTH} from '@chancery/protocol/sign_in_api';

import type {CodePurpose} from '#database/entities/sign_in';
import type {SqlExecutor} from '#database/sql';

export const CODE_LIFETIME_MINUTES = 30;
export const MAX_CODE_ATTEMPTS = 5;

const RESERVE_ATTEMPT = `
    UPDATE mailed_codes SET attempt_count = attempt_count + 1
    WHERE user_id = $1 AND purpose = $2 AND expires_ts > $3 AND attempt_count < $4
    RETURNING user_id AS "userId", purpose, code_hash AS "codeHash"
`;

type VerifiedCode = {
    userId: string;
    purpose: CodePurpose;
    codeHash: string;
};

/** Replaces the user's code for `purpose`. A code has too little entropy for a fast hash, so it is stored like a password. */
export async function issueCode({manager}: SqlExecutor, userId: string, purpose: CodePurpose): Promise<string> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const codeHash = await hashPassword(code);
    const expiresTs = Date.now() + (CODE_LIFETIME_MINUTES * 60_000);
    await manager.upsert(MailedCodeEntity, {userId, purpose, codeHash, attemptCount: 0, expiresTs}, ['userId', 'purpose']);
    return code;
}

/**
 * Checks `code` without consuming it, and does the same work without a `userId`. The attempt is counted beforehand and refunded
 * if it was correct, so that concurrent guesses cannot exceed the cap.
 */
export async function verifyCode(executor: SqlExecutor, userId: string | undefined, purpose: CodePurpose, code: string) {
    const [storedCode] = await executor.query<VerifiedCode>(RESERVE_ATTEMPT, [userId, purpose, Date.now(), MAX_CODE_ATTEMPTS]);
    if (!await verifyPassword(code, storedCode?.codeHash ?? null) || !storedCode) {
        return undefined;
    }
    await executor.manager.decrement(MailedCodeEntity, storedCode, 'attemptCount', 1);
    return storedCode;
}

/** Resolves to false if a concurrent request has consumed or replaced the code. */
export async function consumeCode({manager}: SqlExecutor, verifiedCode: VerifiedCode): Promise<boolean> {
    return (await manager.delete(MailedCodeEntity, verifiedCode)).affected === 1;
}
