import {act, render} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import OverlayHost from '@components/overlay/overlay_host';
import AppFrame from '@init/app_frame';

import type {PropsWithChildren, ReactElement} from 'react';

export const PHONE_WIDTH = 360;
export const TABLET_WIDTH = 1024;

export async function setWindowWidth(width: number): Promise<void> {
    await act(() => Dimensions.set({window: {width, height: 800, scale: 2, fontScale: 1}}));
}

function Providers({children}: PropsWithChildren) {
    return <AppFrame><OverlayHost>{children}</OverlayHost></AppFrame>;
}

/** Renders a component that needs no runtime or session. */
export async function renderComponent(element: ReactElement, width = PHONE_WIDTH) {
    await setWindowWidth(width);
    return render(element, {wrapper: Providers});
}
