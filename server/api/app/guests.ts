import {roomParamsSchema} from '#api/query_schemas';
import {defineRoute} from '#api/route';
import {createTranslator} from '#i18n/translator';
import {guestInviteSchema} from '@chancery/protocol/guest_api';

export const GUEST_ROUTES = [
    defineRoute({
        method: 'POST',
        path: '/rooms/:roomId/guests',
        auth: 'user',
        rateLimit: 'guestInvite',
        params: roomParamsSchema,
        body: guestInviteSchema,
        handler({services, session, params: {roomId}, body, request}) {
            const translator = createTranslator(request.acceptsLanguages());
            return services.guestInvitations.inviteByEmail({...body, roomId, inviterId: session.userId, translator});
        },
    }),
];
