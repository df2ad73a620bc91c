/**
 * Every state that a room has had, in space linear in the number of state changes.
 *
 * A state is a delta on its parent, so states form a tree whose root, ID 0, is empty. IDs increase from parent to child.
 * The tree is cut into branches: a state continues the branch of its parent if it is the first child, and starts a new
 * branch otherwise. A room without forks is one branch. For each state tuple, the entries that it ever had are kept in
 * order of state ID, so a lookup is a binary search for the last entry that an ancestor wrote.
 */
import {parseStateTuple, toMemberTuple} from '#rooms/protocol/pdu';
import {EventType} from '@chancery/protocol/events';
import {isGuestUser} from '@chancery/protocol/guest_api';
import {getServerName} from '@chancery/protocol/identifiers';

import type {RoomEvent, StateMap} from '#rooms/protocol/pdu';
import type {Membership} from '@chancery/protocol/events';

export const EMPTY_STATE_ID = 0;

export type StateEntry = {
    tuple: string;
    eventId: string;

    /** The `membership` or `history_visibility` of the event, so that visibility checks load no events. */
    value?: string;
};

/** Without an `eventId`, the tuple is removed. */
export type StateChange = StateEntry | {tuple: string; eventId?: undefined; value?: undefined};

export type StateDelta = {
    id: number;
    parentId: number;

    /** The stream position at which this became the room's current state. */
    position?: number;
    changes: StateChange[];
};

type MemberEntry = StateEntry & {userId: string};

export type MemberCounts = {
    joined: number;
    invited: number;
    joinedLocally: number;

    /** The joined and invited users of other servers. */
    external: number;

    /** The joined and invited guests of this server. */
    guests: number;
};

const EMPTY_MEMBER_COUNTS: MemberCounts = {joined: 0, invited: 0, joinedLocally: 0, external: 0, guests: 0};

type StateNode = StateDelta & MemberCounts & {

    /** The ID of the first state of the branch. */
    branchId: number;
    hasChild: boolean;
};

export function toStateEntry(tuple: string, {eventId, pdu: {type, content}}: RoomEvent): StateEntry {
    const value = type === EventType.Member ? content.membership : type === EventType.HistoryVisibility && content.history_visibility;
    return {tuple, eventId, value: typeof value === 'string' ? value : undefined};
}

export function isStateEntry(change: StateChange | undefined): change is StateEntry {
    return change?.eventId !== undefined;
}

/** Returns undefined unless `tuple` is that of a member event. */
export function getMemberUserId(tuple: string): string | undefined {
    const {type, stateKey} = parseStateTuple(tuple);
    return type === EventType.Member ? stateKey : undefined;
}

/** Returns the index of the last item whose key is at most `maxKey`, or -1. `items` is sorted by key. */
export function findFloorIndex<Item>(items: readonly Item[], maxKey: number, getKey: (item: Item) => number): number {
    let low = 0;
    let high = items.length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (getKey(items[middle] as Item) <= maxKey) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low - 1;
}

export class StateHistory {
    changeCount = 0;

    readonly #serverName: string;
    readonly #writesByTuple = new Map<string, Array<{stateId: number; change: StateChange}>>();
    readonly #userIdsByMemberTuple = new Map<string, string>();
    readonly #nonMemberTuples: string[] = [];
    readonly #nodes: StateNode[] = [
        {id: EMPTY_STATE_ID, parentId: EMPTY_STATE_ID, changes: [], branchId: 0, hasChild: false, ...EMPTY_MEMBER_COUNTS},
    ];

    #joinedByServer = {stateId: EMPTY_STATE_ID, counts: new Map<string, number>()};

    constructor(serverName: string) {
        this.#serverName = serverName;
    }

    get nextId(): number {
        return this.#nodes.length;
    }

    append(parentId: number, changes: StateChange[], position?: number): number {
        const parent = this.#getNode(parentId);
        const {joined, invited, joinedLocally, external, guests} = parent;
        const id = this.nextId;
        const branchId = parent.hasChild ? id : parent.branchId;
        const node = {id, parentId, position, changes, branchId, hasChild: false, joined, invited, joinedLocally, external, guests};
        parent.hasChild = true;
        this.#nodes.push(node);
        this.changeCount += changes.length;
        for (const change of changes) {
            this.#indexChange(id, change);
            this.#countChange(node, change);
        }
        return id;
    }

    /** Removes `firstId` and all later states. */
    truncate(firstId: number): void {
        if (this.#joinedByServer.stateId >= firstId) {
            this.listJoinedServers(firstId - 1);
        }
        for (const node of this.#nodes.slice(firstId)) {
            const parent = this.#getNode(node.parentId);
            parent.hasChild &&= parent.branchId !== node.branchId;
            node.changes.forEach(({tuple}) => this.#writesByTuple.get(tuple)?.pop());
            this.changeCount -= node.changes.length;
        }
        this.#nodes.splice(firstId);
    }

    listDeltas(firstId: number): StateDelta[] {
        return this.#nodes.slice(firstId);
    }

    hasChild(stateId: number): boolean {
        return this.#getNode(stateId).hasChild;
    }

    getEntry(stateId: number, tuple: string): StateEntry | undefined {
        const writes = this.#writesByTuple.get(tuple) ?? [];
        for (let index = findFloorIndex(writes, stateId, (write) => write.stateId); index >= 0; index--) {
            const write = writes[index];
            if (write && this.#isAncestor(write.stateId, stateId)) {
                return isStateEntry(write.change) ? write.change : undefined;
            }
        }
        return undefined;
    }

    /** A user without a member event counts as having left. */
    getMembership(stateId: number, userId: string): Membership {
        return (this.getEntry(stateId, toMemberTuple(userId))?.value ?? 'leave') as Membership;
    }

    getMemberCounts(stateId: number): MemberCounts {
        return this.#getNode(stateId);
    }

    /** Yields members of every membership, in the order in which they first appeared in the room. */
    * iterateMembers(stateId: number): Generator<MemberEntry> {
        for (const [tuple, userId] of this.#userIdsByMemberTuple) {
            const entry = this.getEntry(stateId, tuple);
            if (entry) {
                yield {tuple, eventId: entry.eventId, value: entry.value, userId};
            }
        }
    }

    listNonMemberEntries(stateId: number): StateEntry[] {
        return this.#nonMemberTuples.map((tuple) => this.getEntry(stateId, tuple)).filter(isStateEntry);
    }

    listEntries(stateId: number): StateEntry[] {
        return [...this.listNonMemberEntries(stateId), ...this.iterateMembers(stateId)];
    }

    /** Adjusts the counts of the previous call, so that the cost does not grow with the number of members. */
    listJoinedServers(stateId: number): Set<string> {
        const {stateId: countedId, counts} = this.#joinedByServer;
        for (const {tuple, value} of this.diffStates(countedId, stateId)) {
            const userId = this.#userIdsByMemberTuple.get(tuple);
            if (userId !== undefined) {
                const delta = Number(value === 'join') - Number(this.getEntry(countedId, tuple)?.value === 'join');
                counts.set(getServerName(userId), (counts.get(getServerName(userId)) ?? 0) + delta);
            }
        }
        this.#joinedByServer = {stateId, counts};
        return new Set([...counts].filter(([, count]) => count > 0).map(([serverName]) => serverName));
    }

    getStateMap(stateId: number): StateMap {
        return new Map(this.listEntries(stateId).map(({tuple, eventId}) => [tuple, eventId]));
    }

    /** Returns the changes that turn one state into another, in time proportional to their distance in the tree. */
    diffStates(fromId: number, toId: number): StateChange[] {
        const tuples = new Set<string>();
        let [later, earlier] = [Math.max(fromId, toId), Math.min(fromId, toId)];
        while (later !== earlier) {
            const {changes, parentId} = this.#getNode(later);
            changes.forEach(({tuple}) => tuples.add(tuple));
            [later, earlier] = [Math.max(parentId, earlier), Math.min(parentId, earlier)];
        }
        return [...tuples].reverse().
            map((tuple): StateChange => this.getEntry(toId, tuple) ?? {tuple}).
            filter(({tuple, eventId}) => eventId !== this.getEntry(fromId, tuple)?.eventId);
    }

    #getNode(stateId: number): StateNode {
        const node = this.#nodes[stateId];
        if (!node) {
            throw new RangeError(`State ${stateId} is not loaded; the last is ${this.nextId - 1}`);
        }
        return node;
    }

    /** A state counts as its own ancestor. */
    #isAncestor(ancestorId: number, stateId: number): boolean {
        const {branchId} = this.#getNode(ancestorId);
        let node = this.#getNode(stateId);
        while (node.branchId > branchId) {
            node = this.#getNode(this.#getNode(node.branchId).parentId);
        }
        return node.branchId === branchId && ancestorId <= node.id;
    }

    #indexChange(stateId: number, change: StateChange): void {
        const writes = this.#writesByTuple.get(change.tuple);
        if (writes) {
            writes.push({stateId, change});
            return;
        }

        this.#writesByTuple.set(change.tuple, [{stateId, change}]);
        const userId = getMemberUserId(change.tuple);
        if (userId === undefined) {
            this.#nonMemberTuples.push(change.tuple);
        } else {
            this.#userIdsByMemberTuple.set(change.tuple, userId);
        }
    }

    #countChange(node: StateNode, {tuple, value}: StateChange): void {
        const userId = this.#userIdsByMemberTuple.get(tuple);
        if (userId === undefined) {
            return;
        }

        const previousValue = this.getEntry(node.parentId, tuple)?.value;
        const joinedDelta = Number(value === 'join') - Number(previousValue === 'join');
        const invitedDelta = Number(value === 'invite') - Number(previousValue === 'invite');
        node.joined += joinedDelta;
        node.invited += invitedDelta;
        if (getServerName(userId) === this.#serverName) {
            node.joinedLocally += joinedDelta;
            node.guests += isGuestUser(userId) ? joinedDelta + invitedDelta : 0;
        } else {
            node.external += joinedDelta + invitedDelta;
        }
    }
}
