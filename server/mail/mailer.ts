import {MatrixError} from '@chancery/protocol/errors';
import {SignInErrcode} from '@chancery/protocol/sign_in_api';

import type {Settings} from '#settings/schema';
import type {MailContent} from './mail_content.ts';
import type {Logger} from 'pino';

/** Sends mail through the SMTP server of `CHANCERY_SMTP_URL`. */
export class Mailer {
    readonly #settings: Settings;
    readonly #logger: Logger;

    constructor({settings, logger}: {settings: Settings; logger: Logger}) {
        this.#settings = settings;
        this.#logger = logger;
    }

    get isConfigured(): boolean {
        return this.#settings.smtpUrl !== undefined;
    }

    /** Resolves once the SMTP server has accepted the mail. */
    async sendMail(address: string, content: MailContent): Promise<void> {
        if (!this.isConfigured) {
            throw new MatrixError(400, SignInErrcode.MailUnavailable, 'The server cannot send mail, because CHANCERY_SMTP_URL is not set');
        }

        const {submitMail} = await import('./smtp.ts');
        try {
            await submitMail(this.#settings, address, content);
        } catch (error) {
            this.#logger.warn({err: error}, 'The SMTP server did not accept a mail');
            throw new MatrixError(502, SignInErrcode.MailUnavailable, 'The SMTP server did not accept the mail');
        }
    }
}
