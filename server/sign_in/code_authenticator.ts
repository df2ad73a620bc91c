import {hashPassword} from '#accounts/passwords';
import {UserEntity} from '#database/entities/accounts';
import {loadAccountTranslator} from '#i18n/translator';
import {buildCodeMail} from '#mail/code_mail';
import {MatrixError} from '@chancery/protocol/errors';
import {codeSchema, LoginType, SignInErrcode} from '@chancery/protocol/sign_in_api';

import {CODE_LIFETIME_MINUTES, consumeCode, issueCode, verifyCode} from './code_store.ts';

import type {AccountData} from '#accounts/account_data';
import type {AuthStage, StageAttempt} from '#accounts/interactive_auth';
import type {Database} from '#database/database';
import type {User} from '#database/entities/accounts';
import type {Translator} from '#i18n/translator';
import type {CodeMailKind} from '#mail/code_mail';
import type {Mailer} from '#mail/mailer';
import type {RateLimiter} from '#rate_limits/rate_limiter';
import type {Settings} from '#settings/schema';
import type {ExternalAccounts} from './external_accounts.ts';
import type {CodeLogin} from '@chancery/protocol/sign_in_api';
import type {Logger} from 'pino';

type Dependencies = {
    database: Database;
    settings: Settings;
    logger: Logger;
    rateLimiter: RateLimiter;
    mailer: Mailer;
    accountData: AccountData;
    externalAccounts: ExternalAccounts;
};

type CodeAccount = User & {email: string};

function createInvalidCodeError(): MatrixError {
    return new MatrixError(403, SignInErrcode.InvalidCode, 'The code is wrong, used or expired');
}

/**
 * Mails and checks codes, at login and as a stage of user-interactive authentication. Only an account with neither a password nor
 * an identity provider can use one, so that access to a mailbox bypasses neither.
 */
export class CodeAuthenticator implements AuthStage {
    readonly type = LoginType.Code;
    readonly #dependencies: Dependencies;
    readonly #pendingRequests = new Set<Promise<void>>();

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    /** Resolves before the account is looked up, so that neither the result nor its timing reveals whether there is one. */
    async requestLoginCode(email: string, translator: Translator): Promise<void> {
        const {rateLimiter, logger} = this.#dependencies;
        await rateLimiter.consume('codeRequest', email);

        const request: Promise<void> = this.#findAccount({email}).
            then((account) => account && this.#mailCode(account, 'login', translator)).
            catch((error: unknown) => logger.warn({err: error}, 'Cannot mail a sign-in code')).
            finally(() => this.#pendingRequests.delete(request));
        this.#pendingRequests.add(request);
    }

    async waitForPendingRequests(): Promise<void> {
        await Promise.all(this.#pendingRequests);
    }

    /** Resolves once the SMTP server has accepted the mail. */
    async sendCode(userId: string, kind: CodeMailKind, translator: Translator): Promise<void> {
        const account = await this.#findAccount({userId});
        if (!account) {
            throw new MatrixError(403, 'M_FORBIDDEN', `The account ${userId} does not sign in with mailed codes`);
        }
        await this.#mailCode(account, kind, translator);
    }

    /** Resolves to the user ID. After a reset, the code stays valid until it arrives together with a new password. */
    async identifyUser({email, code, new_password: newPassword}: CodeLogin): Promise<string> {
        const {database} = this.#dependencies;
        const account = await this.#findAccount({email});
        const verifiedCode = await verifyCode(database, account?.userId, 'login', code);
        if (!account || !verifiedCode) {
            throw createInvalidCodeError();
        }

        const passwordHash = account.requiresNewPassword ? await this.#hashNewPassword(newPassword) : null;
        await database.runTransaction(async (transaction) => {
            await transaction.manager.update(UserEntity, {userId: account.userId}, {passwordHash, requiresNewPassword: false});
            if (!await consumeCode(transaction, verifiedCode)) {
                throw createInvalidCodeError();
            }
        });
        return account.userId;
    }

    async isAvailable(userId: string): Promise<boolean> {
        return await this.#findAccount({userId}) !== undefined;
    }

    async verifyAttempt({userId, auth}: StageAttempt): Promise<boolean> {
        const {database} = this.#dependencies;
        const {data: code = ''} = codeSchema.safeParse(auth.code);
        const verifiedCode = await verifyCode(database, userId, 'confirmation', code);
        return verifiedCode !== undefined && consumeCode(database, verifiedCode);
    }

    #hashNewPassword(newPassword: string | undefined): Promise<string> {
        if (newPassword === undefined) {
            throw new MatrixError(403, SignInErrcode.NewPasswordRequired, 'The login was reset, so new_password is required');
        }
        return hashPassword(newPassword);
    }

    async #findAccount(accountKey: {userId: string} | {email: string}): Promise<CodeAccount | undefined> {
        const {database, settings, mailer, externalAccounts} = this.#dependencies;
        const user = await database.manager.findOneBy(UserEntity, accountKey);
        if (!mailer.isConfigured || !user?.email || user.passwordHash !== null) {
            return undefined;
        }

        const needsDisabledPasswordLogin = user.requiresNewPassword && !settings.isPasswordLoginEnabled;
        return needsDisabledPasswordLogin || await externalAccounts.isExternal(user.userId) ? undefined : {...user, email: user.email};
    }

    async #mailCode(account: CodeAccount, kind: CodeMailKind, requesterTranslator: Translator): Promise<void> {
        if (account.deactivatedTs !== null) {
            return;
        }

        const {accountData, database, settings, mailer} = this.#dependencies;
        const translator = await loadAccountTranslator(accountData, account.userId) ?? requesterTranslator;
        const code = await issueCode(database, account.userId, kind === 'confirmation' ? 'confirmation' : 'login');
        const mail = {kind, code, recipientName: account.displayName ?? account.userId, lifetimeMinutes: CODE_LIFETIME_MINUTES};
        await mailer.sendMail(account.email, buildCodeMail(mail, settings, translator));
    }
}
