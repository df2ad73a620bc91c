import {describe, expect, it} from 'vitest';

import {MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {createPlaintextRoom, sendEvent} from '@test/rooms/plaintext_requests';
import {setUpRoomTests} from '@test/rooms/room_fixture';
import {changeMembership, createRoom, getState, requestMembership, setState} from '@test/rooms/room_requests';

setUpRoomTests();

const ENCRYPTION = {algorithm: MEGOLM_ALGORITHM};

it.for([
    ['m.room.name', {name: 'Budget'}],
    ['m.room.topic', {topic: 'Figures'}],
    ['m.room.join_rules', {join_rule: 'knock'}],
    ['m.room.history_visibility', {history_visibility: 'joined'}],
    ['m.room.encryption', ENCRYPTION],
])('lets a moderator and no member change %s', async ([type, content], {alice, bob, carol}) => {
    const roomId = await createPlaintextRoom(alice, [bob, carol], {power_level_content_override: {users: {[bob.userId]: 50}}});
    await expect(setState(carol, roomId, type, content)).rejects.toThrow('M_FORBIDDEN');
    await setState(bob, roomId, type, content);
    expect(await getState(carol, roomId, type)).toEqual(content);
});

describe.for([
    ['invite', {join: 403, knock: 403}],
    ['knock', {join: 403, knock: 200}],
    ['public', {join: 200, knock: 403}],
])('the join rule %s', ([joinRule, expectedStatuses]) => {
    async function createRoomWithJoinRule(creator): Promise<string> {
        const roomId = await createRoom(creator);
        await setState(creator, roomId, 'm.room.join_rules', {join_rule: joinRule});
        return roomId;
    }

    async function requestKnockAndJoin(user, roomId: string) {
        const {status: knock} = await requestMembership(user, roomId, 'knock');
        const {status: join} = await requestMembership(user, roomId, 'join');
        return {knock, join};
    }

    it('decides whether a stranger may join or knock', async ({alice, bob}) => {
        expect(await requestKnockAndJoin(bob, await createRoomWithJoinRule(alice))).toEqual(expectedStatuses);
    });

    it('admits no banned user', async ({alice, bob}) => {
        const roomId = await createRoomWithJoinRule(alice);
        await changeMembership(alice, roomId, 'ban', bob);
        expect(await requestKnockAndJoin(bob, roomId)).toEqual({join: 403, knock: 403});
    });
});

describe('a room whose encryption has been turned on', () => {
    it.for(['m.room.message', 'm.sticker', 'org.matrix.msc3381.poll.start'])('refuses a plaintext %s', async (type, {alice}) => {
        const roomId = await createPlaintextRoom(alice, []);
        const content = {msgtype: 'm.text', body: 'Confidential'};
        await sendEvent(alice, roomId, type, content);
        await setState(alice, roomId, 'm.room.encryption', ENCRYPTION);
        await expect(sendEvent(alice, roomId, type, content)).rejects.toThrow('M_FORBIDDEN');
    });
});
