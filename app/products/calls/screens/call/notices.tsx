import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import Banner from '@components/banner';
import PermissionDialog from '@components/permission_dialog';
import {ThemeProvider} from '@context/theme';

import type {LocalCall} from '@calls/types';

type Props = {
    call: LocalCall;
};

const styles = StyleSheet.create({
    banner: {marginHorizontal: 8, marginTop: 8},
});

export default function Notices({call: {isGroup, state, participants, localMedia: {cameraRefusal, video}}}: Props) {
    const intl = useIntl();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const settingsAction = {
        label: intl.formatMessage({id: 'calls.notice.camera.settings', defaultMessage: 'Settings'}),
        onPress: () => setIsDialogOpen(true),
    };

    return (
        <>
            {cameraRefusal && (
                <Banner
                    icon='video-off-outline'
                    message={intl.formatMessage({id: 'calls.notice.camera', defaultMessage: "Chancery can't use the camera, so others can only hear you."})}
                    action={cameraRefusal === 'denied' ? settingsAction : undefined}
                    style={styles.banner}
                />
            )}
            {video?.source === 'screen' && (
                <Banner
                    icon='monitor-share'
                    message={intl.formatMessage({id: 'calls.notice.screen', defaultMessage: 'You are sharing your screen.'})}
                    style={styles.banner}
                />
            )}
            {isGroup && state === 'active' && participants.length === 0 && (
                <Banner
                    icon='account-clock-outline'
                    message={intl.formatMessage({id: 'calls.notice.alone', defaultMessage: 'Waiting for others to join.'})}
                    style={styles.banner}
                />
            )}
            {isDialogOpen && (
                <ThemeProvider>
                    <PermissionDialog
                        name='camera'
                        status='denied'
                        onClose={() => setIsDialogOpen(false)}
                    />
                </ThemeProvider>
            )}
        </>
    );
}
