import {z} from 'zod';

import {runAction} from '@actions/run_action';
import {buildApprovalStatement} from '@chancery/protocol/qr_login_api';
import {parseResponse} from '@client/http';
import {AppError} from '@utils/errors';

import {runOnLoginChannel} from './login_channel';

import type {QrLoginOptions} from './types';
import type {Session} from '@typings/session';
import type {ActionResult} from '@utils/errors';

const approvalSchema = z.object({loginToken: z.string()});

/** The signed-in device's side. It releases a login token and the account's secrets after one correct entry of the check code. */
export function approveQrLogin({account, client, device, encryption}: Session, options: QrLoginOptions): Promise<ActionResult> {
    const {engine} = encryption.services;
    const endpoint = {engine, baseUrl: account.server.baseUrl, sendRequest: client.request, deviceName: device.getDisplayName()};

    return runAction(() => runOnLoginChannel({...options, ...endpoint, role: 'signed_in_device'}, async (connection) => {
        const {channel, otherDeviceName, checkCode} = connection;
        const enteredCode = await channel.promptUser<number>((approve) => ({name: 'approval', deviceName: otherDeviceName, approve}));
        if (enteredCode !== checkCode) {
            throw new AppError('check_code_mismatch', 'The entered check code differs from that of the secure channel');
        }

        const secrets = await engine.call('exportSecretsBundle', null);
        if (!secrets) {
            throw new AppError('missing_identity_keys', 'This device lacks the private cross-signing keys');
        }
        const statement = buildApprovalStatement(channel.rendezvous.id, account.deviceId);
        const signatures = await engine.call('signCanonicalJson', JSON.stringify(statement));
        const {loginToken} = parseResponse(approvalSchema, await channel.rendezvous.request('POST', '/approval', {signatures}));
        await channel.sendPayload({userId: account.userId, loginToken, secrets});
    }));
}
