import {useIntl} from 'react-intl';
import {View} from 'react-native';

import Badge from '@components/badge';
import BottomBar from '@components/bottom_bar';
import Icon from '@components/icon';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {createStylesHook} from '@context/theme';
import {useBadgeCount} from '@notifications/hooks';

import {HOME_TABS} from './tabs';

import type {HomeTabParams} from '@typings/navigation';

type Props = {
    activeName: string | undefined;
    onSelect: (name: keyof HomeTabParams) => void;
};

const useStyles = createStylesHook((theme) => ({
    tabs: {flexDirection: 'row'},
    tab: {flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2},
    badge: {position: 'absolute', top: 2, start: '50%', marginStart: 4, borderColor: theme.tabBar},
}));

export default function TabBar({activeName, onSelect}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const unreadRoomCount = useBadgeCount();

    return (
        <BottomBar>
            <View
                role='tablist'
                style={styles.tabs}
            >
                {HOME_TABS.map(({name, label, icon, activeIcon}) => {
                    const isActive = name === activeName;
                    const color = isActive ? 'link' : 'secondaryText';
                    const badgeCount = name === 'Chats' ? unreadRoomCount : 0;
                    return (
                        <Touchable
                            key={name}
                            role='tab'
                            aria-label={intl.formatMessage(
                                {id: 'home.tab_label', defaultMessage: '{label}{badgeCount, plural, =0 {} other {, # unread}}'},
                                {label: intl.formatMessage(label), badgeCount},
                            )}
                            aria-selected={isActive}
                            onPress={() => onSelect(name)}
                            style={styles.tab}
                        >
                            <Icon
                                name={isActive ? activeIcon : icon}
                                color={color}
                            />
                            <Text
                                variant={isActive ? 'captionStrong' : 'caption'}
                                color={color}
                                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                            >
                                {intl.formatMessage(label)}
                            </Text>
                            {badgeCount > 0 && (
                                <Badge
                                    count={badgeCount}
                                    style={styles.badge}
                                />
                            )}
                        </Touchable>
                    );
                })}
            </View>
        </BottomBar>
    );
}
