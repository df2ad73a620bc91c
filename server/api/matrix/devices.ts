import {z} from 'zod';

import {authDataSchema} from '#accounts/interactive_auth';
import {getClientAddress} from '#api/http/authentication';
import {CLIENT_V3, defineRoute} from '#api/route';
import {displayNameSchema} from '@chancery/protocol/account_api';
import {identifierSchema} from '@chancery/protocol/room_api';

const MAX_DEVICES_PER_DELETION = 1_000;

const deviceParamsSchema = z.object({deviceId: identifierSchema});

export const DEVICE_ROUTES = [
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/devices`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        handler: async ({services, session}) => ({devices: await services.devices.listDevices(session.userId)}),
    }),
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/devices/:deviceId`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        params: deviceParamsSchema,
        handler: ({services, session, params}) => services.devices.getDevice({userId: session.userId, deviceId: params.deviceId}),
    }),
    defineRoute({
        method: 'PUT',
        path: `${CLIENT_V3}/devices/:deviceId`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        params: deviceParamsSchema,
        body: z.object({display_name: displayNameSchema.nullish()}),
        async handler({services, session, params, body}) {
            await services.devices.renameDevice({userId: session.userId, deviceId: params.deviceId}, body.display_name ?? undefined);
            return {};
        },
    }),
    defineRoute({
        method: 'DELETE',
        path: `${CLIENT_V3}/devices/:deviceId`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        params: deviceParamsSchema,
        body: z.object({auth: authDataSchema}).prefault({}),
        async handler({services, session, params, body, request}) {
            await services.devices.deleteDevices({session, auth: body.auth, clientAddress: getClientAddress(request)}, [params.deviceId]);
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/delete_devices`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        body: z.object({auth: authDataSchema, devices: z.array(identifierSchema).max(MAX_DEVICES_PER_DELETION)}),
        async handler({services, session, body, request}) {
            await services.devices.deleteDevices({session, auth: body.auth, clientAddress: getClientAddress(request)}, body.devices);
            return {};
        },
    }),
];
