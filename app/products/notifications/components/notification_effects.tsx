import {useEffect} from 'react';
import {useStore} from 'zustand';

import {jumpToMessage} from '@actions/local/timeline';
import {useDependencies} from '@context/dependencies';
import {useSession} from '@context/session';
import {useOpenScreen} from '@hooks/open_screen';
import {clearSelectedTarget, requestPermissionOnce} from '@notifications/actions';

/** Opens the room of a selected notification, and asks for the permission with the first message, when a reply is expected. */
export default function NotificationEffects() {
    const session = useSession();
    const {permissions} = useDependencies();
    const openScreen = useOpenScreen();
    const target = useStore(session.notifications.store, (state) => state.selectedTarget);

    useEffect(() => {
        if (target) {
            clearSelectedTarget(session);
            if (target.eventId !== undefined) {
                jumpToMessage(session, target.roomId, target.eventId);
            }
            openScreen('Room', {roomId: target.roomId});
        }
    }, [session, openScreen, target]);

    useEffect(() => session.store.subscribe(({unsavedMessages}) => {
        if (unsavedMessages?.length) {
            void requestPermissionOnce(session, permissions);
        }
    }), [session, permissions]);

    return null;
}
