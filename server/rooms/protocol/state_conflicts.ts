import type {RoomEvent, StateMap} from './pdu.ts';
import type {RoomVersion} from './room_versions.ts';

export type EventSource = {

    /** Omits events that are unknown or rejected. */
    getEvents: (eventIds: string[]) => Promise<Iterable<RoomEvent>>;

    /** Returns the IDs of all events reachable from `eventIds` through `auth_events`. It may include `eventIds`. */
    getAuthChain: (eventIds: string[]) => Promise<Iterable<string>>;
};

export type EventsById = ReadonlyMap<string, RoomEvent>;

type StateConflicts = {
    unconflictedState: Map<string, string>;

    /** For each input state, the IDs of its events that are not in `unconflictedState`. */
    conflictedIdsByState: string[][];
};

export async function loadEventsById(source: EventSource, eventIds: Iterable<string>): Promise<EventsById> {
    return new Map(Array.from(await source.getEvents([...eventIds]), (event) => [event.eventId, event]));
}

export function findConflicts(stateMaps: readonly StateMap[]): StateConflicts {
    const unconflictedState = new Map<string, string>();
    for (const [tuple, eventId] of stateMaps[0] ?? []) {
        if (stateMaps.every((state) => state.get(tuple) === eventId)) {
            unconflictedState.set(tuple, eventId);
        }
    }

    const conflictedIdsByState = stateMaps.map((state) => {
        return state.entries().filter(([tuple]) => !unconflictedState.has(tuple)).map(([, eventId]) => eventId).toArray();
    });
    return {unconflictedState, conflictedIdsByState};
}

async function loadInclusiveAuthChain(source: EventSource, eventIds: string[]): Promise<Set<string>> {
    return new Set([...eventIds, ...await source.getAuthChain(eventIds)]);
}

/** `authChain` holds everything that the conflicted events reach, so the subgraph is its part that reaches one of them. */
function findConflictedSubgraph(conflictedIds: ReadonlySet<string>, authChain: EventsById): Set<string> {
    const edges = authChain.values().flatMap(({eventId, pdu}) => pdu.auth_events.map((authEventId) => ({eventId, authEventId})));
    const edgesByAuthEventId = Map.groupBy(edges, ({authEventId}) => authEventId);
    const subgraphIds = new Set(conflictedIds);
    for (const authEventId of subgraphIds) {
        edgesByAuthEventId.get(authEventId)?.forEach(({eventId}) => subgraphIds.add(eventId));
    }
    return subgraphIds;
}

/**
 * Returns the IDs of the full conflicted set. The auth chain of a state includes the state's own events, as it does in
 * the servers that we must agree with. The chain of the unconflicted state is large, so it is read only when it matters.
 */
export async function findFullConflictedSet(conflicts: StateConflicts, version: RoomVersion, source: EventSource): Promise<Set<string>> {
    const conflictedIds = new Set(conflicts.conflictedIdsByState.flat());
    const unconflictedIds = new Set(conflicts.unconflictedState.values());
    const chains: Array<Set<string>> = [];
    for (const eventIds of conflicts.conflictedIdsByState) {
        chains.push(await loadInclusiveAuthChain(source, eventIds));
    }

    const chainUnion = chains.reduce((union, chain) => union.union(chain));
    const chainIntersection = chains.reduce((intersection, chain) => intersection.intersection(chain));
    let authDifference = chainUnion.difference(chainIntersection).difference(conflictedIds).difference(unconflictedIds);
    if (authDifference.size > 0) {
        authDifference = authDifference.difference(await loadInclusiveAuthChain(source, [...unconflictedIds]));
    }

    if (version.stateResolution === 'v2') {
        return authDifference.union(conflictedIds);
    }
    return authDifference.union(findConflictedSubgraph(conflictedIds, await loadEventsById(source, chainUnion)));
}
