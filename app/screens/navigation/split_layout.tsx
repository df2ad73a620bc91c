// Both layouts share one navigation state: Home with its tabs at the bottom of a stack. A wide layout shows Home's
// active tab in a sidebar. The stack keeps its position in the tree, so resizing preserves the open screen and its input.

import {getFocusedRouteNameFromRoute, type StackNavigationState} from '@react-navigation/native';
import {View} from 'react-native';

import ErrorBoundary from '@components/error_boundary';
import {SIDEBAR_WIDTH} from '@constants/layout';
import {useContainerScale} from '@context/font_scale';
import {OpenScreenNameContext} from '@context/open_screen_name';
import {createStylesHook} from '@context/theme';
import {useIsWideLayout} from '@hooks/wide_layout';
import TabBar from '@screens/home/tab_bar';
import {findTab} from '@screens/home/tabs';

import type {HomeTabParams, MainStackParams} from '@typings/navigation';
import type {ReactNode} from 'react';

type Props = {
    state: StackNavigationState<MainStackParams>;
    onSelectTab: (name: keyof HomeTabParams) => void;
    children: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    panes: {flex: 1, flexDirection: 'row'},
    sidebar: {maxWidth: '48%', borderEndWidth: 1, borderColor: theme.divider},
    content: {flex: 1, overflow: 'hidden'},
}));

export default function SplitLayout({state, onSelectTab, children}: Props) {
    const styles = useStyles();
    const isWide = useIsWideLayout();
    const sidebarWidth = SIDEBAR_WIDTH * useContainerScale();
    const [homeRoute, openRoute] = state.routes;
    const tab = findTab(homeRoute && getFocusedRouteNameFromRoute(homeRoute));
    const openRoomId = openRoute?.params && 'roomId' in openRoute.params ? openRoute.params.roomId : undefined;

    return (
        <View style={styles.panes}>
            {isWide && (
                <View style={[styles.sidebar, {width: sidebarWidth}]}>
                    <OpenScreenNameContext value={openRoute?.name ?? 'Home'}>
                        <ErrorBoundary key={tab.name}><tab.Content openRoomId={openRoomId} /></ErrorBoundary>
                    </OpenScreenNameContext>
                    <TabBar
                        activeName={tab.name}
                        onSelect={onSelectTab}
                    />
                </View>
            )}
            <View style={styles.content}>{children}</View>
        </View>
    );
}
