import {z} from 'zod';

import {MAX_KEY_REQUEST_BYTES} from '#api/matrix/keys';
import {FEDERATION_V1} from '#federation/transport/client';
import {keyClaimsSchema, keyQuerySchema} from '#keys/schemas';
import {userIdSchema} from '@chancery/protocol/room_api';

import {defineFederationRoute} from './route.ts';

export const DEVICE_KEY_ROUTES = [
    defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/user/devices/:userId`,
        params: z.object({userId: userIdSchema}),
        handler: ({services, params}) => services.federatedDevices.inboundRequests.getDeviceList(params.userId),
    }),
    defineFederationRoute({
        method: 'POST',
        path: `${FEDERATION_V1}/user/keys/query`,
        maxBodyBytes: MAX_KEY_REQUEST_BYTES,
        body: z.object({device_keys: keyQuerySchema}),
        handler: ({services, body}) => services.federatedDevices.inboundRequests.queryKeys(body.device_keys),
    }),
    defineFederationRoute({
        method: 'POST',
        path: `${FEDERATION_V1}/user/keys/claim`,
        maxBodyBytes: MAX_KEY_REQUEST_BYTES,
        body: z.object({one_time_keys: keyClaimsSchema}),
        handler: async ({services, body}) => ({one_time_keys: await services.localKeys.claimKeys(body.one_time_keys)}),
    }),
];
