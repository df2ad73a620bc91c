import {useEffect, useMemo, useReducer} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {formatRoomName} from '@i18n/room_text';
import {observeRoom} from '@queries/rooms';
import {getServerTs} from '@store/session_store';
import {formatDuration} from '@utils/duration';

import {CALL_MESSAGES, OUTCOME_TITLES, PARTICIPANT_STATUSES} from './messages';
import {observeCallMembers} from './queries';
import {listActiveMembers} from './signalling/group_members';

import type {CallMember} from './signalling/group_members';
import type {CallStoreState, LocalCall} from './types';

const MAX_RENDER_DELAY_MS = 3_600_000;

/** Renders the component again after `delayMs`, unless that is `Infinity`. */
function useRenderAfter(delayMs: number): void {
    const [, requestRender] = useReducer((count: number) => count + 1, 0);
    useEffect(() => {
        const timer = delayMs === Infinity ? undefined : setTimeout(requestRender, Math.min(delayMs, MAX_RENDER_DELAY_MS));
        return () => clearTimeout(timer);
    });
}

export function useCallStore<Value>(selectValue: (state: CallStoreState) => Value): Value {
    return useStore(useSession().calls.store, selectValue);
}

export function useOngoingCallRoomId(): string | undefined {
    return useCallStore(({call}) => (call?.outcome ? undefined : call?.roomId));
}

/** Returns the server's time, and renders the component again as each of `deadlines` passes. */
export function useServerTs(deadlines: number[]): number {
    const serverTs = getServerTs(useSession().store);
    useRenderAfter(Math.min(...deadlines.filter((deadlineTs) => deadlineTs > serverTs)) - serverTs);
    return serverTs;
}

export function useActiveCallMembers(roomId: string): CallMember[] {
    const session = useSession();
    const {data: members = []} = useLiveQuery(useMemo(() => observeCallMembers(session, roomId), [session, roomId]));
    return listActiveMembers(members, useServerTs(members.map((member) => member.expiresTs)));
}

/** Returns the name of the call's room, and its state or running duration. */
export function useCallHeading({roomId, isGroup, state, outcome, startedTs, participants}: LocalCall): {title: string; status: string} {
    const intl = useIntl();
    const session = useSession();
    const {data: room} = useLiveQuery(useMemo(() => observeRoom(session, roomId), [session, roomId]));
    const elapsedMs = Date.now() - (startedTs ?? 0);
    useRenderAfter(state === 'active' ? 1_000 - (elapsedMs % 1_000) : Infinity);

    const title = room ? formatRoomName(intl, room) : intl.formatMessage(CALL_MESSAGES.call);
    if (outcome) {
        return {title, status: intl.formatMessage(OUTCOME_TITLES[outcome.reason])};
    }
    if (state !== 'active') {
        return {title, status: intl.formatMessage(state === 'ringing' ? CALL_MESSAGES.ringing : PARTICIPANT_STATUSES.connecting)};
    }
    const isReconnecting = !isGroup && participants[0]?.status === 'reconnecting';
    return {title, status: isReconnecting ? intl.formatMessage(PARTICIPANT_STATUSES.reconnecting) : formatDuration(elapsedMs)};
}
