// The camera library's barcode scanner links Google's ML Kit, and its iOS object scanner returns only text. This output crops
// frames on the camera's thread and decodes them on the JavaScript thread, because a worklet cannot call the decoder.

import {useState} from 'react';
import {CommonResolutions, useFrameOutput, type CameraFrameOutput} from 'react-native-vision-camera';
import {createSynchronizable, scheduleOnRN} from 'react-native-worklets';

import {decodeQrCode, type CameraImage} from './qr_decoder';
import {cropFrame} from './qr_frame';

import type {QrCameraProps} from '@typings/platform/qr_camera';

/** The pause after each decoding, in which the JavaScript thread handles input. */
const SCAN_INTERVAL_MS = 150;

export function useQrOutput({onScan, onError}: Pick<QrCameraProps, 'onScan' | 'onError'>): CameraFrameOutput {
    const [isDecoderIdle] = useState(() => createSynchronizable(true));

    const decodeImage = (image: CameraImage) => {
        const code = decodeQrCode(image);
        setTimeout(() => isDecoderIdle.setBlocking(true), SCAN_INTERVAL_MS);
        if (code) {
            onScan(code);
        }
    };

    return useFrameOutput({
        pixelFormat: 'yuv',
        targetResolution: CommonResolutions.HD_16_9,

        // By default, the library logs a warning for each dropped frame.
        onFrameDropped: () => undefined,
        onFrame: (frame) => {
            'worklet';
            try {
                if (isDecoderIdle.getBlocking()) {
                    isDecoderIdle.setBlocking(false);
                    scheduleOnRN(decodeImage, cropFrame(frame));
                }
            } catch (error) {
                scheduleOnRN(onError, error);
            } finally {
                frame.dispose();
            }
        },
    });
}
