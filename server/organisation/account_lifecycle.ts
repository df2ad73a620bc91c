import {UserEntity} from '#database/entities/accounts';
import {deletePendingGrants} from '#sign_in/credential_changes';
import {MatrixError} from '@chancery/protocol/errors';
import {isGuestUser} from '@chancery/protocol/guest_api';

import {assertNotLastAdministrator, updateAdminFlag} from './administrators.ts';
import {recordAudit} from './audit_log.ts';

import type {Devices} from '#accounts/devices';
import type {DeviceAddress} from '#accounts/session';
import type {User} from '#database/entities/accounts';
import type {SqlExecutor} from '#database/sql';
import type {Stream} from '#stream/stream';
import type {Actor} from './audit_log.ts';
import type {Departures} from './departures.ts';

type Dependencies = {departures: Departures; devices: Devices; stream: Stream};

export function createUnknownAccountError(userId: string): MatrixError {
    return new MatrixError(404, 'M_NOT_FOUND', `There is no account ${userId}`);
}

async function loadUser({manager}: SqlExecutor, userId: string): Promise<User> {
    const user = await manager.findOneBy(UserEntity, {userId});
    if (!user) {
        throw createUnknownAccountError(userId);
    }
    return user;
}

/** Administrative changes of an account's access. Each is idempotent, and is audited only if it changes something. */
export class AccountLifecycle {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    /** The access tokens are kept, so that each device learns why it is refused and wipes itself. */
    async deactivateUser(actor: Actor, userId: string): Promise<void> {
        const {departures, devices, stream} = this.#dependencies;
        await stream.write(async (transaction) => {
            if ((await loadUser(transaction, userId)).deactivatedTs !== null) {
                return;
            }
            await assertNotLastAdministrator(transaction, userId);
            await transaction.manager.update(UserEntity, {userId}, {deactivatedTs: Date.now(), isAdmin: false});
            await deletePendingGrants(transaction.manager, userId);
            await devices.deleteDeviceRows(transaction, userId);
            await departures.enqueue(transaction, userId);
            await recordAudit(transaction, actor, {action: 'user_deactivated', userId});
            transaction.notify('session', userId);
        });
        await departures.leaveResidentRooms(userId);
    }

    /** The account can sign in as before. It regains neither its devices, its rooms nor the admin flag, and a lock stays. */
    async reactivateUser(actor: Actor, userId: string): Promise<void> {
        const {departures, devices, stream} = this.#dependencies;
        await departures.leaveAllRooms(userId);
        await stream.write(async (transaction) => {
            if ((await loadUser(transaction, userId)).deactivatedTs === null) {
                return;
            }
            await transaction.manager.update(UserEntity, {userId}, {deactivatedTs: null});
            await devices.revokeDevices(transaction, userId);
            await recordAudit(transaction, actor, {action: 'user_reactivated', userId});
        });
    }

    /**
     * A lock refuses logins and requests at once. It keeps devices, tokens, rooms and the admin flag, so that unlocking restores
     * everything. It therefore applies to the last administrator too.
     */
    setUserLocked(actor: Actor, userId: string, isLocked: boolean): Promise<void> {
        return this.#dependencies.stream.write(async (transaction) => {
            const wasLocked = (await loadUser(transaction, userId)).lockedTs !== null;
            if (wasLocked === isLocked) {
                return;
            }
            await transaction.manager.update(UserEntity, {userId}, {lockedTs: isLocked ? Date.now() : null});
            await recordAudit(transaction, actor, {action: isLocked ? 'user_locked' : 'user_unlocked', userId});
            transaction.notify('session', userId);
        });
    }

    setAdminFlag(actor: Actor, userId: string, isAdmin: boolean): Promise<void> {
        return this.#dependencies.stream.write(async (transaction) => {
            const {deactivatedTs} = await loadUser(transaction, userId);
            if (isAdmin && (isGuestUser(userId) || deactivatedTs !== null)) {
                throw new MatrixError(400, 'M_INVALID_PARAM', `${userId} is a guest or deactivated, and cannot be an administrator`);
            }
            await updateAdminFlag(transaction, actor, userId, isAdmin);
        });
    }

    async signOutDevice(actor: Actor, {userId, deviceId}: DeviceAddress): Promise<void> {
        const {devices, stream} = this.#dependencies;
        const {display_name: deviceName} = await devices.getDevice({userId, deviceId});
        const detail = deviceName ? `${deviceName} (${deviceId})` : deviceId;
        await stream.write(async (transaction) => {
            await devices.revokeDevices(transaction, userId, [deviceId]);
            await recordAudit(transaction, actor, {action: 'device_signed_out', userId, detail});
        });
    }
}
