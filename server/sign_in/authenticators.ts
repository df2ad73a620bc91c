import {Mailer} from '#mail/mailer';
import {LoginType} from '@chancery/protocol/sign_in_api';

import {CodeAuthenticator} from './code_authenticator.ts';
import {ExternalAccounts} from './external_accounts.ts';
import {LoginTokens} from './login_tokens.ts';
import {PasswordAuthenticator} from './password_authenticator.ts';
import {createProviders} from './providers/create_providers.ts';

import type {AccountData} from '#accounts/account_data';
import type {AuthStage} from '#accounts/interactive_auth';
import type {Users} from '#accounts/users';
import type {Infrastructure} from '#services';

type Dependencies = Infrastructure & {accountData: AccountData; users: Users};

/** Constructs the services that establish who a person is. */
export async function createAuthenticators(dependencies: Dependencies, resources: AsyncDisposableStack) {
    const {ssoProviders, ldapDirectories} = await createProviders(dependencies);
    const mailer = new Mailer(dependencies);
    const externalAccounts = new ExternalAccounts(dependencies);
    const loginTokens = new LoginTokens(dependencies);
    const passwordAuthenticator = new PasswordAuthenticator({...dependencies, ldapDirectories, externalAccounts});
    const codeAuthenticator = new CodeAuthenticator({...dependencies, mailer, externalAccounts});
    resources.defer(() => codeAuthenticator.waitForPendingRequests());

    const ssoStage: AuthStage = {
        type: LoginType.Sso,
        isAvailable: async (userId) => await externalAccounts.findIdentity(userId, ssoProviders) !== undefined,
    };
    const authStages = [passwordAuthenticator, codeAuthenticator, ssoStage];
    return {ssoProviders, ldapDirectories, mailer, externalAccounts, loginTokens, passwordAuthenticator, codeAuthenticator, authStages};
}
