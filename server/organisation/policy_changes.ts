import {IS_GUEST_SQL} from '#accounts/locking';

import {recordAudit} from './audit_log.ts';
import {isServerListed} from './policy.ts';

import type {FederatedDevices} from '#federation/devices/device_services';
import type {Stream} from '#stream/stream';
import type {StreamTransaction} from '#stream/types';
import type {Actor} from './audit_log.ts';
import type {Policy} from './policy.ts';
import type {OrganisationPolicy, PolicyUpdate} from '@chancery/protocol/policy_api';

const SELECT_SIGNED_IN_GUESTS = `SELECT DISTINCT user_id FROM access_tokens WHERE ${IS_GUEST_SQL}`;

async function invalidateGuestSessions(transaction: StreamTransaction): Promise<void> {
    for (const guest of await transaction.query<{user_id: string}>(SELECT_SIGNED_IN_GUESTS)) {
        transaction.notify('session', guest.user_id);
    }
}

async function recordAllowListChange(transaction: StreamTransaction, actor: Actor, previous: string[], current: string[]): Promise<void> {
    const addedNames = current.filter((name) => !previous.includes(name));
    const removedNames = previous.filter((name) => !current.includes(name));
    if (addedNames.length > 0) {
        await recordAudit(transaction, actor, {action: 'servers_allowed', detail: addedNames.join(', ')});
    }
    if (removedNames.length > 0) {
        await recordAudit(transaction, actor, {action: 'servers_disallowed', detail: removedNames.join(', ')});
    }
}

/** Updates the policy and audits the differences. */
export function changePolicy(
    {federatedDevices, policy, stream}: {federatedDevices: FederatedDevices; policy: Policy; stream: Stream},
    actor: Actor,
    update: PolicyUpdate,
): Promise<OrganisationPolicy> {
    return stream.write(async (transaction) => {
        const previous = await policy.getPolicy(transaction);
        const current = await policy.updatePolicy(update, transaction);
        await recordAllowListChange(transaction, actor, previous.federationAllow, current.federationAllow);
        if (current.federationAllow.some((name) => !isServerListed(previous, name))) {
            await federatedDevices.resumeContact(transaction, (name) => isServerListed(current, name) && !isServerListed(previous, name));
        }
        if (current.guestAccess !== previous.guestAccess) {
            await invalidateGuestSessions(transaction);
            await recordAudit(transaction, actor, {action: current.guestAccess ? 'guest_access_enabled' : 'guest_access_disabled'});
        }
        return current;
    });
}
