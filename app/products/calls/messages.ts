import {defineMessages} from 'react-intl';

import type {CallContent} from './call_content';
import type {CallOutcome, Participant} from './types';

export const CALL_MESSAGES = defineMessages({
    call: {id: 'calls.call', defaultMessage: 'Call'},
    ringing: {id: 'calls.ringing', defaultMessage: 'Ringing…'},
});

export const CALL_KINDS = defineMessages<CallContent['callKind']>({
    voice: {id: 'calls.kind.voice', defaultMessage: 'Voice call'},
    video: {id: 'calls.kind.video', defaultMessage: 'Video call'},
    group: {id: 'calls.kind.group', defaultMessage: 'Group call'},
});

export const PARTICIPANT_STATUSES = defineMessages<Exclude<Participant['status'], 'connected'>>({
    connecting: {id: 'calls.participant.connecting', defaultMessage: 'Connecting…'},
    reconnecting: {id: 'calls.participant.reconnecting', defaultMessage: 'Reconnecting…'},
    unreachable: {id: 'calls.participant.unreachable', defaultMessage: "Can't connect"},
    lost: {id: 'calls.participant.lost', defaultMessage: 'Connection lost'},
    untrusted: {id: 'calls.participant.untrusted', defaultMessage: 'Not connected: unverified device'},
});

export const OUTCOME_TITLES = defineMessages<CallOutcome['reason']>({
    left: {id: 'calls.outcome.left', defaultMessage: 'You left the call'},
    not_in_room: {id: 'calls.outcome.not_in_room', defaultMessage: 'Call ended'},
    remote_hangup: {id: 'calls.outcome.remote_hangup', defaultMessage: 'Call ended'},
    declined: {id: 'calls.outcome.declined', defaultMessage: 'Call declined'},
    busy: {id: 'calls.outcome.busy', defaultMessage: 'On another call'},
    no_answer: {id: 'calls.outcome.no_answer', defaultMessage: 'No answer'},
    missed: {id: 'calls.outcome.missed', defaultMessage: 'Missed call'},
    other_device: {id: 'calls.outcome.other_device', defaultMessage: 'Handled on another device'},
    microphone: {id: 'calls.outcome.microphone', defaultMessage: 'No microphone'},
    error: {id: 'calls.outcome.error', defaultMessage: 'Call failed'},
    unreachable: {id: 'calls.outcome.unreachable', defaultMessage: "Couldn't connect"},
    lost: {id: 'calls.outcome.lost', defaultMessage: 'Connection lost'},
    full: {id: 'calls.outcome.full', defaultMessage: 'This call is full'},
    not_permitted: {id: 'calls.outcome.not_permitted', defaultMessage: 'Calls are restricted in this room'},
    unverified: {id: 'calls.outcome.unverified', defaultMessage: 'Verify this device to make calls'},
    unauthenticated_invite: {id: 'calls.outcome.unauthenticated_invite', defaultMessage: "Couldn't secure this call"},
});

export const OUTCOME_DESCRIPTIONS = defineMessages<Exclude<CallOutcome['reason'], 'error' | 'full' | 'microphone' | 'left'>>({
    not_in_room: {id: 'calls.outcome.not_in_room.description', defaultMessage: 'You are no longer in this conversation.'},
    remote_hangup: {id: 'calls.outcome.remote_hangup.description', defaultMessage: 'The other person hung up.'},
    declined: {id: 'calls.outcome.declined.description', defaultMessage: "They can't talk right now. You can send a message instead."},
    busy: {id: 'calls.outcome.busy.description', defaultMessage: 'They will see that you called.'},
    no_answer: {id: 'calls.outcome.no_answer.description', defaultMessage: 'They will see a missed call from you.'},
    missed: {id: 'calls.outcome.missed.description', defaultMessage: 'The call ended before you could answer it.'},
    other_device: {id: 'calls.outcome.other_device.description', defaultMessage: 'You took or declined this call on another of your devices.'},
    unreachable: {id: 'calls.outcome.unreachable.description', defaultMessage: 'A network between you blocks calls. If this keeps happening, tell your administrator.'},
    lost: {id: 'calls.outcome.lost.description', defaultMessage: 'The connection dropped and did not come back in time.'},
    not_permitted: {id: 'calls.outcome.not_permitted.description', defaultMessage: "Your role can't join calls here. Ask an admin of the room to start a call or to change your role."},
    unverified: {id: 'calls.outcome.unverified.description', defaultMessage: 'Calls are end-to-end encrypted, so only verified devices can take part.'},
    unauthenticated_invite: {id: 'calls.outcome.unauthenticated_invite.description', defaultMessage: "Chancery couldn't confirm who was calling, so it did not connect. Their device may be unverified."},
});
