import {expect, it} from 'vitest';

import {setUpRoomTests} from '@test/rooms/room_fixture';
import {buildRoomPath, createRoom, getState} from '@test/rooms/room_requests';
import {matchError, V3} from '@test/server/http_client';

setUpRoomTests();

it.for([
    ['POST', 'register', 403, 'M_FORBIDDEN'],
    ['POST', 'register?kind=guest', 403, 'M_FORBIDDEN'],
    ['GET', 'register/available?username=ada', 403, 'M_FORBIDDEN'],
    ['POST', 'account/deactivate', 403, 'M_FORBIDDEN'],
    ['POST', 'account/3pid/bind', 403, 'M_FORBIDDEN'],
    ['POST', 'account/password/email/requestToken', 403, 'M_THREEPID_DENIED'],
    ['GET', 'thirdparty/protocol/irc', 404, 'M_NOT_FOUND'],
    ['GET', 'initialSync', 404, 'M_UNRECOGNIZED'],
])('refuses %s %s with %d %s', async ([method, path, status, errcode], {alice}) => {
    expect(await alice.request(method, `${V3}/${path}`)).toMatchObject(matchError(status, errcode));
});

it('lists no third-party protocols', async ({alice}) => {
    expect(await alice.get(`${V3}/thirdparty/protocols`)).toEqual({});
});

it('discards a presence update', async ({alice}) => {
    await alice.put(`${V3}/presence/${alice.userId}/status`, {presence: 'online'});

    expect(await alice.get(`${V3}/presence/${alice.userId}/status`)).toEqual({presence: 'offline'});
});

it('encrypts a private room without being asked', async ({alice}) => {
    expect(await getState(alice, await createRoom(alice), 'm.room.encryption')).toMatchObject({algorithm: 'm.megolm.v1.aes-sha2'});
});

it('refuses a plaintext message in an encrypted room', async ({alice}) => {
    const path = buildRoomPath(await createRoom(alice), 'send', 'm.room.message', 'txn');

    expect(await alice.request('PUT', path, {body: {msgtype: 'm.text', body: 'Hello'}})).toMatchObject(matchError(403, 'M_FORBIDDEN'));
});
