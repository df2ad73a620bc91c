// Turns event content into `MessageContent`. Other people choose the content, so every parser accepts any JSON object.

import {parseCallInvite, parseGroupCallStart} from '@calls/call_content';
import {CallEventType} from '@chancery/protocol/calls';
import {EventType} from '@chancery/protocol/events';
import {parseReplyTargetId, RelationType} from '@chancery/protocol/relations';
import {parseAttachment} from '@files/utils/attachment_content';
import {parsePollStart, PollEventType} from '@polls/events';
import {parseVoiceMessage} from '@voice/utils/voice_content';

import {HTML_FORMAT} from './markup/types';
import {replaceLoneSurrogates, sanitizeLabel} from './untrusted_text';

import type {JsonObject} from '@chancery/protocol/events';
import type {Relation} from '@chancery/protocol/relations';
import type {MessageContent, TextContent} from '@typings/timeline';

type ContentParser = {
    type: string;
    msgtype?: string;

    /** Returns undefined for malformed content. */
    parse: (content: JsonObject) => MessageContent | undefined;
};

/** An event with one of these relations changes its target, and is not a message itself. */
export const AGGREGATED_RELATION_TYPES: string[] = [RelationType.Annotation, RelationType.Reference, RelationType.Replace];

const MAX_DESCRIPTION_LENGTH = 200;
const GEO_URI_PATTERN = /^geo:(-?\d{1,2}(?:\.\d+)?),(-?\d{1,3}(?:\.\d+)?)(?:[,;]|$)/i;
const REPLY_FALLBACK_PATTERN = /^> (?:\* )?<@[^\n]*\n(?:>[^\n]*\n)*\n?/;

/** Older apps start a reply with a copy of the quoted text, which would outlive an edit or a redaction of that text. */
function parseText(kind: TextContent['kind'], content: JsonObject): MessageContent | undefined {
    if (typeof content.body !== 'string') {
        return undefined;
    }

    const body = parseReplyTargetId(content) === undefined ? content.body : content.body.replace(REPLY_FALLBACK_PATTERN, '');
    const html = content.format === HTML_FORMAT ? content.formatted_body : undefined;
    return {kind, body: replaceLoneSurrogates(body), ...typeof html === 'string' && {html: replaceLoneSurrogates(html)}};
}

function parseAttachmentMessage(content: JsonObject): MessageContent | undefined {
    const attachment = parseAttachment(content);
    return attachment && {kind: 'attachment', attachment};
}

function parseSticker(content: JsonObject): MessageContent | undefined {
    const description = sanitizeLabel(content.body, MAX_DESCRIPTION_LENGTH);
    return description === undefined ? undefined : {kind: 'sticker', description, image: parseAttachment({...content, msgtype: 'm.image'})};
}

function parseLocation(content: JsonObject): MessageContent | undefined {
    const match = typeof content.geo_uri === 'string' ? GEO_URI_PATTERN.exec(content.geo_uri) : null;
    const latitude = Number(match?.[1]);
    const longitude = Number(match?.[2]);
    if (!match || Math.abs(latitude) > 90 || Math.abs(longitude) > 180) {
        return undefined;
    }
    return {kind: 'location', description: sanitizeLabel(content.body, MAX_DESCRIPTION_LENGTH), latitude, longitude};
}

const CONTENT_PARSERS: ContentParser[] = [
    {type: EventType.Message, msgtype: 'm.text', parse: (content) => parseText('text', content)},
    {type: EventType.Message, msgtype: 'm.emote', parse: (content) => parseText('emote', content)},
    {type: EventType.Message, msgtype: 'm.notice', parse: (content) => parseText('notice', content)},
    {type: EventType.Message, msgtype: 'm.location', parse: parseLocation},
    {type: EventType.Message, msgtype: 'm.audio', parse: (content) => parseVoiceMessage(content) ?? parseAttachmentMessage(content)},
    ...['m.file', 'm.image', 'm.video'].map((msgtype) => ({type: EventType.Message, msgtype, parse: parseAttachmentMessage})),
    {type: EventType.Sticker, parse: parseSticker},
    {type: PollEventType.Start, parse: parsePollStart},
    {type: CallEventType.Invite, parse: parseCallInvite},
    {type: CallEventType.GroupStart, parse: parseGroupCallStart},
];

const MESSAGE_TYPES = new Set([EventType.Encrypted, ...CONTENT_PARSERS.map((parser) => parser.type)]);

export function isMessageEvent(type: string, relation: Relation | undefined): boolean {
    return MESSAGE_TYPES.has(type) && !(relation && AGGREGATED_RELATION_TYPES.includes(relation.type));
}

export function parseMessageContent(type: string, content: JsonObject): MessageContent {
    const parser = CONTENT_PARSERS.find((entry) => entry.type === type && (!entry.msgtype || entry.msgtype === content.msgtype));
    return parser?.parse(content) ?? {kind: 'unsupported'};
}

export function isTextContent(content: MessageContent): content is TextContent {
    return content.kind === 'text' || content.kind === 'emote' || content.kind === 'notice';
}

/** True if the message shows an explanation in place of its content. */
export function isPlaceholderContent({kind}: MessageContent): boolean {
    return kind === 'decrypting' || kind === 'undecryptable' || kind === 'redacted' || kind === 'unsupported';
}
