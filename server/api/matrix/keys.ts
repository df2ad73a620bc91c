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
import {CURRENT_AND_FORMER_MEMBERSHIPS, filterReachableUsers} from '#organisation/guests/guest_scope';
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
        guests: 'open',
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
        guests: 'open',
        rateLimit: 'read',
        maxBodyBytes: MAX_KEY_REQUEST_BYTES,
        body: z.object({device_keys: keyQuerySchema, timeout: timeoutSchema}),
        async handler({services, session, body}) {
            const query = await filterReachableUsers(services.database, session.userId, body.device_keys, CURRENT_AND_FORMER_MEMBERSHIPS);
            const response = await services.keyDirectory.queryKeys(session.userId, query, body.timeout);

            // An unreachable user looks like one without devices. Clients repeat the query for a user who is missing from the response.
            for (const userId of body.device_keys.keys().filter((requestedId) => !query.has(requestedId))) {
                response.device_keys[userId] = {};
            }
            return response;
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/keys/claim`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        maxBodyBytes: MAX_KEY_REQUEST_BYTES,
        body: z.object({one_time_keys: keyClaimsSchema, timeout: timeoutSchema}),
        async handler({services, session, body}) {
            const claims = await filterReachableUsers(services.database, session.userId, body.one_time_keys);
            return services.keyDirectory.claimKeys(claims, body.timeout);
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/keys/device_signing/upload`,
        auth: 'user',
        guests: 'open',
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
        guests: 'open',
        rateLimit: 'crossSigning',
        maxBodyBytes: MAX_KEY_REQUEST_BYTES,
        body: signatureUploadSchema,
        async handler({services, session, body}) {
            const upload = await filterReachableUsers(services.database, session.userId, body);
            return {failures: await services.signatureUploads.uploadSignatures(session.userId, upload)};
        },
    }),
    defineRoute({
        method: 'PUT',
        path: `${CLIENT_V3}/sendToDevice/:type/:txnId`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'send',
        maxBodyBytes: MAX_TO_DEVICE_REQUEST_BYTES,
        params: z.object({type: identifierSchema, txnId: identifierSchema}),
        body: z.object({messages: toDeviceMessagesSchema}),
        async handler({services, session, params, body}) {
            const messages = await filterReachableUsers(services.database, session.userId, body.messages);
            await services.toDevice.sendMessages(session, params, messages);
            return {};
        },
    }),
];
