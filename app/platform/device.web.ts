import {osName} from 'expo-device';

import type {Device} from '@typings/platform/device';

// Each browser also includes the tokens of those after it in its user agent.
const BROWSERS = [
    {name: 'Edge', pattern: /Edg(A|iOS)?\//},
    {name: 'Opera', pattern: /OPR\//},
    {name: 'Firefox', pattern: /(Firefox|FxiOS)\//},
    {name: 'Chrome', pattern: /(Chrome|CriOS)\//},
    {name: 'Safari', pattern: /Safari\//},
];

export const device: Device = {
    createUuid: () => crypto.randomUUID(),
    getDisplayName() {
        const browserName = BROWSERS.find(({pattern}) => pattern.test(navigator.userAgent))?.name ?? 'Web';
        return osName ? `Chancery (${browserName}, ${osName})` : `Chancery (${browserName})`;
    },
};
