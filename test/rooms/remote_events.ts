import {randomBytes} from 'node:crypto';

import {admitEvent} from '@chancery/server/rooms/admission/admit_event';
import {selectAuthTuples} from '@chancery/server/rooms/protocol/auth_selection';
import {buildEvent} from '@chancery/server/rooms/protocol/event_signing';
import {createSigningKey} from '@chancery/server/rooms/protocol/json_signing';

import type {TestServer} from '../server/test_server.ts';
import type {EventDraft, SerializedEvent} from '@chancery/server/rooms/protocol/pdu';

export const REMOTE_USER_ID = '@rita:remote.invalid';

const REMOTE_KEY = createSigningKey('remote.invalid', 'ed25519:test', randomBytes(32));

type RemoteEventOptions = {

    /** Defaults to the room's extremities. */
    prevEventIds?: string[];

    /** The state after this event supplies the `auth_events`. Defaults to the first of `prevEventIds`, or else the current state. */
    authStateEventId?: string;
    timestamp?: number;
};

export function buildMemberDraft(membership: string, target = REMOTE_USER_ID, sender = REMOTE_USER_ID): EventDraft {
    return {type: 'm.room.member', sender, state_key: target, content: {membership}};
}

export function buildMessageDraft(label: string): EventDraft {
    return {type: 'm.room.encrypted', sender: REMOTE_USER_ID, content: {ciphertext: label}};
}

/** Builds events as another server would, and passes them to admission as federation does after checking their signatures. */
export class RemoteEvents {
    readonly #graph: TestServer['services']['graph'];
    readonly #roomId: string;

    constructor(server: TestServer, roomId: string) {
        this.#graph = server.services.graph;
        this.#roomId = roomId;
    }

    getRoom() {
        return this.#graph.getLatestRoom(this.#roomId);
    }

    async listExtremityIds(): Promise<string[]> {
        return (await this.getRoom()).head.extremities.map(({eventId}) => eventId);
    }

    async buildEvent(draft: EventDraft, options: RemoteEventOptions = {}): Promise<SerializedEvent> {
        const {prevEventIds, authStateEventId = prevEventIds?.[0], timestamp = Date.now()} = options;
        const {head, states, currentStateId} = await this.getRoom();
        const stateId = authStateEventId ? (await this.#graph.events.findEvent(authStateEventId)).state.after : currentStateId;
        return buildEvent({
            ...draft,
            room_id: this.#roomId,
            origin_server_ts: timestamp,
            depth: Math.max(...head.extremities.map(({depth}) => depth)) + 1,
            prev_events: prevEventIds ?? await this.listExtremityIds(),
            auth_events: selectAuthTuples(draft, head.version).flatMap((tuple) => states.getEntry(stateId, tuple)?.eventId ?? []),
        }, head.version, REMOTE_KEY);
    }

    async admitEvent(event: SerializedEvent, admission: object = {origin: 'received'}) {
        const {version} = (await this.getRoom()).head;
        return {...await this.#graph.write((batch) => admitEvent(batch, {event, version, ...admission})), eventId: event.eventId};
    }

    async receiveEvent(draft: EventDraft, options?: RemoteEventOptions) {
        return this.admitEvent(await this.buildEvent(draft, options));
    }
}
