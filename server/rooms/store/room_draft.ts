import type {StreamTransaction} from '#stream/types';
import type {Room, RoomHead, TimelineEntry} from './room.ts';
import type {StateChange, StateHistory} from './state_history.ts';

/** What `Room` and `RoomDraft` have in common. */
export type RoomView = {
    readonly roomId: string;
    readonly head: RoomHead;
    readonly states: StateHistory;
    readonly currentStateId: number;
};

/** A room with the uncommitted changes of one batch. */
export class RoomDraft implements RoomView {
    readonly room: Room;
    readonly roomId: string;
    readonly states: StateHistory;
    readonly newEntries: TimelineEntry[] = [];
    head: RoomHead;
    currentStateId: number;
    isModified = false;

    readonly #transaction: StreamTransaction;

    constructor(room: Room, transaction: StreamTransaction) {
        this.room = room;
        this.roomId = room.roomId;
        this.states = room.states;
        this.head = room.head;
        this.currentStateId = room.currentStateId;
        this.#transaction = transaction;
    }

    updateHead(changes: Partial<Omit<RoomHead, 'revision'>>): void {
        this.#transaction.notify('room', this.roomId);
        this.head = {...this.head, ...changes, revision: this.isModified ? this.head.revision : this.head.revision + 1};
        this.isModified = true;
    }

    /** With a `position`, the new state becomes the room's current state. */
    addState(parentId: number, changes: StateChange[], position?: number): number {
        this.updateHead({});
        const stateId = this.states.append(parentId, changes, position);
        if (position !== undefined) {
            this.currentStateId = stateId;
        }
        return stateId;
    }

    appendToTimeline(entry: TimelineEntry): void {
        this.updateHead({lastPosition: entry.position});
        this.newEntries.push(entry);
    }
}
