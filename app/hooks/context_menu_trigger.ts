import {useIntl} from 'react-intl';
import {trigger} from 'react-native-haptic-feedback';

import type {MenuPosition} from './menu_anchor';

/** An event that the keyboard causes may have no coordinates. */
type PointEvent = {nativeEvent: {pageX?: number; pageY?: number}; preventDefault: () => void};

/** Returns the props with which a `Pressable` opens its menu on a long press, a right click or a screen reader's action. */
export function useContextMenuTrigger(onOpen: (position: MenuPosition) => void) {
    const intl = useIntl();
    const openAtPoint = ({nativeEvent: {pageX = 0, pageY = 0}}: PointEvent) => onOpen({x: pageX, y: pageY});

    return {
        accessibilityActions: [{name: 'longpress', label: intl.formatMessage({id: 'context_menu.open', defaultMessage: 'Show options'})}],
        onAccessibilityAction: () => onOpen({x: 0, y: 0}),
        onLongPress: (event: PointEvent) => {
            trigger('impactLight');
            openAtPoint(event);
        },
        onContextMenu: (event: PointEvent) => {
            event.preventDefault();
            openAtPoint(event);
        },
    };
}
