import {HEALTH_ROUTES} from './app/health.ts';

import type {Route} from './route.ts';

/** Every HTTP endpoint of the client listener. */
export const ROUTES: Route[] = [
    ...HEALTH_ROUTES,
];
