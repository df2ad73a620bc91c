import {useCallback, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Banner from '@components/banner';
import ModalLayer from '@components/overlay/modal_layer';
import OverlayButton from '@components/overlay_button';
import Text from '@components/text';
import {CAMERA_COLORS} from '@constants/theme';
import {useDependencies} from '@context/dependencies';
import {COMMON_MESSAGES} from '@i18n/common_messages';

type Props = {
    instruction: string;
    errorMessage?: string;
    alternative?: {label: string; onPress: () => void};
    isCameraOn: boolean;

    /** Called once for each different code that comes into view. */
    onScan: (code: number[]) => void;
    onCameraError: (error: unknown) => void;
    onClose: () => void;
};

const MAX_WINDOW_SIZE = 420;

const styles = StyleSheet.create({
    screen: {flex: 1, backgroundColor: CAMERA_COLORS.backdrop},
    mask: {flex: 1, backgroundColor: CAMERA_COLORS.mask},
    toolbar: {flexDirection: 'row', justifyContent: 'space-between', padding: 16},
    windowRow: {flexDirection: 'row'},
    window: {borderWidth: 2, borderColor: CAMERA_COLORS.frame},
    footer: {alignSelf: 'center', alignItems: 'center', width: '100%', maxWidth: MAX_WINDOW_SIZE, gap: 12, padding: 16},
    instruction: {textAlign: 'center'},
    error: {alignSelf: 'stretch'},
});

export default function Viewfinder({instruction, errorMessage, alternative, isCameraOn, onScan, onCameraError, onClose}: Props) {
    const intl = useIntl();
    const {QrCamera} = useDependencies();
    const insets = useSafeAreaInsets();
    const {width, height} = useWindowDimensions();
    const [hasTorch, setHasTorch] = useState(false);
    const [isTorchOn, setIsTorchOn] = useState(false);
    const lastCodeRef = useRef<string>(undefined);
    const enableTorchButton = useCallback(() => setHasTorch(true), []);
    const windowSize = Math.round(Math.min(width * 0.75, height * 0.4, MAX_WINDOW_SIZE));

    const reportNewCode = (code: number[]) => {
        if (code.join() !== lastCodeRef.current) {
            lastCodeRef.current = code.join();
            onScan(code);
        }
    };

    return (
        <ModalLayer
            label={intl.formatMessage({id: 'qr_scanner.label', defaultMessage: 'QR code scanner'})}
            onClose={onClose}
        >
            <View style={styles.screen}>
                {isCameraOn && (
                    <QrCamera
                        isTorchOn={isTorchOn}
                        onTorchAvailable={enableTorchButton}
                        onScan={reportNewCode}
                        onError={onCameraError}
                    />
                )}
                <View style={styles.mask}>
                    <View style={[styles.toolbar, {marginTop: insets.top}]}>
                        <OverlayButton
                            icon='close'
                            label={intl.formatMessage(COMMON_MESSAGES.close)}
                            onPress={onClose}
                        />
                        {hasTorch && (
                            <OverlayButton
                                icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
                                label={isTorchOn ?
                                        intl.formatMessage({id: 'qr_scanner.torch_off', defaultMessage: 'Turn the torch off'}) :
                                        intl.formatMessage({id: 'qr_scanner.torch_on', defaultMessage: 'Turn the torch on'})}
                                onPress={() => setIsTorchOn(!isTorchOn)}
                            />
                        )}
                    </View>
                </View>
                <View style={styles.windowRow}>
                    <View style={styles.mask} />
                    <View style={[styles.window, {width: windowSize, height: windowSize}]} />
                    <View style={styles.mask} />
                </View>
                <ScrollView
                    style={styles.mask}
                    contentContainerStyle={[styles.footer, {paddingBottom: insets.bottom + 16}]}
                >
                    <Text
                        color='onAccent'
                        style={styles.instruction}
                    >
                        {instruction}
                    </Text>
                    {errorMessage !== undefined && (
                        <Banner
                            tone='error'
                            message={errorMessage}
                            style={styles.error}
                        />
                    )}
                    {alternative && <OverlayButton {...alternative} />}
                </ScrollView>
            </View>
        </ModalLayer>
    );
}
