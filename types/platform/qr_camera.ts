/** A camera preview that fills its parent and decodes QR codes. The camera permission must have been granted. */
export type QrCameraProps = {

    /** Receives the payload bytes, repeatedly while a code is in view. */
    onScan: (code: number[]) => void;
    onError: (error: unknown) => void;
    isTorchOn: boolean;

    /** Called if the camera has a torch. */
    onTorchAvailable: () => void;
};
