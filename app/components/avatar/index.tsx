import {StyleSheet, View} from 'react-native';

import Text from '@components/text';
import {getAvatarColor, getInitials} from '@utils/avatar';

type Props = {

    /** Selects the colour too, so that a person and the direct chat with them look the same. */
    name: string;
    size: number;
};

const styles = StyleSheet.create({
    square: {alignItems: 'center', justifyContent: 'center'},
});

export default function Avatar({name, size}: Props) {
    const backgroundColor = getAvatarColor(name);
    const fontSize = Math.round(size * 0.38);

    return (
        <View
            aria-hidden={true}
            style={[styles.square, {width: size, height: size, borderRadius: Math.max(5, size / 8), backgroundColor}]}
        >
            <Text
                variant='bodyStrong'
                color='onAccent'
                allowFontScaling={false}
                selectable={false}
                style={{fontSize, lineHeight: size}}
            >
                {getInitials(name)}
            </Text>
        </View>
    );
}
