import type {SampleServer} from './sample_servers.ts';

const USERNAME_COLUMN_WIDTH = 10;

function formatServer({organisation, serverName, logins}: SampleServer): string[] {
    return [
        '',
        `${organisation.title}: server ${serverName}`,
        ...logins.map(({username, password, displayName, admin}) => {
            return `  ${username.padEnd(USERNAME_COLUMN_WIDTH)}${password}  ${displayName}${admin ? ' (administrator)' : ''}`;
        }),
    ];
}

export function formatSummary(metroPort: number, servers: SampleServer[]): string {
    return [
        '',
        `Chancery is running at http://localhost:${metroPort}/app/`,
        `For a second person in the same browser, open http://127.0.0.1:${metroPort}/app/`,
        ...servers.flatMap(formatServer),
        '',
        'Passwords change at each start; signed-in devices stay signed in. Ctrl-C stops everything.',
        '',
    ].join('\n');
}
