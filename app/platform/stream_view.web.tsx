import {useEffect, useRef} from 'react';

import type {StreamViewProps} from '@typings/platform/webrtc';

/** Shows the picture only. `call_audio.web.ts` plays the sound, which continues after this view unmounts. */
export default function StreamView({stream, fit, isMirrored}: StreamViewProps) {
    const videoRef = useRef<HTMLVideoElement>(null);

    useEffect(() => {
        if (videoRef.current) {
            videoRef.current.srcObject = stream as MediaStream;
        }
    }, [stream]);

    return (
        <video
            ref={videoRef}
            aria-hidden={true}
            autoPlay={true}
            muted={true}
            playsInline={true}
            style={{position: 'absolute', width: '100%', height: '100%', objectFit: fit, transform: isMirrored ? 'scaleX(-1)' : 'none'}}
        />
    );
}
