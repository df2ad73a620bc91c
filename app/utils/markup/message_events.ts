import {EventType, type BasicEvent, type JsonObject} from '@chancery/protocol/events';
import {RelationType} from '@chancery/protocol/relations';
import {AppError} from '@utils/errors';
import {replaceLoneSurrogates} from '@utils/untrusted_text';

import {renderMarkdown} from './markdown';
import {extractMentions} from './mentions';
import {HTML_FORMAT, type ComposedText} from './types';

import type {MessageItem, Person, TextContent} from '@typings/timeline';

export type TextMessage = Pick<MessageItem, 'key' | 'quote'> & {content: TextContent};

type MentionsField = {user_ids?: string[]; room?: true};

/** Only apps without edits show an edit's own `body`. A whole copy would halve the longest text that can be edited. */
const MAX_FALLBACK_LENGTH = 1_000;

function buildMentionsField(userIds: string[], mentionsRoom: boolean): MentionsField {
    return {...userIds.length > 0 && {user_ids: userIds}, ...mentionsRoom && {room: true}};
}

/** A reply mentions `quotedSender` too. */
function buildTextFields({text, mentions}: ComposedText, ownUserId: string, quotedSender: Person | undefined) {
    const body = replaceLoneSurrogates(text.trim());
    if (body === '') {
        throw new AppError('invalid_input', 'Expected text to be non-blank');
    }

    const {html, mentionedUserIds, mentionsRoom} = renderMarkdown(body, mentions);
    const userIds = new Set(quotedSender ? [...mentionedUserIds, quotedSender.userId] : mentionedUserIds);
    userIds.delete(ownUserId);
    return {
        body,
        ...html !== undefined && {format: HTML_FORMAT, formatted_body: html},
        'm.mentions': buildMentionsField([...userIds], mentionsRoom),
    };
}

export function toComposedText({body, html}: TextContent): ComposedText {
    return {text: body, mentions: extractMentions(body, html)};
}

export function buildReplyRelation(quoted: Pick<MessageItem, 'key'> | undefined): JsonObject {
    return quoted ? {'m.relates_to': {'m.in_reply_to': {event_id: quoted.key}}} : {};
}

export function buildTextEvent(composed: ComposedText, ownUserId: string, quoted?: Pick<MessageItem, 'key' | 'sender'>): BasicEvent {
    const relation = buildReplyRelation(quoted);
    return {type: EventType.Message, content: {msgtype: 'm.text', ...buildTextFields(composed, ownUserId, quoted?.sender), ...relation}};
}

/** The outer `m.mentions` lists only what the edit adds, so that nobody is notified twice. */
export function buildEditEvent(composed: ComposedText, ownUserId: string, {key, quote, content}: TextMessage): BasicEvent {
    const msgtype = `m.${content.kind}`;
    const quotedSender = quote?.message?.sender;
    const fields = buildTextFields(composed, ownUserId, quotedSender);
    const previous = renderMarkdown(content.body, toComposedText(content).mentions);
    const {user_ids: userIds = [], room: mentionsRoom = false} = fields['m.mentions'];
    const addedUserIds = userIds.filter((userId) => userId !== quotedSender?.userId && !previous.mentionedUserIds.includes(userId));

    return {
        type: EventType.Message,
        content: {
            msgtype,
            body: replaceLoneSurrogates(`* ${fields.body.slice(0, MAX_FALLBACK_LENGTH)}`),
            'm.mentions': buildMentionsField(addedUserIds, mentionsRoom && !previous.mentionsRoom),
            'm.new_content': {msgtype, ...fields},
            'm.relates_to': {rel_type: RelationType.Replace, event_id: key},
        },
    };
}
