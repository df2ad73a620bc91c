import {LRUCache} from 'lru-cache';

import {toStorableText} from '#database/storable_text';
import {ALLOW_ALL_SERVERS, MAX_ALLOWED_SERVERS} from '@chancery/protocol/policy_api';

import type {Database} from '#database/database';
import type {PartnerErrorKind, PartnerStatus} from '@chancery/protocol/policy_api';

const WRITE_INTERVAL_MS = 30_000;
const MAX_ERROR_LENGTH = 400;

const UPSERT_CONTACT = `
    INSERT INTO federation_contacts (server_name, last_contact_ts) VALUES (lower($1), $2)
    ON CONFLICT (server_name) DO UPDATE SET last_contact_ts = $2
`;
const UPSERT_ERROR = `
    INSERT INTO federation_contacts (server_name, last_error_ts, last_error, last_error_kind) VALUES (lower($1), $2, $3, $4)
    ON CONFLICT (server_name) DO UPDATE SET last_error_ts = $2, last_error = $3, last_error_kind = $4
`;
const SELECT_PARTNERS = `
    SELECT server_name AS "serverName", last_contact_ts AS "lastContactTs", last_error_ts AS "lastErrorTs", last_error AS "lastError",
        last_error_kind AS "lastErrorKind"
    FROM federation_contacts, organisation_policy
    WHERE federation_allow && ARRAY[server_name, $1]
    ORDER BY last_contact_ts DESC NULLS LAST, server_name LIMIT ${MAX_ALLOWED_SERVERS}
`;

/** The last contact with each other server, and the last error. A repeated outcome is stored once per interval. */
export class PartnerContacts {
    readonly #database: Database;
    readonly #recentOutcomes = new LRUCache<string, 'contact' | 'error'>({max: MAX_ALLOWED_SERVERS, ttl: WRITE_INTERVAL_MS});

    constructor({database}: {database: Database}) {
        this.#database = database;
    }

    async recordContact(serverName: string): Promise<void> {
        if (this.#recentOutcomes.get(serverName) !== 'contact') {
            this.#recentOutcomes.set(serverName, 'contact');
            await this.#database.query(UPSERT_CONTACT, [serverName, Date.now()]);
        }
    }

    async recordError(serverName: string, {message, cause, kind}: Error & {kind: PartnerErrorKind}): Promise<void> {
        if (this.#recentOutcomes.get(serverName) !== 'error') {
            this.#recentOutcomes.set(serverName, 'error');
            const text = cause instanceof Error && cause.message ? `${message}: ${cause.message}` : message;
            await this.#database.query(UPSERT_ERROR, [serverName, Date.now(), toStorableText(text, MAX_ERROR_LENGTH), kind]);
        }
    }

    /** Lists the allowed servers for which there is a contact or an error. */
    listPartners(): Promise<PartnerStatus[]> {
        return this.#database.query(SELECT_PARTNERS, [ALLOW_ALL_SERVERS]);
    }
}
