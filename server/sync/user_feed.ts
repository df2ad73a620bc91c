import type {MembershipChange} from '#rooms/membership/membership_queries';
import type {ChangeKind} from '#stream/types';
import type {KeyCounts} from './sources.ts';

const MAX_RECENT_ROOMS = 128;

type RoomChange = {
    roomId: string;
    position: number;
};

/** What earlier syncs of a device have read, so that later ones can skip the query. */
type DeviceSyncState = {

    /** The device had no to-device messages up to this position. */
    inboxEmptyAt?: number;
    keyCounts?: KeyCounts & {position: number};
};

/**
 * What has changed for one syncing user, and at which stream position. With it, a sync reads only what changed, however
 * many rooms the user has. It knows nothing of the positions before its creation, for which callers ask the database.
 */
export class UserFeed {
    readonly userId: string;
    readonly createdPosition: number;

    /** Oldest first. */
    readonly membershipChanges: MembershipChange[] = [];
    readonly membershipChangesByRoom = new Map<string, MembershipChange[]>();

    /** The position of the last change of any kind. */
    lastPosition = 0;

    /** The memberships are complete up to this position. */
    loadedPosition = -1;
    activeLoad: Promise<void> | undefined;
    referenceCount = 0;

    /** True once the feed no longer receives changes. */
    isClosed = false;

    readonly #positionsByKind: Partial<Record<ChangeKind, number>> = {};
    readonly #deviceStates = new Map<string, DeviceSyncState>();
    readonly #waiters = new Set<() => void>();
    readonly #recentRooms: RoomChange[] = [];

    /** `#recentRooms` holds every room change after this position. */
    #recentRoomsStart: number;

    constructor(userId: string, position: number) {
        this.userId = userId;
        this.createdPosition = position;
        this.#recentRoomsStart = position;
    }

    get needsLoad(): boolean {
        return this.mayHaveChanged('membership', this.loadedPosition);
    }

    hasChanged(kind: ChangeKind, after: number): boolean {
        return (this.#positionsByKind[kind] ?? 0) > after;
    }

    mayHaveChanged(kind: ChangeKind, after: number): boolean {
        return after < this.createdPosition || this.hasChanged(kind, after);
    }

    /** Returns the joined rooms that changed after `after`, or undefined if the feed does not reach back that far. */
    listChangedRoomIds(after: number): string[] | undefined {
        if (after < this.#recentRoomsStart) {
            return undefined;
        }
        return this.#recentRooms.slice(this.#recentRooms.findLastIndex(({position}) => position <= after) + 1).map(({roomId}) => roomId);
    }

    listMembershipChanges(after: number): MembershipChange[] {
        return this.membershipChanges.slice(this.membershipChanges.findLastIndex(({position}) => position <= after) + 1);
    }

    getDeviceState(deviceId: string): DeviceSyncState {
        const state = this.#deviceStates.get(deviceId) ?? {};
        this.#deviceStates.set(deviceId, state);
        return state;
    }

    addMembershipChange(change: MembershipChange): void {
        this.membershipChanges.push(change);
        this.membershipChangesByRoom.set(change.roomId, [...this.membershipChangesByRoom.get(change.roomId) ?? [], change]);
    }

    recordChange(kind: ChangeKind, position: number): void {
        // A device that signs out loses its keys and messages, and its ID may be used again.
        if (kind === 'session') {
            this.#deviceStates.clear();
        }
        this.#positionsByKind[kind] = position;
        this.lastPosition = position;
        this.#wakeWaiters();
    }

    recordRoomChange(kind: ChangeKind, change: RoomChange): void {
        if (this.#recentRooms.at(-1)?.roomId === change.roomId) {
            this.#recentRooms.pop();
        }
        if (this.#recentRooms.push(change) > MAX_RECENT_ROOMS) {
            this.#recentRoomsStart = this.#recentRooms.shift()?.position ?? change.position;
        }
        this.recordChange(kind, change.position);
    }

    close(): void {
        this.isClosed = true;
        this.#wakeWaiters();
    }

    /** Resolves at the first of: a change after `after`, the timeout, the abort of `signal`, and the closing of the feed. */
    async waitForChange(after: number, timeoutMs: number, signal: AbortSignal): Promise<void> {
        if (this.lastPosition > after || this.isClosed || signal.aborted) {
            return;
        }

        const {promise, resolve} = Promise.withResolvers<void>();

        // Each sync gets a macrotask. Syncs that resumed together would advance in lockstep, and all answer as late as the last.
        const wake = () => void setImmediate(resolve);
        const timer = setTimeout(wake, timeoutMs);
        signal.addEventListener('abort', wake);
        this.#waiters.add(wake);
        await promise;
        clearTimeout(timer);
        signal.removeEventListener('abort', wake);
        this.#waiters.delete(wake);
    }

    #wakeWaiters(): void {
        this.#waiters.forEach((wake) => wake());
        this.#waiters.clear();
    }
}
