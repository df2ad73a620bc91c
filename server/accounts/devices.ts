import {In} from 'typeorm';

import {AccessTokenEntity, DeviceEntity} from '#database/entities/accounts';
import {MatrixError} from '@chancery/protocol/errors';

import type {Database} from '#database/database';
import type {Device} from '#database/entities/accounts';
import type {DeviceLists} from '#keys/device_lists';
import type {Stream} from '#stream/stream';
import type {StreamTransaction} from '#stream/types';
import type {AuthRequest, InteractiveAuth} from './interactive_auth.ts';
import type {LastSeenTracker} from './last_seen.ts';
import type {DeviceAddress} from './session.ts';

type Dependencies = {
    database: Database;
    stream: Stream;
    deviceLists: DeviceLists;
    interactiveAuth: InteractiveAuth;
    lastSeen: LastSeenTracker;
};

type DeviceInfo = {
    device_id: string;
    display_name?: string;
    last_seen_ip: string;
    last_seen_ts: number;
};

function formatDevice({deviceId, displayName, lastSeenIp, lastSeenTs}: Device): DeviceInfo {
    return {device_id: deviceId, display_name: displayName ?? undefined, last_seen_ip: lastSeenIp, last_seen_ts: lastSeenTs};
}

export class Devices {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    /** Most recently seen first. */
    async listDevices(userId: string): Promise<DeviceInfo[]> {
        const {database, lastSeen} = this.#dependencies;
        await lastSeen.flushUser(userId);
        return (await database.manager.find(DeviceEntity, {where: {userId}, order: {lastSeenTs: 'DESC'}})).map(formatDevice);
    }

    async getDevice({userId, deviceId}: DeviceAddress): Promise<DeviceInfo> {
        const device = (await this.listDevices(userId)).find((candidate) => candidate.device_id === deviceId);
        if (!device) {
            throw new MatrixError(404, 'M_NOT_FOUND', `The account has no device ${deviceId}`);
        }
        return device;
    }

    /** Without `displayName`, only checks that the device exists. */
    async renameDevice({userId, deviceId}: DeviceAddress, displayName: string | undefined): Promise<void> {
        const device = await this.getDevice({userId, deviceId});
        if (displayName === undefined || displayName === device.display_name) {
            return;
        }

        const {stream, deviceLists} = this.#dependencies;
        await stream.write(async (transaction) => {
            await transaction.manager.update(DeviceEntity, {userId, deviceId}, {displayName});
            await deviceLists.recordChange(transaction, {userId, deviceIds: [deviceId]});
        });
    }

    /** Signs out `deviceIds` after user-interactive authentication. Unknown IDs are ignored. */
    async deleteDevices(request: AuthRequest, deviceIds: string[]): Promise<void> {
        await this.#dependencies.interactiveAuth.confirmOperation(request, ['delete_devices', ...deviceIds.toSorted()]);
        await this.signOut(request.session.userId, deviceIds);
    }

    /** Revokes the access tokens of `deviceIds`, by default of all the user's devices, and deletes the devices. */
    signOut(userId: string, deviceIds?: string[]): Promise<void> {
        return this.#dependencies.stream.write((transaction) => this.revokeDevices(transaction, userId, deviceIds));
    }

    /** Does what `signOut` does, as part of a larger write. */
    async revokeDevices(transaction: StreamTransaction, userId: string, deviceIds?: string[]): Promise<void> {
        await transaction.manager.delete(AccessTokenEntity, {userId, ...deviceIds && {deviceId: In(deviceIds)}});
        transaction.notify('session', userId);
        await this.deleteDeviceRows(transaction, userId, deviceIds);
    }

    /** Foreign keys extend the deletion to the devices' keys and undelivered messages. */
    async deleteDeviceRows(transaction: StreamTransaction, userId: string, deviceIds?: string[]): Promise<void> {
        const rows = await transaction.query<{device_id: string}>(
            'DELETE FROM devices WHERE user_id = $1 AND ($2::text[] IS NULL OR device_id = ANY ($2)) RETURNING device_id',
            [userId, deviceIds],
        );
        if (rows.length > 0) {
            await this.#dependencies.deviceLists.recordChange(transaction, {userId, deviceIds: rows.map((row) => row.device_id)});
        }
    }
}
