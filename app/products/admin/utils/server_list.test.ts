import {expect, test} from 'vitest';

import {parseServerList} from './server_list';

test.each([
    ['Partner.Example', ['partner.example']],
    ['HTTPS://partner.example:8448/app/?tab=1', ['partner.example:8448']],
    ['@ben:partner.example ben@supplier.example.', ['partner.example', 'supplier.example']],
    [' a.example,b.example; c.example\r\n\td.example, A.example,', ['a.example', 'b.example', 'c.example', 'd.example']],
    ['*', ['*']],
])('parses %j', (text, serverNames) => {
    expect(parseServerList(text)).toEqual({serverNames, invalidEntries: []});
});

test.each(['*.example', '*.', 'https://*', 'https://', 'a.example:99999', 'ftp://a.example'])('reports %j as invalid', (entry) => {
    expect(parseServerList(`valid.example ${entry}`)).toEqual({serverNames: ['valid.example'], invalidEntries: [entry]});
});
