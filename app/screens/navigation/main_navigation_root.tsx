import {useSession} from '@context/session';
import {useBadgeCount} from '@notifications/hooks';

import {MAIN_LINKING} from './linking';
import NavigationRoot from './navigation_root';

import type {PropsWithChildren} from 'react';

const NEW_DEVICE_STATE = {routes: [{name: 'Home'}, {name: 'VerifyDevice'}]};

/** Separate from the navigator, so that a change of the badge count does not render the screens again. */
export default function MainNavigationRoot({children}: PropsWithChildren) {
    const {isNewDevice} = useSession().store.getState();
    const badgeCount = useBadgeCount();

    return (
        <NavigationRoot
            linking={MAIN_LINKING}
            initialState={isNewDevice ? NEW_DEVICE_STATE : undefined}
            badgeCount={badgeCount}
        >
            {children}
        </NavigationRoot>
    );
}
