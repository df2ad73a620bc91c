import {StatusBar} from 'expo-status-bar';
import {useIntl} from 'react-intl';
import {View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {dismissCallOutcome} from '@calls/actions';
import {useCallHeading} from '@calls/hooks';
import Icon from '@components/icon';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import HangUpButton from './hang_up_button';
import MuteButton from './mute_button';
import RoundButton from './round_button';

import type {LocalCall} from '@calls/types';

type Props = Pick<ViewProps, 'onLayout'> & {
    call: LocalCall;
    onOpen: () => void;
};

const SOURCE_ICONS = {camera: 'video', screen: 'monitor-share', none: 'phone-in-talk'} as const;

const useStyles = createStylesHook((theme) => ({
    bar: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        zIndex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: 8,
        paddingBottom: 6,
        backgroundColor: theme.raisedSurface,
    },
    summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 8, borderRadius: RADIUS.menu},
    texts: {flex: 1},
}));

export default function OngoingCallBar({call, onOpen, onLayout}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const session = useSession();
    const insets = useSafeAreaInsets();
    const {title, status} = useCallHeading(call);
    const speaker = call.participants.find((participant) => call.isGroup && participant.userId === call.speakerId);
    const details = speaker ? intl.formatMessage({id: 'calls.bar.speaker', defaultMessage: '{status} · {name} is speaking'}, {status, name: speaker.displayName}) : status;

    return (
        <View
            onLayout={onLayout}
            style={[styles.bar, {paddingTop: insets.top + 6}]}
            testID='calls.ongoing_call_bar'
        >
            <StatusBar style='light' />
            <Touchable
                role='button'
                aria-label={intl.formatMessage({id: 'calls.bar.open', defaultMessage: 'Return to call: {title}, {status}'}, {title, status})}
                onPress={onOpen}
                style={styles.summary}
            >
                <Icon
                    name={call.outcome ? 'phone-off' : SOURCE_ICONS[call.localMedia.video?.source ?? 'none']}
                    color={call.outcome ? 'secondaryText' : 'successText'}
                />
                <View style={styles.texts}>
                    <Text
                        variant='secondaryStrong'
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    >
                        {title}
                    </Text>
                    <Text
                        variant='caption'
                        color='secondaryText'
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    >
                        {details}
                    </Text>
                </View>
            </Touchable>
            {call.outcome ? (
                <RoundButton
                    icon='close'
                    label={intl.formatMessage(COMMON_MESSAGES.close)}
                    onPress={() => dismissCallOutcome(session)}
                />
            ) : (
                <>
                    <MuteButton isMuted={call.localMedia.isMuted} />
                    <HangUpButton />
                </>
            )}
        </View>
    );
}
