import {SecretsBundle, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {tryUntrustedInput} from '../untrusted_input.ts';

import type {QrLoginMethods} from '../../qr_login_messages.ts';
import type {JsonObject} from '@chancery/protocol/events';

export function createQrLoginMethods(machine: OlmMachine): QrLoginMethods {
    return {
        exportSecretsBundle: async () => {
            using status = await machine.crossSigningStatus();
            if (!status.hasMaster || !status.hasSelfSigning || !status.hasUserSigning) {
                return null;
            }
            using bundle = await machine.exportSecretsBundle();
            return bundle.to_json() as JsonObject;
        },
        importSecretsBundle: async (json) => await tryUntrustedInput(async () => {
            // The call takes ownership of the bundle.
            await machine.importSecretsBundle(SecretsBundle.from_json(json));
            return true;
        }) ?? false,
        signCanonicalJson: async (json) => {
            using signatures = await machine.sign(json);
            return JSON.parse(signatures.asJSON()) as JsonObject;
        },
    };
}
