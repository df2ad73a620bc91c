import type {SyncBatch} from '@client/sync_batch';
import type {SessionContext} from '@typings/session';

/** A smaller difference is network latency. */
const MIN_CORRECTION_MS = 5_000;

/** Derives the homeserver's time from an event's `age`, so that expiry times hold on a device whose clock is wrong. */
export function storeServerClockOffset({store}: SessionContext, {rooms}: SyncBatch): void {
    const event = rooms.flatMap((room) => room.timelineEvents.slice(-1)).find(({unsigned}) => unsigned?.age !== undefined);
    if (event?.unsigned?.age === undefined) {
        return;
    }

    const serverClockOffsetMs = (event.origin_server_ts + event.unsigned.age) - Date.now();
    if (Math.abs(serverClockOffsetMs - (store.getState().serverClockOffsetMs ?? 0)) >= MIN_CORRECTION_MS) {
        store.setState({serverClockOffsetMs});
    }
}
