/** `index` counts the messages of `sender` in one room. */
export type Message = {eventId: string; sender: string; index: number};

export type RoomRecord = {
    acknowledged: Message[];
    history: Message[];

    /** What each member received, in order of arrival. */
    timelines: Message[][];
};

type Violation = {kind: 'diverged' | 'duplicated' | 'lost' | 'reordered' | 'unacknowledged'; source: string; message: Message};

function checkSequence(source: string, messages: Message[], acknowledged: Message[]): Violation[] {
    const violations: Violation[] = [];
    const missingMessages = new Map(acknowledged.map((message) => [message.eventId, message]));
    const seenKeys = new Set<string>();
    const lastIndexBySender = new Map<string, number>();
    for (const message of messages) {
        const {eventId, sender, index} = message;
        const expected = missingMessages.get(eventId);
        if (seenKeys.has(`${sender} ${index}`)) {
            violations.push({kind: 'duplicated', source, message});
        } else if (expected?.sender !== sender || expected.index !== index) {
            violations.push({kind: 'unacknowledged', source, message});
        } else if (index < (lastIndexBySender.get(sender) ?? 0)) {
            violations.push({kind: 'reordered', source, message});
        }
        missingMessages.delete(eventId);
        seenKeys.add(`${sender} ${index}`);
        lastIndexBySender.set(sender, index);
    }
    return [...violations, ...missingMessages.values().map((message): Violation => ({kind: 'lost', source, message}))];
}

function checkTimeline(source: string, timeline: Message[], {acknowledged, history}: RoomRecord): Violation[] {
    const violations = checkSequence(source, timeline, acknowledged);
    const message = timeline.find(({eventId}, index) => eventId !== history[index]?.eventId);
    return violations.length === 0 && message ? [{kind: 'diverged', source, message}] : violations;
}

/** The history and every timeline must hold exactly the acknowledged messages, in each sender's order and in one common order. */
export function findViolations(room: RoomRecord): Violation[] {
    return [
        ...checkSequence('history', room.history, room.acknowledged),
        ...room.timelines.flatMap((timeline, index) => checkTimeline(`timeline ${index}`, timeline, room)),
    ];
}
