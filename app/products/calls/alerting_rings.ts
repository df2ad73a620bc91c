import type {CallStoreState, IncomingRing} from './types';

/** Returns the rings that show a card and sound. The others can still be answered with their room's call buttons. */
export function selectAlertingRings({rings, isRingingEnabled}: CallStoreState): IncomingRing[] {
    return rings.filter((ring) => isRingingEnabled && !ring.isRoomMuted);
}
