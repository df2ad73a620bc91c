import {checkLdapDirectory} from './ldap_check.ts';
import {scheduleDirectoryCheck} from './ldap_schedule.ts';
import {createRoomGroupWorker} from './room_group_worker.ts';
import {RoomGroups} from './room_groups.ts';
import {ScimGroups} from './scim_groups.ts';
import {ScimUsers} from './scim_users.ts';

import type {Profiles} from '#accounts/profiles';
import type {RoomAdministration} from '#organisation/room_administration';
import type {RoomGraph} from '#rooms/room_graph';
import type {ExternalAccounts} from '#sign_in/external_accounts';
import type {LdapDirectory} from '#sign_in/providers/ldap_directory';
import type {LdapCheckDependencies} from './ldap_check.ts';

type Dependencies = LdapCheckDependencies & {
    externalAccounts: ExternalAccounts;
    graph: RoomGraph;
    ldapDirectories: LdapDirectory[];
    profiles: Profiles;
    roomAdministration: RoomAdministration;
};

/** Also starts the background work, which disposing of `resources` stops. */
export function createDirectoryServices(dependencies: Dependencies, resources: AsyncDisposableStack) {
    const roomGroupWorker = createRoomGroupWorker(dependencies);
    resources.defer(() => roomGroupWorker.stop());
    roomGroupWorker.start();

    for (const directory of dependencies.ldapDirectories) {
        const run = () => checkLdapDirectory(dependencies, directory);
        resources.use(scheduleDirectoryCheck(dependencies, {issuer: directory.issuer, intervalMs: directory.checkIntervalMs, run}));
    }
    return {roomGroups: new RoomGroups(dependencies), scimGroups: new ScimGroups(dependencies), scimUsers: new ScimUsers(dependencies)};
}
