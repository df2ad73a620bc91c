import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Text from '@components/text';

import {EMOJI_MESSAGES} from './emoji_messages';

import type {ComparisonSymbol} from '@chancery/crypto-engine/verification_messages';

type Props = {
    symbols: ComparisonSymbol[];
};

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: 16, paddingVertical: 8},
    cell: {alignItems: 'center', minWidth: '25%', paddingHorizontal: 6},
});

export default function SymbolGrid({symbols}: Props) {
    const intl = useIntl();
    const cells = symbols.map(({symbol, description}) => {
        const message = description === undefined ? undefined : EMOJI_MESSAGES[description];
        return {symbol, description: message ? intl.formatMessage(message) : description};
    });

    return (
        <View
            role='list'
            style={styles.grid}
        >
            {cells.map(({symbol, description}, index) => (
                <View
                    key={index}
                    role='listitem'
                    accessible={true}
                    aria-label={description ?? symbol}
                    style={styles.cell}
                >
                    <Text variant='display'>{symbol}</Text>
                    <Text variant='caption'>{description}</Text>
                </View>
            ))}
        </View>
    );
}
