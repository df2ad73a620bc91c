import {describe, expect, it} from 'vitest';

import {isExternalUser, parseRoomAddress, parseUserAddress} from './matrix_address';

describe('parseUserAddress', () => {
    it.each([
        '@ben:partner.org',
        'ben:partner.org',
        ' @Ben:Partner.org\n',
        '<@ben:partner.org>,',
        '\u202a@ben:partner.org\u202c',
        'https://matrix.to/#/@ben:partner.org',
        'https://matrix.to/#/%40ben%3Apartner.org',
        'matrix:u/ben:partner.org?action=chat',
    ])('reads %j', (input) => {
        expect(parseUserAddress(input)).toBe('@ben:partner.org');
    });

    it.each(['@ben:localhost:8448', '@ben:[::1]'])('keeps the server name of %s', (userId) => {
        expect(parseUserAddress(userId)).toBe(userId);
    });

    it('keeps the case of a historical user ID in a link', () => {
        expect(parseUserAddress('https://matrix.to/#/@Ben:partner.org')).toBe('@Ben:partner.org');
    });

    it.each(['', 'Ben Okafor', '@ben', '@ben:', '@:partner.org', 'ben@partner.org', 'ben o:partner.org', '#room:partner.org', 'https://partner.org'])(
        'rejects %j',
        (input) => expect(parseUserAddress(input)).toBeUndefined(),
    );
});

describe('parseRoomAddress', () => {
    it.each([
        ['#Tender:Partner.org.', '#Tender:partner.org', []],
        ['tender:partner.org', '#tender:partner.org', []],
        ['!AbC_123', '!AbC_123', []],
        ['https://matrix.to/#/%23tender%3Apartner.org', '#tender:partner.org', []],
        ['matrix.to/#/#100%:partner.org', '#100%:partner.org', []],
        ['https://matrix.to/#/!AbC/$event?via=a.org&via=localhost%3A8448&via=not%20valid', '!AbC', ['a.org', 'localhost:8448']],
        ['matrix:r/tender:partner.org', '#tender:partner.org', []],
        ['matrix:roomid/AbC/e/event?via=a.org', '!AbC', ['a.org']],
    ])('reads %j', (input, roomIdOrAlias, viaServerNames) => {
        expect(parseRoomAddress(input)).toEqual({roomIdOrAlias, viaServerNames});
    });

    it.each(['', 'tender', '#:a.org', '!', '!two words', '@ben:a.org', 'https://matrix.to/#/@ben:a.org', 'https://a.org/#/#b:c.org'])(
        'rejects %j',
        (input) => expect(parseRoomAddress(input)).toBeUndefined(),
    );
});

describe('isExternalUser', () => {
    it.each([
        ['@ben:example.org', false],
        ['@ada:example.org:8448', true],
        ['@ada:sub.example.org', true],
    ])('of %s is %s', (userId, expected) => {
        expect(isExternalUser(userId, '@ada:example.org')).toBe(expected);
    });
});
