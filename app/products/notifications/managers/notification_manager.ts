import {createStore} from 'zustand/vanilla';

import {parseRingHint} from '@chancery/protocol/ring_hint';
import {createSessionTask} from '@managers/session_task';
import {buildLabels, RING_ID_PREFIX} from '@notifications/content';
import {DEFAULT_NOTIFICATION_SETTINGS, readNotificationSettings, writeNotificationSettings} from '@notifications/settings';
import {observeAttentionRoomIds} from '@queries/unread_counts';
import {languageStore} from '@store/language_store';
import {logWarning} from '@utils/log';

import {startPusherRegistration} from './pusher_registration';
import {RingNotifier} from './ring_notifier';
import {startRoomNotifier} from './room_notifier';

import type {PushPayload} from '@chancery/protocol/push_api';
import type {NotificationSettings} from '@notifications/settings';
import type {NotificationsState, NotifierContext} from '@notifications/types';
import type {NotificationPresenter, NotificationResponse} from '@typings/platform/notifications';
import type {RuntimeDependencies} from '@typings/runtime';
import type {Session, SessionContext} from '@typings/session';

type ManagedSession = SessionContext & Pick<Session, 'calls' | 'syncManager'>;

async function dismissByPrefix(presenter: NotificationPresenter, idPrefix: string): Promise<void> {
    const ids = await presenter.listIds();
    await Promise.all(ids.filter((id) => id.startsWith(idPrefix)).map((id) => presenter.dismiss(id)));
}

/** Removes every notification and the badge. A failure is only logged, so that it cannot prevent a sign-out. */
export function clearNotifications(presenter: NotificationPresenter): void {
    Promise.all([dismissByPrefix(presenter, ''), presenter.setBadgeCount(0)]).catch((error: unknown) => {
        logWarning('Clearing notifications failed', error);
    });
}

/** Connects a session to the system's notifications and badge, and to the push gateway. It needs no mounted view. */
export class NotificationManager {
    readonly store = createStore<NotificationsState>(() => ({settings: DEFAULT_NOTIFICATION_SETTINGS}));

    private readonly session: ManagedSession;
    private readonly dependencies: RuntimeDependencies;
    private readonly context: NotifierContext;
    private readonly ringNotifier: RingNotifier;

    constructor(session: ManagedSession, dependencies: RuntimeDependencies) {
        const {notificationPresenter: presenter, foregroundState} = dependencies;
        this.session = session;
        this.dependencies = dependencies;
        this.context = {session, presenter, foregroundState, store: this.store};
        this.ringNotifier = new RingNotifier(this.context, session.calls.store);
    }

    start(): void {
        this.watchBadgeCount();
        this.watchLanguage();
        this.store.subscribe(({settings}, previousState) => {
            if (settings.ring !== previousState.settings.ring) {
                this.session.calls.setRingingEnabled(settings.ring);
            }
        });
        createSessionTask('Starting notifications', this.session.signal, () => this.startNotifiers()).requestRun();
    }

    /** Applies the value at once, and reverts it if it cannot be stored. */
    async updateSetting(name: keyof NotificationSettings, value: boolean): Promise<void> {
        const previousValue = this.store.getState().settings[name];
        this.store.setState(({settings}) => ({settings: {...settings, [name]: value}}));
        try {
            await writeNotificationSettings(this.dependencies.settings, this.store.getState().settings);
        } catch (error) {
            this.store.setState(({settings}) => ({settings: {...settings, [name]: previousValue}}));
            throw error;
        }
    }

    private async startNotifiers(): Promise<void> {
        const {notificationPresenter: presenter, pushGateway, settings} = this.dependencies;
        const {signal} = this.session;
        this.store.setState({settings: await readNotificationSettings(settings)});
        await presenter.configure(buildLabels());

        // A run that was killed during a ring leaves its notification behind.
        await dismissByPrefix(presenter, RING_ID_PREFIX);
        signal.throwIfAborted();

        startRoomNotifier(this.context);
        this.ringNotifier.start();
        signal.addEventListener('abort', presenter.subscribe((response) => this.handleResponse(response)));
        if (pushGateway) {
            signal.addEventListener('abort', pushGateway.onIncoming((payload) => this.handlePush(payload)));
            startPusherRegistration(this.session, pushGateway);
        }
    }

    private watchLanguage(): void {
        const {signal} = this.session;
        const task = createSessionTask('Translating notification channels', signal, () => this.context.presenter.configure(buildLabels()));
        signal.addEventListener('abort', languageStore.subscribe((state, previousState) => {
            if (state.language !== previousState.language) {
                task.requestRun();
            }
        }));
    }

    private watchBadgeCount(): void {
        const query = observeAttentionRoomIds(this.session);
        this.session.signal.addEventListener('abort', query.subscribe(() => {
            const badgeCount = query.getSnapshot().data?.length ?? 0;
            if (badgeCount !== this.store.getState().badgeCount) {
                this.store.setState({badgeCount});
                this.context.presenter.setBadgeCount(badgeCount).catch((error: unknown) => logWarning('Setting the badge failed', error));
            }
        }));
    }

    private handleResponse({action, target}: NotificationResponse): void {
        const {roomId, callId} = target;
        if (action === 'open' || callId === undefined) {
            this.store.setState({selectedTarget: target});
            return;
        }

        this.ringNotifier.removePushedRing({roomId, callId});
        this.session.syncManager.ensureConnected();
        if (action === 'answer') {
            this.session.calls.answerCall({roomId, callId});
        } else {
            this.session.calls.declineCall({roomId, callId});
        }
    }

    /** A ring starts from the push alone. Everything else appears, or clears, through the sync that the push triggers. */
    private handlePush(payload: PushPayload): void {
        if (this.session.store.getState().isInBackground) {
            this.session.syncManager.ensureConnected();
        }

        const hint = parseRingHint(payload);
        if (!hint || payload.room_id === undefined) {
            return;
        }
        const address = {roomId: payload.room_id, callId: hint.call_id};
        if (hint.action === 'start') {
            this.ringNotifier.addPushedRing(address);
        } else if (hint.action === 'stop') {
            this.ringNotifier.removePushedRing(address);
        }
    }
}
