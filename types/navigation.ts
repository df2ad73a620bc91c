import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackNavigationProp, StackScreenProps} from '@react-navigation/stack';

export type SignInStackParams = {

    /** `email` comes from the link in a guest's invitation. */
    ServerSelect: {email?: string} | undefined;
    SignIn: undefined;
};

export type HomeTabParams = {
    Chats: undefined;
    Settings: undefined;
};

export type AdminTab = 'users' | 'rooms' | 'policy' | 'audit';

export type MainStackParams = {
    Home: NavigatorScreenParams<HomeTabParams> | undefined;
    Room: {roomId: string};
    RoomDetails: {roomId: string};
    EditRoom: {roomId: string};
    RoomMembers: {roomId: string};
    RoomRequests: {roomId: string};
    RoomBans: {roomId: string};
    RoomInvite: {roomId: string};
    GuestInvite: {roomId: string};
    RoomNotifications: {roomId: string};
    RoomPins: {roomId: string};
    RoomSecurity: {roomId: string};
    RoomMember: {roomId: string; userId: string};
    NewPoll: {roomId: string};
    RoomSearch: {roomId: string};
    Search: undefined;
    RoomDirectory: undefined;
    Call: undefined;
    ChangePassword: undefined;
    NewRoom: undefined;
    NewDirectMessage: undefined;
    JoinRoom: {address: string} | undefined;
    VerifyDevice: undefined;
    Sessions: undefined;
    LinkDevice: undefined;
    EnterRecoveryKey: undefined;
    SetUpRecoveryKey: undefined;
    ResetIdentity: undefined;
    Admin: {tab: AdminTab};
    AdminNewUser: undefined;
    AdminUser: {userId: string};
    AdminUserRooms: {userId: string};
    AdminRoom: {roomId: string};
    AdminRoomMembers: {roomId: string};
};

export type MainScreenProps<Name extends keyof MainStackParams> = StackScreenProps<MainStackParams, Name>;
export type MainNavigation = StackNavigationProp<MainStackParams>;
