// React Native Web reports a font scale of 1 whatever the browser's font size setting is. So the scale is measured on an
// element that is one `rem` wide, which also reveals a change of the setting.

import {createStore, useStore} from 'zustand';

const DEFAULT_FONT_SIZE = 16;

function readFontScale(): number {
    return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
}

const fontScaleStore = createStore<number>((setFontScale) => {
    const probe = document.body.appendChild(document.createElement('div'));
    Object.assign(probe.style, {position: 'fixed', width: '1rem'});
    new ResizeObserver(() => setFontScale(readFontScale())).observe(probe);
    return readFontScale();
});

export function useSystemFontScale(): number {
    return useStore(fontScaleStore);
}
