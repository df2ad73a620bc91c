import {z} from 'zod';

import type {HttpClient} from '#network/http_client';
import type {LeasedPusher} from './delivery_store.ts';
import type {PushPayload} from '@chancery/protocol/push_api';

export const GATEWAY_TIMEOUT_MS = 10_000;

const MAX_RESPONSE_BYTES = 16_384;

const responseSchema = z.object({rejected: z.array(z.string()).nullish()});

/** Calls the Push Gateway API, and resolves to whether the gateway rejects the pushkey. Throws for a failure that merits a retry. */
export async function postToGateway(httpClient: HttpClient, lease: LeasedPusher, payload: PushPayload): Promise<{isRejected: boolean}> {
    const {app_id: appId, pushkey, data: {url, ...data}} = lease.pusher;
    const {origin, pathname, search} = new URL(url);
    const device = {app_id: appId, pushkey, pushkey_ts: Math.floor(lease.pushkeyTs / 1_000), data};
    const {status, body} = await httpClient.sendRequest({
        method: 'POST',
        origin,
        path: pathname + search,
        headers: {'content-type': 'application/json'},
        body: JSON.stringify({notification: {...payload, prio: payload.event_id === undefined ? 'low' : 'high', devices: [device]}}),
        timeoutMs: GATEWAY_TIMEOUT_MS,
        maxResponseBytes: MAX_RESPONSE_BYTES,
    });
    if (status !== 200) {
        throw new Error(`The push gateway at ${origin} returned status ${status}`);
    }
    return {isRejected: responseSchema.parse(JSON.parse(body)).rejected?.includes(pushkey) ?? false};
}
