import {createAuthenticators} from '#sign_in/authenticators';
import {CredentialChanges} from '#sign_in/credential_changes';
import {QrLogins} from '#sign_in/qr_logins';
import {SingleSignOn} from '#sign_in/single_sign_on';
import {startPeriodicTask} from '#utils/periodic_task';

import {AccountData} from './account_data.ts';
import {Devices} from './devices.ts';
import {InteractiveAuth} from './interactive_auth.ts';
import {LastSeenTracker} from './last_seen.ts';
import {Logins} from './logins.ts';
import {Sessions} from './sessions.ts';
import {UserDirectory} from './user_directory.ts';
import {Users} from './users.ts';

import type {DeviceLists} from '#keys/device_lists';
import type {Infrastructure} from '#services';

const EXPIRY_CHECK_INTERVAL_MS = 1_000;

export async function createAccountServices(dependencies: Infrastructure & {deviceLists: DeviceLists}, resources: AsyncDisposableStack) {
    const lastSeen = new LastSeenTracker(dependencies);
    resources.defer(() => lastSeen.stop());

    const sessions = new Sessions(dependencies);
    const task = {name: 'endExpiredConnections', intervalMs: EXPIRY_CHECK_INTERVAL_MS, run: () => sessions.endExpiredConnections()};
    resources.use(startPeriodicTask(task, dependencies.logger));

    const accountData = new AccountData(dependencies);
    const users = new Users(dependencies);
    const {authStages, ...authenticators} = await createAuthenticators({...dependencies, accountData, users}, resources);
    const interactiveAuth = new InteractiveAuth({...dependencies, stages: authStages});
    const devices = new Devices({...dependencies, interactiveAuth, lastSeen});
    return {
        ...authenticators,
        lastSeen,
        sessions,
        users,
        interactiveAuth,
        devices,
        singleSignOn: new SingleSignOn({...dependencies, ...authenticators, interactiveAuth}),
        credentialChanges: new CredentialChanges({...dependencies, ...authenticators, interactiveAuth, devices}),
        qrLogins: new QrLogins({...dependencies, ...authenticators}),
        userDirectory: new UserDirectory(dependencies),
        logins: new Logins(dependencies),
        accountData,
    };
}
