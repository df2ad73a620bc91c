import type {HomeTabParams, MainStackParams, SignInStackParams} from '@typings/navigation';

export const SIGN_IN_PATHS: Record<keyof SignInStackParams, string> = {ServerSelect: 'server', SignIn: 'sign-in'};

export const HOME_TAB_PATHS: Record<keyof HomeTabParams, string> = {Chats: 'chats', Settings: 'settings'};

export const MAIN_STACK_PATHS: Record<Exclude<keyof MainStackParams, 'Home'>, string> = {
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
};
