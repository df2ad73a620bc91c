import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {parseUserId} from '@chancery/protocol/identifiers';
import {V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

const DISPLAY_NAMES = {
    jm: 'Jürgen Müller-Weiß',
    lk: 'Łukasz Sørensen',
    op: 'Ольга Петрова',
    yt: '山田太郎',
    so: 'Siobhán O’Brien',
    iy: 'İpek Yıldız',
    ann: 'Zoe Last',
    'ann.baker': 'Ann Annabel Baker',
    aa: 'Anna Archer',
};

let searcher: TestUser;

beforeAll(async () => {
    searcher = await server.createUser({username: 'searcher'});
    for (const [username, displayName] of Object.entries(DISPLAY_NAMES)) {
        await server.services.users.createUser({username, displayName});
    }
});

function searchDirectory(searchTerm: string, limit?: number) {
    return searcher.post(`${V3}/user_directory/search`, {search_term: searchTerm, limit});
}

async function findUsernames(searchTerm: string) {
    return (await searchDirectory(searchTerm)).results.map((user) => parseUserId(user.user_id).localpart);
}

describe('user directory search', () => {
    it.each([
        ['JURGEN', 'jm'],
        ['mül', 'jm'],
        ['weiss', 'jm'],
        [' muller  jür ', 'jm'],
        ['lukasz soren', 'lk'],
        ['ПЕТР', 'op'],
        ['太郎', 'yt'],
        ['obrien', 'so'],
        ["O'Brien", 'so'],
        ['ipek YILDIZ', 'iy'],
        ['ann.b', 'ann.baker'],
        ['@JM:chan', 'jm'],
        ['@jm:chancery.test', 'jm'],
    ])('matches %j to %s', async (searchTerm, username) => {
        expect(await findUsernames(searchTerm)).toEqual([username]);
    });

    it.each(['', '%', '_', '\\', 'a_n', 'jürgen baker', '@jm:other.test', "' OR 1=1 --"])('matches nobody to %j', async (searchTerm) => {
        expect(await findUsernames(searchTerm)).toEqual([]);
    });

    it('ranks the exact username, then whole words, then prefixes, and lists each user once', async () => {
        expect(await findUsernames('ann')).toEqual(['ann', 'ann.baker', 'aa']);
    });

    it.each([[2, true], [3, false]])('with limit %i of 3 matches reports limited: %s', async (limit, limited) => {
        expect(await searchDirectory('ann', limit)).toMatchObject({limited, results: {length: limit}});
    });

    it('returns the display name unchanged', async () => {
        expect((await searchDirectory('jurgen')).results).toEqual([{user_id: '@jm:chancery.test', display_name: DISPLAY_NAMES.jm}]);
    });

    it('follows a change of display name', async () => {
        const user = await server.createUser({username: 'renamed', displayName: 'Previous'});
        await user.put(`${V3}/profile/${user.userId}/displayname`, {displayname: 'Current'});

        expect([await findUsernames('previous'), await findUsernames('current')]).toEqual([[], ['renamed']]);
    });
});
