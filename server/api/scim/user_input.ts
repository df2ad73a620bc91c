import SCIMMY from 'scimmy';

import {userAttributesSchema} from '#organisation/directory_sync/scim_resources';

import {applyOperations, parseAttributes, parseOperations, pickAttributes} from './requests.ts';

import type {UserAttributes} from '#organisation/directory_sync/scim_resources';
import type {ScimUser} from '#organisation/directory_sync/scim_users';
import type {Operation} from './requests.ts';

export const USER_ATTRIBUTE_NAMES = Object.keys(userAttributesSchema.shape);

const BOOLEAN_PATH_PATTERN = /^active$|\.primary$/i;
const EMAIL_TYPE_PATTERN = /^emails\[type eq "(\w+)"\]\./i;

/** Entra ID sends "True" and "False". */
function convertBoolean(value: unknown): unknown {
    return typeof value === 'string' && /^(true|false)$/i.test(value) ? value.toLowerCase() === 'true' : value;
}

/** Entra ID sets `emails[type eq "work"].value` for a user without such an address, which RFC 7644 treats as an error. */
function addTargetedEmails({emails = []}: UserAttributes, operations: Operation[]): UserAttributes['emails'] {
    const targetedTypes = new Set(operations.flatMap(({path}) => EMAIL_TYPE_PATTERN.exec(path)?.[1] ?? []));
    const missingTypes = targetedTypes.difference(new Set(emails.map(({type}) => type)));
    return [...emails, ...missingTypes.values().map((type) => ({type}))];
}

export function parseUser(body: unknown): Promise<UserAttributes> {
    const input = pickAttributes(body, USER_ATTRIBUTE_NAMES);
    return parseAttributes(userAttributesSchema, () => new SCIMMY.Schemas.User({...input, active: convertBoolean(input.active)}, 'in'));
}

/** The result has `active` only if the request sets it. */
export function patchUser({id, attributes}: ScimUser, body: unknown): Promise<UserAttributes> {
    const operations = parseOperations(body, USER_ATTRIBUTE_NAMES).
        map(({op, path, value}) => ({op, path, value: BOOLEAN_PATH_PATTERN.test(path) ? convertBoolean(value) : value}));
    const current = {...attributes, id, emails: addTargetedEmails(attributes, operations)};
    return parseAttributes(userAttributesSchema, () => applyOperations(new SCIMMY.Schemas.User(current, 'out'), operations));
}
