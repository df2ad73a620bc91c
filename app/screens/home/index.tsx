import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useIntl} from 'react-intl';

import {useIsWideLayout} from '@hooks/wide_layout';
import {renderScreenLayout} from '@screens/navigation/screen_defaults';

import TabBar from './tab_bar';
import {HOME_TABS} from './tabs';

import type {HomeTabParams} from '@typings/navigation';

const Tabs = createBottomTabNavigator<HomeTabParams>();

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
                    {() => (isWide ? <tab.DefaultPane /> : <tab.Content />)}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
    );
}
