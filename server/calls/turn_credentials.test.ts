import {afterEach, describe, expect, it, vi} from 'vitest';

import {parseSettings} from '#settings/parse_settings';

import {createTurnCredentials} from './turn_credentials.ts';

const REQUIRED_SETTINGS = {
    DATABASE_URL: 'postgresql://localhost/chancery',
    CHANCERY_SERVER_NAME: 'example.org',
    CHANCERY_PUBLIC_URL: 'https://chat.example.org',
};
const TURN_SETTINGS = {
    CHANCERY_TURN_URIS: 'turn:turn.example.org?transport=udp, turns:turn.example.org:5349',
    CHANCERY_TURN_SECRET: 'secret',
};

function createCredentials(variables: Record<string, string>) {
    return createTurnCredentials(parseSettings({...REQUIRED_SETTINGS, ...variables}).turn, '@ada:example.org');
}

afterEach(() => vi.useRealTimers());

describe('TURN credentials', () => {
    it('are the HMAC of a username that expires in an hour', () => {
        vi.setSystemTime(1_800_000_000_000);

        expect(createCredentials(TURN_SETTINGS)).toMatchObject({
            uris: ['turn:turn.example.org?transport=udp', 'turns:turn.example.org:5349'],
            username: '1800003600:@ada:example.org',
            password: 'qllpQUUhK5l5fJ5e8bqsBS2Fw0M=',
            ttl: 3_600,
        });
    });

    it('are refused without a TURN server', () => {
        expect(() => createCredentials({})).toThrow('This server has no TURN server');
    });

    it.each([
        [{CHANCERY_TURN_URIS: 'turn:turn.example.org'}, 'CHANCERY_TURN_SECRET is not set'],
        [{CHANCERY_TURN_RELAY_ONLY: 'true'}, 'CHANCERY_TURN_URIS is not set'],
        [{...TURN_SETTINGS, CHANCERY_TURN_URIS: 'turn://turn.example.org'}, 'CHANCERY_TURN_URIS is invalid'],
    ])('explain the settings %j', (variables, message) => {
        expect(() => createCredentials(variables)).toThrow(message);
    });
});
