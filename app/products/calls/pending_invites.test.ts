import {describe, expect, it} from 'vitest';

import {setPreference} from '@actions/local/preferences';
import {EventType, type JsonObject} from '@chancery/protocol/events';
import {RING_HINT_KEY, RING_LIFETIME_MS} from '@chancery/protocol/ring_hint';
import {startScriptedApp} from '@test/app/scripted_app';
import {buildEvent, buildRoomUpdate, OWN_USER_ID, ROOM_ID} from '@test/app/sync_fixtures';
import {getRings} from '@test/calls/call_fixture';

import {selectAlertingRings} from './alerting_rings';

/** The server's clock is an hour behind the device's. */
const SERVER_TS = Date.now() - 3_600_000;

function buildRecentEvent(type: string, content: JsonObject, {age = 0, ...fields} = {}) {
    return buildEvent(type, content, {origin_server_ts: SERVER_TS - age, unsigned: {age}, ...fields});
}

function buildHintedEvent(callId: string, action: string, fields?: object) {
    return buildRecentEvent(EventType.Encrypted, {[RING_HINT_KEY]: {call_id: callId, action}}, fields);
}

describe('a ring', () => {
    const nestedValue = JSON.parse(`${'['.repeat(1_100)}${']'.repeat(1_100)}`);

    it.each([
        ['an expired invite', [buildHintedEvent('other', 'start', {age: RING_LIFETIME_MS})], 2],
        ['an invite from the future', [buildHintedEvent('other', 'start', {age: -10 * RING_LIFETIME_MS})], 2],
        ['a cancelled invite', [buildHintedEvent('other', 'start'), buildHintedEvent('other', 'stop')], 2],
        ["the account's own invite", [buildHintedEvent('other', 'start', {sender: OWN_USER_ID})], 2],
        ['an invite in a larger room', [buildHintedEvent('other', 'start')], 3],
        ['a malformed hint', [buildHintedEvent('not an ID', 'start')], 2],
        ['a deeply nested invite', [buildRecentEvent('m.call.invite', {call_id: nestedValue})], 2],
    ])('starts for a fresh invite but not for %s', async (_name, events, memberCount) => {
        const {app, deliverUpdate} = await startScriptedApp();

        await deliverUpdate(buildRoomUpdate(events, {summary: {'m.joined_member_count': memberCount}}, '!other'));
        await deliverUpdate(buildRoomUpdate([buildHintedEvent('fresh', 'start')], {summary: {'m.joined_member_count': 2}}));

        await expect.poll(() => getRings(app).map((ring) => ring.callId)).toEqual(['fresh']);
    });

    it.each([
        ['its room is muted', (session) => setPreference(session, 'notificationLevel', 'muted', ROOM_ID)],
        ['incoming calls are toggled off', (session) => session.notifications.updateSetting('ring', false)],
    ])('shows no card once %s', async (_name, silenceRing) => {
        const {app, deliverUpdate} = await startScriptedApp();
        const getAlertingRings = () => selectAlertingRings(app.session.calls.store.getState());
        await deliverUpdate(buildRoomUpdate([buildHintedEvent('call', 'start')], {summary: {'m.joined_member_count': 2}}));
        await expect.poll(getAlertingRings).toHaveLength(1);

        await silenceRing(app.session);

        await expect.poll(getAlertingRings).toEqual([]);
    });

    it('stops when its invite expires', async () => {
        const {app, deliverUpdate} = await startScriptedApp();
        const ringCounts: number[] = [];
        app.session.calls.store.subscribe(({rings}) => ringCounts.push(rings.length));
        const invite = buildHintedEvent('call', 'start', {age: RING_LIFETIME_MS - 2_000});

        await deliverUpdate(buildRoomUpdate([invite], {summary: {'m.joined_member_count': 2}}));

        await expect.poll(() => ringCounts).toEqual([1, 0]);
    });
});
