import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {setCameraEnabled, setScreenShared, switchCamera} from '@calls/actions';
import HangUpButton from '@calls/components/hang_up_button';
import MuteButton from '@calls/components/mute_button';
import RoundButton from '@calls/components/round_button';
import {useDependencies} from '@context/dependencies';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';

import SpeakerButton from './speaker_button';

import type {LocalMediaState} from '@calls/types';

const PADDING = 8;

const MESSAGES = defineMessages({
    camera: {id: 'calls.camera', defaultMessage: 'Camera'},
    enableCamera: {id: 'calls.camera.enable', defaultMessage: 'Turn camera on'},
    disableCamera: {id: 'calls.camera.disable', defaultMessage: 'Turn camera off'},
    switch: {id: 'calls.switch', defaultMessage: 'Switch'},
    switchCamera: {id: 'calls.switch.label', defaultMessage: 'Switch camera'},
    screen: {id: 'calls.screen', defaultMessage: 'Screen'},
    shareScreen: {id: 'calls.screen.share', defaultMessage: 'Share screen'},
    stopSharing: {id: 'calls.screen.stop', defaultMessage: 'Stop sharing screen'},
});

const useStyles = createStylesHook((theme) => ({
    panel: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        padding: PADDING,
        borderTopLeftRadius: 20,
        borderTopRightRadius: 20,
        backgroundColor: theme.raisedSurface,
    },
}));

export default function Controls({isMuted, video, canSwitchCamera}: LocalMediaState) {
    const intl = useIntl();
    const styles = useStyles();
    const session = useSession();
    const insets = useSafeAreaInsets();
    const canShareScreen = useDependencies().calls.webRtc.captureScreen !== undefined;
    const isCameraOn = video?.source === 'camera';
    const isSharing = video?.source === 'screen';

    return (
        <View style={[styles.panel, {paddingBottom: PADDING + insets.bottom}]}>
            <MuteButton
                isMuted={isMuted}
                hasCaption={true}
            />
            <RoundButton
                icon={isCameraOn ? 'video' : 'video-off'}
                label={intl.formatMessage(isCameraOn ? MESSAGES.disableCamera : MESSAGES.enableCamera)}
                caption={intl.formatMessage(MESSAGES.camera)}
                tone={isCameraOn ? 'selected' : 'neutral'}
                onPress={() => setCameraEnabled(session, !isCameraOn)}
            />
            <RoundButton
                icon='camera-flip-outline'
                label={intl.formatMessage(MESSAGES.switchCamera)}
                caption={intl.formatMessage(MESSAGES.switch)}
                disabled={!canSwitchCamera}
                onPress={() => switchCamera(session)}
            />
            {canShareScreen && (
                <RoundButton
                    icon='monitor-share'
                    label={intl.formatMessage(isSharing ? MESSAGES.stopSharing : MESSAGES.shareScreen)}
                    caption={intl.formatMessage(MESSAGES.screen)}
                    tone={isSharing ? 'selected' : 'neutral'}
                    onPress={() => setScreenShared(session, !isSharing)}
                />
            )}
            <SpeakerButton />
            <HangUpButton hasCaption={true} />
        </View>
    );
}
