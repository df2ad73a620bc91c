import {RawResponse} from '#api/route';
import {exportAuditEntries, listAuditEntries} from '#organisation/audit_queries';

import {defineAdminRoute, pageQuerySchema} from './admin_route.ts';

const CSV_HEADERS = {'Content-Type': 'text/csv; charset=utf-8', 'Content-Disposition': 'attachment', 'Cache-Control': 'no-store'};

export const ADMIN_AUDIT_ROUTES = [
    defineAdminRoute({
        method: 'GET',
        path: '/admin/audit',
        query: pageQuerySchema,
        handler: ({services, query}) => listAuditEntries(services.database, query),
    }),
    defineAdminRoute({
        method: 'GET',
        path: '/admin/audit/export',
        query: pageQuerySchema.pick({search: true}),
        handler: ({services, query}) => new RawResponse(200, CSV_HEADERS, exportAuditEntries(services.database, query.search)),
    }),
];
