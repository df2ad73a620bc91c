import {createTransport} from 'nodemailer';

import {MatrixError} from '@chancery/protocol/errors';
import {SignInErrcode} from '@chancery/protocol/sign_in_api';

import {renderMailHtml, renderMailText} from './mail_content.ts';

import type {Settings} from '#settings/schema';
import type {MailContent} from './mail_content.ts';
import type {Transporter} from 'nodemailer';
import type {Logger} from 'pino';

const SMTP_TIMEOUT_MS = 15_000;

/** Sends mail through the SMTP server of `CHANCERY_SMTP_URL`. */
export class Mailer {
    readonly #transport?: Transporter;
    readonly #logger: Logger;

    constructor({settings, logger}: {settings: Settings; logger: Logger}) {
        this.#logger = logger;
        if (settings.smtpUrl !== undefined) {
            this.#transport = createTransport({
                url: settings.smtpUrl,
                requireTLS: settings.isSmtpTlsRequired,
                connectionTimeout: SMTP_TIMEOUT_MS,
                greetingTimeout: SMTP_TIMEOUT_MS,
                socketTimeout: SMTP_TIMEOUT_MS,
            }, {from: settings.mailFrom, headers: {'Auto-Submitted': 'auto-generated'}});
        }
    }

    get isConfigured(): boolean {
        return this.#transport !== undefined;
    }

    /** Resolves once the SMTP server has accepted the mail. */
    async sendMail(address: string, content: MailContent): Promise<void> {
        if (!this.#transport) {
            throw new MatrixError(400, SignInErrcode.MailUnavailable, 'The server cannot send mail, because CHANCERY_SMTP_URL is not set');
        }

        const message = {to: {name: '', address}, subject: content.subject, text: renderMailText(content), html: renderMailHtml(content)};
        try {
            await this.#transport.sendMail(message);
        } catch (error) {
            this.#logger.warn({err: error}, 'The SMTP server did not accept a mail');
            throw new MatrixError(502, SignInErrcode.MailUnavailable, 'The SMTP server did not accept the mail');
        }
    }
}
