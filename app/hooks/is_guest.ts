import {isGuestUser} from '@chancery/protocol/guest_api';
import {useSession} from '@context/session';

export function useIsGuest(): boolean {
    return isGuestUser(useSession().account.userId);
}
