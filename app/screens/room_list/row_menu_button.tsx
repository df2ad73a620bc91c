import {useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {View, type ViewInstance} from 'react-native';

import IconButton from '@components/icon_button';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';
import {getPositionBelow, type MenuPosition} from '@hooks/menu_anchor';

type Props = {
    roomName: string;
    isRowHovered: boolean;
    onOpenMenu: (position: MenuPosition) => void;
};

const useStyles = createStylesHook((theme) => ({
    frame: {
        position: 'absolute',
        top: 13,
        end: 12,
        borderWidth: 1,
        borderColor: theme.border,
        borderRadius: RADIUS.control,
        backgroundColor: theme.raisedSurface,
    },
    hidden: {opacity: 0, pointerEvents: 'none'},
}));

/** Appears under the pointer and on keyboard focus. */
export default function RowMenuButton({roomName, isRowHovered, onOpenMenu}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const buttonRef = useRef<ViewInstance>(null);
    const [isFocused, setIsFocused] = useState(false);

    return (
        <View
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.frame, !isRowHovered && !isFocused && styles.hidden]}
        >
            <IconButton
                ref={buttonRef}
                icon='dots-horizontal'
                variant='muted'
                label={intl.formatMessage({id: 'room_list.row_options', defaultMessage: 'Options for {roomName}'}, {roomName})}
                onPress={() => onOpenMenu(getPositionBelow(buttonRef.current))}
            />
        </View>
    );
}
