import {OtherUserIdentity, UserId, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {listCrossSignedDeviceIds} from '../devices.ts';
import {consumeIdentifier} from '../identifiers.ts';
import {getIdentityState} from '../identities.ts';

import {METHODS_BY_CHOICE} from './capabilities.ts';
import {parseVerificationCode} from './flow.ts';
import {Verifier} from './verifier.ts';

import type {VerificationMethods} from '../../verification_messages.ts';
import type {PinStore} from '../pin_store.ts';
import type {JsonObject} from '@chancery/protocol/events';

export function createVerificationMethods(machine: OlmMachine, pinStore: PinStore): VerificationMethods {
    const verifier = new Verifier(machine);
    return {
        runVerificationCommand: (command) => verifier.runCommand(command),
        createVerificationContent: async (userId) => {
            using user = new UserId(userId);
            using identity = await machine.getIdentity(user);
            if (!(identity instanceof OtherUserIdentity)) {
                return null;
            }
            return JSON.parse(identity.verificationRequestContent(METHODS_BY_CHOICE.any)) as JsonObject;
        },
        isVerificationCode: async (code) => {
            using scan = await parseVerificationCode(code);
            return scan !== undefined;
        },
        getIdentityStates: (userIds) => Promise.all(userIds.map((userId) => getIdentityState(machine, pinStore, userId))),
        listOwnCrossSignedDeviceIds: () => listCrossSignedDeviceIds(machine, consumeIdentifier(machine.userId)),
    };
}
