import type {LinkingOptions} from '@react-navigation/native';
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

export const MAIN_LINKING: LinkingOptions<MainStackParams> = {
    prefixes: PREFIXES,
    config: {
        path: BASE_PATH,
        initialRouteName: 'Home',
        screens: {
            Home: {screens: {Chats: 'chats', Settings: 'settings'}},
            Room: 'rooms/:roomId',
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
        },
    },
};
