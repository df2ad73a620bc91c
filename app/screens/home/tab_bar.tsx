import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import BottomBar from '@components/bottom_bar';
import Icon from '@components/icon';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';

import {HOME_TABS} from './tabs';

import type {HomeTabParams} from '@typings/navigation';

type Props = {
    activeName: string | undefined;
    onSelect: (name: keyof HomeTabParams) => void;
};

const styles = StyleSheet.create({
    tabs: {flexDirection: 'row'},
    tab: {flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2},
});

export default function TabBar({activeName, onSelect}: Props) {
    const intl = useIntl();
    return (
        <BottomBar>
            <View
                role='tablist'
                style={styles.tabs}
            >
                {HOME_TABS.map(({name, label, icon, activeIcon}) => {
                    const isActive = name === activeName;
                    const color = isActive ? 'link' : 'secondaryText';
                    return (
                        <Touchable
                            key={name}
                            role='tab'
                            aria-label={intl.formatMessage(label)}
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
                        </Touchable>
                    );
                })}
            </View>
        </BottomBar>
    );
}
