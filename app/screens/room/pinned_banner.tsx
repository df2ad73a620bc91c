import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {jumpToMessage} from '@actions/local/timeline';
import Icon from '@components/icon';
import IconButton from '@components/icon_button';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import {useLiveQuery} from '@hooks/live_query';
import {useMessageCompletion} from '@hooks/message_completion';
import {formatExcerpt} from '@i18n/message_text';
import {observePins, type Pin} from '@queries/pins';

import type {MainNavigation} from '@typings/navigation';

type Props = {
    roomId: string;
};

const useStyles = createStylesHook((theme) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingEnd: 4,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: theme.divider,
        backgroundColor: theme.accentTint,
    },
    pin: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 8},
    texts: {flex: 1},
}));

function PinExcerpt({roomId, pin}: Props & {pin: Pin}) {
    const intl = useIntl();
    const isLoading = useMessageCompletion(roomId, pin.key, pin.message);
    return (
        <Text
            variant='secondary'
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
            {formatExcerpt(intl, pin.message, isLoading)}
        </Text>
    );
}

/** Shows the latest pin. Each press jumps to the shown message and moves on to the next pin. */
export default function PinnedBanner({roomId}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const session = useSession();
    const navigation = useNavigation<MainNavigation>();
    const {data: pins = []} = useLiveQuery(useMemo(() => observePins(session, roomId), [session, roomId]));
    const [shownKey, setShownKey] = useState<string>();
    const index = Math.max(pins.findIndex(({key}) => key === shownKey), 0);
    const pin = pins[index];
    if (!pin) {
        return null;
    }

    const jumpToPin = () => {
        jumpToMessage(session, roomId, pin.key);
        setShownKey(pins[index + 1]?.key);
    };

    return (
        <View
            style={styles.banner}
            testID='room.pinned_banner'
        >
            <Touchable
                role='button'
                onPress={jumpToPin}
                style={styles.pin}
            >
                <Icon
                    name='pin'
                    size={20}
                    color='link'
                />
                <View style={styles.texts}>
                    <Text
                        variant='captionStrong'
                        color='link'
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    >
                        {intl.formatMessage(
                            {id: 'pins.banner', defaultMessage: '{count, plural, one {Pinned message} other {Pinned message {number} of #}}'},
                            {count: pins.length, number: index + 1},
                        )}
                    </Text>
                    <PinExcerpt
                        roomId={roomId}
                        pin={pin}
                    />
                </View>
            </Touchable>
            <IconButton
                icon='format-list-bulleted'
                variant='muted'
                label={intl.formatMessage({id: 'pins.show_all', defaultMessage: 'Show all pinned messages'})}
                onPress={() => navigation.navigate('RoomPins', {roomId})}
            />
        </View>
    );
}
