import {useIntl} from 'react-intl';
import {ScrollView, View} from 'react-native';

import Text from '@components/text';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {createStylesHook} from '@context/theme';

import {ROOM_FILTERS, type RoomFilter} from './room_filters';

type Props = {
    selectedFilter: RoomFilter | undefined;
    onSelect: (filter: RoomFilter | undefined) => void;
};

const useStyles = createStylesHook((theme) => ({
    scroller: {flexGrow: 0, flexShrink: 0},
    chips: {flexGrow: 1, gap: 4, paddingHorizontal: 16},
    target: {flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.menu},
    activeTarget: {backgroundColor: 'transparent'},
    chip: {alignItems: 'center', padding: 5, borderWidth: 1, borderColor: theme.border, borderRadius: RADIUS.menu},
    selectedChip: {borderColor: theme.link, backgroundColor: theme.accentTint},
}));

/** At most one filter applies. Pressing the selected one clears it. */
export default function FilterChips({selectedFilter, onSelect}: Props) {
    const intl = useIntl();
    const styles = useStyles();

    return (
        <ScrollView
            horizontal={true}
            showsHorizontalScrollIndicator={false}
            alwaysBounceHorizontal={false}
            keyboardShouldPersistTaps='handled'
            style={styles.scroller}
            contentContainerStyle={styles.chips}
        >
            {ROOM_FILTERS.map((filter) => {
                const isSelected = filter === selectedFilter;
                return (
                    <Touchable
                        key={filter.label.id}
                        role='checkbox'
                        aria-checked={isSelected}
                        onPress={() => onSelect(isSelected ? undefined : filter)}
                        style={styles.target}
                        activeStyle={styles.activeTarget}
                    >
                        <View style={[styles.chip, isSelected && styles.selectedChip]}>
                            <Text
                                variant='secondary'
                                color={isSelected ? 'link' : 'text'}
                                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                                selectable={false}
                            >
                                {intl.formatMessage(filter.label)}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </ScrollView>
    );
}
