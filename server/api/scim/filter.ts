import SCIMMY from 'scimmy';
import {z} from 'zod';

import {attributeTextSchema} from '#organisation/directory_sync/scim_resources';

/** scimmy leaves the JSON escapes of a quoted value in place. */
const equalitySchema = z.tuple([z.string().toLowerCase().pipe(z.literal('eq')), z.union([z.string(), z.number()])]).
    transform(([, value]) => JSON.parse(`"${value}"`) as string).
    pipe(attributeTextSchema);

/** `members eq "x"`, `members[value eq "x"]` and `emails[type eq "work"].value eq "x"` all compare the attribute's value. */
const comparisonSchema = z.union([equalitySchema, z.object({value: equalitySchema}).transform(({value}) => value)]);
const conjunctionSchema = z.tuple([z.record(z.string(), comparisonSchema)]);

/** Returns the values that `expression` requires, by lower-case attribute name. */
export function parseFilter(expression: string): Map<string, string> {
    try {
        // scimmy's tokeniser ends a string at an escaped quote.
        const filter: unknown[] = new SCIMMY.Types.Filter(expression.replace(/\\./g, (escape) => (escape === '\\"' ? '\\u0022' : escape)));
        const [comparisons] = conjunctionSchema.parse([...filter]);
        return new Map(Object.entries(comparisons).map(([name, value]) => [name.toLowerCase(), value]));
    } catch {
        throw new SCIMMY.Types.Error(400, 'invalidFilter', 'Expected a filter of "eq" comparisons joined by "and"');
    }
}
