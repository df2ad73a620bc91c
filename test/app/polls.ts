import {observePollRoom} from '@polls/queries';
import {tallyPoll} from '@polls/tally';
import {readMessages} from '@queries/messages';

import {readQuery} from './results';

import type {HeadlessApp} from './headless_app';
import type {NewPollValues} from '@polls/schema';

export const LUNCH_POLL: NewPollValues = {question: 'Lunch?', answers: [{text: 'Soup'}, {text: 'Salad'}], kind: 'disclosed'};

/** Resolves to undefined until the device has the poll and has decrypted it. */
export async function readPollTally({session}: HeadlessApp, roomId: string, pollId: string) {
    const [message] = await session.database.read((reader) => readMessages(reader, session.account.userId, roomId, [pollId]));
    const roomQuery = observePollRoom(session, roomId);
    const room = roomQuery.getSnapshot().data ?? await readQuery(roomQuery);
    return message?.content.kind === 'poll' ? tallyPoll(message.content.poll, message, room) : undefined;
}
