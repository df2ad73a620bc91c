/** The SCIM attributes that the server stores. It ignores all others. */
import SCIMMY from 'scimmy';
import {QueryFailedError} from 'typeorm';
import {z} from 'zod';

import {textSchema} from '@chancery/protocol/account_api';

import type {SqlExecutor} from '#database/sql';
import type {QueryResultRow} from 'pg';

const MAX_ATTRIBUTE_LENGTH = 512;
const MAX_EMAIL_COUNT = 20;
const UNIQUE_VIOLATION_CODE = '23505';

export const attributeTextSchema = textSchema.max(MAX_ATTRIBUTE_LENGTH);

const optionalTextSchema = attributeTextSchema.optional();

export const userAttributesSchema = z.object({
    userName: attributeTextSchema.min(1),
    externalId: optionalTextSchema,
    active: z.boolean().optional(),
    displayName: optionalTextSchema,
    name: z.object({formatted: optionalTextSchema, givenName: optionalTextSchema, familyName: optionalTextSchema}).optional(),
    emails: z.array(z.object({value: optionalTextSchema, type: optionalTextSchema, primary: z.boolean().optional()})).
        max(MAX_EMAIL_COUNT).
        overwrite((emails) => emails.filter(({value}) => value)).
        optional(),
});

export const groupAttributesSchema = z.object({displayName: attributeTextSchema.min(1), externalId: optionalTextSchema});

export type UserAttributes = z.output<typeof userAttributesSchema>;
export type GroupAttributes = z.output<typeof groupAttributesSchema>;

/** The provisioning service of one identity provider. It sees only the resources of its `issuer`. */
export type ScimClient = {
    issuer: string;

    /** The attribute that holds the subject with which the person signs in at the provider. */
    subjectAttribute: 'externalId' | 'userName';
};

export type ListRequest = {

    /** The values that a resource must all have, by lower-case attribute name. */
    filter: Map<string, string>;
    offset: number;
    limit: number;
};

export type ResourcePage<Resource> = {resources: Resource[]; totalCount: number};

export type ResourceTable = {
    columns: string;
    source: string;
    order: string;

    /** SQL conditions by lower-case attribute name, with `?` for the value. */
    conditions: Map<string, string>;
};

export function createNotFoundError(id: string): Error {
    return new SCIMMY.Types.Error(404, null, `There is no resource ${id}`);
}

export function createConflictError(): Error {
    return new SCIMMY.Types.Error(409, 'uniqueness', 'Another resource has this userName or externalId');
}

/** Rethrows `error`, converting a unique violation to a 409. */
export function rethrowAsConflict(error: unknown): never {
    throw error instanceof QueryFailedError && 'code' in error && error.code === UNIQUE_VIOLATION_CODE ? createConflictError() : error;
}

export async function listResources<Resource extends QueryResultRow>(
    database: SqlExecutor,
    {columns, source, order, conditions}: ResourceTable,
    {issuer}: ScimClient,
    {filter, offset, limit}: ListRequest,
): Promise<ResourcePage<Resource>> {
    const clauses = [...filter.keys()].map((name, index) => {
        const condition = conditions.get(name);
        if (condition === undefined) {
            throw new SCIMMY.Types.Error(400, 'invalidFilter', `Expected a filter on ${[...conditions.keys()].join(', ')}, not on ${name}`);
        }
        return condition.replace('?', () => `$${index + 2}`);
    });

    const from = `FROM ${source} WHERE ${['issuer = $1', ...clauses].join(' AND ')}`;
    const parameters = [issuer, ...filter.values()];
    const paging = `ORDER BY ${order} OFFSET $${parameters.length + 1} LIMIT $${parameters.length + 2}`;
    const resources = await database.query<Resource>(`SELECT ${columns} ${from} ${paging}`, [...parameters, offset, limit]);
    const [total] = await database.query<{count: number}>(`SELECT count(*) ${from}`, parameters);
    return {resources, totalCount: total?.count ?? 0};
}

export async function loadResource<Resource extends QueryResultRow>(
    database: SqlExecutor,
    table: ResourceTable,
    client: ScimClient,
    id: string,
): Promise<Resource> {
    const request = {filter: new Map([['id', id]]), offset: 0, limit: 1};
    const {resources: [resource]} = await listResources<Resource>(database, table, client, request);
    if (!resource) {
        throw createNotFoundError(id);
    }
    return resource;
}
