import {getServerName} from '@chancery/protocol/identifiers';

import {buildV1RoomPath, createRoom, setState} from './room_requests.ts';

import type {TestUser} from '../server/test_user.ts';

/** `content` overrides `via`, which names the server of `user`. */
export function addSpaceChild(user: TestUser, spaceId: string, childId: string, content: object = {}): Promise<string> {
    return setState(user, spaceId, 'm.space.child', {via: [getServerName(user.userId)], ...content}, childId);
}

/** Creates a public space with `childIds` in that order. */
export async function createSpace(creator: TestUser, childIds: string[] = []): Promise<string> {
    const spaceId = await createRoom(creator, [], {preset: 'public_chat', creation_content: {type: 'm.space'}});
    for (const [index, childId] of childIds.entries()) {
        await addSpaceChild(creator, spaceId, childId, {order: String(index)});
    }
    return spaceId;
}

export async function listHierarchyIds(user: TestUser, spaceId: string, query: object = {}): Promise<string[]> {
    return (await user.get(buildV1RoomPath(spaceId, 'hierarchy'), query)).rooms.map((room) => room.room_id);
}

export function requestSummary(user: TestUser, roomIdOrAlias: string, via?: string) {
    return user.request('GET', `/_matrix/client/unstable/im.nheko.summary/summary/${encodeURIComponent(roomIdOrAlias)}`, {query: {via}});
}
