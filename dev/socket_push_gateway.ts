import {parseRingHint, RING_HINT_KEY, RING_LIFETIME_MS} from '@chancery/protocol/ring_hint';

import type {PushPayload} from '@chancery/protocol/push_api';
import type {SocketSyncResponse} from '@chancery/protocol/socket_api';
import type {PushGateway} from '@notifications/push_gateway';
import type {ConnectSocket} from '@typings/socket';

type SocketPushGateway = {
    pushGateway: PushGateway;

    /** The sync responses of its connections feed `pushGateway`. */
    connectSocket: ConnectSocket;
};

/** Of the account's own events, only the end of a ring concerns its devices. */
function listPayloads({rooms}: SocketSyncResponse, userId: string | undefined): PushPayload[] {
    return Object.entries(rooms?.join ?? {}).flatMap(([roomId, room]) => (room.timeline?.events ?? []).flatMap((event) => {
        const hint = parseRingHint(event.content);
        const isRecent = Date.now() - event.origin_server_ts < RING_LIFETIME_MS;
        const isIncoming = event.sender !== userId && event.state_key === undefined && hint?.action !== 'none';
        const payload = {room_id: roomId, event_id: event.event_id, [RING_HINT_KEY]: hint};
        return isRecent && (isIncoming || hint?.action === 'stop') ? payload : [];
    }));
}

/** Returns a gateway that needs no push service, and so works only while the app runs. The app applies the push rules. */
export function createSocketPushGateway(connectSocket: ConnectSocket, readUserId: () => Promise<string | undefined>): SocketPushGateway {
    const handlers = new Set<(payload: PushPayload) => void>();
    return {
        pushGateway: {
            register: () => Promise.resolve(undefined),
            onIncoming(handler) {
                handlers.add(handler);
                return () => handlers.delete(handler);
            },
        },
        async connectSocket(...connectArguments) {
            const [connection, userId] = await Promise.all([connectSocket(...connectArguments), readUserId()]);
            return {
                ...connection,
                async requestSync(request) {
                    const response = await connection.requestSync(request);
                    listPayloads(response, userId).forEach((payload) => handlers.forEach((handler) => handler(payload)));
                    return response;
                },
            };
        },
    };
}
