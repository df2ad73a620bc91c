import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import FloatingPanel from '@components/overlay/floating_panel';
import {RADIUS} from '@constants/layout';
import {useContainerScale} from '@context/font_scale';

import type {OverlayProps} from '@components/overlay/types';
import type {MenuPosition} from '@hooks/menu_anchor';

type Props = OverlayProps & {
    position: MenuPosition;
};

const DROPDOWN_WIDTH = 280;
const WINDOW_MARGIN = 8;

const styles = StyleSheet.create({
    dropdown: {position: 'absolute', paddingVertical: 4, borderRadius: RADIUS.menu},
});

export default function Dropdown({position, ...props}: Props) {
    const windowSize = useWindowDimensions();
    const [height, setHeight] = useState(0);
    const width = DROPDOWN_WIDTH * useContainerScale();
    const left = Math.min(position.x, windowSize.width - width - WINDOW_MARGIN);
    const fitsBelow = position.y + height + WINDOW_MARGIN <= windowSize.height;
    const top = fitsBelow ? position.y : Math.max(position.y - (position.anchorHeight ?? 0) - height, WINDOW_MARGIN);

    return (
        <FloatingPanel
            {...props}
            hasScrim={false}
            onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
            style={[styles.dropdown, {left, top, width}]}
        />
    );
}
