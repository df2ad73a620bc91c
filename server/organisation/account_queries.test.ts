import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {ADMIN_PAGE_SIZE} from '@chancery/protocol/admin_api';
import {LoginType} from '@chancery/protocol/sign_in_api';
import {deactivateUser} from '@test/administration/admin_requests';
import {V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';
import {startMailbox} from '@test/sign_in/mailbox';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';
import type {Mailbox} from '@test/sign_in/mailbox';

let mailbox: Mailbox;
let server: TestServer;
let admin: TestUser;

beforeAll(async () => {
    mailbox = await startMailbox();
    server = await startTestServer({environment: mailbox.environment});
    admin = await server.createUser({admin: true});
    const userId = await server.services.users.createUser({username: 'jm7', displayName: 'Jürgen Müller', email: 'post@town.example'});
    await deactivateUser(admin, {userId});
});

afterAll(async () => {
    await server.stop();
    await mailbox.stop();
});

describe('the user search', () => {
    it.each(['MULL jur', '@jm7:chancery.test', 'jm7', 'Post@to'])('finds a deactivated account by %j', async (search) => {
        expect((await admin.get('/admin/users', {search})).items).toMatchObject([{userId: '@jm7:chancery.test', status: 'deactivated'}]);
    });

    it.each(['%', '_', '\\'])('treats %j as text', async (search) => {
        expect(await admin.get('/admin/users', {search})).toEqual({items: []});
    });

    it('returns each match on exactly one page', async () => {
        const usernames = Array.from({length: ADMIN_PAGE_SIZE + 5}, (_value, index) => `clerk${index}`);
        const userIds = await Promise.all(usernames.map((username) => {
            return server.services.users.createUser({username, email: `${username}@town.example`});
        }));
        const firstPage = await admin.get('/admin/users', {search: 'clerk'});
        const lastPage = await admin.get('/admin/users', {search: 'clerk', from: firstPage.next});

        expect([...firstPage.items, ...lastPage.items].map(({userId}) => userId).sort()).toEqual(userIds.sort());
        expect(lastPage.next).toBeUndefined();
    });
});

describe('the details of an account', () => {
    it('say whether it has a recovery key', async () => {
        expect(await admin.get(`/admin/users/${admin.userId}`)).toMatchObject({hasRecoveryKey: false});
        await admin.put(`${V3}/user/${admin.userId}/account_data/m.secret_storage.default_key`, {key: 'key_id'});
        expect(await admin.get(`/admin/users/${admin.userId}`)).toMatchObject({hasRecoveryKey: true});
    });

    it('say that a login without an e-mail address cannot be reset', async () => {
        expect(await admin.get(`/admin/users/${admin.userId}`)).toMatchObject({signInMethod: 'password', canResetLogin: false});
    });
});

it('mails a working code to a new account without a password', async () => {
    const email = 'nina@town.example';
    expect(await admin.post('/admin/users', {username: 'nina', email})).toEqual({userId: '@nina:chancery.test', codeDelivery: 'sent'});

    const login = {type: LoginType.Code, email, code: await mailbox.takeCode(email)};
    expect(await server.post(`${V3}/login`, login)).toMatchObject({user_id: '@nina:chancery.test'});
});

it('audits a reset of the login', async () => {
    const {userId} = await admin.post('/admin/users', {username: 'omar', email: 'omar@town.example'});
    await admin.post(`/admin/users/${userId}/reset-login`);

    expect((await admin.get('/admin/audit')).items[0]).toMatchObject({action: 'login_reset', actorId: admin.userId, userId});
});
