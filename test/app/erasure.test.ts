import {readFile} from 'node:fs/promises';
import path from 'node:path';

import * as fc from 'fast-check';
import {expect, test} from 'vitest';

import {EventType} from '@chancery/protocol/events';
import {DATABASE_NAME} from '@database/database';
import {deleteUnsentEvent, enqueueEvent} from '@database/writers/send_queue';
import {clearSyncedData} from '@database/writers/sync_state';
import {deleteTimelines} from '@database/writers/timeline';

import {buildEdit, buildRedaction} from './relation_fixtures';
import {startScriptedApp} from './scripted_app';
import {buildRoomUpdate, buildText, ROOM_ID} from './sync_fixtures';

const TEXT = 'confidential';

async function findTextsOnDisk(directory: string, texts: string[]): Promise<string[]> {
    const contents = await Promise.all(['', '-wal'].map((suffix) => readFile(path.join(directory, DATABASE_NAME + suffix))));
    return texts.filter((text) => contents.some((content) => content.includes(text)));
}

async function isTextOnDisk(directory: string): Promise<boolean> {
    return (await findTextsOnDisk(directory, [TEXT])).length > 0;
}

/** Stores messages of varied lengths and timestamps and redacts half of them, which makes SQLite move rows between pages. */
async function startWithRedactedMessages() {
    const {app, deliverUpdate} = await startScriptedApp();
    const shape = fc.noBias(fc.record({paddingLength: fc.nat(600), ts: fc.nat(1_000_000), isRedacted: fc.boolean()}));
    const messages = (await fc.sample(shape, {seed: 2, numRuns: 1_000})).map(({paddingLength, ts, isRedacted}, index) => {
        const text = `${TEXT}${index}x`;
        const event = buildText(`${text} ${'-'.repeat(paddingLength)}`, {event_id: `$m${index}`, origin_server_ts: ts});
        return {text, event, isRedacted};
    });
    const redactedMessages = messages.filter(({isRedacted}) => isRedacted);
    await deliverUpdate(buildRoomUpdate(messages.map(({event}) => event)));
    await deliverUpdate(buildRoomUpdate(redactedMessages.map(({event}) => buildRedaction(event))));
    return {app, redactedTexts: redactedMessages.map(({text}) => text)};
}

test('a redaction erases the text of a message and of its edit from the database files', async () => {
    const {app, deliverUpdate} = await startScriptedApp();
    const original = buildText(TEXT);
    await deliverUpdate(buildRoomUpdate([original, buildEdit(original, `${TEXT} minutes`)]));
    expect(await isTextOnDisk(app.directory)).toBe(true);

    await deliverUpdate(buildRoomUpdate([buildRedaction(original)]));

    expect(await isTextOnDisk(app.directory)).toBe(false);
});

test('deleting an unsent message erases its text from the database files', async () => {
    const {app: {directory, session: {database}}} = await startScriptedApp();
    await database.write(async (transaction) => {
        await enqueueEvent(transaction, ROOM_ID, 'unsent', {type: EventType.Message, content: {msgtype: 'm.text', body: TEXT}});
        await transaction.query("UPDATE send_queue SET state = 'failed'");
    });
    expect(await isTextOnDisk(directory)).toBe(true);

    await database.write((transaction) => deleteUnsentEvent(transaction, ROOM_ID, 'unsent'));

    expect(await isTextOnDisk(directory)).toBe(false);
});

test('the copies of redacted text in unused parts of pages are erased in the background, also after a kill', async () => {
    const {app, redactedTexts} = await startWithRedactedMessages();
    await app.restart();
    expect(await findTextsOnDisk(app.directory, redactedTexts), 'The seed must leave a copy').not.toEqual([]);

    app.foregroundState.emit(false);

    await expect.poll(() => findTextsOnDisk(app.directory, redactedTexts)).toEqual([]);
});

test('a compaction keeps the timeline', async () => {
    const {app} = await startWithRedactedMessages();
    const timeline = await app.readTimeline(ROOM_ID);

    await app.session.database.compactIfDue('idle');

    expect(await app.readTimeline(ROOM_ID)).toEqual(timeline);
});

test('a new sync epoch erases the text of the previous one from the database files', async () => {
    const {app: {directory, session: {database}}, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildRoomUpdate([buildText(TEXT)]));

    await database.write(clearSyncedData);

    expect(await isTextOnDisk(directory)).toBe(false);
});

test('deleting a timeline erases its text from the database files', async () => {
    const {app: {directory, session: {database}}, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildRoomUpdate([buildText(TEXT)]));

    await database.write((transaction) => deleteTimelines(transaction, [ROOM_ID]));

    expect(await isTextOnDisk(directory)).toBe(false);
});
