import type {Translator} from '#i18n/translator';
import type {MailContent} from '#mail/mail_content';
import type {Settings} from '#settings/schema';

const MAX_LABEL_LENGTH = 80;

type Invitation = {
    email: string;
    guestName: string;
    inviterId: string;
    inviterName: string;
    roomName?: string;
};

/** Members choose these names, so each is cut to one short line that cannot pass for the server's own text. */
function shortenLabel(label: string): string {
    const line = label.replace(/[\p{Cc}\p{Bidi_Control}\s]+/gu, ' ').trim();
    return line.length > MAX_LABEL_LENGTH ? `${line.slice(0, MAX_LABEL_LENGTH).toWellFormed()}…` : line;
}

export function buildInvitationMail(invitation: Invitation, settings: Settings, {locale, formatMessage}: Translator): MailContent {
    const {serverName, webClientUrl} = settings;
    const {email, inviterId} = invitation;
    const roomName = shortenLabel(invitation.roomName ?? '');
    const room = roomName ? formatMessage('mail.invitation.room', {roomName}) : formatMessage('mail.invitation.unnamed_room');
    const values = {email, inviterId, inviterName: shortenLabel(invitation.inviterName), room, serverName};
    return {
        locale,
        subject: formatMessage('mail.invitation.subject', values),
        paragraphs: [
            formatMessage('mail.greeting', {name: shortenLabel(invitation.guestName)}),
            formatMessage('mail.invitation.introduction', values),
            formatMessage('mail.invitation.instructions', values),
        ],
        link: {label: formatMessage('mail.invitation.open'), url: `${webClientUrl}server?${new URLSearchParams({email}).toString()}`},
        notes: [formatMessage('mail.invitation.phone_app', values), formatMessage('mail.invitation.advice')],
        footer: formatMessage('mail.footer', values),
    };
}
