import {z} from 'zod';

import {createMapSchema} from '#utils/map_schema';
import {identifierSchema, jsonObjectSchema, userIdSchema} from '@chancery/protocol/room_api';

const ED25519_PUBLIC_KEY_PATTERN = /^[A-Za-z0-9+/]{43}$/;

const signaturesSchema = z.record(z.string(), z.record(z.string(), z.string()));

export const deviceKeysSchema = z.looseObject({
    user_id: userIdSchema,
    device_id: identifierSchema,
    algorithms: z.array(z.string()),
    keys: z.record(z.string(), z.string()),
    signatures: signaturesSchema,
});

export const crossSigningKeySchema = z.looseObject({
    user_id: userIdSchema,
    usage: z.array(z.string()),
    keys: z.record(z.string(), z.string().regex(ED25519_PUBLIC_KEY_PATTERN, 'Expected an Ed25519 key in unpadded Base64')).refine(
        (keys) => Object.keys(keys).length === 1 && Object.entries(keys).every(([keyId, key]) => keyId === `ed25519:${key}`),
        'Expected exactly one key, named "ed25519:" followed by its value',
    ),
    signatures: signaturesSchema.optional(),
});

/** One-time or fallback keys by key ID. */
export const preKeysSchema = createMapSchema(
    identifierSchema.regex(/^[^:]+:./, 'Expected a key ID of the form algorithm:id'),
    z.union([z.string(), z.looseObject({key: z.string(), signatures: signaturesSchema.optional()})]),
);

/** Device IDs by user ID. An empty list selects all devices. */
export const keyQuerySchema = createMapSchema(userIdSchema, z.array(identifierSchema));

/** Algorithms by user ID and device ID. */
export const keyClaimsSchema = createMapSchema(userIdSchema, createMapSchema(identifierSchema, identifierSchema));

/** Signed copies of keys by user ID, and by device ID or public cross-signing key. */
export const signatureUploadSchema = createMapSchema(userIdSchema, createMapSchema(identifierSchema, jsonObjectSchema));

/** Event contents by user ID, and by device ID or `*`. */
export const toDeviceMessagesSchema = createMapSchema(userIdSchema, createMapSchema(identifierSchema, jsonObjectSchema));

export type DeviceKeys = z.output<typeof deviceKeysSchema>;
export type CrossSigningKey = z.output<typeof crossSigningKeySchema>;
export type PreKeys = z.output<typeof preKeysSchema>;
export type KeyQuery = z.output<typeof keyQuerySchema>;
export type KeyClaims = z.output<typeof keyClaimsSchema>;
export type SignatureUpload = z.output<typeof signatureUploadSchema>;
export type ToDeviceMessages = z.output<typeof toDeviceMessagesSchema>;
