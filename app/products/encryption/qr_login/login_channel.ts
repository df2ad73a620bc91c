/**
 * The encrypted channel between the two devices of a QR login.
 *
 * The code holds a public key and the ID of a rendezvous, and no secret. The scanning device sends a greeting to that key, and
 * the showing device answers with its own. Both then know a check code that is particular to this channel. Someone who
 * photographs the code and connects first gets a different channel from the intended device, which then shows no check code.
 */
import {z} from 'zod';

import {rendezvousIdSchema} from '@chancery/protocol/qr_login_api';
import {logBackgroundFailure} from '@managers/session_task';
import {AppError, toAppError} from '@utils/errors';

import {createRendezvousId, Rendezvous, type SendRequest} from './rendezvous';

import type {QrLoginOptions, QrLoginStep} from './types';
import type {EngineClient} from '@chancery/crypto-engine/client';
import type {LoginRole} from '@chancery/crypto-engine/qr_login_messages';
import type {JsonObject} from '@chancery/protocol/events';

type ChannelOptions = QrLoginOptions & {
    engine: EngineClient;
    role: LoginRole;
    baseUrl: string;
    sendRequest: SendRequest;
    deviceName: string;
};

type Connection = {
    channel: LoginChannel;
    otherDeviceName: string;
    checkCode: number;
};

const greetingSchema = z.object({deviceName: z.string()});

class LoginChannel {
    readonly rendezvous: Rendezvous;
    private readonly options: ChannelOptions;

    constructor(rendezvousId: string, options: ChannelOptions) {
        this.rendezvous = new Rendezvous(rendezvousId, options.sendRequest);
        this.options = options;
    }

    async sendPayload(payload: JsonObject): Promise<void> {
        const message = await this.options.engine.call('encryptLoginMessage', JSON.stringify(payload));

        // After an abort, the engine's channel can belong to the next login, which has not been approved.
        if (message === null || this.options.signal.aborted) {
            throw new AppError('qr_login_ended', 'The secure channel is closed');
        }
        await this.rendezvous.sendMessage(message);
    }

    async receivePayload<Payload>(schema: z.ZodType<Payload>): Promise<{payload: Payload; checkCode: number}> {
        const {engine, signal} = this.options;
        const decrypted = await engine.call('decryptLoginMessage', await this.rendezvous.receiveMessage(signal));
        const result = schema.safeParse(decrypted?.payload);
        if (!decrypted || !result.success) {
            throw new AppError('qr_code_used', 'A rendezvous message is not from the other end of the secure channel');
        }
        return {payload: result.data, checkCode: decrypted.checkCode};
    }

    /** Publishes the step that `createStep` returns, and resolves with the answer that the view passes to it. */
    promptUser<Answer>(createStep: (answer: (value: Answer) => void) => QrLoginStep): Promise<Answer> {
        const {signal, onStep} = this.options;
        return new Promise((resolve, reject) => {
            const rejectPrompt = () => reject(new AppError('cancelled', 'The QR login was aborted'));
            if (signal.aborted) {
                rejectPrompt();
                return;
            }
            signal.addEventListener('abort', rejectPrompt);
            onStep(createStep((value) => {
                onStep({name: 'connecting'});
                resolve(value);
            }));
        });
    }
}

async function prepareScanningSide(options: ChannelOptions, code: number[]) {
    const {engine, role, baseUrl, deviceName} = options;
    const scan = await engine.call('scanLoginCode', {code, role, plaintext: JSON.stringify({deviceName})});
    if (!scan || !rendezvousIdSchema.safeParse(scan.rendezvousId).success) {
        throw new AppError('invalid_qr_code', `Expected a login code for the role ${role} to scan`);
    }

    // The address in the code only explains a failure. The app contacts no server other than its own.
    const channel = new LoginChannel(scan.rendezvousId, options);
    const exchangeGreetings = async () => {
        await channel.rendezvous.sendMessage(scan.message).catch((error: unknown) => {
            const isOtherServer = toAppError(error).code === 'qr_login_ended' && scan.baseUrl.replace(/\/$/, '') !== baseUrl;
            throw isOtherServer ? new AppError('qr_code_other_server', `The code is for ${scan.baseUrl}, not ${baseUrl}`, error) : error;
        });
        return channel.receivePayload(greetingSchema);
    };
    return {channel, exchangeGreetings};
}

async function prepareShowingSide(options: ChannelOptions) {
    const {engine, role, baseUrl, deviceName, sendRequest, onStep} = options;
    const rendezvousId = await createRendezvousId(sendRequest);
    const channel = new LoginChannel(rendezvousId, options);
    const exchangeGreetings = async () => {
        onStep({name: 'show_code', code: await engine.call('createLoginCode', {baseUrl, rendezvousId, role})});
        const greeting = await channel.receivePayload(greetingSchema);
        await channel.sendPayload({deviceName});
        return greeting;
    };
    return {channel, exchangeGreetings};
}

/** Connects to the other device and runs `operation`. Any failure deletes the rendezvous, which ends the login on both devices. */
export async function runOnLoginChannel<Result>(options: ChannelOptions, operation: (connection: Connection) => Promise<Result>) {
    const {scannedCode} = options;
    const {channel, exchangeGreetings} = await (scannedCode ? prepareScanningSide(options, scannedCode) : prepareShowingSide(options));
    try {
        const {payload, checkCode} = await exchangeGreetings();
        return await operation({channel, otherDeviceName: payload.deviceName, checkCode});
    } catch (error) {
        channel.rendezvous.request('DELETE').catch((cause: unknown) => logBackgroundFailure('Deleting the rendezvous', cause));
        throw error;
    }
}
