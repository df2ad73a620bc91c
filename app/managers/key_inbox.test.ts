import {expect, onTestFinished, test, vi} from 'vitest';

import {retryMessage} from '@actions/local/messages';
import {CryptoHostError} from '@chancery/crypto-engine/port';
import {interceptCryptoHost, readSendStatuses, startAppConversation} from '@test/app/app_fixture';
import {V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

test('nothing is encrypted until the engine has committed the inbox', async () => {
    vi.spyOn(console, 'warn').mockReturnValue();
    const server = await startTestServer();
    onTestFinished(() => server.stop());
    let isDeliveryFailing = false;
    const cryptoHost = interceptCryptoHost((method) => {
        if (isDeliveryFailing && method === 'receiveSyncChanges') {
            throw new CryptoHostError('terminated', 'The engine stopped');
        }
    });
    const {ada, ben, benUser, roomId} = await startAppConversation(server, {ada: {cryptoHost}});
    await ada.goOffline();
    await benUser.put(`${V3}/sendToDevice/org.example.ping/1`, {messages: {[ada.userId]: {'*': {}}}});
    const txnId = await ada.sendText(roomId, 'hello');

    isDeliveryFailing = true;
    await ada.goOnline();
    await expect.poll(() => readSendStatuses(ada, roomId)).toEqual([{state: 'failed', errorCode: 'encryption_failed'}]);

    isDeliveryFailing = false;
    await retryMessage(ada.session, roomId, txnId);
    await expect.poll(() => ben.readTexts(roomId)).toEqual(['hello']);
});
