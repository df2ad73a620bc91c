import {AndFilter, Client, EqualityFilter, Filter, FilterParser, InvalidCredentialsError} from 'ldapts';

import {DN_PLACEHOLDER, getProviderPrefix, USERNAME_PLACEHOLDER} from '#settings/provider_schema';
import {StartupError} from '#utils/startup_error';

import {buildProfile, listTextValues} from './attributes.ts';
import {createUnavailableError} from './errors.ts';

import type {LdapSettings} from '#settings/provider_schema';
import type {ExternalProfile, IdentityProvider} from './types.ts';
import type {Entry} from 'ldapts';

const OPERATION_TIMEOUT_MS = 10_000;

/** RFC 4511: requests no attributes. */
const NO_ATTRIBUTES = ['1.1'];

export type EntryKey = {username: string} | {subject: string};

/** Distinguished names ignore letter case and spaces around separators. */
function normalizeGroup(group: string): string {
    return group.normalize('NFC').toLowerCase().replace(/ *([,=]) */g, '$1');
}

function getAttribute(entry: Entry, name: string): Entry[string] {
    return Object.entries(entry).find(([key]) => key.toLowerCase() === name.toLowerCase())?.[1] ?? [];
}

function fillFilter(template: string, placeholder: string, value: string): Filter {
    // A replacement function keeps `$` in `value` from being read as a replacement pattern.
    return FilterParser.parseString(template.replaceAll(placeholder, () => Filter.escape(value)));
}

function assertValidFilter(settings: LdapSettings, name: 'USER_FILTER' | 'GROUP_FILTER'): void {
    try {
        if (settings[name] !== undefined) {
            FilterParser.parseString(settings[name]);
        }
    } catch (error) {
        throw new StartupError(`${getProviderPrefix(settings.id)}${name} is invalid: expected an LDAP filter.`, {cause: error});
    }
}

/** LDAP or Active Directory. A service account finds the person's entry, and a bind as that entry checks the password. */
export class LdapDirectory implements IdentityProvider {
    readonly id: string;
    readonly issuer: string;
    readonly #settings: LdapSettings;

    constructor(settings: LdapSettings) {
        assertValidFilter(settings, 'USER_FILTER');
        assertValidFilter(settings, 'GROUP_FILTER');
        this.id = settings.id;
        this.issuer = `ldap:${settings.id}`;
        this.#settings = {
            ...settings,
            ALLOWED_GROUPS: settings.ALLOWED_GROUPS?.map(normalizeGroup),
            ADMIN_GROUPS: settings.ADMIN_GROUPS?.map(normalizeGroup),
        };
    }

    /** Resolves to undefined for an unknown or ambiguous `key` and for a wrong password. */
    async authenticateUser(key: EntryKey, password: string): Promise<ExternalProfile | undefined> {
        // A directory may accept a bind without a password as an anonymous one (RFC 4513, section 5.1.2).
        if (password === '' || password.includes('\0')) {
            return undefined;
        }

        return this.#runAsServiceAccount(async (client) => {
            const entry = await this.#findEntry(client, key);
            if (!entry) {
                return undefined;
            }

            const profile = await this.#readProfile(client, entry);
            try {
                await client.bind(entry.dn, password);
                return profile;
            } catch (error) {
                if (error instanceof InvalidCredentialsError) {
                    return undefined;
                }
                throw error;
            }
        });
    }

    async #runAsServiceAccount<Result>(operation: (client: Client) => Promise<Result>): Promise<Result> {
        const {URL: url, START_TLS, BIND_DN, BIND_PASSWORD} = this.#settings;
        try {
            await using client = new Client({url, timeout: OPERATION_TIMEOUT_MS, connectTimeout: OPERATION_TIMEOUT_MS});
            if (START_TLS && new URL(url).protocol === 'ldap:') {
                await client.startTLS();
            }
            await client.bind(BIND_DN, BIND_PASSWORD);
            return await operation(client);
        } catch (error) {
            throw createUnavailableError(this.id, error);
        }
    }

    #buildUserFilter(key: EntryKey): Filter {
        const {USER_FILTER, SUBJECT_ATTRIBUTE} = this.#settings;
        if ('username' in key) {
            return fillFilter(USER_FILTER, USERNAME_PLACEHOLDER, key.username);
        }

        // The other conditions of the user filter, such as "not disabled", apply to a known subject too.
        const anyUserFilter = FilterParser.parseString(USER_FILTER.replaceAll(USERNAME_PLACEHOLDER, '*'));
        const subjectFilter = new EqualityFilter({attribute: SUBJECT_ATTRIBUTE, value: Buffer.from(key.subject, 'hex')});
        return new AndFilter({filters: [anyUserFilter, subjectFilter]});
    }

    async #findEntry(client: Client, key: EntryKey): Promise<Entry | undefined> {
        const {BASE_DN, SUBJECT_ATTRIBUTE, USERNAME_ATTRIBUTE, NAME_ATTRIBUTE, EMAIL_ATTRIBUTE, GROUPS_ATTRIBUTE} = this.#settings;
        const {searchEntries} = await client.search(BASE_DN, {
            filter: this.#buildUserFilter(key),
            attributes: [SUBJECT_ATTRIBUTE, USERNAME_ATTRIBUTE, NAME_ATTRIBUTE, EMAIL_ATTRIBUTE, GROUPS_ATTRIBUTE],
            explicitBufferAttributes: [SUBJECT_ATTRIBUTE],
            sizeLimit: 2,
        });
        return searchEntries.length === 1 ? searchEntries[0] : undefined;
    }

    async #listGroups(client: Client, entry: Entry): Promise<string[]> {
        const {GROUP_FILTER, GROUPS_ATTRIBUTE, BASE_DN, GROUP_BASE_DN = BASE_DN} = this.#settings;
        if (GROUP_FILTER === undefined) {
            return listTextValues(getAttribute(entry, GROUPS_ATTRIBUTE));
        }

        const filter = fillFilter(GROUP_FILTER, DN_PLACEHOLDER, entry.dn);
        const {searchEntries} = await client.search(GROUP_BASE_DN, {filter, attributes: NO_ATTRIBUTES});
        return searchEntries.map(({dn}) => dn);
    }

    async #readProfile(client: Client, entry: Entry): Promise<ExternalProfile> {
        const {SUBJECT_ATTRIBUTE, GROUPS_ATTRIBUTE} = this.#settings;
        const groups = (await this.#listGroups(client, entry)).map(normalizeGroup);

        // Active Directory's objectGUID is binary.
        const subject = [getAttribute(entry, SUBJECT_ATTRIBUTE)].flat().map((value) => Buffer.from(value).toString('hex'));
        return buildProfile(this.#settings, subject, (name) => (name === GROUPS_ATTRIBUTE ? groups : getAttribute(entry, name)));
    }
}
