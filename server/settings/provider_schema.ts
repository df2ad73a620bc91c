/** The variables of one identity provider. Each name takes the prefix `CHANCERY_PROVIDER_<ID>_`. */
import {z} from 'zod';

export const USERNAME_PLACEHOLDER = '{username}';
export const DN_PLACEHOLDER = '{dn}';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isSecureUrl(text: string): boolean {
    const url = URL.parse(text);
    return url?.protocol === 'https:' || (url?.protocol === 'http:' && LOOPBACK_HOSTS.includes(url.hostname));
}

const secureUrlSchema = z.string().refine(isSecureUrl, 'expected an https URL');

// The distinguished name of an LDAP group contains commas.
const groupListSchema = z.string().transform((text) => text.split(';').map((group) => group.trim()).filter(Boolean));

function createFilterSchema(placeholder: string) {
    return z.string().includes(placeholder, `expected an LDAP filter that contains ${placeholder}`);
}

function createMappingShape(defaults: Record<'username' | 'name' | 'email' | 'groups', string>) {
    return {
        USERNAME_ATTRIBUTE: z.string().default(defaults.username).
            describe('The attribute from which the user ID of a new account is derived.'),
        NAME_ATTRIBUTE: z.string().default(defaults.name).
            describe('The attribute that holds the display name.'),
        EMAIL_ATTRIBUTE: z.string().default(defaults.email).
            describe('The attribute that holds the e-mail address.'),
        GROUPS_ATTRIBUTE: z.string().default(defaults.groups).
            describe('The attribute that lists the groups of a person.'),
        ALLOWED_GROUPS: groupListSchema.optional().
            describe('Semicolon-separated groups whose members may sign in. Unset, everybody at the provider may.'),
        ADMIN_GROUPS: groupListSchema.optional().
            describe('Semicolon-separated groups whose members are administrators. Unset, signing in never changes that right.'),
    };
}

const scimShape = {
    SCIM_TOKEN: z.string().regex(/^\S{32,}$/, 'expected at least 32 characters without spaces').optional().
        describe('The bearer token with which the provider provisions people and groups at /scim/v2. Unset, it cannot.'),
    SCIM_SUBJECT: z.enum(['externalId', 'userName'], 'expected externalId or userName').default('externalId').
        describe('The SCIM attribute whose value equals the subject with which the person signs in: externalId or userName.'),
};

const buttonNameSchema = z.string().describe('The name on the sign-in button, such as "Staff account".');

export const providerTypeSchema = z.object({
    TYPE: z.enum(['oidc', 'saml', 'ldap'], 'expected oidc, saml or ldap').
        describe('The protocol of the provider: oidc, saml or ldap.'),
});

export const oidcSchema = z.object({
    NAME: buttonNameSchema,
    ISSUER: secureUrlSchema.
        describe('The issuer URL, below which /.well-known/openid-configuration is served.'),
    CLIENT_ID: z.string().
        describe('The client ID that the provider assigned to this server.'),
    CLIENT_SECRET: z.string().
        describe('The client secret that the provider assigned to this server.'),
    CLIENT_AUTH: z.enum(['basic', 'post'], 'expected basic or post').default('basic').
        describe('How the secret is sent: basic (client_secret_basic) or post (client_secret_post).'),
    SCOPES: z.string().default('openid profile email').
        describe('The space-separated scopes to request.'),
    SUBJECT_ATTRIBUTE: z.string().default('sub').
        describe('The claim that identifies a person for good.'),
    ...createMappingShape({username: 'preferred_username', name: 'name', email: 'email', groups: 'groups'}),
    ...scimShape,
});

export const samlSchema = z.object({
    NAME: buttonNameSchema,
    ENTITY_ID: z.string().
        describe('The entity ID of the provider.'),
    SSO_URL: secureUrlSchema.
        describe('The SingleSignOnService URL of the provider for the HTTP-Redirect binding.'),
    CERT: z.string().
        describe('The path to the PEM certificate with which the provider signs. During a rollover the file holds both.'),
    SUBJECT_ATTRIBUTE: z.string().optional().
        describe('The attribute that identifies a person for good. Unset, the NameID does, and must not be transient.'),
    ...createMappingShape({username: 'uid', name: 'displayName', email: 'mail', groups: 'groups'}),
    ...scimShape,
});

export const ldapSchema = z.object({
    URL: z.url({protocol: /^ldaps?$/, error: 'expected a URL such as ldaps://ldap.example.org'}).
        describe('The address of the directory, such as ldaps://ldap.example.org.'),
    START_TLS: z.stringbool('expected true or false').default(true).
        describe('Whether an ldap:// connection is upgraded to TLS. With false, passwords cross the network in clear text.'),
    BIND_DN: z.string().
        describe('The distinguished name of the service account that searches the directory.'),
    BIND_PASSWORD: z.string().
        describe('The password of the service account.'),
    BASE_DN: z.string().
        describe('The subtree that contains the people.'),
    USER_FILTER: createFilterSchema(USERNAME_PLACEHOLDER).default(`(uid=${USERNAME_PLACEHOLDER})`).
        describe('The filter that finds a person. {username} stands for what they typed.'),
    GROUP_FILTER: createFilterSchema(DN_PLACEHOLDER).optional().
        describe('A filter that finds the groups of a person, such as (member={dn}). It replaces GROUPS_ATTRIBUTE.'),
    GROUP_BASE_DN: z.string().optional().
        describe('The subtree that GROUP_FILTER searches. The default is BASE_DN.'),
    CHECK_INTERVAL_SECONDS: z.coerce.number('expected a number above 0').positive('expected a number above 0').default(60).
        describe('The seconds between checks for people who were disabled or whose groups changed.'),
    SUBJECT_ATTRIBUTE: z.string().default('entryUUID').
        describe('The attribute that identifies a person for good. Active Directory needs objectGUID.'),
    ...createMappingShape({username: 'uid', name: 'cn', email: 'mail', groups: 'memberOf'}),
});

export type OidcSettings = {id: string; type: 'oidc'} & z.output<typeof oidcSchema>;
export type SamlSettings = {id: string; type: 'saml'} & z.output<typeof samlSchema>;
export type LdapSettings = {id: string; type: 'ldap'} & z.output<typeof ldapSchema>;
export type ProviderSettings = OidcSettings | SamlSettings | LdapSettings;

export function getProviderPrefix(providerId: string): string {
    return `CHANCERY_PROVIDER_${providerId.toUpperCase()}_`;
}
