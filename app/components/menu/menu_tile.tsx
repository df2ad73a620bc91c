import {View} from 'react-native';

import Icon from '@components/icon';
import Text from '@components/text';
import Touchable, {type TouchableProps} from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';

import type {OptionContent} from '@components/option_row';

type Props = Pick<OptionContent, 'icon' | 'label'> & Pick<TouchableProps, 'onFocus' | 'onPress' | 'ref' | 'role'>;

const useStyles = createStylesHook((theme) => ({
    tile: {alignItems: 'center', gap: 8, width: '33.3%', paddingHorizontal: 4, paddingVertical: 12, borderRadius: RADIUS.card},
    iconFrame: {padding: 14, borderRadius: RADIUS.card, backgroundColor: theme.fill},
    label: {textAlign: 'center'},
}));

/** A cell of a three-column menu. */
export default function MenuTile({icon, label, ...props}: Props) {
    const styles = useStyles();
    return (
        <Touchable
            {...props}
            aria-label={label}
            style={styles.tile}
        >
            {icon && (
                <View style={styles.iconFrame}>
                    <Icon
                        name={icon}
                        size={28}
                        color='text'
                    />
                </View>
            )}
            <Text
                variant='caption'
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}
