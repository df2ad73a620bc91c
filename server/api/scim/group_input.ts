/** Members bypass scimmy, whose resources take about a second for every few thousand of them. They become changes for the database. */
import SCIMMY from 'scimmy';
import {z} from 'zod';

import {parseInput} from '#api/validation';
import {attributeTextSchema, groupAttributesSchema} from '#organisation/directory_sync/scim_resources';

import {parseFilter} from './filter.ts';
import {applyOperations, getAttributeName, parseAttributes, parseOperations, pickAttributes} from './requests.ts';

import type {GroupUpdate, MemberChange, ScimGroup} from '#organisation/directory_sync/scim_groups';
import type {Operation} from './requests.ts';

export const GROUP_ATTRIBUTE_NAMES = [...Object.keys(groupAttributesSchema.shape), 'members'];

const membersSchema = z.array(z.object({value: attributeTextSchema}).transform(({value}) => value));

function parseMemberIds(members: unknown): string[] {
    return parseInput(membersSchema, [members].flat(), 'M_BAD_JSON');
}

function parseMemberChange({op, path, value}: Operation): MemberChange {
    if (path.toLowerCase() === 'members') {
        return op === 'remove' && value === undefined ? {op: 'replace', memberIds: []} : {op, memberIds: parseMemberIds(value)};
    }
    if (op !== 'remove') {
        throw new SCIMMY.Types.Error(400, 'invalidPath', `Expected the path "members" for the ${op} operation`);
    }
    return {op, memberIds: [...parseFilter(path).values()]};
}

/** Without `members`, the members stay as they are. */
export async function parseGroup(body: unknown): Promise<GroupUpdate> {
    const {members, ...input} = pickAttributes(body, GROUP_ATTRIBUTE_NAMES);
    return {
        attributes: await parseAttributes(groupAttributesSchema, () => new SCIMMY.Schemas.Group(input, 'in')),
        memberChanges: members ? [{op: 'replace', memberIds: parseMemberIds(members)}] : [],
    };
}

export async function patchGroup({id, attributes}: ScimGroup, body: unknown): Promise<GroupUpdate> {
    const operations = parseOperations(body, GROUP_ATTRIBUTE_NAMES);
    const attributeOperations = operations.filter(({path}) => getAttributeName(path) !== 'members');
    const current = new SCIMMY.Schemas.Group({...attributes, id}, 'out');
    return {
        attributes: await parseAttributes(groupAttributesSchema, () => applyOperations(current, attributeOperations)),
        memberChanges: operations.filter(({path}) => getAttributeName(path) === 'members').map(parseMemberChange),
    };
}
