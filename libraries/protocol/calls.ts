import * as z from 'zod';

export const CallEventType = {
    Answer: 'm.call.answer',
    Candidates: 'm.call.candidates',
    Hangup: 'm.call.hangup',
    Invite: 'm.call.invite',
    Metadata: 'm.call.sdp_stream_metadata_changed',
    Negotiate: 'm.call.negotiate',
    Reject: 'm.call.reject',
    SelectAnswer: 'm.call.select_answer',

    /** The timeline entry of a group call. */
    GroupStart: 'app.chancery.call.start',

    /** A state event, keyed by user ID, that announces a participant of the room's group call. */
    GroupMember: 'app.chancery.call.member',

    /** An Olm-encrypted to-device event between two participants of a group call. */
    GroupSignal: 'app.chancery.call.signal',
} as const;

export const MAX_CALL_PARTICIPANTS = 8;
export const TURN_SERVER_PATH = '/_matrix/client/v3/voip/turnServer';
export const RELAY_ONLY_FIELD = 'app.chancery.relay_only';

export const turnCredentialsSchema = z.object({
    uris: z.array(z.string()),
    username: z.string(),
    password: z.string(),

    /** In seconds. */
    ttl: z.number(),

    /** True if the organisation requires all media to pass through its TURN server. */
    [RELAY_ONLY_FIELD]: z.boolean().optional(),
});

export type TurnCredentials = z.infer<typeof turnCredentialsSchema>;
