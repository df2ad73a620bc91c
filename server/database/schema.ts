import {ACCOUNT_ENTITIES} from './entities/accounts.ts';
import {FEDERATION_ENTITIES} from './entities/federation.ts';
import {CreateAccounts1799400000000} from './migrations/1799400000000_create_accounts.ts';
import {CreateFederation1799400200000} from './migrations/1799400200000_create_federation.ts';

export const ENTITIES = [
    ...ACCOUNT_ENTITIES,
    ...FEDERATION_ENTITIES,
];

export const MIGRATIONS = [
    CreateAccounts1799400000000,
    CreateFederation1799400200000,
];
