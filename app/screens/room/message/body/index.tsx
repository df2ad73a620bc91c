import CallBody from '@calls/components/call_body';
import AttachmentBody from '@files/components/attachment_body';
import StickerBody from '@files/components/attachment_body/sticker_body';
import PollCard from '@polls/components/poll_card';
import VoiceBody from '@voice/components/voice_body';

import LocationBody from './location_body';
import PlaceholderBody from './placeholder_body';
import TextBody from './text_body';

import type {BodyProps} from './types';
import type {MessageContent} from '@typings/timeline';
import type {ComponentType} from 'react';

type ContentKind = MessageContent['kind'];
type ContentByKind = {[Kind in ContentKind]: MessageContent & {kind: Kind}};
type BodyRenderers = {[Kind in ContentKind]: ComponentType<BodyProps<ContentByKind[Kind]>>};

const BODY_RENDERERS: BodyRenderers = {
    text: TextBody,
    emote: TextBody,
    notice: TextBody,
    attachment: AttachmentBody,
    voice: VoiceBody,
    sticker: StickerBody,
    location: LocationBody,
    poll: PollCard,
    call: CallBody,
    decrypting: PlaceholderBody,
    undecryptable: PlaceholderBody,
    redacted: PlaceholderBody,
    unsupported: PlaceholderBody,
};

export default function MessageBody<Kind extends ContentKind>({kind, ...props}: BodyProps<ContentByKind[Kind]> & {kind: Kind}) {
    const Body: ComponentType<BodyProps<ContentByKind[Kind]>> = BODY_RENDERERS[kind];

    // The timeline recycles rows, and a poll's state belongs to one message.
    return (
        <Body
            key={kind === 'poll' ? props.message.key : undefined}
            {...props}
        />
    );
}
