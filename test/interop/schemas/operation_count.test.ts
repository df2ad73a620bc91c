import {readFile} from 'node:fs/promises';

import {expect, it} from 'vitest';

import {DISABLED_FEATURE_ROUTES} from '@chancery/server/api/matrix/disabled_features';
import {ROUTES} from '@chancery/server/api/routes';
import {V3} from '@test/server/http_client';

import {loadOperations} from './operations.ts';

import type {Operation} from './operations.ts';

/** The single sign-on router serves browser pages, and is not part of the route table. */
const SSO_ROUTE = {method: 'GET', path: `${V3}/login/sso/redirect{/:providerId}`};

function countRouted(operations: Operation[], routes: Array<{method: string; path: string}>): number {
    const patterns = routes.map(({method, path}) => {
        return new RegExp(`^${method} ${path.replace(/:\w+/g, '[^/]+').replaceAll('{', '(').replaceAll('}', ')?')}/?$`);
    });
    return operations.filter(({method, path}) => patterns.some((pattern) => pattern.test(`${method} ${path}`))).length;
}

it.each([['Client-Server', 'client-server'], ['Server-Server', 'server-server']] as const)('documents the %s counts', async (name, api) => {
    const operations = await loadOperations(api);
    const disabledCount = countRouted(operations, DISABLED_FEATURE_ROUTES);
    const routedCount = countRouted(operations, [...ROUTES, SSO_ROUTE]);
    const lines = (await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8')).split('\n');

    expect(lines.find((line) => line.startsWith(`- ${name} API:`)).match(/\d+/g).map(Number)).
        toEqual([routedCount - disabledCount, operations.length, disabledCount, operations.length - routedCount]);
});
