import {expect, it} from 'vitest';

import {
    applyDelivery,
    createGrant,
    hasUnpublishedChanges,
    listPendingUserIds,
    mergeGrants,
    planDelivery,
    revokeForNonMembers,
} from './grants.ts';

import type {Grant} from './grants.ts';

const BEN = '@ben:example.test';
const CARA = '@cara:example.test';
const HOUR_MS = 3_600_000;
const GRANTS = [createGrant('invite', 'grant', [BEN, CARA])];

function planFor(grants: Grant[], userId: string, isJoined: boolean) {
    return planDelivery(grants, {roomId: '!room', userId, isJoined});
}

function deliverTo(grants: Grant[], userId: string, isJoined = true): Grant[] {
    return applyDelivery(grants, planFor(grants, userId, isJoined));
}

it('does not revive a fulfilled grant from an old copy', () => {
    expect(listPendingUserIds(mergeGrants(deliverTo(GRANTS, BEN), GRANTS))).toEqual([CARA]);
});

it('combines the deliveries of two devices', () => {
    expect(listPendingUserIds(mergeGrants(deliverTo(GRANTS, BEN), deliverTo(GRANTS, CARA)))).toEqual([]);
});

it('delivers to an invitee once, and again after they join', () => {
    const grants = deliverTo(GRANTS, BEN, false);

    expect(planFor(grants, BEN, false)).toBeUndefined();
    expect(planFor(grants, BEN, true)).toMatchObject({inviteGrantIds: ['grant']});
});

it('publishes again a grant that another device overwrote', () => {
    const published = [createGrant('session', 'other', [BEN])];
    const merged = mergeGrants(GRANTS, published);

    expect(hasUnpublishedChanges(merged, published)).toBe(true);
    expect(hasUnpublishedChanges(merged, merged)).toBe(false);
});

it('keeps a new grant whose invite has not arrived', () => {
    expect(listPendingUserIds(revokeForNonMembers(GRANTS, new Set([CARA]), GRANTS[0].createdTs))).toEqual([BEN, CARA]);
});

it('revokes an older grant for a user who is out of the room', () => {
    expect(listPendingUserIds(revokeForNonMembers(GRANTS, new Set([CARA]), GRANTS[0].createdTs + HOUR_MS))).toEqual([CARA]);
});
