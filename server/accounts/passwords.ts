import {hash, verify} from '@node-rs/argon2';

/** OWASP's recommended cost for Argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

/** Keyboards differ in how they compose accented letters. */
function normalizePassword(password: string): string {
    return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
    return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Does the same work without a `passwordHash`, so that the response time does not reveal which accounts exist. */
export async function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
    if (passwordHash === null) {
        await hashPassword(password);
        return false;
    }
    return verify(passwordHash, normalizePassword(password));
}
