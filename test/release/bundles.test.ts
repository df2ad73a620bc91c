import {build} from 'esbuild';
import {describe, expect, it} from 'vitest';

import {findDevelopmentMarkers, readBundles} from './development_markers.ts';

describe.each([
    ['web', 'dist/web'],
    ['iOS', 'dist/phones/_expo/static/js/ios'],
    ['Android', 'dist/phones/_expo/static/js/android'],
])('the %s export', (_platform, directory) => {
    it('exists, and keeps the names of exports', async () => {
        expect((await readBundles(directory)).includes('createAppDependencies')).toBe(true);
    });

    it('holds no fake and no sample account', async () => {
        expect(await findDevelopmentMarkers(await readBundles(directory))).toEqual([]);
    });
});

it.each([
    ['dev/sample_accounts_api.ts', 'createSampleAccountsApi'],
    ['dev/socket_push_gateway.ts', 'createSocketPushGateway'],
    ['dev/server/sample_organisations.ts', 'Amara Okafor'],
    ['test/app/fake_auth_browser.ts', 'FakeAuthBrowser'],
])('the search finds %s after minification', async (entryPoint, expectedMarker) => {
    const {outputFiles: [bundle]} = await build({entryPoints: [entryPoint], format: 'cjs', minify: true, write: false});

    expect(await findDevelopmentMarkers(Buffer.from(bundle.contents))).toContain(expectedMarker);
});
