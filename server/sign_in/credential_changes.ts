import {IsNull, Not} from 'typeorm';

import {hashPassword} from '#accounts/passwords';
import {AuthChallengeEntity, DeviceEntity, UserEntity} from '#database/entities/accounts';
import {LoginTokenEntity, MailedCodeEntity} from '#database/entities/sign_in';
import {recordAudit} from '#organisation/audit_log';
import {MatrixError} from '@chancery/protocol/errors';
import {SignInErrcode} from '@chancery/protocol/sign_in_api';

import type {Devices} from '#accounts/devices';
import type {AuthRequest, InteractiveAuth} from '#accounts/interactive_auth';
import type {Database} from '#database/database';
import type {Translator} from '#i18n/translator';
import type {Mailer} from '#mail/mailer';
import type {Actor} from '#organisation/audit_log';
import type {Stream} from '#stream/stream';
import type {CodeAuthenticator} from './code_authenticator.ts';
import type {ExternalAccounts} from './external_accounts.ts';
import type {PasswordAuthenticator} from './password_authenticator.ts';
import type {ResetLoginResponse} from '@chancery/protocol/sign_in_api';
import type {EntityManager} from 'typeorm';

type Dependencies = {
    database: Database;
    stream: Stream;
    mailer: Mailer;
    devices: Devices;
    interactiveAuth: InteractiveAuth;
    externalAccounts: ExternalAccounts;
    codeAuthenticator: CodeAuthenticator;
    passwordAuthenticator: PasswordAuthenticator;
};

/** Deletes whatever the previous credentials have authorised and that has not been used yet. */
export async function deletePendingGrants(manager: EntityManager, userId: string): Promise<void> {
    for (const entity of [LoginTokenEntity, MailedCodeEntity, AuthChallengeEntity]) {
        await manager.delete(entity, {userId});
    }
}

export class CredentialChanges {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    async changePassword(request: AuthRequest, newPassword: string, signsOutOtherDevices: boolean): Promise<void> {
        const {stream, devices, interactiveAuth, passwordAuthenticator} = this.#dependencies;
        const {userId, deviceId} = request.session;
        const createRefusal = () => new MatrixError(403, 'M_FORBIDDEN', 'The account has no password on this server');
        if (!await passwordAuthenticator.hasLocalPassword(userId)) {
            throw createRefusal();
        }
        await interactiveAuth.confirmOperation(request, ['change_password']);

        const passwordHash = await hashPassword(newPassword);
        await stream.write(async (transaction) => {
            // A reset that has voided the password meanwhile must not be undone.
            const {manager} = transaction;
            if ((await manager.update(UserEntity, {userId, passwordHash: Not(IsNull())}, {passwordHash})).affected !== 1) {
                throw createRefusal();
            }
            await deletePendingGrants(manager, userId);
            if (signsOutOtherDevices) {
                const otherDevices = await manager.findBy(DeviceEntity, {userId, deviceId: Not(deviceId)});
                await devices.revokeDevices(transaction, userId, otherDevices.map((device) => device.deviceId));
            }
        });
    }

    /** Ends all sessions of the account. Unless a provider owns it, also voids its password and mails a sign-in code. */
    async resetLogin(actor: Actor, userId: string, translator: Translator): Promise<ResetLoginResponse> {
        const {database, stream, mailer, devices, externalAccounts} = this.#dependencies;
        const user = await database.manager.findOneBy(UserEntity, {userId, deactivatedTs: IsNull()});
        if (!user) {
            throw new MatrixError(404, 'M_NOT_FOUND', `There is no active account ${userId}`);
        }

        const needsCode = !await externalAccounts.isExternal(userId);
        if (needsCode && (!mailer.isConfigured || user.email === null)) {
            const reason = mailer.isConfigured ? `${userId} has no e-mail address` : 'CHANCERY_SMTP_URL is not set';
            throw new MatrixError(400, SignInErrcode.MailUnavailable, `Cannot mail a sign-in code: ${reason}`);
        }

        await stream.write(async (transaction) => {
            const voidedPassword = {passwordHash: null, requiresNewPassword: true};
            await transaction.manager.update(UserEntity, {userId, passwordHash: Not(IsNull())}, voidedPassword);
            await deletePendingGrants(transaction.manager, userId);
            await devices.revokeDevices(transaction, userId);
            await recordAudit(transaction, actor, {action: 'login_reset', userId});
        });
        return {codeDelivery: needsCode ? await this.deliverCode(userId, 'reset', translator) : 'not_applicable'};
    }

    /** A reset or a new account stands without the mail, since the person can request another code. */
    async deliverCode(userId: string, kind: 'reset' | 'welcome', translator: Translator): Promise<'sent' | 'failed'> {
        try {
            await this.#dependencies.codeAuthenticator.sendCode(userId, kind, translator);
            return 'sent';
        } catch (error) {
            if (error instanceof MatrixError) {
                return 'failed';
            }
            throw error;
        }
    }
}
