import {AndFilter, Client, EqualityFilter, Filter, FilterParser, InvalidCredentialsError, OrFilter} from 'ldapts';

import {DN_PLACEHOLDER, getProviderPrefix, USERNAME_PLACEHOLDER} from '#settings/provider_schema';
import {StartupError} from '#utils/startup_error';

import {buildProfile, listTextValues} from './attributes.ts';
import {createUnavailableError} from './errors.ts';
import {getAttribute, isEntryDisabled, normalizeGroup, STATUS_ATTRIBUTES} from './ldap_entries.ts';

import type {LdapSettings} from '#settings/provider_schema';
import type {ExternalProfile, IdentityProvider} from './types.ts';
import type {Entry} from 'ldapts';

const OPERATION_TIMEOUT_MS = 10_000;

/** Below the default size limits of OpenLDAP and Active Directory. */
const SUBJECTS_PER_SEARCH = 100;

/** RFC 4511: requests no attributes. */
const NO_ATTRIBUTES = ['1.1'];

export type EntryKey = {username: string} | {subject: string};

export type EntryStatus = {isEnabled: boolean; isAllowed: boolean; groupDns: string[]};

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
    readonly checkIntervalMs: number;
    readonly #settings: LdapSettings;

    constructor(settings: LdapSettings) {
        assertValidFilter(settings, 'USER_FILTER');
        assertValidFilter(settings, 'GROUP_FILTER');
        this.id = settings.id;
        this.issuer = `ldap:${settings.id}`;
        this.checkIntervalMs = Math.ceil(settings.CHECK_INTERVAL_SECONDS * 1_000);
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

            const profile = this.#buildProfile(entry, await this.#listGroups(client, entry));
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

    /**
     * Resolves to the status of those `subjects` whose entry exists and matches the user filter. Resolves to undefined if the directory
     * lists nobody at all, since an empty result then says nothing about them.
     */
    findStatuses(subjects: string[]): Promise<Map<string, EntryStatus> | undefined> {
        return this.#runAsServiceAccount(async (client) => {
            const statuses = new Map<string, EntryStatus>();
            for (let index = 0; index < subjects.length; index += SUBJECTS_PER_SEARCH) {
                const filter = this.#buildSubjectFilter(subjects.slice(index, index + SUBJECTS_PER_SEARCH));
                for (const entry of await this.#searchEntries(client, filter)) {
                    const groupDns = await this.#listGroups(client, entry);
                    const {subject, isAllowed} = this.#buildProfile(entry, groupDns);
                    statuses.set(subject, {isEnabled: !isEntryDisabled(entry), isAllowed, groupDns});
                }
            }
            return statuses.size > 0 || await this.#canFindAnySubject(client) ? statuses : undefined;
        });
    }

    async #canFindAnySubject(client: Client): Promise<boolean> {
        const subjects = (await this.#searchEntries(client, this.#buildAnyUserFilter(), 1)).flatMap((entry) => this.#getSubjects(entry));
        return subjects.length > 0 && (await this.#searchEntries(client, this.#buildSubjectFilter(subjects))).length > 0;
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

    #buildAnyUserFilter(): Filter {
        return FilterParser.parseString(this.#settings.USER_FILTER.replaceAll(USERNAME_PLACEHOLDER, '*'));
    }

    /** The other conditions of the user filter, such as "not disabled", apply to a known subject too. */
    #buildSubjectFilter(subjects: string[]): Filter {
        const attribute = this.#settings.SUBJECT_ATTRIBUTE;
        const filters = subjects.map((subject) => new EqualityFilter({attribute, value: Buffer.from(subject, 'hex')}));
        return new AndFilter({filters: [this.#buildAnyUserFilter(), new OrFilter({filters})]});
    }

    /** Without a `sizeLimit`, it rejects if the directory truncates the result. */
    async #searchEntries(client: Client, filter: Filter, sizeLimit = 0): Promise<Entry[]> {
        const {BASE_DN, SUBJECT_ATTRIBUTE, USERNAME_ATTRIBUTE, NAME_ATTRIBUTE, EMAIL_ATTRIBUTE, GROUPS_ATTRIBUTE} = this.#settings;
        const {searchEntries} = await client.search(BASE_DN, {
            filter,
            attributes: [SUBJECT_ATTRIBUTE, USERNAME_ATTRIBUTE, NAME_ATTRIBUTE, EMAIL_ATTRIBUTE, GROUPS_ATTRIBUTE, ...STATUS_ATTRIBUTES],
            explicitBufferAttributes: [SUBJECT_ATTRIBUTE],
            sizeLimit,
        });
        return searchEntries;
    }

    async #findEntry(client: Client, key: EntryKey): Promise<Entry | undefined> {
        const filter = 'username' in key ?
                fillFilter(this.#settings.USER_FILTER, USERNAME_PLACEHOLDER, key.username) :
                this.#buildSubjectFilter([key.subject]);
        const [entry, otherEntry] = await this.#searchEntries(client, filter, 2);
        return entry && !otherEntry && !isEntryDisabled(entry) ? entry : undefined;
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

    /** Active Directory's objectGUID is binary. */
    #getSubjects(entry: Entry): string[] {
        return [getAttribute(entry, this.#settings.SUBJECT_ATTRIBUTE)].flat().map((value) => Buffer.from(value).toString('hex'));
    }

    #buildProfile(entry: Entry, groupDns: string[]): ExternalProfile {
        return buildProfile(this.#settings, this.#getSubjects(entry), (name) => (
            name === this.#settings.GROUPS_ATTRIBUTE ? groupDns.map(normalizeGroup) : getAttribute(entry, name)
        ));
    }
}
