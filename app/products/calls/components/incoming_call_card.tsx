import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {answerCall, declineCall} from '@calls/actions';
import Avatar from '@components/avatar';
import Button from '@components/button';
import PersonName from '@components/person_name';
import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useHasLargeText} from '@context/font_scale';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';

import RoundButton from './round_button';

import type {IncomingRing} from '@calls/types';

type Props = {
    ring: IncomingRing;

    /** Called when Answer or Verify is pressed, each of which opens a screen. */
    onRespond?: () => void;

    /** Absent while the person is already verifying the device. */
    onVerify?: () => void;
};

const useStyles = createStylesHook((theme) => ({
    card: {
        gap: 12,
        padding: 12,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: theme.border,
        backgroundColor: theme.raisedSurface,
    },
    row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 12},
    texts: {flex: 1},
    largeTexts: {minWidth: '70%'},
}));

export default function IncomingCallCard({ring, onRespond, onVerify}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const hasLargeText = useHasLargeText();
    const session = useSession();
    const isUnverified = useStore(session.store, (state) => state.trust?.isVerified === false);
    const description = ring.isVideo ? intl.formatMessage({id: 'calls.incoming.video', defaultMessage: 'Incoming video call'}) : intl.formatMessage({id: 'calls.incoming', defaultMessage: 'Incoming call'});

    const answerRing = () => {
        onRespond?.();
        return answerCall(session, ring);
    };
    const startVerification = () => {
        onRespond?.();
        onVerify?.();
    };

    return (
        <View
            style={styles.card}
            testID='calls.incoming_call_card'
        >
            <View style={styles.row}>
                <Avatar
                    name={ring.callerName}
                    avatarUrl={ring.callerAvatarUrl}
                    size={48}
                />
                <View
                    role='alert'
                    style={[styles.texts, hasLargeText && styles.largeTexts]}
                >
                    <PersonName
                        person={{userId: ring.callerId, displayName: ring.callerName}}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    />
                    <Text
                        variant='secondary'
                        color='secondaryText'
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    >
                        {description}
                    </Text>
                </View>
                <RoundButton
                    icon='phone-hangup'
                    label={intl.formatMessage({id: 'calls.decline', defaultMessage: 'Decline'})}
                    tone='danger'
                    onPress={() => declineCall(session, ring)}
                />
                {!isUnverified && (
                    <RoundButton
                        icon={ring.isVideo ? 'video' : 'phone'}
                        label={intl.formatMessage({id: 'calls.answer', defaultMessage: 'Answer'})}
                        tone='accept'
                        onPress={answerRing}
                    />
                )}
            </View>
            {isUnverified && onVerify && (
                <Button
                    icon='shield-check-outline'
                    label={intl.formatMessage({id: 'calls.verify_to_answer', defaultMessage: 'Verify to answer'})}
                    onPress={startVerification}
                />
            )}
        </View>
    );
}
