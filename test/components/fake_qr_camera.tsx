import {View} from 'react-native';

import type {QrCameraProps} from '@typings/platform/qr_camera';

/** Tests drive it with `fireEvent(screen.getByTestId('fake_qr_camera'), 'scan', code)`. */
export default function FakeQrCamera(props: QrCameraProps) {
    return (
        <View
            {...props}
            testID='fake_qr_camera'
        />
    );
}
