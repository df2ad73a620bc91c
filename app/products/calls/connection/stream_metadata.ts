import {SCREEN_FIELD} from '@calls/signalling/call_messages';

import type {StreamMetadata} from '@calls/signalling/call_messages';
import type {LocalMediaState, RemoteMediaState, VideoFeed} from '@calls/types';
import type {TrackStream} from '@typings/platform/webrtc';

type DescribedStream = {stream: TrackStream; metadata: StreamMetadata};

const USER_MEDIA_PURPOSE = 'm.usermedia';
const SCREEN_PURPOSE = 'm.screenshare';

export const NO_REMOTE_MEDIA: RemoteMediaState = {isMuted: false, audioTracks: []};

export function buildStreamMetadata({isMuted, video}: LocalMediaState): StreamMetadata {
    return {purpose: USER_MEDIA_PURPOSE, audio_muted: isMuted, video_muted: !video, [SCREEN_FIELD]: video?.source === 'screen'};
}

function toVideoFeed({stream, metadata}: DescribedStream): VideoFeed {
    return {stream, source: metadata.purpose === SCREEN_PURPOSE || metadata[SCREEN_FIELD] ? 'screen' : 'camera', isMirrored: false};
}

/** `metadataByStreamId` is undefined for a peer that sends no metadata. Other apps share a screen as a second stream. */
export function describeRemoteMedia(streams: TrackStream[], metadataByStreamId?: Map<string, StreamMetadata>): RemoteMediaState {
    const entries = streams.flatMap((stream): DescribedStream[] => {
        const metadata = metadataByStreamId ? metadataByStreamId.get(stream.id) : {purpose: USER_MEDIA_PURPOSE};
        return metadata && [USER_MEDIA_PURPOSE, SCREEN_PURPOSE].includes(metadata.purpose) ? [{stream, metadata}] : [];
    });
    const feeds = entries.filter(({stream, metadata}) => !metadata.video_muted && stream.getVideoTracks().length > 0).map(toVideoFeed);
    return {
        isMuted: entries.some(({metadata}) => metadata.purpose === USER_MEDIA_PURPOSE && metadata.audio_muted),
        video: feeds.find((feed) => feed.source === 'screen') ?? feeds[0],
        audioTracks: entries.flatMap(({stream}) => stream.getAudioTracks()),
    };
}
