import {getProviderPrefix} from '@chancery/server/settings/provider_schema';

/** Gives each of `variables` the prefix of the provider's settings. */
export function buildProviderEnvironment(providerId: string, variables: Record<string, string>): Record<string, string> {
    return Object.fromEntries(Object.entries(variables).map(([name, value]) => [getProviderPrefix(providerId) + name, value]));
}
