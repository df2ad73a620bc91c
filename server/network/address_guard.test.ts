import {expect, test} from 'vitest';

import {createAddressGuard} from './address_guard.ts';

test.each(['93.184.215.14', '172.32.0.1', '2606:2800:21f::1', '::ffff:93.184.215.14'])('%s is public', (address) => {
    expect(createAddressGuard([])(address)).toBe(true);
});

test.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.1',
    '169.254.0.1',
    '172.16.0.1',
    '192.168.1.1',
    '198.18.0.1',
    '224.0.0.1',
    '255.255.255.255',
    '::',
    '::1',
    '::7f00:1',
    '::ffff:127.0.0.1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
    'fc00::1',
    'fe80::1',
    'ff02::1',
])('%s is refused', (address) => {
    expect(createAddressGuard([])(address)).toBe(false);
});

test('a listed private network is allowed, and no other', () => {
    const isAddressAllowed = createAddressGuard(['10.1.0.0/16', 'fd00::/8']);
    const addresses = ['10.1.2.3', '::ffff:10.1.2.3', 'fd00::1', '10.2.0.1', '::1'];
    expect(addresses.filter(isAddressAllowed)).toEqual(['10.1.2.3', '::ffff:10.1.2.3', 'fd00::1']);
});
