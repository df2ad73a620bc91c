import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import EmptyState from '@components/empty_state';
import {createStylesHook} from '@context/theme';
import {useIsWideLayout} from '@hooks/wide_layout';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import TabBar from './tab_bar';
import {HOME_TABS, type HomeTab} from './tabs';

import type {HomeTabParams} from '@typings/navigation';

const Tabs = createBottomTabNavigator<HomeTabParams>();

const useStyles = createStylesHook((theme) => ({
    tabPane: {flex: 1},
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

function TabPane({tab}: {tab: HomeTab}) {
    // On the web an inactive tab stays in the document, where its controls would still take keyboard focus.
    const webProps = {inert: !useIsFocused()};
    return (
        <View
            {...webProps}
            style={useStyles().tabPane}
        >
            <tab.Content />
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
            tabBar={renderTabBar}
        >
            {HOME_TABS.map((tab) => (
                <Tabs.Screen
                    key={tab.name}
                    name={tab.name}
                    options={{title: intl.formatMessage(tab.label)}}
                >
                    {() => (isWide ? <EmptyPane tab={tab} /> : <TabPane tab={tab} />)}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
    );
}
