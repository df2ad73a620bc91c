import {expect, it} from 'vitest';

import {environmentSchema} from './schema.ts';

import type {ZodType} from 'zod';

const INTRODUCTION = `# Settings

<!-- Generated from server/settings/schema.ts by: npm run test:node -- server/settings/reference --update -->

The server reads these environment variables at start, and names any that is wrong. [Sign-in](sign-in.md) lists those of each
identity provider.

| Variable | Default | Meaning |
|---|---|---|
`;

function formatDefault(schema: ZodType): string {
    const result = schema.safeParse(undefined);
    if (!result.success) {
        return 'Required';
    }
    const text = result.data === Infinity ? '' : String(result.data ?? '');
    return text && `\`${text}\``;
}

function formatRow([name, schema]: [string, ZodType]): string {
    const description = schema.description.replace(/[<*]/g, '\\$&');
    return `| \`${name}\` | ${formatDefault(schema)} | ${description} |\n`;
}

it('documents every variable of the schema in docs/settings.md', async () => {
    const rows = Object.entries(environmentSchema.shape).map(formatRow);

    await expect(INTRODUCTION + rows.join('')).toMatchFileSnapshot('../../docs/settings.md');
});
