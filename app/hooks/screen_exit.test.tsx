import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {act} from '@testing-library/react-native';
import {createStore, useStore} from 'zustand';

import {renderComponent} from '@test/components/render';

import {useScreenExit} from './screen_exit';

const Stack = createStackNavigator();

/** Renders the stack Home, Form, Call. Form goes back once `isDoneStore` holds true. */
async function renderCoveredForm() {
    const container = createNavigationContainerRef();
    const isDoneStore = createStore(() => false);

    function Form({navigation}) {
        useScreenExit(useStore(isDoneStore), () => navigation.goBack());
        return null;
    }

    await renderComponent(
        <NavigationContainer
            ref={container}
            initialState={{routes: [{name: 'Home'}, {name: 'Form'}, {name: 'Call'}]}}
        >
            <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
                <Stack.Screen name='Home'>{() => null}</Stack.Screen>
                <Stack.Screen name='Form'>{(props) => <Form {...props} />}</Stack.Screen>
                <Stack.Screen name='Call'>{() => null}</Stack.Screen>
            </Stack.Navigator>
        </NavigationContainer>,
    );
    return {container, isDoneStore};
}

it('does not close the screen that covers a finished form', async () => {
    const {container, isDoneStore} = await renderCoveredForm();

    await act(() => isDoneStore.setState(true));

    expect(container.getCurrentRoute().name).toBe('Call');
});

it('closes a finished form once it is uncovered', async () => {
    const {container, isDoneStore} = await renderCoveredForm();
    await act(() => isDoneStore.setState(true));

    await act(() => container.goBack());

    expect(container.getCurrentRoute().name).toBe('Home');
});
