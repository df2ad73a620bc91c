import {describe, expect, test} from 'vitest';

import {encodeCanonicalJson} from './canonical_json.ts';
import {parseRemoteEvent} from './event_format.ts';
import {buildEvent, countersignEvent} from './event_signing.ts';
import {createSigningKey, signJson, verifyJsonSignature} from './json_signing.ts';
import {redactPdu} from './redaction.ts';
import {getRoomVersion} from './room_versions.ts';

const KEY = createSigningKey('domain', 'ed25519:1', Buffer.from('YJDBA9Xnr2sVqXD9Vj7XVUnmFZcZrlw8Md7kMW+3XA1', 'base64'));
const VERSION = getRoomVersion('10');
const MINIMAL_EVENT = {
    room_id: '!x:domain',
    sender: '@a:domain',
    origin: 'domain',
    origin_server_ts: 1000000,
    type: 'X',
    content: {},
    prev_events: [],
    auth_events: [],
    depth: 3,
};
const message = buildEvent({...MINIMAL_EVENT, content: {body: 'Hello'}}, VERSION, KEY);

describe('the cryptographic test vectors of the specification', () => {
    test.each([
        [{}, 'K8280/U9SSy9IVtjBuVeLr+HpOB4BQFWbg+UZaADMtTdGYI7Geitb76LTrr5QV/7Xg4ahLwYGYZzuHGZKM5ZAQ'],
        [{one: 1, two: 'Two'}, 'KqmLSbO39/Bzb0QIYE82zqLwsA+PDzYIpIRA2sRQ4sL53+sN6/fpNSoqE7BP7vBZhG6kYdD13EIMJpvhJI+6Bw'],
    ])('signing %j', (value, signature) => {
        expect(signJson(value, KEY)).toEqual({...value, signatures: {domain: {'ed25519:1': signature}}});
    });

    test('a minimal event', () => {
        expect(buildEvent(MINIMAL_EVENT, VERSION, KEY).pdu).toMatchObject({
            hashes: {sha256: '5jM4wQpv6lnBo7CLIghJuHdW+s2CMBJPUOGOC89ncos'},
            signatures: {domain: {'ed25519:1': 'KxwGjPSDEtvnFgU00fwFz+l6d2pJM6XBIaMEn81SXPTRl16AqLAYqfIReFGZlHi5KLjAWbOoMszkwsQma+lYAg'}},
        });
    });

    test('an event with redactable content', () => {
        const template = {
            content: {body: 'Here is the message content'},
            event_id: '$0:domain',
            origin: 'domain',
            origin_server_ts: 1000000,
            type: 'm.room.message',
            room_id: '!r:domain',
            sender: '@u:domain',
        };
        expect(buildEvent(template, VERSION, KEY).pdu).toMatchObject({
            hashes: {sha256: 'onLKD1bGljeBWQhWZ1kaP9SorVmRQNdN5aM2JYU2n/g'},
            signatures: {domain: {'ed25519:1': 'Wm+VzmOUOz08Ds+0NTWb1d4CZrVsJSikkeRxh6aCcUwu6pNC78FunoD7KNWzqFn241eYHYMGCA5McEiVPdhzBA'}},
        });
    });
});

describe('buildEvent', () => {
    test('serialises the event as canonical JSON', () => {
        expect(message.json).toBe(encodeCanonicalJson(message.pdu));
    });

    test('derives the ID of a version 12 room from its create event', () => {
        const event = buildEvent({...MINIMAL_EVENT, type: 'm.room.create', room_id: undefined}, getRoomVersion('12'), KEY);
        expect(event.roomId).toBe(event.eventId.replace('$', '!'));
    });

    test('counts the size limit in bytes', () => {
        expect(() => buildEvent({...MINIMAL_EVENT, content: {body: '日'.repeat(22_000)}}, VERSION, KEY)).toThrow('the limit is 65536');
    });
});

test('a signature verifies only for the signed value and the right key', () => {
    const signed = signJson({one: 1}, KEY);
    expect(verifyJsonSignature({...signed, unsigned: {age: 1}}, 'domain', KEY.keyId, KEY.publicKey)).toBe(true);
    expect(verifyJsonSignature({...signed, one: 2}, 'domain', KEY.keyId, KEY.publicKey)).toBe(false);
    expect(verifyJsonSignature(signed, 'domain', KEY.keyId, 'not a key')).toBe(false);
});

test('countersigning adds a signature and keeps the event ID', () => {
    const otherKey = createSigningKey('other', 'ed25519:2', Buffer.alloc(32));
    const {eventId, pdu} = countersignEvent(message, VERSION, otherKey);
    expect(eventId).toBe(message.eventId);
    for (const {serverName, keyId, publicKey} of [KEY, otherKey]) {
        expect(verifyJsonSignature(redactPdu(pdu, VERSION), serverName, keyId, publicKey)).toBe(true);
    }
});

describe('parseRemoteEvent', () => {
    test('reproduces a built event and drops its unsigned data', () => {
        expect(parseRemoteEvent({...message.pdu, unsigned: {age: 1.5}}, VERSION).event).toEqual(message);
    });

    test('redacts an event whose content does not match its hash', () => {
        const {event} = parseRemoteEvent({...message.pdu, content: {body: 'Altered'}}, VERSION);
        expect(event.eventId).toBe(message.eventId);
        expect(JSON.parse(event.json).content).toEqual({});
    });

    test.each([
        {room_id: undefined},
        {sender: 'a'},
        {content: []},
        {depth: -1},
        {depth: 2 ** 53},
        {state_key: null},
        {type: 'a\0'},
        {hashes: {}},
        {prev_events: Array(21).fill(message.eventId)},
        {auth_events: ['not an event ID']},
    ])('refuses malformed field set %#', (fields) => {
        expect(() => parseRemoteEvent({...message.pdu, ...fields}, VERSION)).toThrow(expect.objectContaining({errcode: 'M_BAD_JSON'}));
    });
});
