import {DEVICE_KEY_ROUTES} from './devices.ts';
import {SERVER_DISCOVERY_ROUTES} from './discovery.ts';
import {HISTORY_ROUTES} from './history.ts';
import {FEDERATION_MEDIA_ROUTES} from './media.ts';
import {MEMBERSHIP_ROUTES} from './membership.ts';
import {OPENID_ROUTES} from './openid.ts';
import {QUERY_ROUTES} from './queries.ts';
import {TRANSACTION_ROUTES} from './transactions.ts';

import type {Route} from '#api/route';

/** The Server-Server API. The main listener serves it behind a reverse proxy, and the TLS listener serves nothing else. */
export const FEDERATION_ROUTES: Route[] = [
    ...TRANSACTION_ROUTES,
    ...MEMBERSHIP_ROUTES,
    ...HISTORY_ROUTES,
    ...QUERY_ROUTES,
    ...FEDERATION_MEDIA_ROUTES,
    ...DEVICE_KEY_ROUTES,
    ...OPENID_ROUTES,
    ...SERVER_DISCOVERY_ROUTES,
];
