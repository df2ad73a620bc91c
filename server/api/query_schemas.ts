import {z} from 'zod';

import {roomIdSchema} from '@chancery/protocol/room_api';

export const roomParamsSchema = z.object({roomId: roomIdSchema});
export const countParameterSchema = z.string().regex(/^\d{1,15}$/, 'Expected a non-negative integer').transform(Number);

/** Clients send an empty value for a token that they do not have. */
export const tokenParameterSchema = z.string().transform((token) => token || undefined).optional();

export const jsonParameterSchema = z.string().transform((text, context): unknown => {
    try {
        return JSON.parse(text);
    } catch {
        context.addIssue('Expected JSON');
        return z.NEVER;
    }
});
