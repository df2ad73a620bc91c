import {StyleSheet, View} from 'react-native';

import Icon from '@components/icon';
import Text from '@components/text';

import PlainBody from './plain_body';

import type {BodyProps} from './types';
import type {LocationContent} from '@typings/timeline';

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 8},
    texts: {flexShrink: 1},
});

export default function LocationBody(props: BodyProps<LocationContent>) {
    const {content, textColor, mutedColor} = props;
    return (
        <View style={styles.row}>
            <Icon
                name='map-marker-outline'
                color={textColor}
            />
            <View style={styles.texts}>
                <PlainBody {...props} />
                {content.description !== undefined && (
                    <Text
                        variant='secondary'
                        color={mutedColor}
                    >
                        {content.description}
                    </Text>
                )}
            </View>
        </View>
    );
}
