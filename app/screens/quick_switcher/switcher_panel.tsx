import {useId, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {View, type TextInputProps} from 'react-native';

import BareInput from '@components/bare_input';
import FloatingPanel from '@components/overlay/floating_panel';
import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {ARROW_KEY_OFFSETS, LISTBOX_ROLE} from '@constants/listbox';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import {useLiveQuery} from '@hooks/live_query';
import {useOpenScreen} from '@hooks/open_screen';
import {observeRoomList} from '@queries/rooms';
import {searchItems} from '@utils/fuzzy_search';

import SwitcherOption from './switcher_option';

import type {RoomListRow} from '@typings/rooms';

type Props = {
    onClose: () => void;
};

const MAX_OPTIONS = 8;

const useStyles = createStylesHook((theme) => ({
    panel: {position: 'absolute', top: '10%', width: 520, maxWidth: '90%', borderRadius: RADIUS.card},
    input: {minHeight: 56, paddingHorizontal: 16, borderBottomWidth: 1, borderColor: theme.fieldBorder},
    options: {padding: 8},
    footer: {paddingHorizontal: 16, paddingBottom: 12},
}));

export default function SwitcherPanel({onClose}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const session = useSession();
    const openScreen = useOpenScreen();
    const listId = useId();
    const {data: rooms} = useLiveQuery(useMemo(() => observeRoomList(session), [session]));
    const [{query, selectedRoomId}, setSelection] = useState<{query: string; selectedRoomId?: string}>({query: ''});
    const options = useMemo(() => searchItems(rooms ?? [], query, (room) => room.name).slice(0, MAX_OPTIONS), [rooms, query]);
    const selectedIndex = Math.max(options.findIndex((room) => room.roomId === selectedRoomId), 0);
    const label = intl.formatMessage({id: 'quick_switcher.label', defaultMessage: 'Go to conversation'});

    const openRoom = (room: RoomListRow | undefined) => {
        if (room) {
            onClose();
            openScreen('Room', {roomId: room.roomId});
        }
    };

    const moveSelection: TextInputProps['onKeyPress'] = (event) => {
        const offset = ARROW_KEY_OFFSETS.get(event.nativeEvent.key);
        if (offset) {
            event.preventDefault();
            setSelection({query, selectedRoomId: options.at((selectedIndex + offset) % options.length)?.roomId});
        }
    };

    return (
        <FloatingPanel
            label={label}
            hasScrim={true}
            onClose={onClose}
            style={styles.panel}
        >
            <BareInput
                role='combobox'
                aria-label={label}
                aria-controls={listId}
                aria-expanded={options.length > 0}
                aria-activedescendant={options.length > 0 ? `${listId}${selectedIndex}` : undefined}
                placeholder={label}
                value={query}
                onChangeText={(text) => setSelection({query: text})}
                onKeyPress={moveSelection}
                onSubmitEditing={() => openRoom(options[selectedIndex])}
                autoFocus={true}
                autoComplete='off'
                blurOnSubmit={false}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.input}
            />
            <View
                id={listId}
                role={LISTBOX_ROLE}
                aria-label={label}
                style={styles.options}
            >
                {options.map((room, index) => (
                    <SwitcherOption
                        key={room.key}
                        id={`${listId}${index}`}
                        room={room}
                        isSelected={index === selectedIndex}
                        onPress={() => openRoom(room)}
                    />
                ))}
            </View>
            <Text
                role='status'
                variant='caption'
                color='secondaryText'
                style={styles.footer}
            >
                {rooms && options.length === 0 ?
                        intl.formatMessage({id: 'quick_switcher.empty', defaultMessage: 'No conversations found'}) :
                        intl.formatMessage({id: 'quick_switcher.hint', defaultMessage: '↑ ↓ to choose, Enter to open, Esc to close'})}
            </Text>
        </FloatingPanel>
    );
}
