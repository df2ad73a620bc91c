import {useFonts} from 'expo-font';
import {useStore, type StoreApi} from 'zustand';

import iconFont from '@assets/fonts/icons.ttf';
import LoadingState from '@components/loading_state';
import {DependenciesContext} from '@context/dependencies';
import {RuntimeContext} from '@context/runtime';
import LaunchNotice from '@screens/launch_notice';
import RootNavigator from '@screens/navigation/root_navigator';

import AppFrame from './app_frame';

import type {AppDependencies} from '@typings/app_dependencies';
import type {LaunchState} from '@typings/launch';

type Props = {
    dependencies: AppDependencies;
    launchStore: StoreApi<LaunchState>;
};

function AppContent({launchStore}: Pick<Props, 'launchStore'>) {
    const launchState = useStore(launchStore);
    const [isFontLoaded, fontError] = useFonts({MaterialDesignIcons: iconFont});

    if (!isFontLoaded && !fontError) {
        return <LoadingState />;
    }
    if (launchState.status !== 'running') {
        return <LaunchNotice state={launchState} />;
    }
    return (
        <RuntimeContext value={launchState.runtime}>
            <RootNavigator />
        </RuntimeContext>
    );
}

export default function App({dependencies, launchStore}: Props) {
    const {CryptoHostView} = dependencies;
    return (
        <DependenciesContext value={dependencies}>
            {CryptoHostView && <CryptoHostView />}
            <AppFrame>
                <AppContent launchStore={launchStore} />
            </AppFrame>
        </DependenciesContext>
    );
}
