import {LdapDirectory} from './ldap_directory.ts';
import {OidcProvider} from './oidc_provider.ts';
import {SamlProvider} from './saml_provider.ts';

import type {Database} from '#database/database';
import type {Settings} from '#settings/schema';
import type {SsoProvider} from './types.ts';

/** `<SSO_PATH>/<provider ID>` is the prefix of the URLs that an operator registers at a provider. */
export const SSO_PATH = '/sso';

/** Contacts no provider, so one that is down does not prevent the start. */
export function createProviders({settings, database}: {settings: Settings; database: Database}) {
    const ssoProviders = settings.providers.filter((provider) => provider.type !== 'ldap').map((provider): SsoProvider => {
        const endpointUrl = `${settings.publicUrl}${SSO_PATH}/${provider.id}`;
        return provider.type === 'oidc' ? new OidcProvider(provider, endpointUrl) : new SamlProvider(provider, endpointUrl, database);
    });
    const ldapDirectories = settings.providers.filter((provider) => provider.type === 'ldap').map((ldap) => new LdapDirectory(ldap));
    return {ssoProviders, ldapDirectories};
}
