import {CODE_LENGTH} from '@chancery/protocol/sign_in_api';

import type {Translator} from '#i18n/translator';
import type {Settings} from '#settings/schema';
import type {MailContent} from './mail_content.ts';

export type CodeMailKind = 'login' | 'reset' | 'welcome' | 'confirmation';

type CodeMail = {
    kind: CodeMailKind;
    recipientName: string;
    code: string;
    lifetimeMinutes: number;
};

export function buildCodeMail(mail: CodeMail, {serverName, webClientUrl}: Settings, {locale, formatMessage}: Translator): MailContent {
    const {kind, code} = mail;
    return {
        locale,
        subject: formatMessage(`mail.code.${kind}.subject`),
        paragraphs: [
            formatMessage('mail.greeting', {name: mail.recipientName}),
            formatMessage(`mail.code.${kind}.introduction`, {serverName}),
        ],
        code: `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`,
        link: kind === 'reset' || kind === 'welcome' ? {label: formatMessage('mail.open_app'), url: webClientUrl} : undefined,
        notes: [formatMessage('mail.code.validity', {minutes: mail.lifetimeMinutes}), formatMessage(`mail.code.${kind}.advice`)],
        footer: formatMessage('mail.footer', {serverName}),
    };
}
