import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Avatar from '@components/avatar';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {MIN_TARGET_SIZE, RADIUS} from '@constants/layout';

import {useMessageReaders} from './message_readers';
import ReadersDialog from './readers_dialog';

type Props = {
    roomId: string;
    eventId: string | undefined;
};

const MAX_AVATARS = 5;
const ROW_HEIGHT = 24;

const styles = StyleSheet.create({
    avatars: {flexDirection: 'row', alignItems: 'center', gap: 2},
    row: {
        alignSelf: 'flex-end',
        justifyContent: 'center',
        minWidth: ROW_HEIGHT,
        minHeight: ROW_HEIGHT,
        marginTop: 2,
        marginEnd: 10,
        paddingHorizontal: 2,
        borderRadius: RADIUS.control,
    },
});

/** The avatars of the people whose newest read message is `eventId`. */
export default function ReadReceipts({roomId, eventId}: Props) {
    const intl = useIntl();
    const readers = useMessageReaders(roomId, eventId);

    // The dialog keeps its own list, because receipts move on, and this component is recycled for other messages.
    const [listedReaders, setListedReaders] = useState<typeof readers>();
    const shownReaders = readers?.slice(0, MAX_AVATARS) ?? [];
    const otherCount = (readers?.length ?? 0) - shownReaders.length;

    return (
        <>
            {readers && (
                <Touchable
                    role='button'
                    hitSlop={(MIN_TARGET_SIZE - ROW_HEIGHT) / 2}
                    onPress={() => setListedReaders(readers)}
                    style={styles.row}
                >
                    <View
                        role='img'
                        aria-label={intl.formatMessage(
                            {id: 'receipts.label', defaultMessage: 'Read by {names}{otherCount, plural, =0 {} one { and # other} other { and # others}}'},
                            {names: shownReaders.map((reader) => reader.displayName).join(', '), otherCount},
                        )}
                        style={styles.avatars}
                    >
                        {shownReaders.map(({userId, displayName, avatarUrl}) => (
                            <Avatar
                                key={userId}
                                name={displayName}
                                avatarUrl={avatarUrl}
                                size={20}
                            />
                        ))}
                        {otherCount > 0 && (
                            <Text
                                variant='caption'
                                color='secondaryText'
                            >
                                {`+${intl.formatNumber(otherCount)}`}
                            </Text>
                        )}
                    </View>
                </Touchable>
            )}
            {listedReaders && (
                <ReadersDialog
                    readers={listedReaders}
                    onClose={() => setListedReaders(undefined)}
                />
            )}
        </>
    );
}
