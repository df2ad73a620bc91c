/**
 * Remembers the order of the history that has been paged through, as one contiguous span per room.
 *
 * Live events are only appended, and a redacted event keeps its order, so only backfill changes a span.
 */
import {LRUCache} from 'lru-cache';

import {listHistoryEntries} from './history_queries.ts';
import {compareOrders, getEarlierOrder, getLaterOrder} from './stored_event.ts';

import type {SqlExecutor} from '#database/sql';
import type {Stream} from '#stream/stream';
import type {HistoryEntry, HistoryRange} from './history_queries.ts';

/** Counted in entries, of about 150 bytes each. */
const MAX_CACHE_SIZE = 100_000;
const SPAN_OVERHEAD_SIZE = 4;
const MAX_SPAN_LENGTH = 1_000;

/** `entries` are all entries from `start` to `end`, newest first. */
type Span = Pick<HistoryRange, 'start' | 'end'> & {entries: HistoryEntry[]};

/** Returns undefined if `range` may have further entries outside `span`. */
function readSpan(span: Span, {start, end, limit}: HistoryRange): HistoryEntry[] | undefined {
    const entries = span.entries.filter((entry) => compareOrders(entry, start) >= 0 && compareOrders(entry, end) < 0).slice(0, limit);
    const isComplete = compareOrders(end, span.end) <= 0 && (entries.length === limit || compareOrders(start, span.start) >= 0);
    return isComplete ? entries : undefined;
}

/** Returns `added` alone if the spans are apart, or if together they would be too long. */
function mergeSpans(cached: Span, added: Span): Span {
    const newerEntries = cached.entries.filter((entry) => compareOrders(entry, added.end) >= 0);
    const olderEntries = cached.entries.filter((entry) => compareOrders(entry, added.start) < 0);
    const entries = [...newerEntries, ...added.entries, ...olderEntries];
    if (compareOrders(added.end, cached.start) < 0 || compareOrders(cached.end, added.start) < 0 || entries.length > MAX_SPAN_LENGTH) {
        return added;
    }
    return {start: getEarlierOrder(cached.start, added.start), end: getLaterOrder(cached.end, added.end), entries};
}

export class HistoryIndex {
    readonly #database: SqlExecutor;
    readonly #stream: Stream;
    readonly #spans = new LRUCache<string, Span>({
        maxSize: MAX_CACHE_SIZE,
        sizeCalculation: ({entries}) => entries.length + SPAN_OVERHEAD_SIZE,
    });

    /** The stream position of the last backfill of any room, or of the last reset. */
    #invalidationPosition: number;

    constructor({database, stream}: {database: SqlExecutor; stream: Stream}) {
        this.#database = database;
        this.#stream = stream;
        this.#invalidationPosition = stream.head.position;
        stream.subscribe({
            onUpdate: ({changes, position}) => {
                for (const {key} of changes.filter(({kind}) => kind === 'backfill')) {
                    this.#invalidationPosition = position;
                    this.#spans.delete(key);
                }
            },
            onReset: () => {
                this.#invalidationPosition = stream.head.position;
                this.#spans.clear();
            },
        });
    }

    /** Like `listHistoryEntries`. When paging backwards, `range.end` must not lie beyond the position `range.upTo`. */
    async listEntries(roomId: string, range: HistoryRange): Promise<HistoryEntry[]> {
        const span = this.#isCacheable(range) ? this.#spans.get(roomId) : undefined;
        const cachedEntries = span && readSpan(span, range);
        if (cachedEntries) {
            return cachedEntries;
        }

        const entries = await listHistoryEntries(this.#database, roomId, range);
        if (this.#isCacheable(range) && entries.length > 0) {
            const added = {start: entries[range.limit - 1] ?? range.start, end: range.end, entries};
            const cached = this.#spans.get(roomId);
            this.#spans.set(roomId, cached ? mergeSpans(cached, added) : added);
        }
        return entries;
    }

    /** A reader whose view precedes a backfill omits its events. One whose view precedes a rewind of the stream is ahead of the head. */
    #isCacheable({direction, upTo}: HistoryRange): boolean {
        return direction === 'b' && upTo >= this.#invalidationPosition && upTo <= this.#stream.head.position;
    }
}
