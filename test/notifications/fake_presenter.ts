import type {NotificationPresenter, NotificationResponse, SystemNotification} from '@typings/platform/notifications';

/** The notification centre of one simulated device. */
export class FakeNotificationPresenter implements NotificationPresenter {
    /** Every notification that has appeared, in order. */
    readonly history: SystemNotification[] = [];
    visible: SystemNotification[] = [];
    badgeCount = 0;

    readonly #listeners = new Set<(response: NotificationResponse) => void>();

    configure(): Promise<void> {
        return Promise.resolve();
    }

    async show(notification: SystemNotification): Promise<void> {
        this.history.push(notification);
        this.visible = [...this.visible.filter(({id}) => id !== notification.id), notification];
    }

    async dismiss(id: string): Promise<void> {
        this.visible = this.visible.filter((notification) => notification.id !== id);
    }

    async listIds(): Promise<string[]> {
        return this.visible.map(({id}) => id);
    }

    async setBadgeCount(count: number): Promise<void> {
        this.badgeCount = count;
    }

    subscribe(listener: (response: NotificationResponse) => void) {
        this.#listeners.add(listener);
        return () => this.#listeners.delete(listener);
    }

    respondToLatest(action: NotificationResponse['action']): void {
        const {target} = this.visible.at(-1);
        this.#listeners.forEach((listener) => listener({action, target}));
    }
}
