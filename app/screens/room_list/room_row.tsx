import {memo, useState} from 'react';
import {useIntl} from 'react-intl';
import {Platform, StyleSheet, View} from 'react-native';

import Avatar from '@components/avatar';
import EncryptionMark from '@components/encryption_mark';
import InviteActions from '@components/invite_actions';
import RoomTags from '@components/room_tags';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {BADGE_DELAY_MS} from '@constants/read_state';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useHasLargeText} from '@context/font_scale';
import {createStylesHook} from '@context/theme';
import {useContextMenuTrigger} from '@hooks/context_menu_trigger';
import {useDebouncedValue} from '@hooks/debounced_value';
import {formatRoomName} from '@i18n/room_text';
import {formatActivityTime} from '@utils/dates';

import PreviewLine from './preview_line';
import RoomMarks from './room_marks';
import {isRoomUnread} from './room_order';
import RowMenuButton from './row_menu_button';
import UnreadBadge from './unread_badge';

import type {MenuPosition} from '@hooks/menu_anchor';
import type {RoomListRow} from '@typings/rooms';

type Props = {
    room: RoomListRow;
    isOpen: boolean;
    hasOpenMenu: boolean;
    currentDayTs: number;
    onOpen: (roomId: string) => void;
    onOpenMenu: (roomId: string, position: MenuPosition) => void;
};

const TEXT_INSET = 76;

const useStyles = createStylesHook((theme) => ({
    selectedRow: {backgroundColor: theme.selectedRow},
    summary: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 72, paddingHorizontal: 16, paddingVertical: 12},
    texts: {flex: 1, gap: 2},
    textsBesideButton: {marginEnd: 48},
    line: {flexDirection: 'row', alignItems: 'center', gap: 4},
    name: {flexShrink: 1},
    time: {flexShrink: 0, marginStart: 'auto', paddingStart: 4},
    avatarCorner: {position: 'absolute', top: '50%', marginTop: -31, start: 0, width: TEXT_INSET - 5, alignItems: 'flex-end'},
    inviteActions: {paddingStart: TEXT_INSET, paddingEnd: 16, paddingBottom: 12},
    divider: {position: 'absolute', start: TEXT_INSET, end: 0, bottom: 0, height: StyleSheet.hairlineWidth, backgroundColor: theme.divider},
}));

function RoomRow({room, isOpen, hasOpenMenu, currentDayTs, onOpen, onOpenMenu}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const hasLargeText = useHasLargeText();
    const [isHovered, setIsHovered] = useState(false);
    const [isButtonFocused, setIsButtonFocused] = useState(false);
    const isUnread = isRoomUnread(room);
    const hasStayedUnread = useDebouncedValue(isOpen && isUnread, BADGE_DELAY_MS);
    const showsUnread = isUnread && (!isOpen || hasStayedUnread);
    const openRoom = () => onOpen(room.roomId);
    const openMenu = (position: MenuPosition) => onOpenMenu(room.roomId, position);
    const menuTrigger = useContextMenuTrigger(openMenu);

    // An invite records no hover, because React reports no leave once the Accept button under the pointer is removed.
    const hasMenu = room.membership === 'join';
    const showsMenuButton = hasMenu && (isHovered || isButtonFocused);

    const time = (
        <Text
            variant='caption'
            color='secondaryText'
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
            {formatActivityTime(intl, room.lastEventTs, currentDayTs)}
        </Text>
    );

    return (
        <View
            onPointerEnter={(event) => setIsHovered(hasMenu && event.nativeEvent.pointerType === 'mouse')}
            onPointerLeave={() => setIsHovered(false)}
            style={(isOpen || hasOpenMenu) && styles.selectedRow}
            testID='room_list.row'
        >
            <Touchable
                {...hasMenu && menuTrigger}
                role='button'
                aria-current={isOpen}
                onPress={openRoom}
                style={styles.summary}
            >
                <Avatar
                    name={room.name}
                    avatarUrl={room.avatarUrl}
                    size={48}
                />
                <View style={[styles.texts, showsMenuButton && styles.textsBesideButton]}>
                    <View style={styles.line}>
                        <Text
                            variant='bodyStrong'
                            color='headerText'
                            numberOfLines={hasLargeText ? 2 : 1}
                            style={styles.name}
                            testID='room_list.row.name'
                        >
                            {formatRoomName(intl, room)}
                        </Text>
                        {room.isEncrypted && <EncryptionMark />}
                        <RoomTags room={room} />
                        {!hasLargeText && !showsMenuButton && <View style={styles.time}>{time}</View>}
                    </View>
                    <View style={styles.line}>
                        <PreviewLine room={room} />
                        <RoomMarks
                            room={room}
                            showsUnread={showsUnread}
                        />
                    </View>
                    {hasLargeText && time}
                </View>
                {showsUnread && (
                    <UnreadBadge
                        room={room}
                        style={styles.avatarCorner}
                    />
                )}
            </Touchable>
            {hasMenu && Platform.OS === 'web' && (
                <RowMenuButton
                    roomName={formatRoomName(intl, room)}
                    isVisible={showsMenuButton}
                    onFocusChange={setIsButtonFocused}
                    onOpenMenu={openMenu}
                />
            )}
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
