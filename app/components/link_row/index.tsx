import {StyleSheet, View} from 'react-native';

import Icon from '@components/icon';
import OptionRow, {type OptionContent} from '@components/option_row';
import Spinner from '@components/spinner';

type Props = OptionContent & {
    isLoading?: boolean;
    onPress: () => void;
};

const styles = StyleSheet.create({
    trailing: {alignItems: 'center', minWidth: 24},
});

/** A `Card` row that opens another screen. */
export default function LinkRow({isLoading = false, ...props}: Props) {
    return (
        <OptionRow
            {...props}
            disabled={isLoading}
            trailing={<View style={styles.trailing}>{isLoading ? <Spinner /> : <Icon name='chevron-right' />}</View>}
        />
    );
}
