import NetInfo from '@react-native-community/netinfo';

import {connectivity} from './connectivity';

it("disables NetInfo's reachability probe", () => {
    const [configuration] = NetInfo.configure.mock.lastCall;

    expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([[true, true], [null, true], [false, false]])('reports isConnected %s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    connectivity.subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({isConnected, isInternetReachable: false});

    expect(listener).toHaveBeenLastCalledWith(expected);
});
