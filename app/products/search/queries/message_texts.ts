import {getEffectiveContent, type ContentColumns} from '@queries/effective_content';
import {readRelatedEvents} from '@queries/related_events';
import {getPlainText} from '@utils/markup/plain_text';

import type {Reader} from '@database/transaction';
import type {MessageContent} from '@typings/timeline';

export type SearchableRow = ContentColumns & {room_id: string; id: string; origin_ts: number};

function getSearchableText(content: MessageContent): string {
    switch (content.kind) {
        case 'text':
        case 'notice':
        case 'emote':
            return getPlainText(content.body, content.html);
        case 'poll':
            return [content.poll.question, ...content.poll.answers.map(({text}) => text)].join(' · ');
        case 'attachment':
            return [content.attachment.name, content.attachment.caption].filter(Boolean).join(' · ');
        case 'sticker':
        case 'location':
            return content.description ?? '';
        default:
            return '';
    }
}

/** Adds to each of `rows` the text that it shows after edits and redactions, which is empty for a placeholder. */
export async function readMessageTexts<Row extends SearchableRow>(reader: Reader, userId: string, rows: Row[]) {
    const relatedEvents = await readRelatedEvents(reader, userId, rows.map((row) => [row.room_id, row.id]));
    return rows.map((row) => ({...row, text: getSearchableText(getEffectiveContent(row, relatedEvents.get(row.id)).content)}));
}
