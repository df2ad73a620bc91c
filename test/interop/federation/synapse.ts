import {HttpClient, V3} from '../../server/http_client.ts';
import {generateName} from '../../server/names.ts';
import {TestUser} from '../../server/test_user.ts';

import type {CertificatePaths} from '../../../dev/server/local_federation.ts';

export function readSetting(name: string): string {
    const value = process.env[name];
    if (!value) {
        throw new Error(`${name} is not set. See "Synapse" in docs/testing.md.`);
    }
    return value;
}

/** Returns a `localhost` certificate for our server, and the authority that Synapse both trusts and is certified by. */
export function readCertificateSettings(): CertificatePaths {
    return {
        authorityPath: readSetting('INTEROP_TLS_CA'),
        certificatePath: readSetting('INTEROP_TLS_CERT'),
        keyPath: readSetting('INTEROP_TLS_KEY'),
    };
}

/** Needs a Synapse with open registration. */
export async function registerSynapseUser(synapseUrl = readSetting('SYNAPSE_URL')): Promise<TestUser> {
    const account = {username: generateName('user'), password: generateName('password')};
    const body = await new HttpClient(synapseUrl).post(`${V3}/register`, {...account, auth: {type: 'm.login.dummy'}});
    return new TestUser(synapseUrl, {...account, userId: body.user_id, deviceId: body.device_id, accessToken: body.access_token});
}
