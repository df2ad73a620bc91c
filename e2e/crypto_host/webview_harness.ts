import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

import {ContextChannel} from '@chancery/crypto-engine/context/channel';
import {CryptoHostError} from '@chancery/crypto-engine/port';
import {createWebViewHost} from '@platform/crypto_host/webview_host';
import {createNodeSqliteDriver} from '@test/app/sqlite_driver';

import {GENERATED_DIRECTORY, type HostHarness} from './harness';

import type {BrowserContext, Page} from '@playwright/test';
import type {CryptoHost} from '@typings/platform/crypto_host';
import type {SqliteConnection, SqlValue} from '@typings/platform/sqlite';

const PAGE_URL = pathToFileURL(path.join(GENERATED_DIRECTORY, 'page.html')).href;

/** The phone host, with a Chromium page in place of the WebView and node:sqlite in place of expo-sqlite. */
export class WebViewHarness implements HostHarness {
    readonly host: CryptoHost;
    readonly sqliteDirectory: string;

    /** Where react-native-webview dispatches messages: `window` on iOS and `document` on Android. */
    messageTarget: 'window' | 'document' = 'window';

    /** Runs before each SQLite statement, and fails it by throwing. */
    onStatement?: (sql: string, parameters: SqlValue[]) => void;
    private readonly context: BrowserContext;
    private page: Page;

    constructor(context: BrowserContext, sqliteDirectory: string) {
        this.context = context;
        this.sqliteDirectory = sqliteDirectory;
        const sqlite = createNodeSqliteDriver(sqliteDirectory);
        this.host = createWebViewHost(() => this.openChannel(), {
            ...sqlite,
            openDatabase: async (name) => this.observeStatements(await sqlite.openDatabase(name)),
        });
    }

    getEngineContext(): Page {
        return this.page;
    }

    killEngine(): Promise<void> {
        return this.page.close();
    }

    async openSameOriginPage(): Promise<Page> {
        const page = await this.context.newPage();
        await page.goto(pathToFileURL(GENERATED_DIRECTORY).href);
        return page;
    }

    close(): Promise<void> {
        return rm(this.sqliteDirectory, {recursive: true});
    }

    private openChannel(): ContextChannel {
        const newPage = this.context.newPage();
        const terminateChannel = (reason: unknown) => channel.terminate(new CryptoHostError('terminated', String(reason)));
        const channel = new ContextChannel({
            postMessage: (data) => {
                const script = `${this.messageTarget}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({data})}))`;
                newPage.then((page) => page.evaluate(script)).catch(terminateChannel);
            },
            destroyContext: () => newPage.then((page) => page.close()),
            timeoutMs: 60_000,
        });
        newPage.then(async (page) => {
            this.page = page;
            page.on('close', () => terminateChannel('The page closed'));
            await page.exposeFunction('postToHost', (data: string) => channel.receiveMessage(data));
            await page.addInitScript('window.ReactNativeWebView = {postMessage: (data) => postToHost(data)}');
            await page.goto(PAGE_URL);
        }).catch(terminateChannel);
        return channel;
    }

    private observeStatements(connection: SqliteConnection): SqliteConnection {
        return {
            ...connection,
            executeScript: async (sql) => {
                this.onStatement?.(sql, []);
                return connection.executeScript(sql);
            },
            executeQuery: async (sql, parameters) => {
                this.onStatement?.(sql, parameters);
                return connection.executeQuery(sql, parameters);
            },
        };
    }
}

export async function createWebViewHarness(context: BrowserContext): Promise<WebViewHarness> {
    return new WebViewHarness(context, await mkdtemp(path.join(tmpdir(), 'chancery-mirror-')));
}
