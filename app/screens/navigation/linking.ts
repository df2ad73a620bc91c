import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';

import type {MainStackParams, SignInStackParams} from '@typings/navigation';

// These match `scheme` and `experiments.baseUrl` in app.json.
const PREFIXES = ['chancery://'];
const BASE_PATH = 'app';

export const SIGN_IN_LINKING: LinkingOptions<SignInStackParams> = {
    prefixes: PREFIXES,
    config: {
        path: BASE_PATH,
        screens: {
            ServerSelect: 'server',
            SignIn: 'sign-in',
        },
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
        screens: {
            Home: {screens: {Chats: 'chats', Settings: 'settings'}},
            Room: 'rooms/:roomId',
            RoomDetails: 'rooms/:roomId/details',
            EditRoom: 'rooms/:roomId/details/edit',
            RoomMembers: 'rooms/:roomId/details/members',
            RoomMember: 'rooms/:roomId/details/members/:userId',
            RoomRequests: 'rooms/:roomId/details/requests',
            RoomBans: 'rooms/:roomId/details/banned',
            RoomInvite: 'rooms/:roomId/details/invite',
            GuestInvite: 'rooms/:roomId/details/invite/guest',
            RoomNotifications: 'rooms/:roomId/details/notifications',
            RoomPins: 'rooms/:roomId/pins',
            RoomSecurity: 'rooms/:roomId/details/security',
            NewPoll: 'rooms/:roomId/new-poll',
            RoomSearch: 'rooms/:roomId/search',
            Search: 'search',
            RoomDirectory: 'directory',
            Call: 'call',
            ChangePassword: 'change-password',
            NewRoom: 'new-room',
            NewDirectMessage: 'new-dm',
            JoinRoom: 'join',
            VerifyDevice: 'verify',
            Sessions: 'sessions',
            LinkDevice: 'add-device',
            EnterRecoveryKey: 'recovery/enter',
            SetUpRecoveryKey: 'recovery/set-up',
            ResetIdentity: 'recovery/reset',
            Admin: 'admin/:tab',
            AdminNewUser: 'admin/users/new',
            AdminUser: 'admin/users/:userId',
            AdminUserRooms: 'admin/users/:userId/rooms',
            AdminRoom: 'admin/rooms/:roomId',
            AdminRoomMembers: 'admin/rooms/:roomId/members',
        },
    },
};
