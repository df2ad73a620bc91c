// Argon2 is most of the cost of a test account, so accounts share a few random passwords and each is hashed once.
import {randomUUID} from 'node:crypto';

import {hashPassword} from '@chancery/server/accounts/passwords';

const PASSWORDS = Array.from({length: 16}, () => randomUUID());

const hashesByPassword = new Map<string, Promise<string>>();
let passwordIndex = 0;

/** Consecutive calls return different passwords. */
export function getNextPassword(): string {
    passwordIndex = (passwordIndex + 1) % PASSWORDS.length;
    return PASSWORDS[passwordIndex];
}

export function getPasswordHash(password: string): Promise<string> {
    const passwordHash = hashesByPassword.get(password) ?? hashPassword(password);
    hashesByPassword.set(password, passwordHash);
    return passwordHash;
}
