import {IsNull, Not} from 'typeorm';

import {UserEntity} from '#database/entities/accounts';
import {AdminErrcode} from '@chancery/protocol/admin_api';
import {MatrixError} from '@chancery/protocol/errors';

import {recordAudit} from './audit_log.ts';

import type {StreamTransaction} from '#stream/types';
import type {Actor} from './audit_log.ts';

/** Stream writes are serialised across processes, so two administrators cannot remove each other concurrently. */
export async function isLastAdministrator({manager}: StreamTransaction, userId: string): Promise<boolean> {
    return await manager.existsBy(UserEntity, {userId, isAdmin: true}) &&
        !await manager.existsBy(UserEntity, {userId: Not(userId), isAdmin: true, lockedTs: IsNull()});
}

export async function assertNotLastAdministrator(transaction: StreamTransaction, userId: string): Promise<void> {
    if (await isLastAdministrator(transaction, userId)) {
        throw new MatrixError(400, AdminErrcode.LastAdministrator, `${userId} is the last administrator`);
    }
}

/** The only write of an existing account's admin flag. Without a change it records nothing. */
export async function updateAdminFlag(transaction: StreamTransaction, actor: Actor, userId: string, isAdmin: boolean): Promise<void> {
    if (!isAdmin) {
        await assertNotLastAdministrator(transaction, userId);
    }
    const {affected} = await transaction.manager.update(UserEntity, {userId, isAdmin: !isAdmin}, {isAdmin});
    if (affected === 1) {
        transaction.notify('session', userId);
        await recordAudit(transaction, actor, {action: isAdmin ? 'admin_granted' : 'admin_revoked', userId});
    }
}
