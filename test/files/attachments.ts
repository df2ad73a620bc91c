import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {openMedia} from '@files/actions/download';
import {sendFile, type SendOptions} from '@files/actions/send_file';
import {observeTimeline} from '@queries/timeline';
import {unwrapResult, waitForQuery} from '@test/app/results';

import type {Attachment, MediaSource} from '@files/types';
import type {HeadlessApp} from '@test/app/headless_app';
import type {PickedFile} from '@typings/platform/files';
import type {Timeline} from '@typings/timeline';

type TestFile = {bytes: Uint8Array; name?: string; mimeType?: string};

export async function createPickedFile(app: HeadlessApp, file: TestFile): Promise<PickedFile> {
    const {bytes, name = 'report.pdf', mimeType = 'application/pdf'} = file;
    const uri = path.join(app.directory, `picked-${crypto.randomUUID()}`);
    await writeFile(uri, bytes);
    return {uri, name, mimeType, size: bytes.length, release: () => undefined};
}

/** Queues a file and returns its transaction ID. */
export async function queueFile(app: HeadlessApp, roomId: string, file: TestFile, options?: SendOptions): Promise<string> {
    return unwrapResult(await sendFile(app.session, roomId, await createPickedFile(app, file), options)).txnId;
}

function listSentAttachments({items}: Timeline): Attachment[] {
    return items.flatMap((item) => (item.kind === 'message' && item.sendStatus.state === 'sent' ? item.content.attachment ?? [] : []));
}

export async function waitForAttachments(app: HeadlessApp, roomId: string, count = 1): Promise<Attachment[]> {
    const query = observeTimeline(app.session, roomId);
    return listSentAttachments(await waitForQuery(query, (timeline) => listSentAttachments(timeline).length >= count));
}

export async function readMedia(app: HeadlessApp, source: MediaSource): Promise<Buffer> {
    const file = unwrapResult(await openMedia(app.session, source));
    return readFile(file.uri).finally(file.release);
}
