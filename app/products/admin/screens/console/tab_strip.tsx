import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {ADMIN_MESSAGES} from '@admin/messages';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {FORM_MAX_WIDTH} from '@constants/layout';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {createStylesHook} from '@context/theme';

import type {AdminTab} from '@typings/navigation';

type Props = {
    tabs: AdminTab[];
    activeTab: AdminTab;
    onSelect: (tab: AdminTab) => void;
};

const useStyles = createStylesHook((theme) => ({
    strip: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: theme.divider},
    tabs: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: 8,
        alignSelf: 'center',
        width: '100%',
        maxWidth: FORM_MAX_WIDTH,
        paddingHorizontal: 16,
    },
    tab: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: 48, borderBottomWidth: 2, borderColor: 'transparent'},
    activeTab: {borderColor: theme.link},
}));

export default function TabStrip({tabs, activeTab, onSelect}: Props) {
    const intl = useIntl();
    const styles = useStyles();

    return (
        <View style={styles.strip}>
            <View
                role='tablist'
                style={styles.tabs}
            >
                {tabs.map((tab) => (
                    <Touchable
                        key={tab}
                        role='tab'
                        aria-selected={tab === activeTab}
                        onPress={() => onSelect(tab)}
                        style={[styles.tab, tab === activeTab && styles.activeTab]}
                    >
                        <Text
                            variant='secondaryStrong'
                            color={tab === activeTab ? 'link' : 'secondaryText'}
                            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                            selectable={false}
                        >
                            {intl.formatMessage(ADMIN_MESSAGES[tab])}
                        </Text>
                    </Touchable>
                ))}
            </View>
        </View>
    );
}
