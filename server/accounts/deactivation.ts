import {IsNull, Not} from 'typeorm';

import {UserEntity} from '#database/entities/accounts';
import {MatrixError} from '@chancery/protocol/errors';

import {removeFromDirectory} from './user_directory.ts';

import type {Stream} from '#stream/stream';
import type {Devices} from './devices.ts';
import type {EntityManager} from 'typeorm';

async function assertCanDeactivate(manager: EntityManager, userId: string): Promise<void> {
    const user = await manager.findOneBy(UserEntity, {userId});
    if (!user) {
        throw new MatrixError(404, 'M_NOT_FOUND', `There is no account ${userId}`);
    }
    if (user.isAdmin && !await manager.existsBy(UserEntity, {userId: Not(userId), isAdmin: true, deactivatedTs: IsNull()})) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'The last administrator cannot be deactivated');
    }
}

/** Ends all access of the account, deletes its devices and removes it from the directory. Its room memberships are unchanged. */
export function deactivateUser({stream, devices}: {stream: Stream; devices: Devices}, userId: string): Promise<void> {
    return stream.write(async (transaction) => {
        await assertCanDeactivate(transaction.manager, userId);
        await transaction.manager.update(UserEntity, {userId, deactivatedTs: IsNull()}, {deactivatedTs: Date.now()});
        await removeFromDirectory(transaction, userId);
        await devices.deleteDeviceRows(transaction, userId);
        transaction.notify('session', userId);
    });
}
