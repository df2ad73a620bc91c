import type {Database} from '#database/database';
import type {Settings} from '#settings/schema';
import type {LdapDirectory} from './ldap_directory.ts';
import type {SsoProvider} from './types.ts';

/** `<SSO_PATH>/<provider ID>` is the prefix of the URLs that an operator registers at a provider. */
export const SSO_PATH = '/sso';

type Providers = {ssoProviders: SsoProvider[]; ldapDirectories: LdapDirectory[]};

/** Contacts no provider, so one that is down does not prevent the start. A protocol's library is loaded only if a provider uses it. */
export async function createProviders({settings, database}: {settings: Settings; database: Database}): Promise<Providers> {
    const ssoProviders: SsoProvider[] = [];
    const ldapDirectories: LdapDirectory[] = [];
    for (const provider of settings.providers) {
        const endpointUrl = `${settings.publicUrl}${SSO_PATH}/${provider.id}`;
        if (provider.type === 'oidc') {
            const oidc = await import('./oidc_provider.ts');
            ssoProviders.push(new oidc.OidcProvider(provider, endpointUrl));
        } else if (provider.type === 'saml') {
            const saml = await import('./saml_provider.ts');
            ssoProviders.push(new saml.SamlProvider(provider, endpointUrl, database));
        } else {
            const ldap = await import('./ldap_directory.ts');
            ldapDirectories.push(new ldap.LdapDirectory(provider));
        }
    }
    return {ssoProviders, ldapDirectories};
}
