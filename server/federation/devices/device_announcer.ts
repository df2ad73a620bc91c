/**
 * Tells other servers that the keys of a local user changed.
 *
 * The `m.device_list_update` EDUs of one user form a single chain, in which `prev_id` names the preceding `stream_id`. A peer
 * that has the predecessor applies the update, and any other peer fetches the whole list. So repeating the last update is
 * enough to correct a peer that has missed any number of them.
 */
import {Any} from 'typeorm';

import {LatestDeviceUpdateEntity} from '#database/entities/federated_devices';
import {loadDeviceKeys, loadIdentities, loadIdentity} from '#keys/key_store';

import {listInvitingServers, listSharingServers} from './shared_rooms.ts';

import type {SqlExecutor} from '#database/sql';
import type {Edu, Outbox} from '#federation/outbox/outbox';
import type {DeviceListChange} from '#keys/device_lists';
import type {Identity} from '#keys/key_store';
import type {DeviceKeys} from '#keys/schemas';
import type {StreamTransaction} from '#stream/types';
import type {NewSharing} from './shared_rooms.ts';

export const DEVICE_LIST_UPDATE_EDU = 'm.device_list_update';
export const SIGNING_KEY_UPDATE_EDU = 'm.signing_key_update';

type DeviceUpdate = {
    user_id: string;
    device_id: string;
    stream_id: number;
    prev_id: number[];
    deleted: boolean;
    keys?: DeviceKeys;
};

/** Device names stay inside the organisation. */
export function removeDeviceName(device: DeviceKeys): DeviceKeys {
    return {...device, unsigned: undefined};
}

export async function loadLatestDeviceUpdates({manager}: SqlExecutor, userIds: string[]): Promise<Map<string, DeviceUpdate>> {
    const rows = await manager.findBy(LatestDeviceUpdateEntity, {userId: Any(userIds)});
    return new Map(rows.map((row) => [row.userId, JSON.parse(row.contentJson) as DeviceUpdate]));
}

/** Stream IDs follow the clock, so that they do not repeat after the database is restored from a backup. */
async function appendDeviceUpdates(transaction: StreamTransaction, userId: string, deviceIds: string[]): Promise<DeviceUpdate[]> {
    const devices = new Map((await loadDeviceKeys(transaction, [userId])).map((device) => [device.device_id, removeDeviceName(device)]));
    let latestUpdate = (await loadLatestDeviceUpdates(transaction, [userId])).get(userId);
    const updates = [];
    for (const deviceId of deviceIds) {
        latestUpdate = {
            user_id: userId,
            device_id: deviceId,
            stream_id: Math.max(Date.now(), (latestUpdate?.stream_id ?? 0) + 1),
            prev_id: latestUpdate ? [latestUpdate.stream_id] : [],
            deleted: !devices.has(deviceId),
            keys: devices.get(deviceId),
        };
        updates.push(latestUpdate);
    }
    await transaction.manager.upsert(LatestDeviceUpdateEntity, {userId, contentJson: JSON.stringify(latestUpdate)}, ['userId']);
    return updates;
}

function buildEdus(deviceUpdates: DeviceUpdate[], {master, self_signing: selfSigning}: Identity = {}): Edu[] {
    const identityUpdates = master ? [{user_id: master.user_id, master_key: master, self_signing_key: selfSigning}] : [];
    return [
        ...identityUpdates.map((content) => ({edu_type: SIGNING_KEY_UPDATE_EDU, content})),
        ...deviceUpdates.map((content) => ({edu_type: DEVICE_LIST_UPDATE_EDU, content})),
    ];
}

export class DeviceAnnouncer {
    readonly #outbox: Outbox;

    constructor({outbox}: {outbox: Outbox}) {
        this.#outbox = outbox;
    }

    /** Invitees receive room keys, so an invite in either direction counts as a shared room. */
    async announceChange(transaction: StreamTransaction, {userId, deviceIds = [], hasCrossSigningChange}: DeviceListChange): Promise<void> {
        const edus = buildEdus(
            deviceIds.length > 0 ? await appendDeviceUpdates(transaction, userId, deviceIds) : [],
            hasCrossSigningChange ? await loadIdentity(transaction, userId) : undefined,
        );
        if (edus.length === 0) {
            return;
        }

        const serversByUser = await listSharingServers(transaction, [userId], ['join', 'invite']);
        const destinations = [...serversByUser.get(userId), ...await listInvitingServers(transaction, userId)];
        edus.forEach((edu) => this.#outbox.enqueueEdu(transaction, edu, destinations));
    }

    /** Corrects the copies that servers cached while they received no updates. */
    async repeatLatestUpdates(transaction: StreamTransaction, sharings: NewSharing[]): Promise<void> {
        const userIds = sharings.map(({userId}) => userId);
        const updates = await loadLatestDeviceUpdates(transaction, userIds);
        const identities = await loadIdentities(transaction, userIds);
        for (const {userId, serverNames} of sharings) {
            const update = updates.get(userId);
            const edus = buildEdus(update ? [update] : [], identities.get(userId));
            edus.forEach((edu) => this.#outbox.enqueueEdu(transaction, edu, serverNames));
        }
    }
}
