import {getSampleAddress} from './sample_organisations.ts';
import {SAMPLE_PROVIDER} from './sample_provider.ts';

import type {SampleServer} from './sample_servers.ts';
import type {SampleLogin} from './seed.ts';
import type {Email} from 'postal-mime';

const USERNAME_COLUMN_WIDTH = 10;

function formatLogin({username, password, displayName, admin}: SampleLogin): string {
    return `${username.padEnd(USERNAME_COLUMN_WIDTH)}${password}  ${displayName}${admin ? ' (administrator)' : ''}`;
}

function formatSection(heading: string, lines: string[]): string[] {
    return lines.length === 0 ? [] : [`  ${heading}`, ...lines.map((line) => `    ${line}`)];
}

function formatServer({organisation, serverName, logins, ssoLogins}: SampleServer): string[] {
    const codeLines = organisation.codeUsers.map((user) => `${getSampleAddress(organisation, user.username)}  ${user.displayName}`);
    return [
        '',
        `${organisation.title}: server ${serverName}`,
        ...formatSection('Username and password:', logins.map(formatLogin)),
        ...formatSection(`"Continue with ${SAMPLE_PROVIDER.name}":`, ssoLogins.map(formatLogin)),
        ...formatSection('"Sign in with an e-mailed code" (mail appears in this terminal):', codeLines),
    ];
}

export function formatMail({to = [], subject, text = ''}: Email): string {
    return `\nMail to ${to.map(({address}) => address).join(', ')}: ${subject}\n\n${text.replace(/^(?=.)/gm, '  ')}\n`;
}

export function formatSummary([appUrl, secondAppUrl]: string[], servers: SampleServer[]): string {
    return [
        '',
        `Chancery is running at ${appUrl}`,
        `For a second person in the same browser, open ${secondAppUrl}`,
        ...servers.flatMap(formatServer),
        '',
        'Passwords change at each start; signed-in devices stay signed in. Ctrl-C stops everything.',
        '',
    ].join('\n');
}
