import {z} from 'zod';

import {CLIENT_V3, defineRoute} from '#api/route';
import {recordAudit} from '#organisation/audit_log';
import {identifierSchema, roomIdSchema, userIdSchema} from '@chancery/protocol/room_api';

import type {Session} from '#accounts/session';
import type {Actor} from '#organisation/audit_log';

const MAX_REASON_LENGTH = 2_000;

const reportBodySchema = z.object({
    reason: z.string().max(MAX_REASON_LENGTH).refine((reason) => !reason.includes('\0'), 'Expected no NUL character').optional(),
});

function toReporter({userId}: Session): Actor {
    return {source: 'report', userId};
}

/** Reports are entries of the audit log. A room or user is not looked up, so that a report does not reveal whether it exists. */
export const REPORT_ROUTES = [
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/rooms/:roomId/report/:eventId`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'report',
        params: z.object({roomId: roomIdSchema, eventId: identifierSchema}),
        body: reportBodySchema,
        async handler({services, session, params: {roomId, eventId}, body}) {
            const {sender} = await services.rooms.reader.getEvent(session, roomId, eventId);
            const detail = body.reason ? `${body.reason} (${eventId})` : eventId;
            await recordAudit(services.database, toReporter(session), {action: 'message_reported', userId: sender, roomId, detail});
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/rooms/:roomId/report`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'report',
        params: z.object({roomId: roomIdSchema}),
        body: reportBodySchema,
        async handler({services, session, params: {roomId}, body}) {
            await recordAudit(services.database, toReporter(session), {action: 'room_reported', roomId, detail: body.reason});
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/users/:userId/report`,
        auth: 'user',
        guests: 'room_peers',
        rateLimit: 'report',
        params: z.object({userId: userIdSchema}),
        body: reportBodySchema,
        async handler({services, session, params: {userId}, body}) {
            await recordAudit(services.database, toReporter(session), {action: 'user_reported', userId, detail: body.reason});
            return {};
        },
    }),
];
