import {z} from 'zod';

import {MatrixError} from '@chancery/protocol/errors';
import {QR_CODE_LIFETIME_MS, QR_LOGIN_PATH, rendezvousIdSchema} from '@chancery/protocol/qr_login_api';
import {parseResponse} from '@client/http';
import {AppError, toAppError} from '@utils/errors';
import {waitForTimeout} from '@utils/timing';

import type {JsonObject} from '@chancery/protocol/events';
import type {HttpMethod} from '@client/http';
import type {ErrorCode} from '@utils/errors';

export type SendRequest = (method: HttpMethod, path: string, body?: JsonObject) => Promise<JsonObject>;

const POLL_INTERVAL_MS = 500;
const ERROR_CODES_BY_STATUS = new Map<number, ErrorCode>([[404, 'qr_login_ended'], [409, 'qr_code_used']]);

const creationSchema = z.object({rendezvousId: rendezvousIdSchema});
const messageListSchema = z.object({messages: z.array(z.string())});

export async function createRendezvousId(sendRequest: SendRequest): Promise<string> {
    return parseResponse(creationSchema, await sendRequest('POST', QR_LOGIN_PATH, {})).rendezvousId;
}

/** A list of messages on the server, to which two devices append in turn. */
export class Rendezvous {
    readonly id: string;
    private readonly sendRequest: SendRequest;
    private readonly deadlineTs = Date.now() + QR_CODE_LIFETIME_MS;
    private nextIndex = 0;

    constructor(id: string, sendRequest: SendRequest) {
        this.id = id;
        this.sendRequest = sendRequest;
    }

    async sendMessage(message: string): Promise<void> {
        await this.request('PUT', `/messages/${this.nextIndex++}`, {message});
    }

    async receiveMessage(signal: AbortSignal): Promise<string> {
        const index = this.nextIndex++;
        while (!signal.aborted) {
            const message = (await this.pollMessages())[index];
            if (message !== undefined) {
                return message;
            }
            await waitForTimeout(POLL_INTERVAL_MS, signal);
        }
        throw new AppError('cancelled', 'The QR login was aborted');
    }

    /** `subpath` is relative to the rendezvous. */
    async request(method: HttpMethod, subpath = '', body?: JsonObject): Promise<JsonObject> {
        try {
            return await this.sendRequest(method, `${QR_LOGIN_PATH}/${this.id}${subpath}`, body);
        } catch (error) {
            const code = error instanceof MatrixError ? ERROR_CODES_BY_STATUS.get(error.status) : undefined;
            throw code ? new AppError(code, `The rendezvous refused ${method} ${subpath}`, error) : error;
        }
    }

    /** Tolerates a lost connection until the rendezvous expires. */
    private async pollMessages(): Promise<string[]> {
        try {
            return parseResponse(messageListSchema, await this.request('GET')).messages;
        } catch (error) {
            if (toAppError(error).code === 'unreachable' && Date.now() < this.deadlineTs) {
                return [];
            }
            throw error;
        }
    }
}
