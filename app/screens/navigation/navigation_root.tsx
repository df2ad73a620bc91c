import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';

import OverlayHost from '@components/overlay/overlay_host';
import {useTheme} from '@context/theme';

import type {DocumentTitleOptions, InitialState, LinkingOptions} from '@react-navigation/native';

type Props<Params extends object> = {
    linking: LinkingOptions<Params>;

    /** Takes precedence over the URL that opened the app. */
    initialState?: InitialState;

    /** Precedes the browser tab's title, unless it is 0. */
    badgeCount?: number;
    children: ReactNode;
};

function buildDocumentTitle(badgeCount: number): DocumentTitleOptions {
    const prefix = badgeCount > 0 ? `(${badgeCount}) ` : '';
    return {formatter: (options) => prefix + (options?.title ? `${options.title} – Chancery` : 'Chancery')};
}

export default function NavigationRoot<Params extends object>({linking, initialState, badgeCount = 0, children}: Props<Params>) {
    const theme = useTheme();
    const navigationTheme = useMemo(() => ({
        ...DefaultTheme,
        dark: theme.isDark,
        colors: {...DefaultTheme.colors, background: theme.surface},
    }), [theme]);

    return (
        <NavigationContainer
            linking={linking}
            initialState={initialState}
            theme={navigationTheme}
            documentTitle={buildDocumentTitle(badgeCount)}
        >
            <OverlayHost>{children}</OverlayHost>
        </NavigationContainer>
    );
}
