import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import IconButton from '@components/icon_button';
import PersonName from '@components/person_name';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {FORM_MAX_WIDTH} from '@constants/layout';
import {createStylesHook} from '@context/theme';
import {useCurrentDayTs} from '@hooks/current_day';
import {useMessageCompletion} from '@hooks/message_completion';
import {formatExcerpt} from '@i18n/message_text';
import {ACTION_MESSAGES} from '@screens/room/message_actions/messages';
import {formatActivityTime} from '@utils/dates';

import type {Pin} from '@queries/pins';

type Props = {
    roomId: string;
    pin: Pin;
    onPress: () => void;
    onUnpin?: () => void;
};

const useStyles = createStylesHook((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        width: '100%',
        maxWidth: FORM_MAX_WIDTH,
        paddingEnd: 4,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: theme.divider,
    },
    message: {flex: 1, justifyContent: 'center', gap: 2, paddingHorizontal: 16, paddingVertical: 12},
    heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
}));

export default function PinRow({roomId, pin: {key, message}, onPress, onUnpin}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const currentDayTs = useCurrentDayTs();
    const isLoading = useMessageCompletion(roomId, key, message);

    return (
        <View
            style={styles.row}
            testID='room_pins.row'
        >
            <Touchable
                role='button'
                onPress={onPress}
                style={styles.message}
            >
                {message && (
                    <View style={styles.heading}>
                        <PersonName
                            person={message.sender}
                            variant='secondaryStrong'
                        />
                        <Text
                            variant='caption'
                            color='secondaryText'
                        >
                            {formatActivityTime(intl, message.timestamp, currentDayTs)}
                        </Text>
                    </View>
                )}
                <Text
                    color={message ? 'text' : 'secondaryText'}
                    numberOfLines={3}
                >
                    {formatExcerpt(intl, message, isLoading)}
                </Text>
            </Touchable>
            {onUnpin && (
                <IconButton
                    icon='pin-off-outline'
                    variant='muted'
                    label={intl.formatMessage(ACTION_MESSAGES.unpin)}
                    onPress={onUnpin}
                />
            )}
        </View>
    );
}
