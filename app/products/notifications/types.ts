import type {NotificationSettings} from './settings';
import type {ForegroundState} from '@typings/platform/device';
import type {NotificationPresenter, NotificationTarget} from '@typings/platform/notifications';
import type {SessionContext} from '@typings/session';
import type {StoreApi} from 'zustand/vanilla';

export type NotificationsState = {
    settings: NotificationSettings;

    /** The number of rooms that need attention. Unset until the first read. */
    badgeCount?: number;

    /** The target of a selected notification, until the navigator has opened it. */
    selectedTarget?: NotificationTarget;
};

export type NotifierContext = {
    session: SessionContext;
    presenter: NotificationPresenter;
    foregroundState: ForegroundState;
    store: StoreApi<NotificationsState>;
};
