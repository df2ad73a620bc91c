import {defineMessage, useIntl} from 'react-intl';
import {ScrollView} from 'react-native-gesture-handler';

import Icon from '@components/icon';
import Touchable from '@components/touchable';
import {createStylesHook} from '@context/theme';

type Props = {
    selectedGroup?: number;
    onSelect: (group: number) => void;
};

const CATEGORIES = [
    {group: 0, icon: 'emoticon-outline', label: defineMessage({id: 'emoji_picker.smileys', defaultMessage: 'Smileys'})},
    {group: 1, icon: 'hand-wave-outline', label: defineMessage({id: 'emoji_picker.people', defaultMessage: 'People'})},
    {group: 3, icon: 'leaf', label: defineMessage({id: 'emoji_picker.nature', defaultMessage: 'Animals and nature'})},
    {group: 4, icon: 'food-apple-outline', label: defineMessage({id: 'emoji_picker.food', defaultMessage: 'Food and drink'})},
    {group: 5, icon: 'airplane', label: defineMessage({id: 'emoji_picker.travel', defaultMessage: 'Travel and places'})},
    {group: 6, icon: 'basketball', label: defineMessage({id: 'emoji_picker.activities', defaultMessage: 'Activities'})},
    {group: 7, icon: 'lightbulb-outline', label: defineMessage({id: 'emoji_picker.objects', defaultMessage: 'Objects'})},
    {group: 8, icon: 'shape-outline', label: defineMessage({id: 'emoji_picker.symbols', defaultMessage: 'Symbols'})},
    {group: 9, icon: 'flag-outline', label: defineMessage({id: 'emoji_picker.flags', defaultMessage: 'Flags'})},
] as const;

export const FIRST_GROUP: number = CATEGORIES[0].group;

const useStyles = createStylesHook((theme) => ({
    tabs: {flexGrow: 1},
    tab: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderBottomWidth: 2, borderBottomColor: theme.fill},
    selectedTab: {borderBottomColor: theme.link},
}));

export default function CategoryTabs({selectedGroup, onSelect}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    return (
        <ScrollView
            role='tablist'
            horizontal={true}
            keyboardShouldPersistTaps='handled'
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.tabs}
        >
            {CATEGORIES.map(({group, icon, label}) => (
                <Touchable
                    key={group}
                    role='tab'
                    aria-label={intl.formatMessage(label)}
                    aria-selected={group === selectedGroup}
                    onPress={() => onSelect(group)}
                    style={[styles.tab, group === selectedGroup && styles.selectedTab]}
                >
                    <Icon
                        name={icon}
                        size={20}
                        color={group === selectedGroup ? 'link' : 'secondaryText'}
                    />
                </Touchable>
            ))}
        </ScrollView>
    );
}
