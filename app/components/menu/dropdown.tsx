import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import FloatingPanel from '@components/overlay/floating_panel';
import {RADIUS} from '@constants/layout';

import type {OverlayProps} from '@components/overlay/types';
import type {MenuPosition} from '@hooks/menu_anchor';

type Props = OverlayProps & {
    position: MenuPosition;
};

const DROPDOWN_WIDTH = 280;
const WINDOW_MARGIN = 8;

const styles = StyleSheet.create({
    dropdown: {position: 'absolute', width: DROPDOWN_WIDTH, paddingVertical: 4, borderRadius: RADIUS.menu},
});

export default function Dropdown({position, ...props}: Props) {
    const windowSize = useWindowDimensions();
    const [height, setHeight] = useState(0);
    const left = Math.min(position.x, windowSize.width - DROPDOWN_WIDTH - WINDOW_MARGIN);
    const top = Math.min(position.y, windowSize.height - height - WINDOW_MARGIN);

    return (
        <FloatingPanel
            {...props}
            hasScrim={false}
            onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
            style={[styles.dropdown, {left, top}]}
        />
    );
}
