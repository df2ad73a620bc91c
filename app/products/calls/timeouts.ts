import {RING_LIFETIME_MS} from '@chancery/protocol/ring_hint';

import type {CallTimeouts} from './types';

export const CALL_TIMEOUTS: CallTimeouts = {
    ringMs: RING_LIFETIME_MS,
    inviteMs: 15_000,
    connectMs: 30_000,
    iceRestartMs: 2_000,
    membershipMs: 180_000,
};
