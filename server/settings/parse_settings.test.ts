import {describe, expect, it} from 'vitest';

import {listIgnoredVariables, parseSettings} from './parse_settings.ts';
import {environmentSchema} from './schema.ts';

const REQUIRED_SETTINGS = {
    DATABASE_URL: 'postgresql://localhost/chancery',
    CHANCERY_SERVER_NAME: 'example.org',
    CHANCERY_PUBLIC_URL: 'https://chat.example.org',
};

describe('parseSettings', () => {
    it('needs only the three required settings', () => {
        expect(parseSettings(REQUIRED_SETTINGS)).toMatchObject({host: '127.0.0.1', port: 8008, rateLimitFactor: 1});
    });

    it('treats an empty variable as unset', () => {
        expect(parseSettings({...REQUIRED_SETTINGS, PORT: ' '}).port).toBe(8008);
    });

    it('normalises the server name and the public URL', () => {
        const environment = {...REQUIRED_SETTINGS, CHANCERY_SERVER_NAME: ' Example.ORG', CHANCERY_PUBLIC_URL: 'HTTP://Localhost:8008/'};

        expect(parseSettings(environment)).toMatchObject({serverName: 'example.org', publicUrl: 'http://localhost:8008'});
    });

    it('names every missing setting', () => {
        expect(() => parseSettings({})).toThrow(/DATABASE_URL is not set.*CHANCERY_SERVER_NAME is not set.*CHANCERY_PUBLIC_URL is not set/);
    });

    it.each([
        ['PORT', 'http'],
        ['PORT', '65536'],
        ['CHANCERY_SERVER_NAME', 'https://example.org'],
        ['CHANCERY_PUBLIC_URL', 'chat.example.org'],
        ['CHANCERY_PUBLIC_URL', 'https://chat.example.org/app/'],
        ['CHANCERY_MAX_UPLOAD_BYTES', '100.000'],
        ['CHANCERY_TRUSTED_PROXIES', '0.0.0.0/0'],
        ['CHANCERY_RATE_LIMIT_FACTOR', '0'],
        ['CHANCERY_TRUSTED_PROXIES', '10.0.0.0/8,proxy'],
    ])('refuses %s=%s', (name, value) => {
        expect(() => parseSettings({...REQUIRED_SETTINGS, [name]: value})).toThrow(`${name} is invalid: expected`);
    });

    it('does not repeat an invalid database address', () => {
        expect(() => parseSettings({...REQUIRED_SETTINGS, DATABASE_URL: 'mysql://ada:secret@localhost'})).
            toThrow(/^DATABASE_URL is invalid(?!.*secret)/);
    });

    it.each([
        [{}, 'CHANCERY_PROVIDER_STAFF_TYPE is not set. The protocol'],
        [{CHANCERY_PROVIDER_STAFF_TYPE: 'saml'}, 'CHANCERY_PROVIDER_STAFF_ENTITY_ID is not set'],
        [{CHANCERY_PROVIDER_STAFF_TYPE: 'oidc', CHANCERY_PROVIDER_STAFF_ISSUER: 'http://example.org'}, 'ISSUER is invalid'],
        [{CHANCERY_PROVIDER_STAFF_TYPE: 'ldap', CHANCERY_PROVIDER_STAFF_USER_FILTER: '(uid=*)'}, 'USER_FILTER is invalid'],
        [{CHANCERY_PROVIDER_STAFF_TYPE: 'oidc', CHANCERY_PROVIDER_STAFF_ALLOWED_GROUP: 'staff'}, 'ALLOWED_GROUP is not a setting'],
    ])('explains the provider settings %j', (variables, message) => {
        expect(() => parseSettings({...REQUIRED_SETTINGS, CHANCERY_PROVIDERS: 'Staff', ...variables})).toThrow(message);
    });

    it('has a description for every setting', () => {
        expect(Object.entries(environmentSchema.shape).filter(([, schema]) => !schema.description).map(([name]) => name)).toEqual([]);
    });
});

it.each(['CHANCERY_PASSWORD_LOGINS', 'CHANCERY_PROVIDER_UNLISTED_TYPE'])('listIgnoredVariables reports %s', (name) => {
    const environment = {...REQUIRED_SETTINGS, [name]: 'value'};

    expect(listIgnoredVariables(environment, parseSettings(environment))).toEqual([name]);
});
