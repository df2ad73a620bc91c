import {ACCOUNT_ENTITIES} from './entities/accounts.ts';
import {CreateAccounts1799400000000} from './migrations/1799400000000_create_accounts.ts';

export const ENTITIES = [
    ...ACCOUNT_ENTITIES,
];

export const MIGRATIONS = [
    CreateAccounts1799400000000,
];
