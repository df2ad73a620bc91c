import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import {useBarcodeScannerOutput, type TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';

import {foregroundState} from './foreground_state';

import type {QrCameraProps} from '@typings/platform/qr_camera';

// The scanner is recreated whenever the identity of this array changes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export default function QrCamera({onScan, onError, isTorchOn, onTorchAvailable}: QrCameraProps) {
    const backCamera = useCameraDevice('back');
    const frontCamera = useCameraDevice('front');
    const device = backCamera ?? frontCamera;
    const [isForeground, setIsForeground] = useState(true);
    const torchMode = isTorchOn ? 'on' : 'off';
    const output = useBarcodeScannerOutput({
        barcodeFormats: BARCODE_FORMATS,
        onError,

        // The codes are binary, so `rawValue` would corrupt them.
        onBarcodeScanned: (barcodes) => barcodes.forEach(({rawBytes}) => rawBytes && onScan([...new Uint8Array(rawBytes)])),
    });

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
