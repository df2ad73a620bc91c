import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import EmptyState from '@components/empty_state';
import {createStylesHook} from '@context/theme';
import {useIsWideLayout} from '@hooks/wide_layout';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {renderScreenLayout} from '@screens/navigation/screen_defaults';

import TabBar from './tab_bar';
import {HOME_TABS, type HomeTab} from './tabs';

import type {HomeTabParams} from '@typings/navigation';

const Tabs = createBottomTabNavigator<HomeTabParams>();

const useStyles = createStylesHook((theme) => ({
    emptyPane: {flex: 1, backgroundColor: theme.timeline},
}));

function EmptyPane({tab}: {tab: HomeTab}) {
    const intl = useIntl();
    return (
        <View style={useStyles().emptyPane}>
            <EmptyState
                title={intl.formatMessage(COMMON_MESSAGES.appName)}
                description={intl.formatMessage(tab.hint)}
            />
        </View>
    );
}

export default function Home() {
    const intl = useIntl();
    const isWide = useIsWideLayout();

    const renderTabBar = ({state, navigation}: BottomTabBarProps) => !isWide && (
        <TabBar
            activeName={state.routeNames[state.index]}
            onSelect={(name) => navigation.navigate(name)}
        />
    );

    return (
        <Tabs.Navigator
            screenOptions={{headerShown: false}}
            screenLayout={renderScreenLayout}
            tabBar={renderTabBar}
        >
            {HOME_TABS.map((tab) => (
                <Tabs.Screen
                    key={tab.name}
                    name={tab.name}
                    options={{title: intl.formatMessage(tab.label)}}
                >
                    {() => (isWide ? <EmptyPane tab={tab} /> : <tab.Content />)}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
    );
}
