import {createStackNavigator} from '@react-navigation/stack';
import {Platform} from 'react-native';

import AdminConsole from '@admin/screens/console';
import AdminNewUser from '@admin/screens/new_user';
import AdminRoom from '@admin/screens/room';
import AdminRoomMembers from '@admin/screens/room_members';
import AdminUser from '@admin/screens/user';
import AdminUserRooms from '@admin/screens/user_rooms';
import CallLayout from '@calls/components/call_layout';
import Call from '@calls/screens/call';
import ReauthenticationDialog from '@components/reauthentication_dialog';
import LinkDevice from '@encryption/qr_login/screens/link_device';
import EnterRecoveryKey from '@encryption/recovery/screens/enter_recovery_key';
import ResetIdentity from '@encryption/recovery/screens/reset_identity';
import SetUpRecoveryKey from '@encryption/recovery/screens/set_up_recovery_key';
import Sessions from '@encryption/sessions/screens/sessions';
import VerificationDialog from '@encryption/verification/components/verification_dialog';
import VerifyDevice from '@encryption/verification/screens/verify_device';
import {useIsGuest} from '@hooks/is_guest';
import NotificationEffects from '@notifications/components/notification_effects';
import NewPoll from '@polls/screens/new_poll';
import ChangePassword from '@screens/change_password';
import EditRoom from '@screens/edit_room';
import Home from '@screens/home';
import JoinRoom from '@screens/join_room';
import NewDirectMessage from '@screens/new_direct_message';
import NewRoom from '@screens/new_room';
import QuickSwitcher from '@screens/quick_switcher';
import Room from '@screens/room';
import RoomDetails from '@screens/room_details';
import RoomDirectory from '@screens/room_directory';
import RoomInvite from '@screens/room_invite';
import RoomMember from '@screens/room_member';
import RoomMembers from '@screens/room_members';
import RoomNotifications from '@screens/room_notifications';
import RoomPins from '@screens/room_pins';
import RoomSecurity from '@screens/room_security';
import SettingsPreloader from '@screens/settings/preloader';
import MessageSearch from '@search/screens/message_search';
import RoomSearch from '@search/screens/message_search/room_search';

import MainNavigationRoot from './main_navigation_root';
import {renderScreenLayout, useStackScreenOptions} from './screen_defaults';
import SplitLayout from './split_layout';

import type {MainStackParams} from '@typings/navigation';

const Stack = createStackNavigator<MainStackParams>();

export default function MainNavigator() {
    const screenOptions = useStackScreenOptions();
    const isGuest = useIsGuest();

    return (
        <MainNavigationRoot>
            <Stack.Navigator
                screenOptions={screenOptions}
                screenLayout={renderScreenLayout}
                layout={({state, navigation, children}) => (
                    <CallLayout
                        focusedRouteName={state.routes[state.index]?.name}
                        onOpenScreen={(name) => navigation.navigate(name, undefined, {pop: true})}
                    >
                        <SplitLayout
                            state={state}
                            onSelectTab={(screen) => navigation.navigate('Home', {screen}, {pop: true})}
                        >
                            {children}
                        </SplitLayout>
                    </CallLayout>
                )}
            >
                <Stack.Screen
                    name='Home'
                    component={Home}
                />
                <Stack.Screen
                    name='Room'
                    component={Room}
                />
                <Stack.Screen
                    name='Call'
                    component={Call}
                />
                <Stack.Screen
                    name='RoomDetails'
                    component={RoomDetails}
                />
                <Stack.Screen
                    name='EditRoom'
                    component={EditRoom}
                />
                <Stack.Screen
                    name='RoomPins'
                    component={RoomPins}
                />
                <Stack.Screen
                    name='RoomMembers'
                    component={RoomMembers}
                />
                <Stack.Screen
                    name='RoomRequests'
                    component={RoomMembers}
                />
                <Stack.Screen
                    name='RoomBans'
                    component={RoomMembers}
                />
                <Stack.Screen
                    name='RoomMember'
                    component={RoomMember}
                />
                <Stack.Screen
                    name='RoomInvite'
                    component={RoomInvite}
                />
                <Stack.Screen
                    name='GuestInvite'
                    component={RoomInvite}
                />
                <Stack.Screen
                    name='RoomNotifications'
                    component={RoomNotifications}
                />
                <Stack.Screen
                    name='RoomSecurity'
                    component={RoomSecurity}
                />
                <Stack.Screen
                    name='NewPoll'
                    component={NewPoll}
                />
                <Stack.Screen
                    name='RoomSearch'
                    component={RoomSearch}
                />
                <Stack.Screen
                    name='Search'
                    component={MessageSearch}
                />
                {!isGuest && (
                    <>
                        <Stack.Screen
                            name='RoomDirectory'
                            component={RoomDirectory}
                        />
                        <Stack.Screen
                            name='NewRoom'
                            component={NewRoom}
                        />
                        <Stack.Screen
                            name='NewDirectMessage'
                            component={NewDirectMessage}
                        />
                    </>
                )}
                <Stack.Screen
                    name='JoinRoom'
                    component={JoinRoom}
                />
                <Stack.Screen
                    name='ChangePassword'
                    component={ChangePassword}
                />
                <Stack.Screen
                    name='VerifyDevice'
                    component={VerifyDevice}
                />
                <Stack.Screen
                    name='EnterRecoveryKey'
                    component={EnterRecoveryKey}
                />
                <Stack.Screen
                    name='ResetIdentity'
                    component={ResetIdentity}
                />
                <Stack.Screen
                    name='SetUpRecoveryKey'
                    component={SetUpRecoveryKey}
                />
                <Stack.Screen
                    name='Sessions'
                    component={Sessions}
                />
                <Stack.Screen
                    name='LinkDevice'
                    component={LinkDevice}
                />
                <Stack.Screen
                    name='Admin'
                    component={AdminConsole}
                />
                <Stack.Screen
                    name='AdminNewUser'
                    component={AdminNewUser}
                />
                <Stack.Screen
                    name='AdminRoom'
                    component={AdminRoom}
                />
                <Stack.Screen
                    name='AdminRoomMembers'
                    component={AdminRoomMembers}
                />
                <Stack.Screen
                    name='AdminUser'
                    component={AdminUser}
                />
                <Stack.Screen
                    name='AdminUserRooms'
                    component={AdminUserRooms}
                />
            </Stack.Navigator>
            <VerificationDialog />
            <ReauthenticationDialog />
            <NotificationEffects />
            <SettingsPreloader />
            {Platform.OS === 'web' && <QuickSwitcher />}
        </MainNavigationRoot>
    );
}
