import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';

import {foregroundState} from './foreground_state';
import {useQrOutput} from './qr_output';

import type {QrCameraProps} from '@typings/platform/qr_camera';

export default function QrCamera({onScan, onError, isTorchOn, onTorchAvailable}: QrCameraProps) {
    const backCamera = useCameraDevice('back');
    const frontCamera = useCameraDevice('front');
    const device = backCamera ?? frontCamera;
    const [isForeground, setIsForeground] = useState(true);
    const torchMode = isTorchOn ? 'on' : 'off';
    const output = useQrOutput({onScan, onError});

    useEffect(() => foregroundState.subscribe(setIsForeground), []);
    useEffect(() => {
        if (device?.hasTorch) {
            onTorchAvailable();
        }
    }, [device, onTorchAvailable]);

    return device && (
        <Camera
            device={device}
            outputs={[output]}
            isActive={isForeground}
            torchMode={device.hasTorch ? torchMode : undefined}
            onError={onError}
            style={StyleSheet.absoluteFill}
        />
    );
}
