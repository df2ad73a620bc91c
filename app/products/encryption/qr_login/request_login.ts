import {z} from 'zod';

import {logInDevice} from '@actions/remote/session';
import {runAction} from '@actions/run_action';
import {EngineClient} from '@chancery/crypto-engine/client';
import {jsonObjectSchema, userIdSchema} from '@chancery/protocol/room_api';
import {requestJson} from '@client/http';
import {logBackgroundFailure} from '@managers/session_task';
import {getSelectedServer} from '@store/sign_in_state';
import {AppError} from '@utils/errors';

import {runOnLoginChannel} from './login_channel';

import type {SendRequest} from './rendezvous';
import type {QrLoginOptions} from './types';
import type {Runtime} from '@typings/runtime';
import type {Session} from '@typings/session';
import type {ActionResult} from '@utils/errors';

/** The engine stores nothing without an account, but its host creates an empty mirror. */
const STORE_NAME_PREFIX = 'qr-login';

const grantSchema = z.object({userId: userIdSchema, loginToken: z.string(), secrets: jsonObjectSchema});

type Grant = z.output<typeof grantSchema>;

async function receiveGrant({dependencies: {cryptoHost, device, fetch}, store}: Runtime, options: QrLoginOptions): Promise<Grant> {
    const {baseUrl} = getSelectedServer(store);
    const sendRequest: SendRequest = (method, path, body) => requestJson(fetch, {method, url: baseUrl + path, body});
    const storeName = `${STORE_NAME_PREFIX}-${device.createUuid()}`;
    const engine = new EngineClient({openPort: () => cryptoHost.openPort(storeName)});
    const endpoint = {engine, baseUrl, sendRequest, deviceName: device.getDisplayName()};
    try {
        return await runOnLoginChannel({...options, ...endpoint, role: 'new_device'}, async ({channel, checkCode}) => {
            options.onStep({name: 'show_check_code', checkCode});
            const {payload: grant} = await channel.receivePayload(grantSchema);

            // Otherwise anyone who sees the code could sign this device in to an account of their own.
            return channel.promptUser<Grant>((answer) => ({name: 'confirm_account', userId: grant.userId, confirm: () => answer(grant)}));
        });
    } finally {
        engine.close().
            then(() => cryptoHost.deleteStore(storeName)).
            catch((error: unknown) => logBackgroundFailure('Closing the QR login engine', error));
    }
}

async function importSecrets({encryption, recovery}: Session, {secrets}: Grant): Promise<void> {
    await encryption.publishKeys();
    if (!await encryption.services.engine.call('importSecretsBundle', secrets)) {
        throw new AppError('invalid_input', 'The secrets bundle is malformed');
    }
    await recovery.exchangeSecrets();
}

/** The new device's side. If the secrets cannot be imported, the device is signed in and unverified, as after a password. */
export function signInWithQrCode(runtime: Runtime, options: QrLoginOptions): Promise<ActionResult> {
    return runAction(async () => {
        const grant = await receiveGrant(runtime, options);
        const prepareSession = (session: Session) => importSecrets(session, grant).catch((error: unknown) => {
            logBackgroundFailure('Importing the secrets bundle', error);
        });
        await logInDevice(runtime, 'qr_login_ended', async (accounts, baseUrl, device) => {
            const credentials = await accounts.exchangeLoginToken(baseUrl, grant.loginToken, device);
            if (credentials.userId !== grant.userId) {
                throw new AppError('qr_code_used', `The login token belongs to ${credentials.userId}, not to ${grant.userId}`);
            }
            return credentials;
        }, prepareSession);
    });
}
