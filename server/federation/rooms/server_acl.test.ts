import {expect, test} from 'vitest';

import {isAllowedByAcl} from './server_acl.ts';

test.each([
    [{}, 'a.test', false],
    [{allow: '*'}, 'a.test', false],
    [{allow: [1, '*'], deny: 'a.test'}, 'a.test', true],
    [{allow: ['*'], deny: ['A.test']}, 'a.TEST:8448', false],
    [{allow: ['*.a.test']}, 'chat.a.test', true],
    [{allow: ['*.a.test']}, 'a.test', false],
    [{allow: ['?.test**']}, 'a.test', true],
    [{allow: ['?.test']}, 'ab.test', false],
    [{allow: ['a.test']}, 'a-test', false],
    [{allow: ['*']}, '192.0.2.1', true],
    [{allow: ['*'], allow_ip_literals: false}, '192.0.2.1:8448', false],
    [{allow: ['*'], allow_ip_literals: false}, '[2001:db8::1]', false],
])('%j allows %s: %s', (acl, serverName, expected) => {
    expect(isAllowedByAcl(acl, serverName)).toBe(expected);
});

test('a pattern that would make a regular expression backtrack exponentially is evaluated', () => {
    expect(isAllowedByAcl({allow: [`${'*a'.repeat(100)}b`]}, 'a'.repeat(250))).toBe(false);
});
