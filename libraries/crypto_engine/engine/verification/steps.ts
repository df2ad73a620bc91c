import {Qr, QrState, Sas, VerificationRequestPhase, type VerificationRequest} from '@matrix-org/matrix-sdk-crypto-wasm';

import {getCapabilities} from './capabilities.ts';

import type {ComparisonSymbol, VerificationFailure, VerificationStep} from '../../verification_messages.ts';

const FAILURES_BY_CANCEL_CODE = new Map<string, VerificationFailure>([
    ['m.key_mismatch', 'mismatch'],
    ['m.mismatched_commitment', 'mismatch'],
    ['m.mismatched_sas', 'mismatch'],
    ['m.user_mismatch', 'mismatch'],
    ['m.timeout', 'expired'],
    ['m.user', 'cancelled'],
]);

function listSymbols(sas: Sas): ComparisonSymbol[] {
    const emojiSymbols = sas.emoji()?.map((item) => {
        using emoji = item;
        return {symbol: emoji.symbol, description: emoji.description};
    });
    return emojiSymbols ?? Array.from(sas.decimals() ?? [], (decimal) => ({symbol: String(decimal)}));
}

function getReadyStep(request: VerificationRequest, code?: number[]): VerificationStep {
    const {canScan, canCompareEmoji} = getCapabilities(request);
    return code || canScan ? {name: 'ready', code, canScan, canCompareEmoji} : {name: 'waiting'};
}

function getQrStep(request: VerificationRequest, qr: Qr): VerificationStep {
    if (qr.state() === QrState.Created) {
        return getReadyStep(request, [...qr.toBytes()]);
    }
    if (qr.hasBeenScanned()) {
        return {name: 'scanned'};
    }
    return {name: qr.reciprocated() ? 'reciprocated' : 'waiting'};
}

export function getStep(request: VerificationRequest, verification: Qr | Sas | undefined): VerificationStep {
    // `request.isDone()` proves nothing: it is true as soon as the other device sends `m.key.verification.done`.
    if (verification?.isDone()) {
        return {name: 'done'};
    }

    using cancelInfo = verification?.cancelInfo() ?? request.cancelInfo;
    if (cancelInfo) {
        return {name: 'failed', reason: FAILURES_BY_CANCEL_CODE.get(cancelInfo.cancelCode()) ?? 'interrupted'};
    }
    if (request.isPassive()) {
        return {name: 'failed', reason: 'interrupted'};
    }
    if (verification instanceof Sas) {
        const isComparing = verification.canBePresented() && !verification.haveWeConfirmed();
        return isComparing ? {name: 'comparing', symbols: listSymbols(verification)} : {name: 'waiting'};
    }
    if (verification instanceof Qr) {
        return getQrStep(request, verification);
    }
    if (request.phase() === VerificationRequestPhase.Ready) {
        return getReadyStep(request);
    }
    return {name: request.weStarted() ? 'requested' : 'incoming'};
}
