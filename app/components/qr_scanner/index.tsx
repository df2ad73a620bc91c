import {useEffect, useState, type ComponentProps, type ReactNode} from 'react';

import PermissionDialog from '@components/permission_dialog';
import {usePermission} from '@hooks/permission';
import {logWarning} from '@utils/log';

import Viewfinder from './viewfinder';

type Props = Omit<ComponentProps<typeof Viewfinder>, 'isCameraOn' | 'onCameraError'> & {

    /** Buttons that are offered when the camera cannot be used. */
    children?: ReactNode;
};

/** A full-screen scanner, open while it is mounted. It asks for the camera permission itself. */
export default function QrScanner({children, ...props}: Props) {
    const {requestPermission, refusal, isGranted} = usePermission('camera');
    const [hasCameraFailed, setHasCameraFailed] = useState(false);

    useEffect(() => {
        void requestPermission();
    }, [requestPermission]);

    const handleCameraError = (error: unknown) => {
        logWarning('The camera failed', error);
        setHasCameraFailed(true);
    };

    if (refusal || hasCameraFailed) {
        return (
            <PermissionDialog
                name='camera'
                status={refusal?.status ?? 'unavailable'}
                onClose={props.onClose}
            >
                {children}
            </PermissionDialog>
        );
    }
    return (
        <Viewfinder
            {...props}
            isCameraOn={isGranted}
            onCameraError={handleCameraError}
        />
    );
}
