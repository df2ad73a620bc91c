import {SERVER_DISCOVERY_ROUTES} from './discovery.ts';
import {TRANSACTION_ROUTES} from './transactions.ts';

import type {Route} from '#api/route';

/** The Server-Server API. The main listener serves it behind a reverse proxy, and the TLS listener serves nothing else. */
export const FEDERATION_ROUTES: Route[] = [
    ...TRANSACTION_ROUTES,
    ...SERVER_DISCOVERY_ROUTES,
];
