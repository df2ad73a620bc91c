import {prepareStatement} from '#database/sql';
import {bundleAggregations} from '#rooms/history/bundled_aggregations';

import type {EventAudience} from '#rooms/client_events';
import type {SyncDependencies} from './types.ts';
import type {ClientEvent} from '@chancery/protocol/events';

const SELECT_RELATION_TARGETS = prepareStatement(`
    SELECT id FROM json_array_elements_text($1) AS requested (id),
        LATERAL (SELECT FROM events WHERE relates_to = id AND rel_type <> 'm.annotation' LIMIT 1) relation
`);

type AudienceTimeline = {audience: EventAudience; events: ClientEvent[]};

/** Bundles aggregations into `timelines` in place. One query finds the rooms that have any, so that the others cost none. */
export async function addAggregations(
    dependencies: SyncDependencies,
    timelines: AudienceTimeline[],
    ignoredUsers: ReadonlySet<string>,
): Promise<void> {
    const eventIds = timelines.flatMap(({events}) => events.map((event) => event.event_id));
    if (eventIds.length === 0) {
        return;
    }

    const rows = await dependencies.database.query<{id: string}>(SELECT_RELATION_TARGETS, [JSON.stringify(eventIds)]);
    const targetIds = new Set(rows.map(({id}) => id));
    const relatedTimelines = timelines.filter(({events}) => events.some((event) => targetIds.has(event.event_id)));
    await Promise.all(relatedTimelines.map(async ({audience, events}) => {
        events.splice(0, events.length, ...await bundleAggregations(dependencies, audience, events, ignoredUsers));
    }));
}
