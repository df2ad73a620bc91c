import {z} from 'zod';

import {createRoomBodySchema} from '@chancery/protocol/room_api';

const {name, topic} = createRoomBodySchema.shape;

/** For a room that may be called after its members. */
export const unnamedRoomFieldsSchema = z.object({name: name.unwrap(), topic: topic.unwrap()});
export const roomFieldsSchema = unnamedRoomFieldsSchema.extend({name: name.unwrap().min(1)});

export type RoomFieldValues = z.infer<typeof roomFieldsSchema>;
