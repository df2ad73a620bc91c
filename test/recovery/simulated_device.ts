import {expect} from 'vitest';

import {closeRoom, openRoom} from '@actions/local/timeline';
import {fetchGapPage} from '@actions/remote/timeline';
import {readAccountData} from '@queries/account_data';
import {readOldestKeyInboxEntry} from '@queries/sync_state';
import {interceptSocket, startSignedInApp} from '@test/app/app_fixture';
import {AppError} from '@utils/errors';

import type {GapRow} from '@database/rows';
import type {HeadlessApp} from '@test/app/headless_app';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';
import type {Session} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export const SYNC_MARKER_TYPE = 'org.example.sync_marker';

/** Long enough for several consecutive back-offs. */
const POLL_OPTIONS = {interval: 100, timeout: 180_000};

/** A headless app whose requests can reach the server and then lose their response. */
export class SimulatedDevice {
    app: HeadlessApp;
    isOnline = true;
    losesNextResponse = false;
    losesNextAcknowledgement = false;

    async signIn(server: TestServer, user: TestUser): Promise<void> {
        this.app = await startSignedInApp(server, user, {
            fetch: async (url, options) => {
                const response = await fetch(url, options);
                if (this.losesNextResponse) {
                    this.losesNextResponse = false;
                    throw new TypeError('Network request failed');
                }
                return response;
            },
            connectSocket: interceptSocket((connection) => ({
                sendEvent: async (request) => {
                    const acknowledgement = await connection.sendEvent(request);
                    if (this.losesNextAcknowledgement) {
                        this.losesNextAcknowledgement = false;
                        throw new AppError('unreachable', 'The acknowledgement was lost');
                    }
                    return acknowledgement;
                },
            })),
        });
    }

    async setOnline(isOnline: boolean): Promise<void> {
        if (isOnline !== this.isOnline) {
            this.isOnline = isOnline;
            await (isOnline ? this.app.goOnline() : this.app.goOffline());
        }
    }

    /** Repeats `action` after a lost response, as a person would. */
    async runAction(action: (session: Session) => Promise<ActionResult<unknown>>): Promise<void> {
        await this.setOnline(true);
        await this.app.waitUntilOnline();
        await expect.poll(async () => (await action(this.app.session)).error, POLL_OPTIONS).toBeUndefined();
    }

    async waitUntilSent(): Promise<void> {
        await expect.poll(() => this.queryRows('SELECT state, error_code FROM send_queue'), POLL_OPTIONS).toEqual([]);
    }

    async waitUntilGrantsFulfilled(roomId: string): Promise<void> {
        const {engine} = this.app.session.encryption.services;
        await expect.poll(() => engine.call('listGrantRoomIds', null), POLL_OPTIONS).not.toContain(roomId);
    }

    /** Resolves once the device has processed everything that the server had when `marker` was stored. */
    async waitForSyncMarker(marker: number): Promise<void> {
        await expect.poll(() => this.app.session.database.read(async (reader) => {
            return [await readAccountData(reader, SYNC_MARKER_TYPE), await readOldestKeyInboxEntry(reader)];
        }), POLL_OPTIONS).toEqual([{marker}, undefined]);
    }

    /** Opens the room, loads its whole history, and resolves once `expectedCount` messages are readable. */
    async expectReadableHistory(roomId: string, expectedCount: number): Promise<void> {
        const {session} = this.app;
        await openRoom(session, roomId);
        const readGaps = () => this.queryRows<GapRow>('SELECT * FROM gaps WHERE room_id = ?', roomId);
        for (let [gap] = await readGaps(); gap; [gap] = await readGaps()) {
            await fetchGapPage(session, gap);
        }

        const countSql = `
            SELECT count(content ->> 'body') AS readableCount, count(decryption_failure) AS undecryptableCount
            FROM events WHERE room_id = ? AND is_encrypted
        `;
        const expectedCounts = {readableCount: expectedCount, undecryptableCount: 0};
        await expect.poll(() => this.queryRows(countSql, roomId), POLL_OPTIONS).toEqual([expectedCounts]);
        closeRoom(session, roomId);
    }

    private queryRows<Row>(sql: string, ...parameters: string[]): Promise<Row[]> {
        return this.app.session.database.read((reader) => reader.query<Row>(sql, ...parameters));
    }
}
