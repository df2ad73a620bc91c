import {useRef} from 'react';
import {useIntl} from 'react-intl';
import {View, type ViewInstance} from 'react-native';

import IconButton from '@components/icon_button';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';
import {getPositionBelow, type MenuPosition} from '@hooks/menu_anchor';

type Props = {
    roomName: string;
    isVisible: boolean;
    onFocusChange: (isFocused: boolean) => void;
    onOpenMenu: (position: MenuPosition) => void;
};

const useStyles = createStylesHook((theme) => ({
    frame: {
        position: 'absolute',
        top: '50%',
        marginTop: -23,
        end: 12,
        borderWidth: 1,
        borderColor: theme.border,
        borderRadius: RADIUS.control,
        backgroundColor: theme.raisedSurface,
    },
    hidden: {opacity: 0, pointerEvents: 'none'},
}));

/** Stays in the tab order while it is not visible. */
export default function RowMenuButton({roomName, isVisible, onFocusChange, onOpenMenu}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const buttonRef = useRef<ViewInstance>(null);

    return (
        <View
            onFocus={() => onFocusChange(true)}
            onBlur={() => onFocusChange(false)}
            style={[styles.frame, !isVisible && styles.hidden]}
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
