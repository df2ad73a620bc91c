import {useRef} from 'react';
import {StyleSheet, View, type ViewInstance, type ViewProps} from 'react-native';

import OptionRow, {type OptionContent} from '@components/option_row';

import MenuTile from './menu_tile';

export type MenuItem = OptionContent & {
    isDestructive?: boolean;
    onPress: () => void;
};

type Props = {
    label: string;
    items: MenuItem[];
    isGrid: boolean;
    onSelect: (item: MenuItem) => void;
};

const FOCUS_OFFSETS = new Map([['ArrowDown', 1], ['ArrowUp', -1]]);
const GRID_FOCUS_OFFSETS = new Map([...FOCUS_OFFSETS, ['ArrowRight', 1], ['ArrowLeft', -1]]);

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 12},
});

export default function MenuItems({label, items, isGrid, onSelect}: Props) {
    const Item = isGrid ? MenuTile : OptionRow;
    const itemViews = useRef<Array<ViewInstance | null>>([]);
    const focusedIndex = useRef(0);

    const moveFocus: ViewProps['onKeyDown'] = (event) => {
        const offset = (isGrid ? GRID_FOCUS_OFFSETS : FOCUS_OFFSETS).get(event.nativeEvent.key);
        if (offset) {
            event.preventDefault();
            itemViews.current[(focusedIndex.current + offset + items.length) % items.length]?.focus();
        }
    };

    return (
        <View
            role='menu'
            aria-label={label}
            onKeyDown={moveFocus}
            style={isGrid && styles.grid}
        >
            {items.map((item, index) => (
                <Item
                    key={item.label}
                    {...item}
                    ref={(view) => {
                        itemViews.current[index] = view;
                    }}
                    role='menuitem'
                    onFocus={() => {
                        focusedIndex.current = index;
                    }}
                    onPress={() => onSelect(item)}
                />
            ))}
        </View>
    );
}
