import {getServerName} from '@chancery/protocol/identifiers';
import {checkStateAuth} from '@chancery/server/rooms/protocol/auth_rules';
import {selectAuthTuples} from '@chancery/server/rooms/protocol/auth_selection';
import {buildEvent} from '@chancery/server/rooms/protocol/event_signing';
import {getStateTuple, toStateTuple} from '@chancery/server/rooms/protocol/pdu';
import {getRoomVersion} from '@chancery/server/rooms/protocol/room_versions';

import {generateSigningKey} from './test_peer.ts';

import type {JsonObject} from '@chancery/protocol/events';
import type {SigningKey} from '@chancery/server/rooms/protocol/json_signing';
import type {EventDraft, PduTemplate, RoomEvent, StateMap} from '@chancery/server/rooms/protocol/pdu';
import type {RoomVersion} from '@chancery/server/rooms/protocol/room_versions';

type TestEventDraft = EventDraft & Partial<PduTemplate>;

export function draftState(sender: string, type: string, content: JsonObject, stateKey = ''): EventDraft {
    return {sender, type, content, state_key: stateKey};
}

export function draftMember(sender: string, membership: string, target = sender, content: JsonObject = {}): EventDraft {
    return draftState(sender, 'm.room.member', {membership, ...content}, target);
}

export function draftMessage(sender: string, body: string): EventDraft {
    return {sender, type: 'm.room.message', content: {msgtype: 'm.text', body}};
}

/** One branch of a room graph in memory. It signs whatever it is given, whether or not the auth rules allow it. */
export class RoomBranch {
    readonly version: RoomVersion;
    readonly signingKey: SigningKey;
    events = new Map<string, RoomEvent>();
    state = new Map<string, string>();
    head?: RoomEvent;

    constructor(versionId: string, signingKey: SigningKey) {
        this.version = getRoomVersion(versionId);
        this.signingKey = signingKey;
    }

    get roomId(): string {
        return this.head?.roomId;
    }

    fork(): RoomBranch {
        return Object.assign(new RoomBranch(this.version.id, this.signingKey), this, {state: new Map(this.state)});
    }

    buildTemplate(draft: TestEventDraft): PduTemplate {
        return {
            room_id: this.roomId,
            origin_server_ts: Date.now(),
            depth: (this.head?.pdu.depth ?? 0) + 1,
            prev_events: this.head ? [this.head.eventId] : [],
            auth_events: selectAuthTuples(draft, this.version).flatMap((tuple) => this.state.get(tuple) ?? []),
            ...draft,
        };
    }

    append(draft: TestEventDraft, signingKey = this.signingKey): RoomEvent {
        return this.adopt(buildEvent(this.buildTemplate(draft), this.version, signingKey));
    }

    /** Makes an existing event the head of the branch. */
    adopt(event: RoomEvent): RoomEvent {
        this.events.set(event.eventId, event);
        this.head = event;
        if (event.pdu.state_key !== undefined) {
            this.state.set(getStateTuple(event.pdu), event.eventId);
        }
        return event;
    }

    getStateEvent(type: string, stateKey = '', state: StateMap = this.state): RoomEvent | undefined {
        return this.events.get(state.get(toStateTuple(type, stateKey)));
    }

    isAllowed(draft: TestEventDraft): boolean {
        return checkStateAuth(this.buildTemplate(draft), (tuple) => this.events.get(this.state.get(tuple)), this.version) === undefined;
    }

    async getEvents(eventIds: string[]): Promise<RoomEvent[]> {
        return eventIds.flatMap((eventId) => this.events.get(eventId) ?? []);
    }

    async getAuthChain(eventIds: string[]): Promise<Set<string>> {
        const chain = new Set(eventIds.flatMap((eventId) => this.events.get(eventId).pdu.auth_events));
        for (const eventId of chain) {
            this.events.get(eventId).pdu.auth_events.forEach((authEventId) => chain.add(authEventId));
        }
        return chain;
    }
}

type BranchOptions = {versionId?: string; createContent?: JsonObject; signingKey?: SigningKey};

/** Returns a public room that `creator` has created and joined. It has no power levels event. */
export function createRoomBranch(creator: string, {versionId = '12', createContent, signingKey}: BranchOptions = {}): RoomBranch {
    const serverName = getServerName(creator);
    const branch = new RoomBranch(versionId, signingKey ?? generateSigningKey(serverName));
    const content = {room_version: versionId, creator: branch.version.hasImplicitCreator ? undefined : creator, ...createContent};
    const roomId = branch.version.hasHashedRoomId ? undefined : `!${crypto.randomUUID()}:${serverName}`;
    branch.append({...draftState(creator, 'm.room.create', content), room_id: roomId});
    branch.append(draftMember(creator, 'join'));
    branch.append(draftState(creator, 'm.room.join_rules', {join_rule: 'public'}));
    return branch;
}
