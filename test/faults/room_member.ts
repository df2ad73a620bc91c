import {setTimeout} from 'node:timers/promises';

import {buildRoomPath, ENCRYPTED} from '../rooms/room_requests.ts';

import {openConnection, RefusalError, requestJson} from './client_connection.ts';

import type {TestUser} from '../server/test_user.ts';
import type {ClientConnection, Transport} from './client_connection.ts';
import type {Message} from './delivery_checker.ts';
import type {ClientEvent} from '@chancery/protocol/events';

const RETRY_DELAY_MS = 50;
const SYNC_INTERVAL_MS = 50;
const HISTORY_PAGE_SIZE = 500;

/** Members also change process without a failure, so that a restarted process gets traffic again. */
const SENDS_PER_CONNECTION = 25;

type MemberOptions = {
    user: TestUser;
    transport: Transport;
    processes: Array<{url: string}>;
    roomIds: string[];
    syncToken: string;
    signal: AbortSignal;
};

function toMessages(events: ClientEvent[]): Message[] {
    return events.filter(({type}) => type === ENCRYPTED).
        map(({event_id: eventId, sender, content}) => ({eventId, sender, index: content.index}));
}

/** A client that retries on the other process after any failure. It never removes a duplicate from what it receives. */
export class RoomMember {
    readonly roomIds: string[];
    readonly acknowledgedByRoom: Map<string, Message[]>;
    readonly receivedByRoom: Map<string, Message[]>;
    retryCount = 0;
    gapCount = 0;

    readonly #options: MemberOptions;
    #connection: ClientConnection | undefined;
    #connectionCount = 0;
    #sendCount = 0;

    constructor(options: MemberOptions) {
        this.roomIds = options.roomIds;
        this.acknowledgedByRoom = new Map(options.roomIds.map((roomId) => [roomId, []]));
        this.receivedByRoom = new Map(options.roomIds.map((roomId) => [roomId, []]));
        this.#options = options;
        options.signal.addEventListener('abort', () => this.#closeConnection());
    }

    /** Resolves when the next message for `roomId` has been acknowledged. */
    async sendMessage(roomId: string): Promise<void> {
        const acknowledged = this.acknowledgedByRoom.get(roomId);
        const index = acknowledged.length;
        const request = {roomId, txnId: `message${index}`, type: ENCRYPTED, content: {index}};
        const eventId = await this.#retryRequest((connection) => connection.sendEvent(request));
        acknowledged.push({eventId, sender: this.#options.user.userId, index});
        if (++this.#sendCount % SENDS_PER_CONNECTION === 0) {
            this.#closeConnection();
        }
    }

    /** Syncs until the signal aborts, and then rejects. */
    async followRooms(): Promise<never> {
        let since = this.#options.syncToken;
        for (;;) {
            since = await this.#receiveUpdates(since);
            await setTimeout(SYNC_INTERVAL_MS);
        }
    }

    /** Pages backwards from `from` to `to`, by default through the whole room. Resolves to the messages, oldest first. */
    async readHistory(roomId: string, {from, to}: {from?: string; to?: string} = {}): Promise<Message[]> {
        const query = {dir: 'b', from, to, limit: HISTORY_PAGE_SIZE};
        const {chunk, end} = await this.#retryRequest(({user}) => requestJson(user, 'GET', buildRoomPath(roomId, 'messages'), {query}));
        const earlierMessages = end === undefined || chunk.length === 0 ? [] : await this.readHistory(roomId, {from: end, to});
        return [...earlierMessages, ...toMessages(chunk.reverse())];
    }

    async #receiveUpdates(since: string): Promise<string> {
        const response = await this.#retryRequest((connection) => connection.requestSync(since));
        for (const [roomId, {timeline}] of Object.entries(response.rooms?.join ?? {})) {
            const received = this.receivedByRoom.get(roomId);
            if (timeline.limited) {
                this.gapCount++;
                received.push(...await this.readHistory(roomId, {from: timeline.prev_batch, to: since}));
            }
            received.push(...toMessages(timeline.events));
        }
        return response.next_batch;
    }

    async #retryRequest<Result>(sendRequest: (connection: ClientConnection) => Promise<Result>): Promise<Result> {
        const {user, transport, processes, signal} = this.#options;
        signal.throwIfAborted();
        this.#connection ??= openConnection(user.connectTo(processes[this.#connectionCount++ % processes.length]), transport);
        const connection = this.#connection;
        try {
            return await sendRequest(connection);
        } catch (error) {
            if (error instanceof RefusalError) {
                throw error;
            }
            if (connection === this.#connection) {
                this.#closeConnection();
            }
            this.retryCount++;
            await setTimeout(RETRY_DELAY_MS);
            return this.#retryRequest(sendRequest);
        }
    }

    #closeConnection(): void {
        this.#connection?.close();
        this.#connection = undefined;
    }
}
