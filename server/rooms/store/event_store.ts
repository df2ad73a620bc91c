import {setImmediate} from 'node:timers/promises';

import {LRUCache} from 'lru-cache';

import {prepareStatement} from '#database/sql';

import {buildHasBundledChildrenSql} from './relation_queries.ts';
import {EVENT_COLUMNS, parseEventRow} from './stored_event.ts';

import type {Database} from '#database/database';
import type {Stream} from '#stream/stream';
import type {EventRow, StoredEvent} from './stored_event.ts';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 600;

// PostgreSQL plans a statement with an array parameter again for each call. With a JSON parameter it reuses one plan.
const SELECT_EVENTS = prepareStatement(`
    SELECT event.*, ${buildHasBundledChildrenSql('id')} AS has_bundled_children
    FROM json_array_elements_text($1) AS requested (id), LATERAL (SELECT ${EVENT_COLUMNS} FROM events WHERE event_id = id LIMIT 1) event
`);

const SELECT_AUTH_CHAIN = `
    WITH RECURSIVE chain (id) AS (
        SELECT unnest($1::text[])
        UNION
        SELECT unnest((SELECT auth_event_ids FROM events WHERE event_id = chain.id)) FROM chain
    )
    SELECT id FROM chain
`;

export type EventsById = Map<string, StoredEvent>;

/** Reads events by ID. Unknown IDs have no entry in the result. */
export type EventReader = {
    getEvents: (eventIds: Iterable<string>) => Promise<EventsById>;
};

type EventLoad = {
    eventIds: string[];
    result: Promise<EventsById>;
};

/** Committed events, behind a bounded cache that the stream invalidates. */
export class EventStore implements EventReader {
    readonly #database: Database;
    readonly #activeLoads = new Map<string, EventLoad>();
    readonly #cache = new LRUCache<string, StoredEvent>({
        maxSize: MAX_CACHE_BYTES,
        sizeCalculation: ({size}) => size + ENTRY_OVERHEAD_BYTES,
    });

    #queuedLoad: EventLoad | undefined;

    constructor({database, stream}: {database: Database; stream: Stream}) {
        this.#database = database;
        stream.subscribe({
            onUpdate: ({changes}) => {
                for (const {key} of changes.filter(({kind}) => kind === 'event')) {
                    this.#cache.delete(key);
                    this.#activeLoads.delete(key);
                }
            },
            onReset: () => {
                this.#cache.clear();
                this.#activeLoads.clear();
            },
        });
    }

    async findEvent(eventId: string): Promise<StoredEvent | undefined> {
        return (await this.getEvents([eventId])).get(eventId);
    }

    /** Returns the known events in the order of `eventIds`. */
    async listEvents(eventIds: string[]): Promise<StoredEvent[]> {
        const events = await this.getEvents(eventIds);
        return eventIds.map((eventId) => events.get(eventId)).filter((event) => event !== undefined);
    }

    async getEvents(eventIds: Iterable<string>): Promise<EventsById> {
        const events: EventsById = new Map();
        const loadsById = new Map<string, Promise<EventsById>>();
        for (const eventId of eventIds) {
            const event = this.#cache.get(eventId);
            if (event) {
                events.set(eventId, event);
            } else {
                loadsById.set(eventId, this.#joinLoad(eventId));
            }
        }

        if (loadsById.size === 0) {
            return events;
        }

        // A load also holds the events of other readers, so iterating over it would be quadratic in the number of readers.
        await Promise.all(new Set(loadsById.values()));
        for (const [eventId, load] of loadsById) {
            const event = (await load).get(eventId);
            if (event) {
                events.set(eventId, event);
            }
        }
        return events;
    }

    /** Returns `authEventIds` and the IDs of all events that they reach through `auth_events`. */
    async expandAuthChain(authEventIds: Iterable<string>): Promise<string[]> {
        const rows = await this.#database.query<{id: string}>(SELECT_AUTH_CHAIN, [[...new Set(authEventIds)]]);
        return rows.map(({id}) => id);
    }

    cacheCommittedEvent(event: StoredEvent): void {
        this.#cache.set(event.eventId, event);
    }

    /** Readers share the load of an event, and all events that are requested in one event loop iteration share a query. */
    #joinLoad(eventId: string): Promise<EventsById> {
        let load = this.#activeLoads.get(eventId);
        if (!load) {
            this.#queuedLoad ??= this.#queueLoad();
            load = this.#queuedLoad;
            load.eventIds.push(eventId);
            this.#activeLoads.set(eventId, load);
        }
        return load.result;
    }

    #queueLoad(): EventLoad {
        const load: EventLoad = {eventIds: [], result: setImmediate().then(() => this.#runLoad(load))};
        return load;
    }

    async #runLoad(load: EventLoad): Promise<EventsById> {
        this.#queuedLoad = undefined;

        // An event that is rewritten during the query is no longer listed as part of this load, and must not be cached.
        const isCurrent = (eventId: string) => this.#activeLoads.get(eventId) === load;
        try {
            const events = (await this.#database.query<EventRow>(SELECT_EVENTS, [JSON.stringify(load.eventIds)])).map(parseEventRow);
            events.filter(({eventId}) => isCurrent(eventId)).forEach((event) => this.cacheCommittedEvent(event));
            return new Map(events.map((event) => [event.eventId, event]));
        } finally {
            load.eventIds.filter(isCurrent).forEach((eventId) => this.#activeLoads.delete(eventId));
        }
    }
}
