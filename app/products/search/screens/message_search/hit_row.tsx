import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Avatar from '@components/avatar';
import PersonName from '@components/person_name';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {createStylesHook} from '@context/theme';
import {formatActivityTime} from '@utils/dates';

import type {SearchHit} from '@search/types';

type Props = {
    hit: SearchHit;
    showsRoomName: boolean;
    currentDayTs: number;
    onPress: () => void;
};

const useStyles = createStylesHook((theme) => ({
    row: {flexDirection: 'row', gap: 12, paddingStart: 16, paddingTop: 12},
    texts: {flex: 1, gap: 2, paddingEnd: 16, paddingBottom: 12, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: theme.divider},
    heading: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8},
    match: {backgroundColor: theme.highlight},
}));

export default function HitRow({hit, showsRoomName, currentDayTs, onPress}: Props) {
    const intl = useIntl();
    const styles = useStyles();

    return (
        <Touchable
            role='button'
            onPress={onPress}
            style={styles.row}
            testID='search.hit'
        >
            <Avatar
                name={hit.sender.displayName}
                avatarUrl={hit.sender.avatarUrl}
                size={40}
            />
            <View style={styles.texts}>
                <View style={styles.heading}>
                    <PersonName
                        person={hit.sender}
                        variant='secondaryStrong'
                        color='headerText'
                        numberOfLines={1}
                    />
                    <Text
                        variant='caption'
                        color='secondaryText'
                    >
                        {formatActivityTime(intl, hit.timestamp, currentDayTs)}
                    </Text>
                </View>
                <Text
                    variant='secondary'
                    numberOfLines={3}
                    testID='search.hit.excerpt'
                >
                    {hit.excerpt.map(({text, isMatch}, index) => (isMatch ? (
                        <Text
                            key={index}
                            variant='secondaryStrong'
                            color='headerText'
                            style={styles.match}
                        >
                            {text}
                        </Text>
                    ) : text))}
                </Text>
                {showsRoomName && (
                    <Text
                        variant='caption'
                        color='secondaryText'
                        numberOfLines={1}
                    >
                        {hit.roomName}
                    </Text>
                )}
            </View>
        </Touchable>
    );
}
