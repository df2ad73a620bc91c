import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {cp, mkdtemp, readdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import express, {type Router} from 'express';

import {createWebClientRouter} from '@chancery/server/api/web_client';

import type {Page} from '@playwright/test';

type ReleaseName = 'current' | 'next';

const CURRENT_RELEASE_DIRECTORY = 'dist/web';
const BUNDLE_DIRECTORY = '_expo/static/js/web';
const BUNDLE_HASH_PATTERN = /-[0-9a-f]{32}\.js/g;

/** Resolves once the service worker has stored the release and controls `page`. */
export async function waitForServiceWorker(page: Page): Promise<void> {
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', undefined, {polling: 100});
}

export async function readReleaseName(page: Page): Promise<ReleaseName> {
    return (await page.locator('script[defer]').last().getAttribute('src')).includes('-next-') ? 'next' : 'current';
}

/** Copies the build to `directory` and renames every bundle, as a release that changes all of them would. */
async function buildNextRelease(directory: string): Promise<void> {
    const renameBundles = (text: string) => text.replace(BUNDLE_HASH_PATTERN, '-next$&');
    await cp(CURRENT_RELEASE_DIRECTORY, directory, {recursive: true, dereference: true, filter: (source) => !(/\.(br|gz)$/).test(source)});
    const bundlePaths = (await readdir(path.join(directory, BUNDLE_DIRECTORY))).map((name) => path.join(directory, BUNDLE_DIRECTORY, name));
    for (const filePath of [path.join(directory, 'index.html'), ...bundlePaths]) {
        await writeFile(filePath, renameBundles(await readFile(filePath, 'utf8')));
        await rename(filePath, renameBundles(filePath));
    }
    await promisify(execFile)(process.execPath, ['scripts/build_service_worker.ts', directory]);
}

/** Serves the web client with the server's own router, on an origin whose release a test can replace. */
export async function startReleaseHost() {
    const directories = {current: CURRENT_RELEASE_DIRECTORY, next: await mkdtemp(path.join(tmpdir(), 'chancery-release-'))};
    await buildNextRelease(directories.next);

    let selectRouter: (urlPath: string) => Router;
    const listener = express().use((request, response, next) => selectRouter(request.path)(request, response, next)).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const url = `http://127.0.0.1:${listener.address().port}`;
    const services = {settings: {publicUrl: url}, rateLimiter: {consume: () => Promise.resolve()}};

    /** `staleUrlPath` is answered from the current release, as it would be by a process that is not yet upgraded. */
    function deployRelease(name: ReleaseName, staleUrlPath?: string): void {
        const deployedRouter = createWebClientRouter(services, directories[name]);
        const staleRouter = createWebClientRouter(services, directories.current);
        selectRouter = (urlPath) => (urlPath === staleUrlPath ? staleRouter : deployedRouter);
    }
    deployRelease('current');

    return {
        url,
        deployRelease,
        async stop() {
            listener.close().closeAllConnections();
            await rm(directories.next, {recursive: true, force: true});
        },
    };
}
