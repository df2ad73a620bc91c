import {randomUUID} from 'expo-crypto';
import {modelName} from 'expo-device';
import {Platform} from 'react-native';

import type {Device} from '@typings/platform/device';

export const device: Device = {
    createUuid: randomUUID,

    // Other people can see this name, so it omits the name that the owner gave the phone.
    getDisplayName: () => `Chancery (${modelName ?? Platform.select({ios: 'iOS', default: 'Android'})})`,
};
