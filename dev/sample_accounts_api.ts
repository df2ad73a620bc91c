import type {AccountsApi, Homeserver} from '@typings/accounts';

/**
 * Returns a fixed address and provider list for each of `sampleServers`. Their names cannot be discovered, because they
 * point to federation ports whose certificate no browser trusts. Logins and all other servers go to `accountsApi`.
 */
export function createSampleAccountsApi(sampleServers: Homeserver[], accountsApi: AccountsApi): AccountsApi {
    return {
        ...accountsApi,
        async discoverServer(location) {
            return sampleServers.find((server) => server.name === location.name) ?? await accountsApi.discoverServer(location);
        },
        async getLoginOptions(baseUrl) {
            return sampleServers.find((server) => server.baseUrl === baseUrl) ?? await accountsApi.getLoginOptions(baseUrl);
        },
    };
}
