import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Avatar from '@components/avatar';
import EncryptionMark from '@components/encryption_mark';
import ExternalTag from '@components/external_tag';
import InviteActions from '@components/invite_actions';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {createStylesHook} from '@context/theme';
import {formatRoomName} from '@i18n/room_text';
import {formatActivityTime} from '@utils/dates';

import PreviewLine from './preview_line';

import type {RoomListRow} from '@typings/rooms';

type Props = {
    room: RoomListRow;
    isOpen: boolean;
    currentDayTs: number;
    onOpen: (roomId: string) => void;
};

const TEXT_INSET = 76;

const useStyles = createStylesHook((theme) => ({
    openRow: {backgroundColor: theme.selectedRow},
    summary: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 72, paddingHorizontal: 16, paddingVertical: 12},
    texts: {flex: 1, gap: 2},
    titleLine: {flexDirection: 'row', alignItems: 'center', gap: 4},
    name: {flexShrink: 1},
    time: {flexShrink: 0, marginStart: 'auto', paddingStart: 4},
    inviteActions: {paddingStart: TEXT_INSET, paddingEnd: 16, paddingBottom: 12},
    divider: {position: 'absolute', start: TEXT_INSET, end: 0, bottom: 0, height: StyleSheet.hairlineWidth, backgroundColor: theme.divider},
}));

function RoomRow({room, isOpen, currentDayTs, onOpen}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const openRoom = () => onOpen(room.roomId);

    return (
        <View
            style={isOpen && styles.openRow}
            testID='room_list.row'
        >
            <Touchable
                role='button'
                aria-current={isOpen}
                onPress={openRoom}
                style={styles.summary}
            >
                <Avatar
                    name={room.name}
                    size={48}
                />
                <View style={styles.texts}>
                    <View style={styles.titleLine}>
                        <Text
                            variant='bodyStrong'
                            color='headerText'
                            numberOfLines={1}
                            style={styles.name}
                        >
                            {formatRoomName(intl, room)}
                        </Text>
                        {room.isEncrypted && <EncryptionMark />}
                        {room.hasExternalMembers && <ExternalTag />}
                        <Text
                            variant='caption'
                            color='secondaryText'
                            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                            style={styles.time}
                        >
                            {formatActivityTime(intl, room.lastEventTs, currentDayTs)}
                        </Text>
                    </View>
                    <PreviewLine room={room} />
                </View>
            </Touchable>
            {room.membership === 'invite' && (
                <InviteActions
                    key={room.roomId}
                    roomId={room.roomId}
                    onAccepted={openRoom}
                    style={styles.inviteActions}
                />
            )}
            <View style={styles.divider} />
        </View>
    );
}

export default memo(RoomRow);
