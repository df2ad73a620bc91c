import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

export type SignInStackParams = {
    ServerSelect: undefined;
    SignIn: undefined;
};

export type HomeTabParams = {
    Chats: undefined;
    Settings: undefined;
};

export type MainStackParams = {
    Home: NavigatorScreenParams<HomeTabParams> | undefined;
    Room: {roomId: string};
    ChangePassword: undefined;
    NewRoom: undefined;
    NewDirectMessage: undefined;
    JoinRoom: undefined;
    VerifyDevice: undefined;
    Sessions: undefined;
    LinkDevice: undefined;
    EnterRecoveryKey: undefined;
    SetUpRecoveryKey: undefined;
    ResetIdentity: undefined;
};

export type MainScreenProps<Name extends keyof MainStackParams> = StackScreenProps<MainStackParams, Name>;
