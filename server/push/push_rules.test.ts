import {expect, it} from 'vitest';

import {setUpRoomTests} from '@test/rooms/room_fixture';
import {getSyncToken, requestSync} from '@test/rooms/room_requests';
import {matchError, V3} from '@test/server/http_client';

import type {TestUser} from '@test/server/test_user';

const RULES = `${V3}/pushrules/global`;
const SILENT_RULE = {actions: []};

function putOverride(user: TestUser, ruleId: string, query = {}) {
    return user.requestOk('PUT', `${RULES}/override/${ruleId}`, {body: SILENT_RULE, query});
}

async function listOverrideIds(user: TestUser, count: number): Promise<string[]> {
    return (await user.get(RULES)).override.slice(0, count).map((rule) => rule.rule_id);
}

setUpRoomTests();

it('creates an enabled rule', async ({alice}) => {
    await alice.put(`${RULES}/content/budget`, {pattern: 'budget', actions: ['notify']});
    expect(await alice.get(`${RULES}/content/budget`)).
        toEqual({rule_id: 'budget', default: false, enabled: true, pattern: 'budget', actions: ['notify']});
});

it('orders new rules first, after only the master rule', async ({alice}) => {
    await putOverride(alice, 'older');
    await putOverride(alice, 'newer');
    expect(await listOverrideIds(alice, 4)).toEqual(['.m.rule.master', 'newer', 'older', '.m.rule.suppress_notices']);
});

it('inserts a rule before or after another', async ({alice}) => {
    await putOverride(alice, 'first');
    await putOverride(alice, 'third', {after: 'first'});
    await putOverride(alice, 'second', {before: 'third'});
    expect(await listOverrideIds(alice, 4)).toEqual(['.m.rule.master', 'first', 'second', 'third']);
});

it('keeps the priority of a replaced rule', async ({alice}) => {
    for (const ruleId of ['older', 'newer', 'older']) {
        await putOverride(alice, ruleId);
    }
    expect(await listOverrideIds(alice, 3)).toEqual(['.m.rule.master', 'newer', 'older']);
});

it.for([['enabled', false], ['actions', []]])('changes %s of a default rule', async ([field, value], {alice}) => {
    const path = `${RULES}/underride/.m.rule.message/${field}`;
    await alice.put(path, {[field]: value});
    expect(await alice.get(path)).toEqual({[field]: value});
});

it('deletes a rule', async ({alice}) => {
    await putOverride(alice, 'rule');
    await alice.requestOk('DELETE', `${RULES}/override/rule`);
    expect(await alice.request('GET', `${RULES}/override/rule`)).toMatchObject(matchError(404, 'M_NOT_FOUND'));
});

it('loses none of several concurrent changes', async ({alice}) => {
    await Promise.all(Array.from({length: 10}, (_value, index) => alice.put(`${RULES}/room/!${index}`, SILENT_RULE)));
    expect((await alice.get(RULES)).room).toHaveLength(10);
});

it('syncs the whole ruleset after a change', async ({alice}) => {
    const since = await getSyncToken(alice);
    await putOverride(alice, 'rule');
    const {account_data: {events}} = await requestSync(alice, {since});
    expect(events).toEqual([{type: 'm.push_rules', content: {global: await alice.get(RULES)}}]);
});

it('refuses a rule beyond the size limit', async ({alice}) => {
    const body = {actions: [{set_tweak: 'padding', value: 'x'.repeat(60_000)}]};
    await Promise.all(Array.from({length: 17}, (_value, index) => alice.put(`${RULES}/override/${index}`, body)));
    expect(await alice.request('PUT', `${RULES}/override/last`, {body})).toMatchObject(matchError(413, 'M_TOO_LARGE'));
});

it('refuses to insert relative to a default rule', async ({alice}) => {
    const response = await alice.request('PUT', `${RULES}/override/rule`, {body: SILENT_RULE, query: {before: '.m.rule.master'}});
    expect(response).toMatchObject(matchError(400, 'M_UNKNOWN'));
});

it.for([
    ['PUT', 'override/.reserved', 400],
    ['PUT', 'override/with%2Fslash', 400],
    ['PUT', 'content/without_pattern', 400],
    ['PUT', 'unknown_kind/rule', 400],
    ['PUT', 'override/absent/actions', 404],
    ['DELETE', 'override/.m.rule.master', 400],
    ['DELETE', 'override/absent', 404],
])('answers %s %s with %i', async ([method, path, status], {alice}) => {
    expect(await alice.request(method, `${RULES}/${path}`, {body: SILENT_RULE})).toMatchObject({status});
});
