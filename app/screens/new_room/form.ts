import {z} from 'zod';

import {MAX_INVITEES_PER_REQUEST} from '@chancery/protocol/limits';
import {createRoomBodySchema, userIdSchema, type CreateRoomBody} from '@chancery/protocol/room_api';
import {roomFieldsSchema} from '@components/room_fields/form';

const {shape} = createRoomBodySchema;

export const newRoomFormSchema = roomFieldsSchema.extend({
    visibility: shape.visibility.unwrap(),
    encrypted: shape.encrypted.unwrap(),

    /** Undefined until the switch is used, so that it follows `visibility`. */
    federate: shape.federate,
    invitees: z.array(z.object({userId: userIdSchema, displayName: z.string()})).max(MAX_INVITEES_PER_REQUEST),
});

export type NewRoomValues = z.infer<typeof newRoomFormSchema>;

export const DEFAULT_VALUES: NewRoomValues = {
    name: '',
    topic: '',
    visibility: 'private',
    encrypted: true,
    federate: undefined,
    invitees: [],
};

export function resolveAccess({visibility, encrypted, federate}: Pick<NewRoomValues, 'encrypted' | 'federate' | 'visibility'>) {
    const isPrivate = visibility === 'private';
    return {visibility, encrypted: isPrivate || encrypted, federate: federate ?? isPrivate};
}

export function toCreateRoomBody(values: NewRoomValues): CreateRoomBody {
    return {
        ...resolveAccess(values),
        name: values.name,
        topic: values.topic || undefined,
        invitees: values.invitees.map((person) => person.userId),
    };
}
