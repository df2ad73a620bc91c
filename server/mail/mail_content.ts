import {loadHtmlTemplate} from '#utils/templates';

/** Translated plain text, in the order in which a mail shows it. */
export type MailContent = {
    locale: string;
    subject: string;
    paragraphs: string[];
    code?: string;
    link?: {label: string; url: string};
    notes: string[];
    footer: string;
};

export const renderMailHtml = loadHtmlTemplate<MailContent>(new URL('layout.hbs', import.meta.url));

export function renderMailText({paragraphs, code, link, notes, footer}: MailContent): string {
    return [...paragraphs, code, link && `${link.label}: ${link.url}`, ...notes, footer].filter(Boolean).join('\n\n');
}
