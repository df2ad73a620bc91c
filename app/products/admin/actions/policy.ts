import {z} from 'zod';

import {runAction} from '@actions/run_action';
import {buildAdminPath, fetchAdminResource, requestAsAdmin, sendAdminCommand} from '@admin/client';
import {partnerStatusSchema, policySchema} from '@chancery/protocol/policy_api';
import {parseResponse} from '@client/http';

import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

const POLICY_PATH = buildAdminPath('policy');

const partnersResponseSchema = z.object({partners: z.array(partnerStatusSchema)});

function fetchPolicy(session: SessionContext) {
    return fetchAdminResource(session, POLICY_PATH, policySchema);
}

export function fetchPolicyWithPartners(session: SessionContext) {
    return runAction(async () => {
        const paths = [POLICY_PATH, buildAdminPath('policy', 'partners')];
        const [policy, partners] = await Promise.all(paths.map((path) => requestAsAdmin(session, 'GET', path)));
        return {...parseResponse(policySchema, policy), ...parseResponse(partnersResponseSchema, partners)};
    });
}

export function setGuestAccess(session: SessionContext, guestAccess: boolean) {
    return sendAdminCommand(session, 'PUT', POLICY_PATH, {guestAccess});
}

/** Starts from the server's list, so that a screen that has been open for long does not undo another administrator's change. */
async function updateAllowList(session: SessionContext, transform: (serverNames: string[]) => string[]): Promise<ActionResult> {
    const {data: policy, error} = await fetchPolicy(session);
    return error ? {error} : sendAdminCommand(session, 'PUT', POLICY_PATH, {federationAllow: transform(policy.federationAllow)});
}

export function allowServers(session: SessionContext, addedNames: string[]) {
    return updateAllowList(session, (serverNames) => [...new Set([...serverNames, ...addedNames])]);
}

export function disallowServer(session: SessionContext, removedName: string) {
    return updateAllowList(session, (serverNames) => serverNames.filter((serverName) => serverName !== removedName));
}
