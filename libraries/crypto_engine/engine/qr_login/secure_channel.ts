import {Ecies, QrCodeData, QrCodeIntent, type EstablishedEcies} from '@matrix-org/matrix-sdk-crypto-wasm';

import {tryUntrustedInput} from '../untrusted_input.ts';

import type {LoginRole, RendezvousAddress, SecureChannelMethods} from '../../qr_login_messages.ts';

const INTENTS_BY_ROLE: Record<LoginRole, QrCodeIntent> = {new_device: QrCodeIntent.Login, signed_in_device: QrCodeIntent.Reciprocate};

class SecureChannel {
    private keyPair?: Ecies;
    private channel?: EstablishedEcies;

    createCode({baseUrl, rendezvousId}: RendezvousAddress, role: LoginRole): number[] {
        using code = QrCodeData.newMsc4388(this.replaceKeyPair().public_key(), rendezvousId, baseUrl, INTENTS_BY_ROLE[role]);
        return [...code.toBytes()];
    }

    scanCode(bytes: number[], role: LoginRole, plaintext: string) {
        using code = QrCodeData.fromBytes(new Uint8Array(bytes));
        using intentData = code.intentData;
        using address = intentData.msc4388;
        if (!address || code.mode === INTENTS_BY_ROLE[role]) {
            return undefined;
        }

        using publicKey = code.publicKey;
        using result = this.replaceKeyPair().establish_outbound_channel(publicKey, plaintext);
        this.channel = result.channel;
        return {baseUrl: address.baseUrl, rendezvousId: address.rendezvousId, message: result.initial_message};
    }

    decryptMessage(message: string) {
        const plaintext = this.channel ? this.channel.decrypt(message) : this.acceptChannel(message);
        using checkCode = this.channel?.check_code();
        if (!plaintext || !checkCode) {
            return undefined;
        }
        return {payload: JSON.parse(plaintext) as unknown, checkCode: checkCode.toDigitNoLeadingZero()};
    }

    encryptMessage(plaintext: string): string | undefined {
        return this.channel?.encrypt(plaintext);
    }

    private acceptChannel(message: string): string | undefined {
        using result = this.keyPair?.establish_inbound_channel(message);
        this.channel = result?.channel;
        return result?.message;
    }

    private replaceKeyPair(): Ecies {
        this.keyPair?.free();
        this.channel?.free();
        this.channel = undefined;
        this.keyPair = new Ecies();
        return this.keyPair;
    }
}

export function createSecureChannelMethods(): SecureChannelMethods {
    const channel = new SecureChannel();
    return {
        createLoginCode: ({role, ...address}) => Promise.resolve(channel.createCode(address, role)),
        scanLoginCode: async ({code, role, plaintext}) => await tryUntrustedInput(() => channel.scanCode(code, role, plaintext)) ?? null,
        decryptLoginMessage: async (message) => await tryUntrustedInput(() => channel.decryptMessage(message)) ?? null,
        encryptLoginMessage: (plaintext) => Promise.resolve(channel.encryptMessage(plaintext) ?? null),
    };
}
