import {startIdentityProvider} from './identity_provider.ts';
import {buildProviderEnvironment} from './provider_environment.ts';
import {getSampleAddress} from './sample_organisations.ts';
import {generatePassword} from './seed.ts';

import type {SampleOrganisation} from './sample_organisations.ts';

export const SAMPLE_PROVIDER = {id: 'staff', name: 'Staff account'};

const STAFF_GROUP = 'staff';
const ADMIN_GROUP = 'administrators';

/** Starts the identity provider of `organisation`. `environment` holds the homeserver's settings for it. */
export async function startSampleProvider(organisation: SampleOrganisation, homeserverUrl: string, port: number) {
    const logins = organisation.ssoUsers.map((user) => ({...user, password: generatePassword()}));
    const users = logins.map(({username, password, displayName, admin}) => ({
        subject: `sample-${username}`,
        username,
        password,
        claims: {name: displayName, email: getSampleAddress(organisation, username), groups: [admin ? ADMIN_GROUP : STAFF_GROUP]},
    }));
    const {environment, stop} = await startIdentityProvider({...SAMPLE_PROVIDER, port, homeserverUrl, users});

    return {
        logins,
        stop,
        environment: {
            ...environment,
            ...buildProviderEnvironment(SAMPLE_PROVIDER.id, {ALLOWED_GROUPS: STAFF_GROUP, ADMIN_GROUPS: ADMIN_GROUP}),
            CHANCERY_PROVIDERS: SAMPLE_PROVIDER.id,
        },
    };
}
