import {CallEventType} from '@chancery/protocol/calls';
import {callIdSchema} from '@chancery/protocol/ring_hint';

import {hasVideoSection, parseCallMessage} from './signalling/call_messages';

import type {JsonObject} from '@chancery/protocol/events';

/** The timeline's entry for a call. */
export type CallContent = {
    kind: 'call';
    callId: string;
    callKind: 'voice' | 'video' | 'group';
};

export function parseCallInvite(content: JsonObject): CallContent | undefined {
    const message = parseCallMessage({type: CallEventType.Invite, content});
    if (message?.type !== CallEventType.Invite) {
        return undefined;
    }
    return {kind: 'call', callId: message.callId, callKind: hasVideoSection(message.content.offer.sdp) ? 'video' : 'voice'};
}

export function parseGroupCallStart(content: JsonObject): CallContent | undefined {
    const {data: callId} = callIdSchema.safeParse(content.call_id);
    return callId === undefined ? undefined : {kind: 'call', callId, callKind: 'group'};
}
