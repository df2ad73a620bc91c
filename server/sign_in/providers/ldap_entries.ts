import {listTextValues} from './attributes.ts';

import type {Entry} from 'ldapts';

/** Active Directory's ACCOUNTDISABLE bit. */
const ACCOUNT_DISABLED_FLAG = 0x2;

/** OpenLDAP's value for a lock by an administrator. Any other value is a lockout after wrong passwords, which anybody can cause. */
const PERMANENT_LOCK_TIME = '000001010000Z';

/** The attributes in which Active Directory, OpenLDAP and 389 Directory Server mark a disabled account. */
const DISABLED_VALUE_TESTS = new Map<string, (value: string) => boolean>([
    ['userAccountControl', (value) => (Number(value) & ACCOUNT_DISABLED_FLAG) !== 0],
    ['pwdAccountLockedTime', (value) => value === PERMANENT_LOCK_TIME],
    ['nsAccountLock', (value) => value.toLowerCase() === 'true'],
]);

export const STATUS_ATTRIBUTES = [...DISABLED_VALUE_TESTS.keys()];

/** Distinguished names ignore letter case and spaces around separators. */
export function normalizeGroup(group: string): string {
    return group.normalize('NFC').toLowerCase().replace(/ *([,=]) */g, '$1');
}

export function getAttribute(entry: Entry, name: string): Entry[string] {
    return Object.entries(entry).find(([key]) => key.toLowerCase() === name.toLowerCase())?.[1] ?? [];
}

export function isEntryDisabled(entry: Entry): boolean {
    return DISABLED_VALUE_TESTS.entries().some(([name, isDisabled]) => listTextValues(getAttribute(entry, name)).some(isDisabled));
}
