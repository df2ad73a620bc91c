import type {Unsubscribe} from '@typings/platform/device';

export type NotificationKind = 'message' | 'mention' | 'invite' | 'ring';

export type NotificationTarget = {
    roomId: string;

    /** The message to scroll to. */
    eventId?: string;

    /** Set for a ring. */
    callId?: string;
};

export type SystemNotification = {

    /** A notification replaces the one with the same ID. */
    id: string;
    kind: NotificationKind;
    title: string;
    body: string;
    target: NotificationTarget;
};

export type NotificationResponse = {
    action: 'open' | 'answer' | 'decline';
    target: NotificationTarget;
};

/** The names that the system shows for the kinds, and for the buttons of a ring. */
export type NotificationLabels = Record<NotificationKind | 'answer' | 'decline', string>;

export type NotificationPresenter = {

    /** Must have resolved before the first call of `show`. */
    configure: (labels: NotificationLabels) => Promise<void>;

    /** Shows nothing without the permission. */
    show: (notification: SystemNotification) => Promise<void>;

    /** Resolves if no notification has `id`. */
    dismiss: (id: string) => Promise<void>;

    /** Includes the notifications that an earlier run of the app left on screen. */
    listIds: () => Promise<string[]>;
    setBadgeCount: (count: number) => Promise<void>;

    /** Also reports the response that launched the app, once. */
    subscribe: (listener: (response: NotificationResponse) => void) => Unsubscribe;
};
