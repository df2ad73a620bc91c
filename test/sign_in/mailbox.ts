import {EventEmitter, once} from 'node:events';

import {startMailSink} from '../../dev/server/mail_sink.ts';

import type {Email} from 'postal-mime';

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** Starts a real SMTP server. `environment` holds the settings of a homeserver that sends to it. */
export async function startMailbox() {
    const unreadMails = new Set<Email>();
    const arrivals = new EventEmitter();
    const sink = await startMailSink((mail) => {
        unreadMails.add(mail);
        arrivals.emit('mail');
    });

    function findMail(address: string): Email | undefined {
        return unreadMails.values().find(({to}) => to[0].address === address);
    }

    async function takeMail(address: string): Promise<Email> {
        while (!findMail(address)) {
            await once(arrivals, 'mail');
        }
        const mail = findMail(address);
        unreadMails.delete(mail);
        return mail;
    }

    async function takeCode(address: string): Promise<string> {
        return /^\d{4} \d{4}$/m.exec((await takeMail(address)).text)[0];
    }

    return {...sink, findMail, takeMail, takeCode};
}
