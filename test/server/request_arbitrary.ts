/**
 * Generates requests from the zod schemas of a route.
 *
 * Random input almost never passes validation, and so never reaches a query. Each leaf is therefore drawn from the edge cases
 * and known identifiers that its own schema accepts, which finds the values that a schema should have refused.
 */
import * as fc from 'fast-check';
import {z} from 'zod';

import type {Route} from '@chancery/server/api/route';

const EDGE_STRINGS = [
    '',
    ' ',
    '0',
    '1',
    '-1',
    '1.5',
    '1e30',
    '9007199254740991',
    'true',
    '*',
    '%',
    '\\',
    "'",
    '{}',
    '__proto__',
    'constructor',
    'a\0b',
    '😀',
    'a'.repeat(255),
    'é'.repeat(1_000),
    '@unknown:chancery.test',
    '#alias:chancery.test',
    '!unknown',
    '$unknown',
    'a:b',
    'm.room.member',
    'm.room.power_levels',
    'm.room.redaction',
    'm.room.name',
    'm.login.password',
    'displayname',
];
const EDGE_SCALARS = [null, true, false, 0, 1, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e300];
const CONTENT_KEYS = ['membership', 'displayname', 'name', 'users', 'redacts', 'signatures', 'm.relates_to', '__proto__', 'a\0b'];
const PATH_PARAMETER_PATTERN = /[:*](\w+)/g;

function createLeafArbitrary(schema: z.ZodType, scalars: unknown[]): fc.Arbitrary<unknown> {
    if (schema.safeParse({}).success) {
        return fc.object({key: fc.constantFrom(...CONTENT_KEYS), values: [fc.constantFrom(...scalars)], maxDepth: 2});
    }

    const acceptedScalars = scalars.filter((value) => schema.safeParse(value).success);
    return fc.constantFrom(...acceptedScalars.length > 0 ? acceptedScalars : scalars);
}

function createSchemaArbitrary(schema: z.ZodType, scalars: unknown[]): fc.Arbitrary<unknown> {
    const createChild = (child: z.ZodType) => createSchemaArbitrary(child, scalars);
    const {def: definition} = schema;

    switch (definition.type) {
        case 'object':
            return fc.record(Object.fromEntries(Object.entries(definition.shape).map(([key, child]) => [key, createChild(child)])));
        case 'array':
            return fc.array(createChild(definition.element), {maxLength: 3});
        case 'map':
        case 'record':
            return fc.dictionary(createChild(definition.keyType), createChild(definition.valueType), {maxKeys: 3});
        case 'union':
            return fc.oneof(...definition.options.map(createChild));
        case 'default':
        case 'optional':
        case 'prefault':
            return fc.oneof(fc.constant(undefined), createChild(definition.innerType));
        case 'nullable':
            return fc.option(createChild(definition.innerType));
        default:
            return definition.out instanceof z.ZodMap ? createChild(definition.out) : createLeafArbitrary(schema, scalars);
    }
}

export function buildPath(route: Route, getParameter: (name: string) => string): string {
    return route.path.replace(/[{}]/g, '').replace(PATH_PARAMETER_PATTERN, (_match, name) => encodeURIComponent(getParameter(name)));
}

/** Known identifiers are repeated so that most requests address something that exists. */
function listStrings(knownStrings: string[]): string[] {
    return [...knownStrings, ...knownStrings, ...knownStrings, ...EDGE_STRINGS];
}

export function createBodyArbitrary(schema: z.ZodType, knownStrings: string[]): fc.Arbitrary<unknown> {
    return createSchemaArbitrary(schema, [...listStrings(knownStrings), ...EDGE_SCALARS]);
}

export function createRequestArbitrary(route: Route, knownStrings: string[]) {
    const strings = listStrings(knownStrings);
    const bodySchema = route.body ?? route.signedBody;
    return fc.record({
        params: createSchemaArbitrary(route.params ?? z.object({}), strings),
        query: createSchemaArbitrary(route.query ?? z.object({}), strings),
        body: bodySchema ? createBodyArbitrary(bodySchema, knownStrings) : fc.constant(undefined),
    }).map(({params, query, body}) => ({
        path: buildPath(route, (name) => params[name] ?? ''),

        // A timeout would turn the request into a long poll.
        query: {...query, timeout: undefined},
        body: route.method === 'GET' ? undefined : body,
    }));
}
