import {createRequiredContext} from './required_context';

import type {Session} from '@typings/session';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
