import {StyleSheet, View} from 'react-native';

import OptionRow, {type OptionContent} from '@components/option_row';

import SwitchIndicator from './switch_indicator';

type Props = OptionContent & {
    value: boolean;
    onValueChange: (value: boolean) => void;
    disabled?: boolean;
};

const styles = StyleSheet.create({
    indicator: {pointerEvents: 'none'},
    disabled: {opacity: 0.5},
});

/** The whole row is the switch, for touch, keyboard and screen readers. */
export default function SwitchRow({value, onValueChange, ...props}: Props) {
    return (
        <OptionRow
            {...props}
            role='switch'
            aria-checked={value}
            onPress={() => onValueChange(!value)}
            trailing={(
                <View
                    aria-hidden={true}
                    style={[styles.indicator, props.disabled && styles.disabled]}
                >
                    <SwitchIndicator value={value} />
                </View>
            )}
        />
    );
}
