import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useState} from 'react';

import {useDependencies} from '@context/dependencies';
import ServerSelect from '@screens/server_select';
import SignIn from '@screens/sign_in';

import {SIGN_IN_LINKING} from './linking';
import NavigationRoot from './navigation_root';
import {renderScreenLayout, STACK_SCREEN_OPTIONS} from './screen_defaults';

import type {SignInStackParams} from '@typings/navigation';
import type {RuntimeState} from '@typings/runtime';

type Props = {
    state: Extract<RuntimeState, {status: 'server_select' | 'sign_in'}>;
};

const Stack = createStackNavigator<SignInStackParams>();

export default function SignInNavigator({state}: Props) {
    const [invitedEmail, setInvitedEmail] = useState<string>();
    const {cryptoHost} = useDependencies();

    // Signing in publishes the device's keys, so the engine loads while the person types.
    useEffect(() => cryptoHost.preloadEngine?.(), [cryptoHost]);

    return (
        <NavigationRoot linking={SIGN_IN_LINKING}>
            <Stack.Navigator
                screenOptions={STACK_SCREEN_OPTIONS}
                screenLayout={renderScreenLayout}
            >
                {state.status === 'server_select' ? (
                    <Stack.Screen
                        name='ServerSelect'
                        options={{animationTypeForReplace: 'pop'}}
                        listeners={({route}) => ({focus: () => setInvitedEmail(route.params?.email)})}
                    >
                        {() => <ServerSelect {...state} />}
                    </Stack.Screen>
                ) : (
                    <Stack.Screen name='SignIn'>
                        {() => (
                            <SignIn
                                {...state}
                                invitedEmail={invitedEmail}
                            />
                        )}
                    </Stack.Screen>
                )}
            </Stack.Navigator>
        </NavigationRoot>
    );
}
