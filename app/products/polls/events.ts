// Polls use the unstable event types of MSC3381, which are the ones that other Matrix apps send.

import {z} from 'zod';

import {RelationType} from '@chancery/protocol/relations';
import {sanitizeLabel} from '@utils/untrusted_text';

import {MAX_ANSWER_COUNT, MAX_QUESTION_LENGTH, type NewPoll} from './schema';

import type {Poll, PollContent} from './types';
import type {BasicEvent, JsonObject} from '@chancery/protocol/events';

export const PollEventType = {
    Start: 'org.matrix.msc3381.poll.start',
    Response: 'org.matrix.msc3381.poll.response',
    End: 'org.matrix.msc3381.poll.end',
} as const;

const TEXT_KEY = 'org.matrix.msc1767.text';
const WIRE_KINDS = {disclosed: 'org.matrix.msc3381.poll.disclosed', undisclosed: 'org.matrix.msc3381.poll.undisclosed'};

/** A code point takes at most two code units. */
const MAX_LABEL_CODE_UNITS = 2 * MAX_QUESTION_LENGTH;

const labelSchema = z.string().transform((text) => sanitizeLabel(text, MAX_LABEL_CODE_UNITS)).pipe(z.string());
const startSchema = z.object({
    question: z.object({[TEXT_KEY]: labelSchema}),
    answers: z.array(z.object({id: z.string(), [TEXT_KEY]: labelSchema})).min(1).
        refine((answers) => new Set(answers.map(({id}) => id)).size === answers.length),
    kind: z.string().catch(WIRE_KINDS.undisclosed),
    max_selections: z.int().min(1).catch(1),
});
const responseSchema = z.object({answers: z.array(z.string())});

/** Returns undefined if `content` is malformed. */
export function parsePollStart(content: JsonObject): PollContent | undefined {
    const {data: start} = startSchema.safeParse(content[PollEventType.Start]);
    const poll: Poll | undefined = start && {
        question: start.question[TEXT_KEY],
        answers: start.answers.slice(0, MAX_ANSWER_COUNT).map((answer) => ({id: answer.id, text: answer[TEXT_KEY]})),
        kind: start.kind === WIRE_KINDS.disclosed ? 'disclosed' : 'undisclosed',
        maxSelections: start.max_selections,
    };
    return poll && {kind: 'poll', poll};
}

/** Returns the selected answer IDs. A malformed vote, or one for an unknown answer, is spoiled and selects none. */
export function parsePollResponse(poll: Poll, content: JsonObject): string[] {
    const answerIds = responseSchema.safeParse(content[PollEventType.Response]).data?.answers ?? [];
    const isValid = answerIds.every((answerId) => poll.answers.some(({id}) => id === answerId));
    return isValid ? [...new Set(answerIds.slice(0, poll.maxSelections))] : [];
}

export function buildPollStart({question, answers, kind}: NewPoll): BasicEvent {
    return {
        type: PollEventType.Start,
        content: {
            [PollEventType.Start]: {
                question: {[TEXT_KEY]: question},
                answers: answers.map((text, index) => ({id: String(index + 1), [TEXT_KEY]: text})),
                kind: WIRE_KINDS[kind],
                max_selections: 1,
            },
            [TEXT_KEY]: [question, ...answers.map((text, index) => `${index + 1}. ${text}`)].join('\n'),
        },
    };
}

function buildReference(type: string, pollId: string, content: JsonObject): BasicEvent {
    return {type, content: {...content, 'm.relates_to': {rel_type: RelationType.Reference, event_id: pollId}}};
}

export function buildPollResponse(pollId: string, answerIds: string[]): BasicEvent {
    return buildReference(PollEventType.Response, pollId, {[PollEventType.Response]: {answers: answerIds}});
}

/** Apps without polls show `fallbackText`. */
export function buildPollEnd(pollId: string, fallbackText: string): BasicEvent {
    return buildReference(PollEventType.End, pollId, {[PollEventType.End]: {}, [TEXT_KEY]: fallbackText});
}
