import {useRef} from 'react';
import {View, type ViewInstance, type ViewProps} from 'react-native';

import OptionRow, {type OptionContent} from '@components/option_row';

export type MenuItem = OptionContent & {
    isDestructive?: boolean;
    onPress: () => void;
};

type Props = {
    label: string;
    items: MenuItem[];
    onSelect: (item: MenuItem) => void;
};

const FOCUS_OFFSETS = new Map([['ArrowDown', 1], ['ArrowUp', -1]]);

export default function MenuItems({label, items, onSelect}: Props) {
    const itemViews = useRef<Array<ViewInstance | null>>([]);
    const focusedIndex = useRef(0);

    const moveFocus: ViewProps['onKeyDown'] = (event) => {
        const offset = FOCUS_OFFSETS.get(event.nativeEvent.key);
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
        >
            {items.map((item, index) => (
                <OptionRow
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
