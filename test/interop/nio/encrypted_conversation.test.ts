import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {afterAll, beforeAll, expect, it, onTestFinished} from 'vitest';

import {startSignedInApp} from '@test/app/app_fixture';
import {queueFile, readMedia, waitForAttachments} from '@test/files/attachments';
import {computeDigest} from '@test/media/media_requests';
import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

/** Debian installs `python3-matrix-nio` for this interpreter only. */
const PYTHON_PATH = '/usr/bin/python3';
const BOT_PATH = path.join(import.meta.dirname, 'echo_bot.py');

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

async function startBot({userId, password}: TestUser, roomId: string): Promise<void> {
    const storeDirectory = await mkdtemp(path.join(tmpdir(), 'chancery-nio-'));
    const child = spawn(PYTHON_PATH, [BOT_PATH, server.url, userId, roomId, storeDirectory], {stdio: ['pipe', 'inherit', 'inherit']});
    const exit = once(child, 'exit');
    child.stdin.end(password);
    onTestFinished(async () => {
        child.kill();
        await exit;
        await rm(storeDirectory, {recursive: true});
    });
}

async function startConversation() {
    const [appUser, botUser] = await Promise.all([server.createUser(), server.createUser()]);
    const app = await startSignedInApp(server, appUser);
    const roomId = await app.createRoom({invitees: [botUser.userId]});
    await startBot(botUser, roomId);
    await expect.poll(() => app.readRoom(roomId)).toMatchObject({joinedMemberCount: 2});
    return {app, roomId};
}

it("the app and matrix-nio decrypt each other's messages", async () => {
    const {app, roomId} = await startConversation();

    await app.sendText(roomId, 'tender');

    await expect.poll(() => app.readMessages(roomId)).
        toMatchObject(['tender', 'TENDER'].map((body) => ({content: {body}, isUnencrypted: false})));
});

it("the app and matrix-nio decrypt each other's files", async () => {
    const {app, roomId} = await startConversation();
    const bytes = randomBytes(333_333);

    await queueFile(app, roomId, {bytes});

    const [, answer] = await waitForAttachments(app, roomId, 2);
    expect(computeDigest(await readMedia(app, answer.source))).toBe(computeDigest(bytes.toReversed()));
});
