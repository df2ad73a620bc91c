import {build} from 'esbuild';
import {describe, expect, it} from 'vitest';

import {findDevelopmentMarkers, readBundles} from './development_markers.ts';

describe.each([
    ['web', 'dist/web', 'createAppDependencies'],
    ['iOS', 'dist/phones/_expo/static/js/ios', 'createAppDependencies'],
    ['Android', 'dist/phones/_expo/static/js/android', 'createAppDependencies'],
    ['server', 'server/dist', 'startServer'],
])('the %s bundle', (_platform, directory, shippedName) => {
    it('exists, and keeps the names of exports', async () => {
        expect((await readBundles(directory)).includes(shippedName)).toBe(true);
    });

    it('holds no fake and no sample account', async () => {
        expect(await findDevelopmentMarkers(await readBundles(directory))).toEqual([]);
    });
});

it.each([
    ['dev/sample_accounts_api.ts', 'createSampleAccountsApi'],
    ['dev/socket_push_gateway.ts', 'createSocketPushGateway'],
    ['dev/server/sample_organisations.ts', 'Amara Okafor'],
    ['dev/server/directory_media_store.ts', 'openDirectoryMediaStore'],
    ['test/app/fake_auth_browser.ts', 'FakeAuthBrowser'],
])('the search finds %s after minification', async (entryPoint, expectedMarker) => {
    const {outputFiles: [bundle]} = await build({entryPoints: [entryPoint], format: 'cjs', minify: true, write: false});

    expect(await findDevelopmentMarkers(Buffer.from(bundle.contents))).toContain(expectedMarker);
});
