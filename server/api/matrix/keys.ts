import {z} from 'zod';

import {authDataSchema} from '#accounts/interactive_auth';
import {getClientAddress} from '#api/http/authentication';
import {CLIENT_V3, defineRoute} from '#api/route';
import {DEFAULT_REMOTE_TIMEOUT_MS} from '#keys/key_directory';
import {
    crossSigningKeySchema,
    deviceKeysSchema,
    keyClaimsSchema,
    keyQuerySchema,
    preKeysSchema,
    signatureUploadSchema,
    toDeviceMessagesSchema,
} from '#keys/schemas';
import {identifierSchema} from '@chancery/protocol/room_api';

export const MAX_KEY_REQUEST_BYTES = 1_048_576;

/** Clients share a room key with up to 250 devices per request, at about 2 KB each. */
const MAX_TO_DEVICE_REQUEST_BYTES = 2_097_152;
const MAX_REMOTE_TIMEOUT_MS = 60_000;

const timeoutSchema = z.int().min(0).nullish().
    transform((timeoutMs) => Math.min(timeoutMs ?? DEFAULT_REMOTE_TIMEOUT_MS, MAX_REMOTE_TIMEOUT_MS));

export const KEY_ROUTES = [
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/keys/upload`,
        auth: 'user',
        rateLimit: 'write',
        maxBodyBytes: MAX_KEY_REQUEST_BYTES,
        body: z.object({
            device_keys: deviceKeysSchema.nullish(),
            one_time_keys: preKeysSchema.nullish(),
            fallback_keys: preKeysSchema.nullish(),
        }),
        async handler({services, session, body}) {
            const upload = {deviceKeys: body.device_keys, oneTimeKeys: body.one_time_keys, fallbackKeys: body.fallback_keys};
            const {oneTimeKeyCounts} = await services.keyUploads.uploadKeys(session, upload);
            return {one_time_key_counts: oneTimeKeyCounts};
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/keys/query`,
        auth: 'user',
        rateLimit: 'read',
        maxBodyBytes: MAX_KEY_REQUEST_BYTES,
        body: z.object({device_keys: keyQuerySchema, timeout: timeoutSchema}),
        handler: ({services, session, body}) => services.keyDirectory.queryKeys(session.userId, body.device_keys, body.timeout),
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/keys/claim`,
        auth: 'user',
        rateLimit: 'write',
        maxBodyBytes: MAX_KEY_REQUEST_BYTES,
        body: z.object({one_time_keys: keyClaimsSchema, timeout: timeoutSchema}),
        handler: ({services, body}) => services.keyDirectory.claimKeys(body.one_time_keys, body.timeout),
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/keys/device_signing/upload`,
        auth: 'user',
        rateLimit: 'crossSigning',
        body: z.object({
            auth: authDataSchema,
            master_key: crossSigningKeySchema.nullish(),
            self_signing_key: crossSigningKeySchema.nullish(),
            user_signing_key: crossSigningKeySchema.nullish(),
        }),
        async handler({services, session, body, request}) {
            await services.crossSigning.uploadIdentity({session, auth: body.auth, clientAddress: getClientAddress(request)}, {
                master: body.master_key ?? undefined,
                self_signing: body.self_signing_key ?? undefined,
                user_signing: body.user_signing_key ?? undefined,
            });
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/keys/signatures/upload`,
        auth: 'user',
        rateLimit: 'crossSigning',
        maxBodyBytes: MAX_KEY_REQUEST_BYTES,
        body: signatureUploadSchema,
        handler: async ({services, session, body}) => ({failures: await services.signatureUploads.uploadSignatures(session.userId, body)}),
    }),
    defineRoute({
        method: 'PUT',
        path: `${CLIENT_V3}/sendToDevice/:type/:txnId`,
        auth: 'user',
        rateLimit: 'send',
        maxBodyBytes: MAX_TO_DEVICE_REQUEST_BYTES,
        params: z.object({type: identifierSchema, txnId: identifierSchema}),
        body: z.object({messages: toDeviceMessagesSchema}),
        async handler({services, session, params, body}) {
            await services.toDevice.sendMessages(session, params, body.messages);
            return {};
        },
    }),
];
