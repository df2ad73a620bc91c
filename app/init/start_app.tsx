import {registerRootComponent} from 'expo';

import App from './app';
import {launchRuntime} from './launch';

import type {AppDependencies} from '@typings/app_dependencies';

export function startApp(dependencies: AppDependencies): void {
    // The runtime starts outside React, because Android remounts the root component when it recreates the activity.
    const launchStore = launchRuntime(dependencies);

    registerRootComponent(() => (
        <App
            dependencies={dependencies}
            launchStore={launchStore}
        />
    ));
}
