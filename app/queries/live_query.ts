import {toAppError} from '@utils/errors';
import {logError} from '@utils/log';

import type {ChangeSet, TableName} from '@database/change_set';
import type {Reader} from '@database/transaction';
import type {LiveQuery, QuerySnapshot} from '@typings/live_query';
import type {Unsubscribe} from '@typings/platform/device';
import type {SessionContext, SessionState} from '@typings/session';

type QueryDefinition<Data> = {
    tables: TableName[];

    /** Restricts the query to the changes of one room. */
    roomId?: string;

    /** Returns the values of the session state that the result depends on. */
    selectState?: (state: SessionState) => unknown[];

    /** `changedRoomIds` lists the rooms that changed since `previous` was read. It is undefined when anything may have. */
    load: (reader: Reader, previous: Data | undefined, changedRoomIds: Set<string> | undefined) => Promise<Data>;

    /** Reads a part of a large result, to show while the first `load` runs. */
    loadFirstPart?: (reader: Reader) => Promise<Data | undefined>;
};

/** Returns `previous` if it equals `next`. Both must be JSON values built by the same code. */
export function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
    return previous !== undefined && JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}

/** Returns `next` with each unchanged item replaced by its previous object, or `previous` itself if nothing changed. */
export function reuseEqualItems<Item extends {key: string}>(previous: Item[] | undefined, next: Item[]): Item[] {
    const previousByKey = new Map(previous?.map((item) => [item.key, item]));
    const items = next.map((item) => {
        const previousItem = previousByKey.get(item.key);
        return previousItem === item ? item : reuseIfEqual(previousItem, item);
    });
    return previous?.length === items.length && items.every((item, index) => item === previous[index]) ? previous : items;
}

export class DatabaseQuery<Data> implements LiveQuery<Data> {
    private readonly session: SessionContext;
    private readonly definition: QueryDefinition<Data>;
    private readonly listeners = new Set<() => void>();
    private subscriptions: Unsubscribe[] = [];
    private snapshot: QuerySnapshot<Data> = {isLoading: true};
    private changedRoomIds?: Set<string>;
    private isReadQueued = false;

    constructor(session: SessionContext, definition: QueryDefinition<Data>) {
        this.session = session;
        this.definition = definition;
    }

    getSnapshot = (): QuerySnapshot<Data> => this.snapshot;

    subscribe = (listener: () => void): Unsubscribe => {
        if (this.listeners.size === 0) {
            this.subscriptions = [this.session.database.subscribe(this.handleCommit), this.session.store.subscribe(this.handleStateChange)];
            this.invalidateAll();
        }
        this.listeners.add(listener);

        return () => {
            this.listeners.delete(listener);
            if (this.listeners.size === 0) {
                this.subscriptions.forEach((unsubscribe) => unsubscribe());
            }
        };
    };

    private handleCommit = (changes: ChangeSet): void => {
        const {tables, roomId} = this.definition;
        const roomIds = changes.getRoomIds(tables);
        if (roomId === undefined ? roomIds.size > 0 : roomIds.has(roomId)) {
            roomIds.forEach((changedRoomId) => this.changedRoomIds?.add(changedRoomId));
            this.queueRead();
        }
    };

    private handleStateChange = (state: SessionState, previousState: SessionState): void => {
        const previousValues = this.definition.selectState?.(previousState) ?? [];
        if (this.definition.selectState?.(state).some((value, index) => value !== previousValues[index])) {
            this.invalidateAll();
        }
    };

    private invalidateAll(): void {
        this.changedRoomIds = undefined;
        this.queueRead();
    }

    /** Changes that are committed while a read waits for the database share that read. */
    private queueRead(): void {
        if (!this.isReadQueued) {
            this.isReadQueued = true;
            this.session.database.read((reader) => this.loadSnapshot(reader)).catch((error: unknown) => this.handleFailure(error));
        }
    }

    private async loadSnapshot(reader: Reader): Promise<void> {
        const {changedRoomIds} = this;
        this.changedRoomIds = new Set();
        this.isReadQueued = false;

        if (this.snapshot.isLoading && this.definition.loadFirstPart) {
            this.publishSnapshot({isLoading: true, data: await this.definition.loadFirstPart(reader)});
        }

        const {data: previous, error, isLoading} = this.snapshot;
        const data = await this.definition.load(reader, previous, changedRoomIds);
        if (data !== previous || error || isLoading) {
            this.publishSnapshot({isLoading: false, data});
        }
    }

    private handleFailure(error: unknown): void {
        this.changedRoomIds = undefined;
        if (!this.session.signal.aborted) {
            logError('A live query failed', error);
            this.publishSnapshot({isLoading: false, data: this.snapshot.data, error: toAppError(error)});
        }
    }

    private publishSnapshot(snapshot: QuerySnapshot<Data>): void {
        this.snapshot = snapshot;
        this.listeners.forEach((listener) => listener());
    }
}
