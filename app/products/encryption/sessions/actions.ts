import {z} from 'zod';

import {runWithReauthentication} from '@actions/remote/reauthentication';
import {runAction} from '@actions/run_action';
import {CLIENT_API_PATH, parseResponse} from '@client/http';

import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export type OwnDevice = {
    deviceId: string;
    displayName?: string;
    lastSeenTs: number;
    lastSeenAddress: string;
    trust: 'unverified' | 'verified';
};

const deviceListSchema = z.object({
    devices: z.array(z.object({
        device_id: z.string(),
        display_name: z.string().optional(),
        last_seen_ts: z.int(),
        last_seen_ip: z.string(),
    })),
});

/** Lists the account's signed-in devices, most recently seen first. */
export function fetchOwnDevices({client, encryption: {services}}: SessionContext): Promise<ActionResult<OwnDevice[]>> {
    return runAction(async () => {
        const [response] = await Promise.all([client.request('GET', `${CLIENT_API_PATH}/devices`), services.keyExchange.queryOwnKeys()]);
        const signedDeviceIds = await services.engine.call('listOwnCrossSignedDeviceIds', null);
        return parseResponse(deviceListSchema, response).devices.map((device): OwnDevice => ({
            deviceId: device.device_id,
            displayName: device.display_name,
            lastSeenTs: device.last_seen_ts,
            lastSeenAddress: device.last_seen_ip,
            trust: signedDeviceIds.includes(device.device_id) ? 'verified' : 'unverified',
        }));
    });
}

/** The device wipes itself when it next reaches the server. */
export function signOutDevice(session: SessionContext, deviceId: string): Promise<ActionResult> {
    return runAction(async () => {
        const path = `${CLIENT_API_PATH}/delete_devices`;
        await runWithReauthentication(session, (auth) => session.client.request('POST', path, {devices: [deviceId], auth}));
    });
}
