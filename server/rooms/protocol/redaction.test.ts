import {expect, test} from 'vitest';

import {redactContent, redactPdu} from './redaction.ts';
import {getRoomVersion} from './room_versions.ts';

test.each([
    [8, 'm.room.join_rules', 'allow'],
    [9, 'm.room.member', 'join_authorised_via_users_server'],
    [11, 'm.room.create', 'm.federate'],
    [11, 'm.room.power_levels', 'invite'],
    [11, 'm.room.redaction', 'redacts'],
])('version %i is the first in which %s keeps %s', (version, type, key) => {
    const event = {type, content: {[key]: 1}};
    expect(redactContent(event, getRoomVersion(String(version - 1)))).toEqual({});
    expect(redactContent(event, getRoomVersion(String(version)))).toEqual({[key]: 1});
});

test('a member event keeps its membership and the signed part of a third-party invite', () => {
    const content = {membership: 'invite', displayname: 'Bob', third_party_invite: {display_name: 'b', signed: {token: 't'}}};
    expect(redactContent({type: 'm.room.member', content}, getRoomVersion('11'))).
        toEqual({membership: 'invite', third_party_invite: {signed: {token: 't'}}});
});

test('version 11 no longer keeps origin', () => {
    const pdu = {type: 'm.room.message', origin: 'example.org', extra: 1, content: {body: 'Hello'}};
    expect(redactPdu(pdu, getRoomVersion('10'))).toEqual({type: 'm.room.message', origin: 'example.org', content: {}});
    expect(redactPdu(pdu, getRoomVersion('11'))).toEqual({type: 'm.room.message', content: {}});
});
