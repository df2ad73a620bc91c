import ErrorBoundary from '@components/error_boundary';

import type {StackNavigationOptions} from '@react-navigation/stack';
import type {PropsWithChildren} from 'react';

// Without `flex`, a card on the web grows to the height of its content, and lists mount every row.
export const STACK_SCREEN_OPTIONS: StackNavigationOptions = {headerShown: false, cardStyle: {flex: 1}};

export function renderScreenLayout({children}: PropsWithChildren) {
    return <ErrorBoundary>{children}</ErrorBoundary>;
}
