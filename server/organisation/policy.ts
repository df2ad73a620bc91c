import {prepareStatement} from '#database/sql';
import {DENIED_SERVER_FIELD, MatrixError} from '@chancery/protocol/errors';
import {ALLOW_ALL_SERVERS, type OrganisationPolicy, type PolicyUpdate} from '@chancery/protocol/policy_api';

import type {Database} from '#database/database';
import type {SqlExecutor} from '#database/sql';
import type {Settings} from '#settings/schema';

const POLICY_COLUMNS = 'federation_allow AS "federationAllow", guest_access AS "guestAccess"';
const SELECT_POLICY = prepareStatement(`SELECT ${POLICY_COLUMNS} FROM organisation_policy`);
const UPDATE_POLICY = `
    UPDATE organisation_policy SET federation_allow = coalesce($1, federation_allow), guest_access = coalesce($2, guest_access)
    RETURNING ${POLICY_COLUMNS}`;

export class ServerDeniedError extends MatrixError {
    constructor(serverName: string) {
        super(403, 'M_FORBIDDEN', 'This organisation does not allow contact with that server', {[DENIED_SERVER_FIELD]: serverName});
    }
}

export function isListedByName({federationAllow}: OrganisationPolicy, serverName: string): boolean {
    return federationAllow.includes(serverName.toLowerCase());
}

export function isServerListed(policy: OrganisationPolicy, serverName: string): boolean {
    return policy.federationAllow.includes(ALLOW_ALL_SERVERS) || isListedByName(policy, serverName);
}

/** The policy is read on every check and never cached, so that a change applies at once in all processes. */
export class Policy {
    readonly #database: Database;
    readonly #serverName: string;

    constructor({database, settings}: {database: Database; settings: Settings}) {
        this.#database = database;
        this.#serverName = settings.serverName;
    }

    async getPolicy(executor: SqlExecutor = this.#database): Promise<OrganisationPolicy> {
        const [policy] = await executor.query<OrganisationPolicy>(SELECT_POLICY);
        return policy as OrganisationPolicy;
    }

    async updatePolicy({federationAllow, guestAccess}: PolicyUpdate, executor: SqlExecutor = this.#database): Promise<OrganisationPolicy> {
        const [policy] = await executor.query<OrganisationPolicy>(UPDATE_POLICY, [federationAllow, guestAccess]);
        return policy as OrganisationPolicy;
    }

    /** Returns the distinct remote servers among `serverNames` that the allow-list permits, in their original order. */
    async filterAllowedServers(serverNames: Iterable<string>): Promise<string[]> {
        const policy = await this.getPolicy();
        return [...new Set(serverNames)].filter((serverName) => serverName !== this.#serverName && isServerListed(policy, serverName));
    }

    async isServerAllowed(serverName: string): Promise<boolean> {
        return (await this.filterAllowedServers([serverName])).length > 0;
    }

    async assertServerAllowed(serverName: string): Promise<void> {
        if (!await this.isServerAllowed(serverName)) {
            throw new ServerDeniedError(serverName);
        }
    }
}
