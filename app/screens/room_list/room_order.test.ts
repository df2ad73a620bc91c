import {expect, it} from 'vitest';

import {createRoomSorter} from './room_order';

import type {RoomListRow} from '@typings/rooms';

function buildRoom(name: string, fields: Partial<RoomListRow> = {}) {
    return {roomId: name, name, membership: 'join', needsAttention: false, mentionCount: 0, ...fields} as RoomListRow;
}

function listNames(rooms: RoomListRow[]): string[] {
    return rooms.map((room) => room.name);
}

it.each([
    ['de', ['Ärger', 'floor 2', 'Floor 10', 'Zoll']],
    ['sv', ['floor 2', 'Floor 10', 'Zoll', 'Ärger']],
])('sorts names by the locale %s', (locale, expected) => {
    const rooms = ['Zoll', 'Floor 10', 'Ärger', 'floor 2'].map((name) => buildRoom(name));
    expect(listNames(createRoomSorter(locale)(rooms, 'name'))).toEqual(expected);
});

it('sorts a name that appears later', () => {
    const sortRooms = createRoomSorter('en');
    sortRooms([buildRoom('A'), buildRoom('B')], 'name');
    expect(listNames(sortRooms([buildRoom('C'), buildRoom('A'), buildRoom('B')], 'name'))).toEqual(['A', 'B', 'C']);
});

it.each(['name', 'unread'] as const)('keeps invites on top when sorting by %s', (order) => {
    const rooms = [buildRoom('Z', {membership: 'invite'}), buildRoom('A', {needsAttention: true, mentionCount: 1})];
    expect(listNames(createRoomSorter('en')(rooms, order))).toEqual(['Z', 'A']);
});

it('sorts mentions before other unread rooms', () => {
    const unread = {needsAttention: true};
    const rooms = [buildRoom('Read'), buildRoom('Unread', unread), buildRoom('Mention', {...unread, mentionCount: 1})];
    expect(listNames(createRoomSorter('en')(rooms, 'unread'))).toEqual(['Mention', 'Unread', 'Read']);
});

it('ranks the open room by its state when it was opened', () => {
    const rooms = [buildRoom('Read'), buildRoom('Open')];
    expect(listNames(createRoomSorter('en')(rooms, 'unread', buildRoom('Open', {needsAttention: true})))).toEqual(['Open', 'Read']);
});
