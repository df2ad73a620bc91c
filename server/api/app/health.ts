import {defineRoute} from '#api/route';
import {assertHealthy} from '#utils/health';

export const HEALTH_ROUTES = [
    defineRoute({
        method: 'GET',
        path: '/health',
        auth: 'none',
        rateLimit: 'anonymous',
        async handler({services}) {
            await assertHealthy(services);
            return {status: 'ok'};
        },
    }),
];
