import {randomBytes} from 'node:crypto';

import {decryptAttachment, encryptAttachment} from 'matrix-encrypt-attachment';
import {expect, it, onTestFinished} from 'vitest';

import {getServerName} from '@chancery/protocol/identifiers';
import {startSignedInApp} from '@test/app/app_fixture';
import {setAllowList, startTestNetwork} from '@test/federation/network';
import {queueFile, readMedia, waitForAttachments} from '@test/files/attachments';
import {readSdkTexts, startSdkClient} from '@test/matrix_js_sdk/sdk_client';
import {computeDigest, downloadFile} from '@test/media/media_requests';

import {readCertificateSettings, readSetting, registerSynapseUser} from '../federation/synapse.ts';

const FILE_NAME = 'Προσφορά 入札.pdf';

async function startConversation() {
    const network = await startTestNetwork(readCertificateSettings());
    onTestFinished(() => network.stop());
    const [server, sdkUser] = await Promise.all([network.startServer(), registerSynapseUser()]);
    await setAllowList(server, [{serverName: getServerName(sdkUser.userId)}]);
    const app = await startSignedInApp(server, await server.createUser());
    const sdk = await startSdkClient(readSetting('SYNAPSE_URL'), sdkUser);
    const roomId = await app.createRoom({invitees: [sdkUser.userId]});
    await sdk.joinRoom(roomId);
    await expect.poll(() => sdk.getRoom(roomId)?.getJoinedMemberCount()).toBe(2);
    await expect.poll(() => app.readRoom(roomId)).toMatchObject({joinedMemberCount: 2});
    return {app, sdk, sdkUser, roomId};
}

it('an encrypted file crosses to matrix-js-sdk on Synapse and back, byte for byte', async () => {
    const {app, sdk, sdkUser, roomId} = await startConversation();
    const bytes = randomBytes(3_333_333);

    await queueFile(app, roomId, {name: FILE_NAME, bytes});
    await expect.poll(() => readSdkTexts(sdk, roomId)).toEqual([FILE_NAME]);
    const {file} = sdk.getRoom(roomId).getLiveTimeline().getEvents().find((event) => event.isEncrypted()).getContent();
    const plaintext = Buffer.from(await decryptAttachment((await downloadFile(sdkUser, file.url)).bytes, file));
    expect(computeDigest(plaintext)).toBe(computeDigest(bytes));

    const {data, info} = await encryptAttachment(plaintext);
    const {content_uri: url} = await sdk.uploadContent(Buffer.from(data));
    await sdk.sendMessage(roomId, {msgtype: 'm.file', body: FILE_NAME, file: {...info, url}});
    const [, returned] = await waitForAttachments(app, roomId, 2);
    expect([returned.name, computeDigest(await readMedia(app, returned.source))]).toEqual([FILE_NAME, computeDigest(bytes)]);
});
