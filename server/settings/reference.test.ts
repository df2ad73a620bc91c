import {expect, it} from 'vitest';

import {ldapSchema, oidcSchema, samlSchema} from './provider_schema.ts';
import {environmentSchema} from './schema.ts';

import type {ZodType} from 'zod';

type Shape = Record<string, ZodType>;

const PROVIDER_SHAPES: Record<string, Shape> = {oidc: oidcSchema.shape, saml: samlSchema.shape, ldap: ldapSchema.shape};

function formatDefault(schema: ZodType): string {
    const result = schema.safeParse(undefined);
    if (!result.success) {
        return 'Required';
    }
    const text = result.data === Infinity ? '' : String(result.data ?? '');
    return text && `\`${text}\``;
}

/** `shapesByHeading` gives one column of defaults for each shape. */
function formatTable(names: string[], shapesByHeading: Record<string, Shape>): string {
    const shapes = Object.values(shapesByHeading);
    const headings = ['Variable', ...Object.keys(shapesByHeading), 'Meaning'];
    const rows = names.map((name) => {
        return [`\`${name}\``, ...shapes.map((shape) => formatDefault(shape[name])), shapes[0][name].description.replace(/[<*]/g, '\\$&')];
    });
    return [headings, headings.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function isSharedByAllProviders(name: string): boolean {
    return new Set(Object.values(PROVIDER_SHAPES).map((shape) => shape[name]?.description)).size === 1;
}

function formatProviderSection([type, shape]: [string, Shape]): string {
    return `### \`TYPE=${type}\`\n\n${formatTable(Object.keys(shape).filter((name) => !isSharedByAllProviders(name)), {Default: shape})}`;
}

it('documents every variable of the schemas in docs/settings.md', async () => {
    await expect(`# Settings

<!-- Generated from the schemas in server/settings by: npm run test:node -- server/settings/reference --update -->

The server reads these environment variables at start, and names any that is wrong. An empty variable counts as unset. Node's own
\`NODE_EXTRA_CA_CERTS\` adds private certificate authorities.

${formatTable(Object.keys(environmentSchema.shape), {Default: environmentSchema.shape})}

## Identity providers

Each name below takes the prefix \`CHANCERY_PROVIDER_<ID>_\`, with an ID of \`CHANCERY_PROVIDERS\` in capitals. \`TYPE\` is required, and
selects the protocol. [Sign-in](sign-in.md) has examples.

${formatTable(Object.keys(oidcSchema.shape).filter(isSharedByAllProviders), PROVIDER_SHAPES)}

${Object.entries(PROVIDER_SHAPES).map(formatProviderSection).join('\n\n')}
`).toMatchFileSnapshot('../../docs/settings.md');
});
