import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {expect, test} from 'vitest';

import {EventType} from '@chancery/protocol/events';
import {DATABASE_NAME} from '@database/database';
import {deleteUnsentEvent, enqueueEvent} from '@database/writers/send_queue';

import {buildEdit, buildRedaction} from './relation_fixtures';
import {startScriptedApp} from './scripted_app';
import {buildRoomUpdate, buildText, ROOM_ID} from './sync_fixtures';

const TEXT = 'confidential';

async function isTextOnDisk(directory: string): Promise<boolean> {
    const contents = await Promise.all(['', '-wal'].map((suffix) => readFile(path.join(directory, DATABASE_NAME + suffix))));
    return contents.some((content) => content.includes(TEXT));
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
