import {StyleSheet} from 'react-native';
import {RTCView, type MediaStream} from 'react-native-webrtc';

import type {StreamViewProps} from '@typings/platform/webrtc';

export default function StreamView({stream, fit, isMirrored, isOverlay}: StreamViewProps) {
    return (
        <RTCView
            streamURL={(stream as MediaStream).toURL()}
            objectFit={fit}
            mirror={isMirrored}
            zOrder={isOverlay ? 1 : 0}
            style={StyleSheet.absoluteFill}
        />
    );
}
