import {DEFAULT_ROOM_VERSION} from '#rooms/protocol/room_versions';

import {EMPTY_STATE_ID, findFloorIndex, StateHistory} from './state_history.ts';

import type {RoomVersion} from '#rooms/protocol/room_versions';
import type {StateDelta} from './state_history.ts';

export const RECENT_TIMELINE_LENGTH = 32;

export type Extremity = {
    eventId: string;
    depth: number;

    /** The state after the event. */
    stateId: number;
};

/** An event that the history cites and lacks. It belongs before the live event at `position`. */
export type HistoryGap = {
    eventId: string;
    position: number;
};

export type RoomHead = {
    version: RoomVersion;

    /** Increases with every write, and is the operand of the compare-and-set. 0 means that the room is not stored. */
    revision: number;
    extremities: Extremity[];
    gaps: HistoryGap[];

    /** The stream position of the last live event. */
    lastPosition: number;

    /** The stream position and timestamp of the last event that a room list would preview. */
    activityPosition: number;
    activityTs: number;
    isPublished: boolean;
};

export type TimelineEntry = {
    position: number;
    eventId: string;
};

/**
 * The committed data of one room. It can advance while a reader awaits, so a reader that needs a consistent view reads
 * at a fixed stream position. `states` may end in uncommitted states, which nothing committed refers to.
 */
export class Room {
    readonly roomId: string;
    readonly states: StateHistory;
    head: RoomHead = {
        version: DEFAULT_ROOM_VERSION,
        revision: 0,
        extremities: [],
        gaps: [],
        lastPosition: 0,
        activityPosition: 0,
        activityTs: 0,
        isPublished: false,
    };

    /** The last live events, oldest first. */
    recentTimeline: TimelineEntry[] = [];
    firstUncommittedStateId = EMPTY_STATE_ID + 1;

    readonly #currentStates: Array<{position: number; stateId: number}> = [];

    constructor(roomId: string, serverName: string) {
        this.roomId = roomId;
        this.states = new StateHistory(serverName);
    }

    get currentStateId(): number {
        return this.#currentStates.at(-1)?.stateId ?? EMPTY_STATE_ID;
    }

    /** True while a local user is joined, which is when other servers send this server the room's events. */
    get isResident(): boolean {
        return this.states.getMemberCounts(this.currentStateId).joinedLocally > 0;
    }

    /** Returns the state that was current at stream position `position`. */
    getStateIdAt(position: number): number {
        return this.#currentStates[findFloorIndex(this.#currentStates, position, (state) => state.position)]?.stateId ?? EMPTY_STATE_ID;
    }

    /** Marks all states as committed and advances to `head`. */
    commit(head: RoomHead, newEntries: TimelineEntry[]): void {
        for (const {id, position} of this.states.listDeltas(this.firstUncommittedStateId)) {
            if (position !== undefined) {
                this.#currentStates.push({position, stateId: id});
            }
        }
        this.firstUncommittedStateId = this.states.nextId;

        if (head.revision > this.head.revision) {
            const laterEntries = newEntries.filter(({position}) => position > this.head.lastPosition);
            this.recentTimeline = [...this.recentTimeline, ...laterEntries].slice(-RECENT_TIMELINE_LENGTH);
            this.head = head;
        }
    }

    discardUncommittedStates(): void {
        this.states.truncate(this.firstUncommittedStateId);
    }

    /** Applies rows that were read from the database, unless the room has advanced past them meanwhile. */
    applyStoredRows(head: RoomHead, deltas: StateDelta[], entries: TimelineEntry[]): void {
        if (head.revision <= this.head.revision) {
            return;
        }

        this.discardUncommittedStates();
        for (const {parentId, changes, position} of deltas.filter(({id}) => id >= this.firstUncommittedStateId)) {
            this.states.append(parentId, changes, position);
        }
        this.commit(head, entries);
    }
}
