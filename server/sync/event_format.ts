import {isJsonObject} from '@chancery/protocol/events';
import {splitPropertyPath} from '@chancery/protocol/push_evaluator';

import type {EventReader} from '#rooms/store/event_store';
import type {SyncFilter} from './filters.ts';
import type {ClientEvent} from '@chancery/protocol/events';
import type {SyncResponse} from '@chancery/protocol/sync';

/** An empty path selects the whole of `value`. */
function pickFields(value: unknown, paths: string[][]): unknown {
    if (paths.some((path) => path.length === 0)) {
        return value;
    }
    if (!isJsonObject(value)) {
        return undefined;
    }

    const groups = [...Map.groupBy(paths, ([name = '']) => name)].filter(([name]) => Object.hasOwn(value, name));
    return Object.fromEntries(groups.map(([name, group]) => [name, pickFields(value[name], group.map((path) => path.slice(1)))]));
}

async function toFederationFormat(reader: EventReader, events: ClientEvent[]): Promise<ClientEvent[]> {
    const storedEvents = await reader.getEvents(events.map((event) => event.event_id));
    return events.map((event) => ({...storedEvents.get(event.event_id)?.pdu ?? event, event_id: event.event_id, unsigned: event.unsigned}));
}

/** Applies the filter's `event_format` and `event_fields` to the timeline and state events of `rooms`, in place. */
export async function applyEventFormat(reader: EventReader, filter: SyncFilter, rooms: SyncResponse['rooms']): Promise<void> {
    const paths = filter.event_fields?.map(splitPropertyPath) ?? [];
    if (paths.length === 0 && filter.event_format !== 'federation') {
        return;
    }

    const updates = Object.values({...rooms?.join, ...rooms?.leave});
    const lists = updates.flatMap((update) => [update.timeline, update.state, update.state_after]).filter((list) => list !== undefined);
    await Promise.all(lists.map(async (list) => {
        const events = filter.event_format === 'federation' ? await toFederationFormat(reader, list.events) : list.events;
        list.events = paths.length > 0 ? events.map((event) => pickFields(event, paths) as ClientEvent) : events;
    }));
}
