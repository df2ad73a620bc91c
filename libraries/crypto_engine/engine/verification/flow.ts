import {QrCodeScan, Sas, VerificationRequestPhase, type Qr, type VerificationRequest} from '@matrix-org/matrix-sdk-crypto-wasm';

import {consumeRequest} from '../requests.ts';
import {tryUntrustedInput} from '../untrusted_input.ts';

import {getCapabilities, METHODS_BY_CHOICE} from './capabilities.ts';
import {discardRequest, type VerificationMessage} from './requests.ts';
import {getStep} from './steps.ts';

import type {OutgoingRequest} from '../../messages.ts';
import type {VerificationFailure, VerificationStep} from '../../verification_messages.ts';

export function parseVerificationCode(code: number[]): Promise<QrCodeScan | undefined> {
    return tryUntrustedInput(() => QrCodeScan.fromBytes(new Uint8ClampedArray(code)));
}

/** One verification, from its request to its result. It collects the messages that its methods produce. */
export class Flow {
    readonly request: VerificationRequest;

    /** Kept here because `request` stops returning it once the flow has ended. */
    private verification?: Qr | Sas;
    private failure?: VerificationFailure;
    private outgoingRequests: OutgoingRequest[] = [];

    constructor(request: VerificationRequest, message?: VerificationMessage) {
        this.request = request;
        this.queueMessage(message);
    }

    get step(): VerificationStep {
        return this.failure ? {name: 'failed', reason: this.failure} : getStep(this.request, this.verification);
    }

    get hasEnded(): boolean {
        return ['done', 'failed'].includes(this.step.name);
    }

    acceptRequest(): void {
        this.queueMessage(this.request.acceptWithMethods(METHODS_BY_CHOICE.any));
    }

    async scanCode(code: number[]): Promise<void> {
        if (this.step.name !== 'ready') {
            return;
        }
        using scan = await parseVerificationCode(code);
        using qr = scan && await tryUntrustedInput(() => this.request.scanQrCode(scan));
        if (qr) {
            this.queueMessage(qr.reciprocate());
        } else {
            this.reportMismatch();
        }
    }

    async startComparison(): Promise<void> {
        const [sas, message] = await this.request.startSas() ?? [];
        sas?.free();
        this.queueMessage(message);
    }

    async confirmMatch(): Promise<void> {
        const {verification} = this;
        const messages = verification instanceof Sas ? await verification.confirm() : [verification?.confirmScanning()];
        messages.forEach((message) => this.queueMessage(message));
    }

    reportMismatch(): void {
        this.cancelFlow('mismatch', this.verification instanceof Sas ? 'm.mismatched_sas' : 'm.key_mismatch');
    }

    cancelFlow(failure: VerificationFailure, cancelCode: string): void {
        if (!this.hasEnded) {
            this.failure = failure;
            this.queueMessage(this.verification ? this.verification.cancelWithCode(cancelCode) : this.request.cancel());
        }
    }

    dismissRequest(): void {
        if (this.step.name === 'incoming') {
            discardRequest(this.request);
        }
    }

    /** Follows the other device's messages, and takes the steps that need no decision by the user. */
    async advanceFlow(): Promise<void> {
        if (this.request.phase() === VerificationRequestPhase.Ready) {
            const {canScan, canShow} = getCapabilities(this.request);
            using qr = canShow ? await this.request.generateQrCode() : undefined;
            if (!qr && !canScan && this.request.weStarted()) {
                await this.startComparison();
            }
        }

        const verification = this.request.getVerification();
        if (verification) {
            this.verification?.free();
            this.verification = verification;
        }
        if (verification instanceof Sas) {
            this.queueMessage(verification.accept());
        }
    }

    takeOutgoingRequests(): OutgoingRequest[] {
        return this.outgoingRequests.splice(0);
    }

    free(): void {
        this.verification?.free();
        this.request.free();
    }

    private queueMessage(message: VerificationMessage | undefined): void {
        if (message) {
            this.outgoingRequests.push(consumeRequest(message));
        }
    }
}
