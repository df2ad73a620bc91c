import {describe, expect, it} from 'vitest';

import {ROUTES} from '#api/routes';
import {sendEvent} from '@test/rooms/plaintext_requests';
import {setUpRoomTests} from '@test/rooms/room_fixture';
import {
    buildRoomPath,
    buildV1RoomPath,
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
import {connectSocket} from '@test/rooms/socket_client';

setUpRoomTests();

function createRoomWithVisibility(creator, visibility: string): Promise<string> {
    return createRoom(creator, [], {initial_state: [{type: 'm.room.history_visibility', content: {history_visibility: visibility}}]});
}

const STAGES = ['before', 'invited', 'joined', 'after'];

const ACTIONS_BY_MEMBERSHIP = {
    stranger: [],
    invited: ['invite'],
    joined: ['invite', 'join'],
    left: ['invite', 'join', 'leave'],
    banned: ['invite', 'join', 'ban'],
};

/** Starts one thread for each of `STAGES`. Between them, `member` advances as far as `membership`. */
async function sendAtEachStage(creator, member, roomId: string, membership: string): Promise<string[]> {
    const eventIds = [];
    for (const [index, stage] of STAGES.entries()) {
        eventIds.push(await sendMessage(creator, roomId, stage));
        await sendEvent(creator, roomId, 'org.example.reply', {'m.relates_to': {rel_type: 'm.thread', event_id: eventIds.at(-1)}});
        const action = ACTIONS_BY_MEMBERSHIP[membership][index];
        if (action) {
            await changeMembership(action === 'join' || action === 'leave' ? member : creator, roomId, action, member);
        }
    }
    return eventIds;
}

/** Resolves to undefined if the server refuses the request. */
async function getUnlessRefused(user, path: string, query?: object) {
    const {status, body} = await user.request('GET', path, {query});
    expect([200, 403, 404]).toContain(status);
    return status === 200 ? body : undefined;
}

async function readEachRoute(readers: object, scenario: object) {
    return Object.fromEntries(await Promise.all(Object.entries(readers).map(async ([route, read]) => [route, await read(scenario)])));
}

function repeatForEachRoute(readers: object, expected: unknown) {
    return Object.fromEntries(Object.keys(readers).map((route) => [route, expected]));
}

function listSyncedLabels({rooms}, roomId: string): string[] {
    return listLabels((rooms?.join?.[roomId] ?? rooms?.leave?.[roomId])?.timeline.events);
}

// A reader's key starts with the path segment that follows the room ID.
const MESSAGE_READERS = {
    'messages, backwards': async ({user, roomId}) => {
        return listLabels((await getUnlessRefused(user, buildRoomPath(roomId, 'messages'), {dir: 'b', limit: 50}))?.chunk).reverse();
    },
    'messages, forwards': async ({user, roomId}) => {
        return listLabels((await getUnlessRefused(user, buildRoomPath(roomId, 'messages'), {dir: 'f', limit: 50}))?.chunk);
    },
    history: async ({user, roomId}) => listLabels((await getUnlessRefused(user, `/rooms/${roomId}/history`))?.events).reverse(),
    event: async ({user, roomId, eventIds}) => {
        const events = await Promise.all(eventIds.map((eventId) => getUnlessRefused(user, buildRoomPath(roomId, 'event', eventId))));
        return listLabels(events.filter(Boolean));
    },
    context: async ({user, roomId, eventIds}) => {
        const contexts = await Promise.all(eventIds.map((eventId) => getUnlessRefused(user, buildRoomPath(roomId, 'context', eventId))));
        const events = contexts.filter(Boolean).flatMap((body) => [...body.events_before.reverse(), body.event, ...body.events_after]);
        return [...new Set(listLabels(events))];
    },
    relations: async ({user, roomId, eventIds}) => {
        const paths = eventIds.map((eventId) => buildV1RoomPath(roomId, 'relations', eventId));
        const pages = await Promise.all(paths.map((path) => getUnlessRefused(user, path)));
        return STAGES.filter((_stage, index) => pages[index]);
    },
    threads: async ({user, roomId}) => listLabels((await getUnlessRefused(user, buildV1RoomPath(roomId, 'threads')))?.chunk).reverse(),
};

const SYNC_FILTER = {room: {include_leave: true, timeline: {limit: 50}}};

const SYNC_READERS = {
    initial: async ({user, roomId}) => listSyncedLabels(await requestSync(user, {filter: SYNC_FILTER}), roomId),
    incremental: async ({user, roomId, since}) => listSyncedLabels(await requestSync(user, {since, filter: SYNC_FILTER}), roomId),
    socket: async ({user, roomId, since}) => {
        const socket = await connectSocket(user);
        return listSyncedLabels(await socket.emitWithAck('sync', {since, timeoutMs: 0}), roomId);
    },
};

/** Each resolves to the membership of `witnessId`, which changes from `invite` to `leave` after the last stage. */
const STATE_READERS = {
    'state, all events': async ({user, roomId, witnessId}) => {
        const events = await getUnlessRefused(user, buildRoomPath(roomId, 'state'));
        return events?.find((event) => event.state_key === witnessId).content.membership;
    },
    'state, one event': async ({user, roomId, witnessId}) => {
        return (await getUnlessRefused(user, buildRoomPath(roomId, 'state', 'm.room.member', witnessId)))?.membership;
    },
    members: async ({user, roomId, witnessId}) => {
        const members = await getUnlessRefused(user, buildRoomPath(roomId, 'members'));
        return members?.chunk.find((event) => event.state_key === witnessId).content.membership;
    },
};

const WITNESS_MEMBERSHIPS = {current: 'leave', 'at departure': 'invite', none: undefined};

/** These routes return neither messages nor past state. Each resolves to whether the server answers. */
const ACCESS_READERS = {
    joined_members: async ({user, roomId}) => await getUnlessRefused(user, buildRoomPath(roomId, 'joined_members')) !== undefined,
    aliases: async ({user, roomId}) => await getUnlessRefused(user, buildRoomPath(roomId, 'aliases')) !== undefined,
    hierarchy: async ({user, roomId}) => await getUnlessRefused(user, buildV1RoomPath(roomId, 'hierarchy')) !== undefined,
    timestamp_to_event: async ({user, roomId}) => {
        const found = await getUnlessRefused(user, buildV1RoomPath(roomId, 'timestamp_to_event'), {ts: 0, dir: 'f'});
        const history = await getUnlessRefused(user, buildRoomPath(roomId, 'messages'), {dir: 'f', limit: 1});
        expect(found?.event_id).toBe(history?.chunk[0].event_id);
        return found !== undefined;
    },
};

it.for([
    ['world_readable', 'stranger', STAGES, 'current'],
    ['world_readable', 'invited', STAGES, 'current'],
    ['world_readable', 'joined', STAGES, 'current'],
    ['world_readable', 'left', STAGES, 'current'],
    ['world_readable', 'banned', STAGES, 'current'],
    ['shared', 'stranger', [], 'none'],
    ['shared', 'invited', [], 'none'],
    ['shared', 'joined', STAGES, 'current'],
    ['shared', 'left', ['before', 'invited', 'joined'], 'at departure'],
    ['shared', 'banned', ['before', 'invited', 'joined'], 'at departure'],
    ['invited', 'stranger', [], 'none'],
    ['invited', 'invited', [], 'none'],
    ['invited', 'joined', ['invited', 'joined', 'after'], 'current'],
    ['invited', 'left', ['invited', 'joined'], 'at departure'],
    ['invited', 'banned', ['invited', 'joined'], 'at departure'],
    ['joined', 'stranger', [], 'none'],
    ['joined', 'invited', [], 'none'],
    ['joined', 'joined', ['joined', 'after'], 'current'],
    ['joined', 'left', ['joined'], 'at departure'],
    ['joined', 'banned', ['joined'], 'at departure'],
])('applies the visibility %s to the membership %s on every read route', async (row, {alice, bob, carol}) => {
    const [visibility, membership, expectedLabels, expectedState] = row;
    const roomId = await createRoomWithVisibility(alice, visibility);
    const since = await getSyncToken(bob);
    await changeMembership(alice, roomId, 'invite', carol);
    const eventIds = await sendAtEachStage(alice, bob, roomId, membership);
    await changeMembership(carol, roomId, 'leave');
    const scenario = {user: bob, roomId, since, eventIds, witnessId: carol.userId};

    // Sync delivers a room only up to the end of the user's stay, even if anybody may read it.
    const syncedStages = {joined: STAGES, left: STAGES.slice(0, -1), banned: STAGES.slice(0, -1)}[membership] ?? [];
    const expectedSyncLabels = expectedLabels.filter((label) => syncedStages.includes(label));

    expect(await readEachRoute(MESSAGE_READERS, scenario)).toEqual(repeatForEachRoute(MESSAGE_READERS, expectedLabels));
    expect(await readEachRoute(SYNC_READERS, scenario)).toEqual(repeatForEachRoute(SYNC_READERS, expectedSyncLabels));
    expect(await readEachRoute(STATE_READERS, scenario)).toEqual(repeatForEachRoute(STATE_READERS, WITNESS_MEMBERSHIPS[expectedState]));
    expect(await readEachRoute(ACCESS_READERS, scenario)).toEqual({
        joined_members: membership === 'joined',
        aliases: membership === 'joined' || visibility === 'world_readable',
        hierarchy: membership === 'joined' || membership === 'invited' || visibility === 'world_readable',
        timestamp_to_event: expectedLabels.length > 0,
    });
});

it('has a reader for every GET route of a room', () => {
    const readRoutes = ROUTES.filter(({method}) => method === 'GET');
    const routeSegments = readRoutes.flatMap(({path}) => (/^(?:\/_matrix\/client\/\w+)?\/rooms\/:roomId\/(\w+)/).exec(path)?.[1] ?? []);
    const readerSegments = Object.keys({...MESSAGE_READERS, ...STATE_READERS, ...ACCESS_READERS}).map((key) => key.split(',')[0]);
    expect(new Set(readerSegments)).toEqual(new Set(routeSegments));
});

it('pages past events that the user may not see', async ({alice, bob}) => {
    const roomId = await createRoomWithVisibility(alice, 'joined');
    await sendAtEachStage(alice, bob, roomId, 'left');
    await sendAtEachStage(alice, bob, roomId, 'left');
    expect(listLabels(await readHistory(bob, roomId, {limit: 2}))).toEqual(['joined', 'joined']);
});

it('applies the visibility that held when an event was sent', async ({alice, bob}) => {
    const roomId = await createRoomWithVisibility(alice, 'joined');
    await sendMessage(alice, roomId, 'hidden');
    await setState(alice, roomId, 'm.room.history_visibility', {history_visibility: 'shared'});
    await sendAtEachStage(alice, bob, roomId, 'left');
    expect(listLabels(await readHistory(bob, roomId))).toEqual(['before', 'invited', 'joined']);
});

it('hides the members of a time that the user may not see', async ({alice, bob, carol}) => {
    const roomId = await createRoomWithVisibility(alice, 'joined');
    await changeMembership(alice, roomId, 'invite', carol);
    const at = await getSyncToken(bob);
    await changeMembership(carol, roomId, 'leave');
    await sendAtEachStage(alice, bob, roomId, 'left');

    const listInvitees = async (user) => (await user.get(buildRoomPath(roomId, 'members'), {at, membership: 'invite'})).chunk;
    expect(await listInvitees(alice)).toHaveLength(1);
    expect(await listInvitees(bob)).toEqual([]);
});

describe('someone who left', () => {
    it('reads the state as it was when they left', async ({alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob], {name: 'Old'});
        await changeMembership(bob, roomId, 'leave');
        await setState(alice, roomId, 'm.room.name', {name: 'New'});
        await changeMembership(alice, roomId, 'invite', carol);

        expect(await getState(bob, roomId, 'm.room.name')).toEqual({name: 'Old'});
        expect((await bob.get(buildRoomPath(roomId, 'members'))).chunk).toHaveLength(2);
    });

    it.for(['10', '12'])('sees neither the sender nor the reason of a later redaction in version %s', async (version, {alice, bob}) => {
        const roomId = await createRoom(alice, [bob], {room_version: version});
        const eventId = await sendMessage(bob, roomId, 'secret');
        await changeMembership(bob, roomId, 'leave');
        await alice.put(buildRoomPath(roomId, 'redact', eventId, 'redaction'), {reason: 'confidential'});

        const event = await bob.get(buildRoomPath(roomId, 'event', eventId));
        expect(event.unsigned.redacted_because).toMatchObject({redacts: eventId, origin_server_ts: event.origin_server_ts});
        expect(['secret', 'confidential', alice.userId].filter((text) => JSON.stringify(event).includes(text))).toEqual([]);
    });

    it('learns of a later ban and of nothing else', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        await changeMembership(bob, roomId, 'leave');
        const since = await getSyncToken(bob);
        await setState(alice, roomId, 'm.room.name', {name: 'New'});
        await changeMembership(alice, roomId, 'ban', bob);

        const {rooms} = await requestSync(bob, {since});
        expect(rooms.leave[roomId]).toMatchObject({state: {events: []}, timeline: {events: [{content: {membership: 'ban'}}]}});
    });
});

it('does not serve an event through another room', async ({alice, bob}) => {
    const eventId = await sendMessage(alice, await createRoom(alice), 'private');
    expect((await bob.request('GET', buildRoomPath(await createRoom(bob), 'event', eventId))).status).toBe(404);
});
