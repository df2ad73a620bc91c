import {z} from 'zod';

import {roomVersionIdSchema, type HandshakeMembership} from '#federation/rooms/outbound_membership';
import {MAX_STRIPPED_STATE_EVENTS} from '#federation/rooms/stripped_state';
import {FEDERATION_V1, FEDERATION_V2} from '#federation/transport/client';
import {MAX_EVENT_BYTES} from '@chancery/protocol/limits';
import {roomIdSchema, userIdSchema} from '@chancery/protocol/room_api';

import {defineFederationRoute} from './route.ts';
import {createListParameterSchema, eventParamsSchema} from './schemas.ts';

/** An event of the largest size is larger still on the wire if it is not in canonical form. */
const SUBMISSION = {method: 'PUT', maxBodyBytes: 4 * MAX_EVENT_BYTES, params: eventParamsSchema, body: z.unknown()} as const;

function defineTemplateRoute(membership: HandshakeMembership) {
    return defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/make_${membership}/:roomId/:userId`,
        params: z.object({roomId: roomIdSchema, userId: userIdSchema}),
        query: z.object({ver: createListParameterSchema(z.string())}),
        handler({services, origin, params, query}) {
            return services.federatedRooms.membership.buildTemplate({...params, origin, membership, versionIds: query.ver});
        },
    });
}

export const MEMBERSHIP_ROUTES = [
    defineTemplateRoute('join'),
    defineTemplateRoute('knock'),
    defineTemplateRoute('leave'),
    defineFederationRoute({
        ...SUBMISSION,
        path: `${FEDERATION_V2}/send_join/:roomId/:eventId`,
        handler: ({services, origin, params, body}) => services.federatedRooms.membership.acceptJoin({...params, origin, pdu: body}),
    }),
    defineFederationRoute({
        ...SUBMISSION,
        path: `${FEDERATION_V1}/send_knock/:roomId/:eventId`,
        handler: ({services, origin, params, body}) => services.federatedRooms.membership.acceptKnock({...params, origin, pdu: body}),
    }),
    defineFederationRoute({
        ...SUBMISSION,
        path: `${FEDERATION_V2}/send_leave/:roomId/:eventId`,
        handler: ({services, origin, params, body}) => services.federatedRooms.membership.acceptLeave({...params, origin, pdu: body}),
    }),
    defineFederationRoute({
        method: 'PUT',
        path: `${FEDERATION_V2}/invite/:roomId/:eventId`,
        maxBodyBytes: (MAX_STRIPPED_STATE_EVENTS + 1) * MAX_EVENT_BYTES,
        params: eventParamsSchema,
        body: z.object({room_version: roomVersionIdSchema, event: z.unknown(), invite_room_state: z.array(z.unknown()).catch([])}),
        handler({services, origin, params, body: {room_version: versionId, event: pdu, invite_room_state: roomState}}) {
            return services.federatedRooms.invites.acceptInvite({...params, origin, pdu, versionId, roomState});
        },
    }),
];
