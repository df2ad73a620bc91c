/** Parses SCIM requests, accepting the forms that Entra ID and Okta document where they differ from RFC 7644. */
import SCIMMY from 'scimmy';
import {z} from 'zod';

import {parseInput} from '#api/validation';
import {isJsonObject} from '@chancery/protocol/events';
import {jsonObjectSchema} from '@chancery/protocol/room_api';

import {parseFilter} from './filter.ts';

import type {ListRequest} from '#organisation/directory_sync/scim_resources';

export const MAX_PAGE_SIZE = 200;

const MAX_OPERATIONS = 1_000;
const MAX_PATH_LENGTH = 1_024;
const CORE_SCHEMA_PREFIX_PATTERN = /^urn:ietf:params:scim:schemas:core:2\.0:(User|Group):/i;

const listQuerySchema = z.object({
    filter: z.string().max(MAX_PATH_LENGTH).optional(),
    startIndex: z.coerce.number().int().default(1),
    count: z.coerce.number().int().default(MAX_PAGE_SIZE),
});

const operationSchema = z.object({
    op: z.string().toLowerCase().pipe(z.enum(['add', 'remove', 'replace'])),
    path: z.string().max(MAX_PATH_LENGTH).optional(),
    value: z.unknown().optional(),
});

const patchSchema = z.object({Operations: z.array(operationSchema).min(1).max(MAX_OPERATIONS)});

export type Operation = z.output<typeof operationSchema> & {path: string};

/** RFC 7644, section 3.4.2.4: out-of-range paging parameters are clamped. */
export function parseListRequest(query: unknown): ListRequest {
    const {filter, startIndex, count} = parseInput(listQuerySchema, query, 'M_INVALID_PARAM');
    return {
        filter: filter ? parseFilter(filter) : new Map<string, string>(),
        offset: Math.max(startIndex - 1, 0),
        limit: Math.min(Math.max(count, 0), MAX_PAGE_SIZE),
    };
}

/** Returns the lower-case name of the top-level attribute that `path` addresses. */
export function getAttributeName(path: string): string {
    return path.replace(/[.[].*/s, '').toLowerCase();
}

/** Returns the operations on `attributeNames`. An operation without a path becomes one for each attribute of its value. */
export function parseOperations(body: unknown, attributeNames: string[]): Operation[] {
    const operations = parseInput(patchSchema, body, 'M_BAD_JSON').Operations.flatMap(({op, path, value}) => {
        if (path) {
            return [{op, path, value}];
        }
        if (op === 'remove' || !isJsonObject(value)) {
            throw new SCIMMY.Types.Error(400, 'noTarget', `Expected a path for the ${op} operation`);
        }
        return Object.entries(value).map(([name, attributeValue]) => ({op, path: name, value: attributeValue}));
    });
    return operations.
        map((operation) => ({...operation, path: operation.path.replace(CORE_SCHEMA_PREFIX_PATTERN, '')})).
        filter(({path}) => attributeNames.some((name) => name.toLowerCase() === getAttributeName(path)));
}

/** Returns the entries of a request body that `names` lists, in any letter case. Null means unassigned (RFC 7643, section 2.5). */
export function pickAttributes(body: unknown, names: string[]): Record<string, unknown> {
    const valuesByName = new Map(Object.entries(parseInput(jsonObjectSchema, body, 'M_BAD_JSON')).map(([name, value]) => (
        [name.toLowerCase(), value]
    )));
    return Object.fromEntries(names.map((name) => [name, valuesByName.get(name.toLowerCase()) ?? undefined]));
}

/** scimmy reports some invalid input as a `TypeError`. */
export async function parseAttributes<Output>(schema: z.ZodType<Output>, createResource: () => object | Promise<object>): Promise<Output> {
    try {
        const json = JSON.stringify(await createResource(), (_key, value: unknown) => value ?? undefined);
        return parseInput(schema, JSON.parse(json), 'M_BAD_JSON');
    } catch (error) {
        throw error instanceof TypeError ? new SCIMMY.Types.Error(400, 'invalidValue', error.message) : error;
    }
}

export async function applyOperations(resource: SCIMMY.Types.Schema, operations: Operation[]): Promise<object> {
    if (operations.length === 0) {
        return resource;
    }

    // `apply` resolves to undefined if nothing changed, which its declared type omits.
    const patch = new SCIMMY.Messages.PatchOp({schemas: [SCIMMY.Messages.PatchOp.id], Operations: operations});
    return await patch.apply(resource) ?? resource;
}
