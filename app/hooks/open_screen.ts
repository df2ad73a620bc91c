import {CommonActions, NavigationContainerRefContext} from '@react-navigation/native';
import {use, useCallback} from 'react';

import type {MainStackParams} from '@typings/navigation';

/**
 * Returns a function that opens a screen directly above Home, in place of any other screens. If it is there already, it stays.
 * Opening `Home` closes all other screens.
 */
export function useOpenScreen() {
    const container = use(NavigationContainerRefContext);

    return useCallback(<Name extends keyof MainStackParams>(name: Name, params?: MainStackParams[Name]) => {
        const state = container?.getRootState();
        if (container && state) {
            const [, openRoute] = state.routes;
            const isOpen = openRoute?.name === name && JSON.stringify(openRoute.params) === JSON.stringify(params);
            const stackedRoutes = name === 'Home' ? [] : [isOpen ? openRoute : {name, params}];
            const routes = [...state.routes.slice(0, 1), ...stackedRoutes];
            container.dispatch({...CommonActions.reset({...state, index: routes.length - 1, routes}), target: state.key});
        }
    }, [container]);
}
