import {z} from 'zod';

import {CallEventType} from '@chancery/protocol/calls';
import {callIdSchema} from '@chancery/protocol/ring_hint';
import {createLenientArraySchema} from '@client/schemas';

import type {BasicEvent} from '@chancery/protocol/events';
import type {RingHint} from '@chancery/protocol/ring_hint';

/** The `reason` of a hangup or a reject. */
export const WireReason = {
    Busy: 'user_busy',
    EncryptionRequired: 'app.chancery.encryption_required',
    Error: 'unknown_error',
    Hangup: 'user_hangup',
    IceFailed: 'ice_failed',
    IceTimeout: 'ice_timeout',
    NoAnswer: 'invite_timeout',
    Replaced: 'replaced',
} as const;

/** Marks a stream whose video track shows a screen in place of the camera. */
export const SCREEN_FIELD = 'app.chancery.screen';

const streamMetadataSchema = z.object({
    purpose: z.string(),
    audio_muted: z.boolean().optional(),
    video_muted: z.boolean().optional(),
    [SCREEN_FIELD]: z.boolean().optional(),
});
const descriptionSchema = z.object({type: z.enum(['offer', 'answer']), sdp: z.string()});
const candidateSchema = z.object({candidate: z.string(), sdpMid: z.string().nullish(), sdpMLineIndex: z.int().nullish()});
const metadataShape = {sdp_stream_metadata: z.record(z.string(), streamMetadataSchema).optional()};
const reasonShape = {reason: z.string().optional().catch(undefined)};

function defineMessage<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
    return z.object({type: z.literal(type), content: z.object(shape)});
}

/** The messages between two peer connections, in direct and group calls alike. */
export const peerMessageSchema = z.discriminatedUnion('type', [
    defineMessage(CallEventType.Negotiate, {description: descriptionSchema, lifetime: z.number().optional(), ...metadataShape}),
    defineMessage(CallEventType.Candidates, {candidates: createLenientArraySchema(candidateSchema)}),
    defineMessage(CallEventType.Metadata, metadataShape),
]);

const callMessageSchema = z.discriminatedUnion('type', [
    ...peerMessageSchema.options,
    defineMessage(CallEventType.Invite, {offer: descriptionSchema, lifetime: z.number(), invitee: z.string().optional(), ...metadataShape}),
    defineMessage(CallEventType.Answer, {answer: descriptionSchema, ...metadataShape}),
    defineMessage(CallEventType.SelectAnswer, {selected_party_id: z.string()}),
    defineMessage(CallEventType.Reject, reasonShape),
    defineMessage(CallEventType.Hangup, reasonShape),
]);

/** Version 0 of the protocol has no party IDs. */
const identifiersSchema = z.object({call_id: callIdSchema, party_id: z.string().catch('')});

export type StreamMetadata = z.infer<typeof streamMetadataSchema>;
export type PeerMessage = z.infer<typeof peerMessageSchema>;
export type CallMessage = z.infer<typeof callMessageSchema>;
export type AddressedMessage = CallMessage & {callId: string; partyId: string};

export function parseCallMessage({type, content}: BasicEvent): AddressedMessage | undefined {
    const {data: identifiers} = identifiersSchema.safeParse(content);
    const {data: message} = callMessageSchema.safeParse({type, content});
    return identifiers && message && {...message, callId: identifiers.call_id, partyId: identifiers.party_id};
}

export function getRingAction(type: CallMessage['type']): RingHint['action'] {
    switch (type) {
        case CallEventType.Invite:
            return 'start';
        case CallEventType.Answer:
        case CallEventType.Reject:
        case CallEventType.Hangup:
            return 'stop';
        default:
            return 'none';
    }
}

export function hasVideoSection(sdp: string): boolean {
    return (/^m=video /m).test(sdp);
}
