import {z} from 'zod';

import {MatrixError} from '@chancery/protocol/errors';
import {LoginType} from '@chancery/protocol/sign_in_api';

import type {AuthChallenge, ReauthenticationMethod} from '@typings/reauthentication';

const METHODS_BY_STAGE = new Map<string | undefined, ReauthenticationMethod>([
    [LoginType.Password, 'password'],
    [LoginType.Code, 'code'],
    [LoginType.Sso, 'sso'],
]);

const challengeSchema = z.object({session: z.string(), flows: z.array(z.object({stages: z.array(z.string())}))});

/** Returns the challenge of a 401 that offers a single-stage flow which the app supports. */
export function parseAuthChallenge(error: unknown): AuthChallenge | undefined {
    const {data} = challengeSchema.safeParse(error instanceof MatrixError && error.fields);
    const method = data?.flows.filter(({stages}) => stages.length === 1).map(({stages}) => METHODS_BY_STAGE.get(stages[0])).find(Boolean);
    return data && method && {challengeId: data.session, method};
}
