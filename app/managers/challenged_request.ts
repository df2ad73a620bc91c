import {Mutex} from 'async-mutex';

import {parseAuthChallenge} from '@client/auth_challenge';
import {AppError, toAppError} from '@utils/errors';

import type {JsonObject} from '@chancery/protocol/events';
import type {AuthChallenge, ReauthenticationPrompt} from '@typings/reauthentication';
import type {ErrorCode} from '@utils/errors';

type Callbacks = {

    /** Repeats the request and delivers its result. */
    sendRequest: (auth: JsonObject) => Promise<void>;
    onFailure: (error: AppError) => void;
    onClose: () => void;
};

const TEMPORARY_ERROR_CODES: ErrorCode[] = ['unreachable', 'rate_limited', 'provider_unavailable'];

/** A request that the server has challenged. It stays open through wrong credentials and temporary failures. */
export class ChallengedRequest implements ReauthenticationPrompt {
    challenge: AuthChallenge;
    private readonly callbacks: Callbacks;
    private readonly mutex = new Mutex();
    private isClosed = false;

    constructor(challenge: AuthChallenge, callbacks: Callbacks) {
        this.challenge = challenge;
        this.callbacks = callbacks;
    }

    submit = (auth: JsonObject): Promise<boolean> => this.mutex.runExclusive(async () => {
        const {challengeId} = this.challenge;
        if (this.isClosed || await this.sendAttempt(auth)) {
            return true;
        }

        // The server replaces an expired challenge without checking the credentials.
        return this.challenge.challengeId !== challengeId && this.sendAttempt(auth);
    });

    /** An attempt in flight may still succeed, so the failure is reported only after it. */
    cancel = (): void => {
        this.close();
        void this.mutex.runExclusive(() => this.callbacks.onFailure(new AppError('cancelled', 'The re-authentication was cancelled')));
    };

    private async sendAttempt(auth: JsonObject): Promise<boolean> {
        try {
            await this.callbacks.sendRequest({...auth, session: this.challenge.challengeId});
        } catch (cause) {
            const challenge = parseAuthChallenge(cause);
            if (challenge) {
                this.challenge = challenge;
                return false;
            }

            const error = toAppError(cause);
            if (TEMPORARY_ERROR_CODES.includes(error.code)) {
                throw error;
            }
            this.callbacks.onFailure(error);
        }
        this.close();
        return true;
    }

    private close(): void {
        if (!this.isClosed) {
            this.isClosed = true;
            this.callbacks.onClose();
        }
    }
}
