// The runtime's status decides which screen shows. Sign-in is stacked on Server select, so that the browser's Back button
// and the back gesture lead there.

import {useNavigation} from '@react-navigation/native';
import {createStackNavigator, type StackNavigationProp} from '@react-navigation/stack';
import {useEffect, useState} from 'react';

import {useDependencies} from '@context/dependencies';
import ServerSelect from '@screens/server_select';
import SignIn from '@screens/sign_in';

import {SIGN_IN_LINKING} from './linking';
import NavigationRoot from './navigation_root';
import {renderScreenLayout, useStackScreenOptions} from './screen_defaults';

import type {SignInStackParams} from '@typings/navigation';
import type {RuntimeState} from '@typings/runtime';

type Props = {
    state: Extract<RuntimeState, {status: 'server_select' | 'sign_in'}>;
};

const Stack = createStackNavigator<SignInStackParams>();

const SIGN_IN_STATE = {routes: [{name: 'SignIn'}]};

function ServerSelectRoute({state}: Props) {
    const navigation = useNavigation<StackNavigationProp<SignInStackParams>>();
    const hasServer = state.status === 'sign_in';
    useEffect(() => {
        if (hasServer) {
            navigation.navigate('SignIn');
        }
    }, [navigation, hasServer]);
    return <ServerSelect {...!hasServer && state} />;
}

function SignInRoute({state, invitedEmail}: Props & {invitedEmail?: string}) {
    const navigation = useNavigation<StackNavigationProp<SignInStackParams>>();
    const hasServer = state.status === 'sign_in';
    useEffect(() => {
        if (!hasServer && navigation.isFocused()) {
            navigation.popTo('ServerSelect');
        }
    }, [navigation, hasServer]);
    return hasServer && (
        <SignIn
            {...state}
            invitedEmail={invitedEmail}
        />
    );
}

export default function SignInNavigator({state}: Props) {
    const [invitedEmail, setInvitedEmail] = useState<string>();
    const {cryptoHost} = useDependencies();
    const screenOptions = useStackScreenOptions();

    // Signing in publishes the device's keys, so the engine loads while the person types.
    useEffect(() => cryptoHost.preloadEngine?.(), [cryptoHost]);

    return (
        <NavigationRoot
            linking={SIGN_IN_LINKING}
            initialState={state.status === 'sign_in' ? SIGN_IN_STATE : undefined}
        >
            <Stack.Navigator
                screenOptions={screenOptions}
                screenLayout={renderScreenLayout}
            >
                <Stack.Screen
                    name='ServerSelect'
                    options={{animationTypeForReplace: 'pop'}}
                    listeners={({route}) => ({focus: () => setInvitedEmail(route.params?.email)})}
                >
                    {() => <ServerSelectRoute state={state} />}
                </Stack.Screen>
                <Stack.Screen name='SignIn'>
                    {() => (
                        <SignInRoute
                            state={state}
                            invitedEmail={invitedEmail}
                        />
                    )}
                </Stack.Screen>
            </Stack.Navigator>
        </NavigationRoot>
    );
}
