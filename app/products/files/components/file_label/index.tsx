import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Text from '@components/text';
import {formatFileDetails} from '@files/messages';

import type {ThemeColor} from '@constants/theme';
import type {Attachment} from '@files/types';

type Props = {
    file: Pick<Attachment, 'name' | 'size'>;
    textColor: ThemeColor;
    mutedColor: ThemeColor;
};

const styles = StyleSheet.create({
    label: {flex: 1, alignItems: 'flex-start'},
    name: {maxWidth: '100%'},
});

export default function FileLabel({file, textColor, mutedColor}: Props) {
    const intl = useIntl();
    return (
        <View style={styles.label}>
            <Text
                variant='secondaryStrong'
                color={textColor}
                numberOfLines={2}
                style={styles.name}
            >
                {file.name}
            </Text>
            <Text
                variant='caption'
                color={mutedColor}
            >
                {formatFileDetails(intl, file)}
            </Text>
        </View>
    );
}
