import type {SessionState} from '@typings/session';

/** What the person can do about the recovery key on this device. Only `change` means that nothing is outstanding. */
export type RecoveryStep = 'enter' | 'set_up' | 'change';

export function selectRecoveryStep({trust, backup}: SessionState): RecoveryStep | undefined {
    if (!trust) {
        return undefined;
    }
    if (!trust.hasIdentityKeys) {
        return trust.recovery === 'missing' ? undefined : 'enter';
    }
    if (trust.recovery !== 'set_up' || backup?.status === 'off') {
        return 'set_up';
    }
    return backup?.status === 'key_required' ? 'enter' : 'change';
}
