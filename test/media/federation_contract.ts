import {randomBytes} from 'node:crypto';

import {parse as parseDisposition} from 'content-disposition';
import {expect, it} from 'vitest';

import {matchError} from '../server/http_client.ts';

import {createImage, readImageMetadata} from './images.ts';
import {computeDigest, downloadFile, downloadThumbnail, uploadFile} from './media_requests.ts';

import type {TestUser} from '../server/test_user.ts';

/** `sender` and `recipient` are on different homeservers, of any implementation. */
export function defineFederatedMediaTests(getUsers: () => {sender: TestUser; recipient: TestUser}): void {
    it.each([0, 3_000_000])('transfers a file of %i bytes unchanged', async (byteCount) => {
        const {sender, recipient} = getUsers();
        const bytes = randomBytes(byteCount);

        expect(await downloadFile(recipient, await uploadFile(sender, bytes))).toMatchObject({status: 200, digest: computeDigest(bytes)});
    });

    it('transfers the type and the name of a file', async () => {
        const {sender, recipient} = getUsers();
        const filename = 'Протокол 議事録.pdf';
        const {headers} = await downloadFile(recipient, await uploadFile(sender, 'file', {contentType: 'application/pdf', filename}));

        expect(headers['content-type']).toBe('application/pdf');
        expect(parseDisposition(headers['content-disposition']).parameters.filename).toBe(filename);
    });

    it('makes a thumbnail of a remote image', async () => {
        const {sender, recipient} = getUsers();
        const mxcUri = await uploadFile(sender, await createImage(200, 100).png().toBuffer(), {contentType: 'image/png'});
        const thumbnail = await downloadThumbnail(recipient, mxcUri, {method: 'crop'});

        expect(await readImageMetadata(thumbnail)).toMatchObject({width: 32, height: 32});
    });

    it('answers unknown remote media with 404', async () => {
        const {sender, recipient} = getUsers();

        expect(await downloadFile(recipient, `${await uploadFile(sender, 'file')}x`)).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });
}
