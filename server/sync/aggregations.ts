import {bundleAggregations} from '#rooms/bundled_aggregations';

import type {EventAudience} from '#rooms/client_events';
import type {SyncDependencies} from './types.ts';
import type {ClientEvent} from '@chancery/protocol/events';

const SELECT_RELATION_TARGETS = "SELECT DISTINCT relates_to FROM events WHERE relates_to = ANY ($1) AND rel_type <> 'm.annotation'";

export type AudienceTimeline = {audience: EventAudience; events: ClientEvent[]};

/** Bundles aggregations into `timelines` in place. One query finds the rooms that have any, so that the others cost none. */
export async function addAggregations(
    dependencies: SyncDependencies,
    timelines: AudienceTimeline[],
    ignoredUsers: ReadonlySet<string>,
): Promise<void> {
    const eventIds = timelines.flatMap(({events}) => events.map((event) => event.event_id));
    const rows = eventIds.length > 0 ? await dependencies.database.query<{relates_to: string}>(SELECT_RELATION_TARGETS, [eventIds]) : [];
    const targetIds = new Set(rows.map((row) => row.relates_to));
    const relatedTimelines = timelines.filter(({events}) => events.some((event) => targetIds.has(event.event_id)));
    await Promise.all(relatedTimelines.map(async ({audience, events}) => {
        events.splice(0, events.length, ...await bundleAggregations(dependencies, audience, events, ignoredUsers));
    }));
}
