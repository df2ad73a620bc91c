import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '@typings/platform/device';

// NetInfo's default probe contacts a third party. The socket already shows whether the homeserver is reachable.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity: Connectivity = {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
