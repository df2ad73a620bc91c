import {hash} from '@node-rs/argon2';

/** A hash names its own parameters, so the unchanged server verifies it at this cost. */
const MINIMUM_ARGON2_OPTIONS = {memoryCost: 8, timeCost: 1, parallelism: 1};

export function hashPasswordAtMinimumCost(password: string): Promise<string> {
    return hash(password, MINIMUM_ARGON2_OPTIONS);
}
