// Shows a notification for each ring while the app is in the background. A ring comes from sync or, earlier, from a push.
// Once sync has reported a call, sync alone decides when it stops. Neither source needs the crypto engine.

import {readOtherMember} from '@calls/queries';
import {buildRingEvent} from '@chancery/protocol/push_api';
import {RING_LIFETIME_MS} from '@chancery/protocol/ring_hint';
import {readIgnoredUserIds} from '@database/ignored_users';
import {createSessionTask} from '@managers/session_task';
import {buildRingId, buildRingNotification} from '@notifications/content';
import {readRuleEvaluator} from '@notifications/queries/push_rules';
import {waitForTimeout} from '@utils/timing';

import type {CallAddress, CallStoreState} from '@calls/types';
import type {NotifierContext} from '@notifications/types';
import type {SystemNotification} from '@typings/platform/notifications';
import type {BackgroundTask} from '@utils/background_task';
import type {StoreApi} from 'zustand/vanilla';

const MAX_KNOWN_RINGS = 100;

export class RingNotifier {
    private readonly context: NotifierContext;
    private readonly callsStore: StoreApi<CallStoreState>;
    private readonly task: BackgroundTask;

    /** The rings that only a push has reported, by notification ID. */
    private readonly pushedRings = new Map<string, CallAddress>();
    private readonly shownIds = new Set<string>();

    /** A late or repeated push must not start these rings. */
    private knownIds: string[] = [];

    constructor(context: NotifierContext, callsStore: StoreApi<CallStoreState>) {
        this.context = context;
        this.callsStore = callsStore;
        this.task = createSessionTask('Updating ring notifications', context.session.signal, () => this.updateNotifications());
    }

    start(): void {
        this.callsStore.subscribe((state, previousState) => {
            if (state.rings !== previousState.rings) {
                this.adoptSyncedRings();
            }
        });
        this.context.session.store.subscribe((state, previousState) => {
            if (state.isInBackground !== previousState.isInBackground) {
                this.task.requestImmediateRun();
            }
        });
        this.adoptSyncedRings();
    }

    addPushedRing(address: CallAddress): void {
        const id = buildRingId(address);
        if (!this.knownIds.includes(id)) {
            this.pushedRings.set(id, address);
            this.task.requestImmediateRun();
            void waitForTimeout(RING_LIFETIME_MS, this.context.session.signal).then(() => this.removePushedRing(address));
        }
    }

    removePushedRing(address: CallAddress): void {
        const id = buildRingId(address);
        this.knownIds = [...this.knownIds, id].slice(-MAX_KNOWN_RINGS);
        this.pushedRings.delete(id);
        this.task.requestImmediateRun();
    }

    private adoptSyncedRings(): void {
        this.callsStore.getState().rings.forEach((ring) => this.removePushedRing(ring));
        this.task.requestImmediateRun();
    }

    private getRingsById(): Map<string, CallAddress> {
        const shouldNotify = this.context.store.getState().settings.ring && this.context.session.store.getState().isInBackground;
        const rings = shouldNotify ? [...this.pushedRings.values(), ...this.callsStore.getState().rings] : [];
        return new Map(rings.map((ring) => [buildRingId(ring), ring]));
    }

    private async updateNotifications(): Promise<void> {
        const {presenter, session} = this.context;
        for (const id of this.shownIds) {
            if (!this.getRingsById().has(id)) {
                await presenter.dismiss(id);
                this.shownIds.delete(id);
            }
        }

        for (const [id, address] of this.getRingsById()) {
            const notification = this.shownIds.has(id) ? undefined : await this.readNotification(address);
            if (notification && this.getRingsById().has(id) && !session.signal.aborted) {
                this.shownIds.add(id);
                await presenter.show(notification);
            }
        }
    }

    /** Resolves to undefined if the ring is silenced or ignored. A push can name a room that sync has not delivered yet. */
    private readNotification(address: CallAddress): Promise<SystemNotification | undefined> {
        const {account: {userId}, database} = this.context.session;
        return database.read(async (reader) => {
            const caller = await readOtherMember(reader, address.roomId, userId);
            const evaluateRules = await readRuleEvaluator(reader, userId, address.roomId);
            const {shouldNotify} = evaluateRules(buildRingEvent(address.roomId, caller?.userId ?? '', userId));
            const isIgnored = (await readIgnoredUserIds(reader)).some((ignoredId) => ignoredId === caller?.userId);
            return shouldNotify && !isIgnored ? buildRingNotification(address, caller) : undefined;
        });
    }
}
