import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';

import {HOME_TAB_PATHS, MAIN_STACK_PATHS, SIGN_IN_PATHS} from './screen_paths';

import type {MainStackParams, SignInStackParams} from '@typings/navigation';

// These match `scheme` and `experiments.baseUrl` in app.json.
const PREFIXES = ['chancery://'];
const BASE_PATH = 'app';

export const SIGN_IN_LINKING: LinkingOptions<SignInStackParams> = {
    prefixes: PREFIXES,
    config: {
        path: BASE_PATH,
        screens: SIGN_IN_PATHS,
    },
};

/** Stacks the screens of a path's prefixes below the screen of the path itself, so that Back leads through them after a reload. */
const getStackFromPath: typeof getStateFromPath = (path, config) => {
    const state = getStateFromPath(path, config);
    if (!state) {
        return undefined;
    }

    const segments = path.replace(/\?.*/, '').split('/').filter(Boolean);
    const prefixes = segments.map((_segment, index) => segments.slice(0, index).join('/'));
    const parentRoutes = prefixes.flatMap((prefix) => getStateFromPath(`/${prefix}`, config)?.routes.slice(1) ?? []);
    const routes = [...state.routes.slice(0, 1), ...parentRoutes, ...state.routes.slice(1)];
    return {...state, routes, index: routes.length - 1};
};

export const MAIN_LINKING: LinkingOptions<MainStackParams> = {
    prefixes: PREFIXES,
    getStateFromPath: getStackFromPath,
    config: {
        path: BASE_PATH,
        initialRouteName: 'Home',
        screens: {Home: {screens: HOME_TAB_PATHS}, ...MAIN_STACK_PATHS},
    },
};
