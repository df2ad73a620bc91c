import {createTransport} from 'nodemailer';

import {renderMailHtml, renderMailText} from './mail_content.ts';

import type {Settings} from '#settings/schema';
import type {MailContent} from './mail_content.ts';

const SMTP_TIMEOUT_MS = 15_000;

/** Opens one SMTP connection for the mail. */
export async function submitMail(settings: Settings, address: string, content: MailContent): Promise<void> {
    const transport = createTransport({
        url: settings.smtpUrl,
        requireTLS: settings.isSmtpTlsRequired,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({
        from: settings.mailFrom,
        to: {name: '', address},
        headers: {'Auto-Submitted': 'auto-generated'},
        subject: content.subject,
        text: renderMailText(content),
        html: renderMailHtml(content),
    });
}
