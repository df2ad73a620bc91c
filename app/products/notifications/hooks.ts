import {useStore} from 'zustand';

import {BADGE_DELAY_MS} from '@constants/read_state';
import {useSession} from '@context/session';
import {useDebouncedValue} from '@hooks/debounced_value';

/** Returns the number of rooms that need attention. An increase is delayed, because the open room's messages are read at once. */
export function useBadgeCount(): number {
    const count = useStore(useSession().notifications.store, (state) => state.badgeCount ?? 0);
    return Math.min(count, useDebouncedValue(count, BADGE_DELAY_MS));
}
