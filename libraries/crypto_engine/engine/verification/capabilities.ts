import {VerificationMethod, type VerificationRequest} from '@matrix-org/matrix-sdk-crypto-wasm';

import type {VerificationChoice} from '../../verification_messages.ts';

const {QrCodeScanV1, QrCodeShowV1, ReciprocateV1, SasV1} = VerificationMethod;

export const METHODS_BY_CHOICE: Record<VerificationChoice, VerificationMethod[]> = {
    scan_code: [QrCodeScanV1, ReciprocateV1, SasV1],
    show_code: [QrCodeShowV1, ReciprocateV1, SasV1],
    compare_emoji: [SasV1],
    any: [QrCodeScanV1, QrCodeShowV1, ReciprocateV1, SasV1],
};

/** Returns what this device can do, given the methods that both devices have advertised. */
export function getCapabilities({ourSupportedMethods: ownMethods = [], theirSupportedMethods: otherMethods = []}: VerificationRequest) {
    return {
        canScan: ownMethods.includes(QrCodeScanV1) && otherMethods.includes(QrCodeShowV1),
        canShow: ownMethods.includes(QrCodeShowV1) && otherMethods.includes(QrCodeScanV1),
        canCompareEmoji: otherMethods.includes(SasV1),
    };
}
