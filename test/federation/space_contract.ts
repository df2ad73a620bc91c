/** Summaries and hierarchies of rooms that the viewer's server is not in. */
import {expect, test} from 'vitest';

import {getServerName} from '@chancery/protocol/identifiers';

import {createPlaintextRoom} from '../rooms/plaintext_requests.ts';
import {createRoom, setState} from '../rooms/room_requests.ts';
import {addSpaceChild, createSpace, listHierarchyIds, requestSummary} from '../rooms/space_requests.ts';

import type {TestUser} from '../server/test_user.ts';

export function defineSpaceTests(createOwner: () => Promise<TestUser>, createViewer: () => Promise<TestUser>): void {
    test('a summary comes from the server in via', async () => {
        const [owner, viewer] = await Promise.all([createOwner(), createViewer()]);
        const roomId = await createPlaintextRoom(owner, [], {name: 'Canteen'});

        await expect.poll(() => requestSummary(viewer, roomId, getServerName(owner.userId))).
            toMatchObject({body: {room_id: roomId, name: 'Canteen'}});
    });

    test('a hierarchy includes the remote rooms that are open to the viewer', async () => {
        const [owner, viewer] = await Promise.all([createOwner(), createViewer()]);
        const ownerServer = getServerName(owner.userId);
        const publicId = await createPlaintextRoom(owner, []);
        const restrictedId = await createPlaintextRoom(owner, []);
        const remoteSpaceId = await createSpace(owner, [publicId, restrictedId, await createRoom(owner)]);
        await setState(owner, restrictedId, 'm.room.join_rules', {join_rule: 'restricted', allow: []});
        const spaceId = await createSpace(viewer);
        await addSpaceChild(viewer, spaceId, remoteSpaceId, {via: [ownerServer]});

        expect(await listHierarchyIds(viewer, spaceId)).toEqual([spaceId, remoteSpaceId, publicId]);
    });
}
