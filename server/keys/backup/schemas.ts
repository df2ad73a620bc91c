import {z} from 'zod';

import {createMapSchema} from '#utils/map_schema';
import {identifierSchema, jsonObjectSchema, roomIdSchema} from '@chancery/protocol/room_api';

export const backupDefinitionSchema = z.object({algorithm: identifierSchema, auth_data: jsonObjectSchema});

export const sessionKeySchema = z.object({
    first_message_index: z.int().min(0),
    forwarded_count: z.int().min(0),
    is_verified: z.boolean(),
    session_data: jsonObjectSchema,
});

export const roomKeysSchema = z.object({sessions: createMapSchema(identifierSchema, sessionKeySchema)});
export const keysByRoomSchema = createMapSchema(roomIdSchema, roomKeysSchema);

export type BackupDefinition = z.output<typeof backupDefinitionSchema>;
export type KeysByRoom = z.output<typeof keysByRoomSchema>;
