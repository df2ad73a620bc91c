/**
 * A grant records that this account owes room keys to other users. Only an action on one of its devices creates one:
 * an invite grants the room's shared history, and a message grants its own room key to the recipients who have no
 * device to receive it. A member whom the server invents therefore gets no key for earlier messages.
 *
 * The pending users of a grant only ever shrink, and a fulfilled grant stays with none. So the copies on several
 * devices merge in any order, and replaying an old copy does not revive a grant.
 */
import type {BundleDelivery} from '../../history_messages.ts';

export type Grant = {
    kind: 'invite' | 'session';

    /** The Megolm session ID for the kind `session`. */
    id: string;
    createdTs: number;

    /** A user stays pending until they are sent the keys as a joined member, since their devices can change before they join. */
    pendingUserIds: string[];

    /** The users to whom this device also sends the keys while they are invited, so that joining needs no sender online. */
    earlyUserIds: string[];
};

/** A grant is created before its invite is sent, so its users are not in the room at first. */
const REVOCATION_DELAY_MS = 10 * 60 * 1000;

export function createGrant(kind: Grant['kind'], id: string, userIds: string[]): Grant {
    return {kind, id, createdTs: Date.now(), pendingUserIds: userIds, earlyUserIds: userIds};
}

function retainUsers(grant: Grant, predicate: (userId: string) => boolean): Grant {
    return {...grant, pendingUserIds: grant.pendingUserIds.filter(predicate), earlyUserIds: grant.earlyUserIds.filter(predicate)};
}

export function listPendingUserIds(grants: Grant[]): string[] {
    return [...new Set(grants.flatMap((grant) => grant.pendingUserIds))];
}

export function mergeGrants(localGrants: Grant[], publishedGrants: Grant[]): Grant[] {
    const grantsById = new Map(localGrants.map((grant) => [grant.id, grant]));
    for (const published of publishedGrants) {
        const pendingUserIds = new Set(published.pendingUserIds);
        grantsById.set(published.id, retainUsers(grantsById.get(published.id) ?? published, (userId) => pendingUserIds.has(userId)));
    }
    return [...grantsById.values()];
}

/** `mergedGrants` must include `publishedGrants`. A grant that was fulfilled before it was published is no change. */
export function hasUnpublishedChanges(mergedGrants: Grant[], publishedGrants: Grant[]): boolean {
    const pendingCounts = new Map(publishedGrants.map((grant) => [grant.id, grant.pendingUserIds.length]));
    return mergedGrants.some((grant) => grant.pendingUserIds.length !== (pendingCounts.get(grant.id) ?? 0));
}

export function revokeForNonMembers(grants: Grant[], memberIds: Set<string>, nowTs: number): Grant[] {
    return grants.map((grant) => retainUsers(grant, (userId) => memberIds.has(userId) || nowTs - grant.createdTs < REVOCATION_DELAY_MS));
}

export function planDelivery(grants: Grant[], target: Pick<BundleDelivery, 'roomId' | 'userId' | 'isJoined'>): BundleDelivery | undefined {
    const dueGrants = grants.filter((grant) => (target.isJoined ? grant.pendingUserIds : grant.earlyUserIds).includes(target.userId));
    const listIds = (kind: Grant['kind']) => dueGrants.filter((grant) => grant.kind === kind).map((grant) => grant.id);
    return dueGrants.length > 0 ? {...target, inviteGrantIds: listIds('invite'), sessionIds: listIds('session')} : undefined;
}

export function applyDelivery(grants: Grant[], {userId, isJoined, inviteGrantIds, sessionIds}: BundleDelivery): Grant[] {
    const deliveredIds = new Set([...inviteGrantIds, ...sessionIds]);
    return grants.map((grant) => {
        if (!deliveredIds.has(grant.id)) {
            return grant;
        }
        const fulfilled = retainUsers(grant, (pendingUserId) => pendingUserId !== userId);
        return isJoined ? fulfilled : {...grant, earlyUserIds: fulfilled.earlyUserIds};
    });
}
