import {expect, test} from 'vitest';

import {openRoom} from '@actions/local/timeline';
import {EventType} from '@chancery/protocol/events';
import {interceptCryptoHost} from '@test/app/app_fixture';
import {startScriptedApp} from '@test/app/scripted_app';
import {buildEvent, buildRoomUpdate, ROOM_ID} from '@test/app/sync_fixtures';

import type {EncryptedEvent} from '@chancery/crypto-engine/types';

test('decrypts in batches, the open room first and the newest events first', async () => {
    const batches: string[][] = [];
    const {app, deliverUpdate} = await startScriptedApp(interceptCryptoHost((method, parameters) => {
        if (method === 'decryptEvents') {
            batches.push((parameters as EncryptedEvent[]).map(({event}) => event.event_id));
        }
    }));
    const [openEvents, laterEvents] = [40, 5].map((length) => Array.from({length}, () => buildEvent(EventType.Encrypted, {})));
    await openRoom(app.session, ROOM_ID);

    await deliverUpdate({rooms: {join: {...buildRoomUpdate(openEvents).rooms.join, '!other': {timeline: {events: laterEvents}}}}});

    await expect.poll(() => batches.flat()).toEqual([...laterEvents, ...openEvents].map((event) => event.event_id).reverse());
    expect(batches).toHaveLength(3);
});
