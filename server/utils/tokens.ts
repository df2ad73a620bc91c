import {hash, randomBytes} from 'node:crypto';

const TOKEN_BYTES = 32;

export function generateToken(): string {
    return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Returns the form in which a random token is stored. */
export function hashToken(token: string): string {
    return hash('sha256', token, 'base64url');
}
