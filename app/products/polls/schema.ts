import {z} from 'zod';

import {getNameKey, replaceLoneSurrogates} from '@utils/untrusted_text';

export const MIN_ANSWER_COUNT = 2;
export const MAX_ANSWER_COUNT = 20;
export const MAX_ANSWER_LENGTH = 200;
export const MAX_QUESTION_LENGTH = 500;

function isBlank(text: string): boolean {
    return getNameKey(text) === '';
}

/** `maxLength` counts code points, so that an emoji or a rare Chinese character counts once. */
function createTextSchema(maxLength: number) {
    return z.string().trim().overwrite(replaceLoneSurrogates).refine((text) => [...text].length <= maxLength);
}

/** Blank answers are dropped before the others are counted. */
export const newPollSchema = z.object({
    question: createTextSchema(MAX_QUESTION_LENGTH).refine((question) => !isBlank(question)),
    answers: z.array(z.object({text: createTextSchema(MAX_ANSWER_LENGTH)})).
        transform((answers) => answers.map(({text}) => text).filter((text) => !isBlank(text))).
        pipe(z.array(z.string()).min(MIN_ANSWER_COUNT).max(MAX_ANSWER_COUNT)),
    kind: z.enum(['disclosed', 'undisclosed']),
});

export type NewPollValues = z.input<typeof newPollSchema>;
export type NewPoll = z.output<typeof newPollSchema>;
