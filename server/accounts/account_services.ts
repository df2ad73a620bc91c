import {AccountData} from './account_data.ts';
import {Devices} from './devices.ts';
import {InteractiveAuth} from './interactive_auth.ts';
import {LastSeenTracker} from './last_seen.ts';
import {Logins} from './logins.ts';
import {PasswordAuthenticator} from './password_authenticator.ts';
import {Sessions} from './sessions.ts';
import {UserDirectory} from './user_directory.ts';
import {Users} from './users.ts';

import type {DeviceLists} from '#keys/device_lists';
import type {Infrastructure} from '#services';

export function createAccountServices(dependencies: Infrastructure & {deviceLists: DeviceLists}, resources: AsyncDisposableStack) {
    const lastSeen = new LastSeenTracker(dependencies);
    resources.defer(() => lastSeen.stop());

    const passwordAuthenticator = new PasswordAuthenticator(dependencies);
    const interactiveAuth = new InteractiveAuth({...dependencies, stages: [passwordAuthenticator]});
    return {
        lastSeen,
        passwordAuthenticator,
        interactiveAuth,
        users: new Users(dependencies),
        userDirectory: new UserDirectory(dependencies),
        sessions: new Sessions(dependencies),
        logins: new Logins(dependencies),
        devices: new Devices({...dependencies, interactiveAuth, lastSeen}),
        accountData: new AccountData(dependencies),
    };
}
