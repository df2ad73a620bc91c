import {allowedServerSchema} from '@chancery/protocol/policy_api';

/** Splits pasted text at commas, semicolons and white space. */
export function parseServerList(text: string): {serverNames: string[]; invalidEntries: string[]} {
    const results = text.split(/[\s,;]+/).filter(Boolean).map((entry) => ({entry, serverName: allowedServerSchema.safeParse(entry).data}));
    return {
        serverNames: [...new Set(results.flatMap(({serverName}) => serverName ?? []))],
        invalidEntries: results.filter(({serverName}) => serverName === undefined).map(({entry}) => entry),
    };
}
