/**
 * The SCIM users of identity providers.
 *
 * A SCIM user is the account of the provider's issuer and a subject, as at sign-in. Provisioning therefore adopts an account that
 * has signed in already, the first sign-in finds a provisioned one, and neither can use a mailed code. `active` is not stored:
 * it is the state of the account.
 */
import {randomUUID} from 'node:crypto';

import SCIMMY from 'scimmy';
import {Not} from 'typeorm';

import {ScimUserEntity} from '#database/entities/directory_sync';
import {ExternalIdentityEntity} from '#database/entities/sign_in';
import {recordAudit, SCIM_ACTOR} from '#organisation/audit_log';
import {cleanDisplayName} from '#sign_in/providers/attributes';
import {emailSchema} from '@chancery/protocol/account_api';

import {removeFromAllGroups} from './group_members.ts';
import {createConflictError, listResources, loadResource, rethrowAsConflict} from './scim_resources.ts';

import type {Profiles} from '#accounts/profiles';
import type {Database} from '#database/database';
import type {AccountLifecycle} from '#organisation/account_lifecycle';
import type {ExternalAccounts} from '#sign_in/external_accounts';
import type {ExternalProfile} from '#sign_in/providers/types';
import type {ListRequest, ResourcePage, ResourceTable, ScimClient, UserAttributes} from './scim_resources.ts';

const USER_TABLE: ResourceTable = {
    columns: `
        scim_id AS id, user_id AS "userId", scim_users.created_ts AS "createdTs", attributes,
        locked_ts IS NULL AND deactivated_ts IS NULL AS "isActive"
    `,
    source: 'scim_users JOIN users USING (user_id)',
    order: 'scim_users.created_ts, scim_id',
    conditions: new Map([
        ['id', 'scim_id = ?'],
        ['username', 'folded_user_name = ?'],
        ['externalid', 'external_id = ?'],
        ['emails', "EXISTS (SELECT FROM jsonb_array_elements(attributes -> 'emails') AS entry WHERE lower(entry ->> 'value') = lower(?))"],

        // Entra ID queries a user's manager before it updates them. No manager is stored, so nobody matches.
        ['manager', "attributes ->> 'manager' = ?"],
    ]),
};

type Dependencies = {accountLifecycle: AccountLifecycle; database: Database; externalAccounts: ExternalAccounts; profiles: Profiles};

export type ScimUser = {id: string; userId: string; createdTs: number; attributes: Omit<UserAttributes, 'active'>; isActive: boolean};

function getDisplayName({displayName, name = {}}: UserAttributes): string | undefined {
    const candidates = [displayName, name.formatted, [name.givenName, name.familyName].filter(Boolean).join(' ')];
    return candidates.map(cleanDisplayName).find(Boolean);
}

function buildProfile({subjectAttribute}: ScimClient, attributes: UserAttributes): ExternalProfile {
    const {[subjectAttribute]: subject, userName, emails = []} = attributes;
    if (!subject) {
        throw new SCIMMY.Types.Error(400, 'invalidValue', `Expected ${subjectAttribute} to hold the subject with which the user signs in`);
    }
    const email = emailSchema.safeParse((emails.find(({primary}) => primary) ?? emails[0])?.value).data;
    return {subject, username: userName, displayName: getDisplayName(attributes), email, isAllowed: true};
}

function toColumns({active, ...attributes}: UserAttributes) {
    return {foldedUserName: attributes.userName.toLowerCase(), externalId: attributes.externalId ?? null, attributes};
}

export class ScimUsers {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    listUsers(client: ScimClient, request: ListRequest): Promise<ResourcePage<ScimUser>> {
        const filter = new Map(request.filter.entries().map(([name, value]) => [name, name === 'username' ? value.toLowerCase() : value]));
        return listResources(this.#dependencies.database, USER_TABLE, client, {...request, filter});
    }

    getUser(client: ScimClient, id: string): Promise<ScimUser> {
        return loadResource(this.#dependencies.database, USER_TABLE, client, id);
    }

    /** The resource is stored last, so that repeating an interrupted request completes it. */
    async createUser(client: ScimClient, attributes: UserAttributes): Promise<ScimUser> {
        const {accountLifecycle, database, externalAccounts} = this.#dependencies;
        const {manager} = database;
        const {issuer} = client;
        const profile = buildProfile(client, attributes);
        const row = {...toColumns(attributes), scimId: randomUUID(), issuer, createdTs: Date.now()};
        const identity = await manager.findOneBy(ExternalIdentityEntity, {issuer, subject: profile.subject});
        const conflictingKeys = [{issuer, foldedUserName: row.foldedUserName}, ...identity ? [{userId: identity.userId}] : []];
        if (await manager.existsBy(ScimUserEntity, conflictingKeys)) {
            throw createConflictError();
        }

        const userId = await externalAccounts.resolveAccount(client, profile);
        if (!identity) {
            await recordAudit(database, SCIM_ACTOR, {action: 'user_created', userId});
        }
        await accountLifecycle.setUserLocked(SCIM_ACTOR, userId, attributes.active === false);
        await manager.insert(ScimUserEntity, {...row, userId}).catch(rethrowAsConflict);
        return this.getUser(client, row.scimId);
    }

    /** An absent `active` or `externalId` stays as it is. A lock applies first, so that no conflict can keep a leaver signed in. */
    async updateUser(client: ScimClient, {id, userId, attributes: previous}: ScimUser, requested: UserAttributes): Promise<ScimUser> {
        const {accountLifecycle, database, externalAccounts, profiles} = this.#dependencies;
        if (requested.active === false) {
            await accountLifecycle.setUserLocked(SCIM_ACTOR, userId, true);
        }

        const attributes = {...requested, externalId: requested.externalId ?? previous.externalId};
        const profile = buildProfile(client, attributes);
        await database.runTransaction(async (transaction) => {
            const {subject} = profile;
            await transaction.manager.update(ScimUserEntity, {scimId: id}, toColumns(attributes));
            const {affected} = await transaction.manager.update(ExternalIdentityEntity, {userId, subject: Not(subject)}, {subject});
            if (affected === 1) {
                await recordAudit(transaction, SCIM_ACTOR, {action: 'sign_in_subject_changed', userId, detail: subject});
            }
        }).catch(rethrowAsConflict);

        await externalAccounts.resolveAccount(client, profile);
        if (profile.displayName !== undefined && profile.displayName !== getDisplayName(previous)) {
            await profiles.setField(userId, 'displayname', profile.displayName);
        }
        if (requested.active === true) {
            await accountLifecycle.setUserLocked(SCIM_ACTOR, userId, false);
        }
        return this.getUser(client, id);
    }

    /**
     * The lock ends the access of the last administrator too, whose deactivation is refused. It comes second, because a device
     * that sees a lock keeps its data, and one that sees a deactivation wipes itself.
     */
    async deleteUser(client: ScimClient, id: string): Promise<void> {
        const {accountLifecycle, database} = this.#dependencies;
        const {userId} = await this.getUser(client, id);
        try {
            await accountLifecycle.deactivateUser(SCIM_ACTOR, userId);
        } finally {
            await accountLifecycle.setUserLocked(SCIM_ACTOR, userId, true);
        }
        await database.runTransaction(async (transaction) => {
            await removeFromAllGroups(transaction, userId);
            await transaction.manager.delete(ScimUserEntity, {scimId: id});
        });
    }
}
