import {requireNativeModule} from 'expo';
import {AppState, Linking, Platform} from 'react-native';

import {authBrowser} from './auth_browser';

// The native build embeds app.json, from which expo-linking reads the scheme.
jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: {executionEnvironment: 'bare', expoConfig: require('../../app.json').expo},
}));

// jest-expo creates a new stub for each lookup of a native module, so this test and expo-web-browser are given the same one.
jest.mock('expo', () => {
    const expo = jest.requireActual('expo');
    const nativeModules = {};
    return {...expo, requireNativeModule: (name: string) => (nativeModules[name] ??= expo.requireNativeModule(name))};
});

const PAGE_URL = 'https://chat.example.test/page?session=1';

const nativeBrowser = requireNativeModule('ExpoWebBrowser');

/** Makes the native browser end at `returnedUrl`, or be closed without one, and returns the function that receives its start URL. */
function stubNativeBrowser(returnedUrl?: string) {
    if (Platform.OS === 'ios') {
        return nativeBrowser.openAuthSessionAsync.mockResolvedValue(returnedUrl ? {type: 'success', url: returnedUrl} : {type: 'cancel'});
    }

    // Android delivers the redirect as a link, and reports nothing but the app's return to the foreground.
    return nativeBrowser.openBrowserAsync.mockImplementation(async () => {
        setTimeout(() => {
            if (returnedUrl) {
                Linking.addEventListener.mock.lastCall[1]({url: returnedUrl});
            }
            ['background', 'active'].forEach((state) => AppState.addEventListener.mock.lastCall[1](state));
        });
        return {type: 'opened'};
    });
}

it('resolves to the URL that the system browser returned to', async () => {
    stubNativeBrowser('chancery://sign-in?loginToken=1');

    expect(await authBrowser.openSignIn(PAGE_URL)).toBe('chancery://sign-in?loginToken=1');
});

it('resolves to undefined when the system browser is closed', async () => {
    stubNativeBrowser();

    expect(await authBrowser.openSignIn(PAGE_URL)).toBeUndefined();
});

it('asks a confirmation page to redirect to the app', async () => {
    const openBrowser = stubNativeBrowser();

    await authBrowser.openConfirmation(PAGE_URL);

    expect(openBrowser.mock.lastCall[0]).toBe(`${PAGE_URL}&redirectUrl=chancery%3A%2F%2Fsign-in`);
});
