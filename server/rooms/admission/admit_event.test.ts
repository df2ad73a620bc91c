import {beforeEach, describe, expect, it} from 'vitest';

import {buildEvent} from '#rooms/protocol/event_signing';
import {DEFAULT_ROOM_VERSION} from '#rooms/protocol/room_versions';
import {buildMemberDraft, buildMessageDraft, REMOTE_USER_ID, RemoteEvents} from '@test/rooms/remote_events';
import {setUpRoomTests} from '@test/rooms/room_fixture';
import {
    buildRoomPath,
    changeMembership,
    createRoom,
    getState,
    getSyncToken,
    listLabels,
    readHistory,
    requestSync,
    sendMessage,
    setState,
} from '@test/rooms/room_requests';

import {admitEvent} from './admit_event.ts';

setUpRoomTests();

// Each test has a public room in which a remote user is a moderator. `joinId` is its last event.
beforeEach(async (context) => {
    const options = {preset: 'public_chat', name: 'Original', power_level_content_override: {users: {[REMOTE_USER_ID]: 50}, redact: 100}};
    const roomId = await createRoom(context.alice, [], options);
    const remote = new RemoteEvents(context.server, roomId);
    Object.assign(context, {roomId, remote, joinId: (await remote.receiveEvent(buildMemberDraft('join'))).eventId});
});

function buildStateDraft(type: string, content: object) {
    return {type, state_key: '', sender: REMOTE_USER_ID, content};
}

function buildRedactionDraft(redacts: string) {
    return {type: 'm.room.redaction', sender: REMOTE_USER_ID, content: {redacts}};
}

describe('a remote event', () => {
    it('is stored once however often it arrives', async ({alice, roomId, remote}) => {
        const event = await remote.buildEvent(buildMessageDraft('once'));
        await Promise.all([remote.admitEvent(event), remote.admitEvent(event)]);
        await remote.admitEvent(event);
        expect(listLabels(await readHistory(alice, roomId))).toEqual(['once']);
    });

    it('without the needed power is rejected and reaches no client', async ({alice, roomId, remote}) => {
        const since = await getSyncToken(alice);
        const {status, eventId} = await remote.receiveEvent(buildStateDraft('m.room.power_levels', {}));

        expect(status).toBe('rejected');
        expect((await requestSync(alice, {since})).rooms).toBeUndefined();
        expect((await alice.request('GET', buildRoomPath(roomId, 'event', eventId))).status).toBe(404);
    });

    it('that cites a rejected event supersedes the extremity behind it', async ({remote}) => {
        const rejected = await remote.receiveEvent(buildStateDraft('m.room.power_levels', {}));
        const {eventId} = await remote.receiveEvent(buildMessageDraft('next'), {prevEventIds: [rejected.eventId]});
        expect(await remote.listExtremityIds()).toEqual([eventId]);
    });

    it('that evades a ban by citing an earlier event soft-fails', async ({alice, roomId, remote, joinId}) => {
        await changeMembership(alice, roomId, 'ban', {userId: REMOTE_USER_ID});

        expect((await remote.receiveEvent(buildMessageDraft('evasion'), {prevEventIds: [joinId]})).status).toBe('soft_failed');
        expect(listLabels(await readHistory(alice, roomId))).toEqual([]);
    });

    it('that is submitted for distribution is refused and not stored if it fails', async ({server, remote}) => {
        const event = await remote.buildEvent(buildStateDraft('m.room.power_levels', {}));

        await expect(remote.admitEvent(event, {origin: 'submitted'})).rejects.toMatchObject({status: 403});
        expect(await server.services.graph.events.findEvent(event.eventId)).toBeUndefined();
    });

    it('enters the history only when it stops being an outlier', async ({alice, roomId, remote}) => {
        const event = await remote.buildEvent(buildMessageDraft('outlier'));
        await remote.admitEvent(event, {origin: 'outlier'});
        expect(listLabels(await readHistory(alice, roomId))).toEqual([]);

        await remote.admitEvent(event);
        expect(listLabels(await readHistory(alice, roomId))).toEqual(['outlier']);
    });

    it('cannot take its state from an event of another room', async ({alice, remote, joinId}) => {
        const options = {prevEventIds: [await sendMessage(alice, await createRoom(alice), 'other')], authStateEventId: joinId};
        await expect(remote.receiveEvent(buildMessageDraft('a'), options)).rejects.toMatchObject({status: 400});
    });
});

describe('a fork', () => {
    it('is merged by the next local event', async ({alice, roomId, remote, joinId}) => {
        await sendMessage(alice, roomId, 'local');
        await remote.receiveEvent(buildMessageDraft('remote'), {prevEventIds: [joinId]});
        expect(await remote.listExtremityIds()).toHaveLength(2);

        const mergeId = await sendMessage(alice, roomId, 'merge');
        expect(await remote.listExtremityIds()).toEqual([mergeId]);
    });

    it('with more extremities than one event can cite is merged in steps', async ({alice, roomId, remote, joinId}) => {
        for (let index = 0; index < 25; index++) {
            await remote.receiveEvent(buildStateDraft(`org.example.${index}`, {}), {prevEventIds: [joinId]});
        }
        const stateBefore = await alice.get(buildRoomPath(roomId, 'state'));
        await sendMessage(alice, roomId, 'first');
        await sendMessage(alice, roomId, 'second');

        expect(await remote.listExtremityIds()).toHaveLength(1);
        expect(await alice.get(buildRoomPath(roomId, 'state'))).toHaveLength(stateBefore.length);
    });

    it('keeps its resolved state after a restart', async ({server, alice, roomId, remote, joinId}) => {
        await setState(alice, roomId, 'm.room.name', {name: 'Later'});
        await remote.receiveEvent(buildStateDraft('m.room.name', {name: 'Earlier'}), {prevEventIds: [joinId], timestamp: 1});
        await server.restart();
        expect(await getState(alice, roomId, 'm.room.name')).toEqual({name: 'Later'});
    });

    it('keeps a state event that lost out of a timeline without state_after', async ({alice, roomId, remote, joinId}) => {
        await setState(alice, roomId, 'm.room.name', {name: 'Later'});
        const since = await getSyncToken(alice);
        await remote.receiveEvent(buildStateDraft('m.room.name', {name: 'Earlier'}), {prevEventIds: [joinId], timestamp: 1});
        expect((await requestSync(alice, {since})).rooms.join[roomId].timeline).toMatchObject({events: [], limited: true});
    });

    describe('in which a join loses to a stricter join rule', () => {
        beforeEach(async (context) => {
            const {bob, roomId, remote, joinId} = context;
            await changeMembership(bob, roomId, 'join');
            context.since = await getSyncToken(bob);
            await remote.receiveEvent(buildStateDraft('m.room.join_rules', {join_rule: 'invite'}), {prevEventIds: [joinId]});
        });

        it('tells the user that they have left', async ({bob, roomId, since}) => {
            expect(Object.keys((await requestSync(bob, {since})).rooms.leave)).toEqual([roomId]);
        });

        it('tells the other members that the member event is gone', async ({alice, bob, roomId, since}) => {
            const update = (await requestSync(alice, {since})).rooms.join[roomId];
            expect(update['app.chancery.removed_state']).toEqual([{type: 'm.room.member', state_key: bob.userId}]);
        });
    });
});

describe('a remote redaction', () => {
    it('prunes a target that arrives after it', async ({alice, roomId, remote}) => {
        const target = await remote.buildEvent(buildMessageDraft('secret'));
        await remote.receiveEvent(buildRedactionDraft(target.eventId));
        await remote.admitEvent(target);
        expect((await alice.get(buildRoomPath(roomId, 'event', target.eventId))).content).toEqual({});
    });

    it("of another server's event without the redact level has no effect and reaches no client", async ({alice, roomId, remote}) => {
        await remote.receiveEvent(buildRedactionDraft(await sendMessage(alice, roomId, 'kept')));
        expect((await readHistory(alice, roomId)).at(-1).content).toEqual({ciphertext: 'kept'});
    });
});

describe('an invite without its graph', () => {
    const strippedName = buildStateDraft('m.room.name', {name: 'Elsewhere'});

    function admitInvite({services: {graph}}, roomId: string, {userId}) {
        const graphPosition = {room_id: roomId, origin_server_ts: 1, depth: 5, prev_events: [], auth_events: []};
        const version = DEFAULT_ROOM_VERSION;
        const event = buildEvent({...buildMemberDraft('invite', userId), ...graphPosition}, version, graph.signingKey);
        return graph.write((batch) => admitEvent(batch, {origin: 'out_of_band', event, version, strippedState: [strippedName]}));
    }

    it('reaches the invitee with the supplied stripped state', async ({server, bob}) => {
        await admitInvite(server, '!elsewhere', bob);
        const {rooms} = await requestSync(bob);
        expect(rooms.invite['!elsewhere'].invite_state.events).toMatchObject([strippedName, buildMemberDraft('invite', bob.userId)]);
    });

    it('can be declined although the inviting server cannot be contacted', async ({server, bob}) => {
        await admitInvite(server, '!elsewhere', bob);
        const since = await getSyncToken(bob);
        await changeMembership(bob, '!elsewhere', 'leave');

        const {rooms} = await requestSync(bob, {since});
        expect(rooms.leave['!elsewhere'].timeline.events).toMatchObject([{content: {membership: 'leave'}}]);
    });

    it('does not change a membership in a room that this server is in', async ({server, alice, roomId}) => {
        await admitInvite(server, roomId, alice);
        expect(Object.keys((await requestSync(alice)).rooms)).toEqual(['join']);
    });
});
