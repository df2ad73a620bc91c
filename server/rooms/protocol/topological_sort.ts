import type {RoomEvent} from './pdu.ts';

type Comparator<Item> = (left: Item, right: Item) => number;

function insertDescending<Item>(items: Item[], item: Item, compare: Comparator<Item>): void {
    let low = 0;
    let high = items.length;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (compare(items[middle] as Item, item) > 0) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    items.splice(low, 0, item);
}

/**
 * Kahn's algorithm: orders distinct `events` so that each follows those of its parents that are among `events`,
 * always taking the smallest candidate by `compare`. Event IDs are hashes, so the graph has no cycles.
 */
export function sortTopologically<Event extends RoomEvent>(
    events: readonly Event[],
    getParentIds: (event: Event) => readonly string[],
    compare: Comparator<Event>,
): Event[] {
    const eventIds = new Set(events.map(({eventId}) => eventId));
    const nodes = events.map((event) => ({event, pendingParentIds: new Set(getParentIds(event)).intersection(eventIds)}));
    const edges = nodes.flatMap((node) => Array.from(node.pendingParentIds, (parentId) => ({parentId, child: node})));
    const edgesByParentId = Map.groupBy(edges, ({parentId}) => parentId);
    const candidates = nodes.filter((node) => node.pendingParentIds.size === 0).map((node) => node.event).sort(compare).reverse();

    const sorted: Event[] = [];
    for (let event = candidates.pop(); event; event = candidates.pop()) {
        sorted.push(event);
        for (const {child, parentId} of edgesByParentId.get(event.eventId) ?? []) {
            child.pendingParentIds.delete(parentId);
            if (child.pendingParentIds.size === 0) {
                insertDescending(candidates, child.event, compare);
            }
        }
    }
    return sorted;
}
