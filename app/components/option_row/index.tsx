import {StyleSheet, View} from 'react-native';

import Icon, {type IconName} from '@components/icon';
import Text from '@components/text';
import Touchable, {type TouchableProps} from '@components/touchable';
import {useHasLargeText} from '@context/font_scale';

import type {ReactNode} from 'react';

export type OptionContent = {
    label: string;
    description?: string;
    icon?: IconName;
};

type Props = OptionContent & Partial<Omit<TouchableProps, 'children' | 'style'>> & {
    isDestructive?: boolean;
    trailing?: ReactNode;
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 16, paddingHorizontal: 16, paddingVertical: 12},
    texts: {flex: 1},
});

/** A row of a `Card` or `Menu`. Without `onPress` it only displays information. */
export default function OptionRow({label, description, icon, isDestructive = false, trailing, role = 'button', onPress, ...props}: Props) {
    // Large text needs the width of the icon. A menu keeps its icons, which can mark the selected item.
    const showsIcon = !useHasLargeText() || role === 'menuitem';
    const content = (
        <>
            {icon && showsIcon && (
                <Icon
                    name={icon}
                    color={isDestructive ? 'errorText' : 'secondaryText'}
                />
            )}
            <View style={styles.texts}>
                <Text color={isDestructive ? 'errorText' : 'text'}>{label}</Text>
                {Boolean(description) && (
                    <Text
                        variant='secondary'
                        color='secondaryText'
                    >
                        {description}
                    </Text>
                )}
            </View>
            {trailing}
        </>
    );

    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable
            {...props}
            role={role}
            aria-label={description ? `${label}, ${description}` : label}
            onPress={onPress}
            style={styles.row}
        >
            {content}
        </Touchable>
    );
}
