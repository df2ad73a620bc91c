import type {NotificationPresenter, NotificationResponse, SystemNotification} from '@typings/platform/notifications';

const notificationsById = new Map<string, Notification>();
const listeners = new Set<(response: NotificationResponse) => void>();

function closeNotification(id: string): void {
    notificationsById.get(id)?.close();
    notificationsById.delete(id);
}

/** A notification can outlive its page, but only that page can close it or receive its click. */
function closeAllNotifications(): void {
    [...notificationsById.keys()].forEach(closeNotification);
}

function createNotification({id, kind, title, body, target}: SystemNotification): Notification {
    const icon = document.querySelector<HTMLLinkElement>('link[rel~="icon"]')?.href;
    const notification = new Notification(title, {body, icon, requireInteraction: kind === 'ring'});
    notification.addEventListener('click', () => {
        window.focus();
        closeNotification(id);
        listeners.forEach((listener) => listener({action: 'open', target}));
    });
    return notification;
}

export const notificationPresenter: NotificationPresenter = {
    configure() {
        window.addEventListener('pagehide', closeAllNotifications);
        return Promise.resolve();
    },
    show(notification) {
        closeNotification(notification.id);
        if ('Notification' in window && Notification.permission === 'granted') {
            notificationsById.set(notification.id, createNotification(notification));
        }
        return Promise.resolve();
    },
    dismiss(id) {
        closeNotification(id);
        return Promise.resolve();
    },
    listIds: () => Promise.resolve([...notificationsById.keys()]),
    async setBadgeCount(count) {
        // Firefox has no Badging API.
        if ('setAppBadge' in navigator) {
            await navigator.setAppBadge(count);
        }
    },
    subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },
};
