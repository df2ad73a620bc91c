import {z} from 'zod';

import {CONFIRMATION_CODE_PATH, LoginType} from '@chancery/protocol/sign_in_api';
import {CLIENT_API_PATH, parseResponse} from '@client/http';

import type {RestClient} from './client';
import type {JsonObject} from '@chancery/protocol/events';

export type PasswordChange = {
    newPassword: string;
    signsOutOtherDevices: boolean;
};

// Matrix treats an absent capability as enabled.
const capabilitiesSchema = z.object({
    capabilities: z.object({'m.change_password': z.object({enabled: z.boolean()}).default({enabled: true})}),
});

export async function getCanChangePassword(client: RestClient): Promise<boolean> {
    const {capabilities} = parseResponse(capabilitiesSchema, await client.request('GET', `${CLIENT_API_PATH}/capabilities`));
    return capabilities['m.change_password'].enabled;
}

export async function postPasswordChange(client: RestClient, change: PasswordChange, auth?: JsonObject): Promise<void> {
    const body = {new_password: change.newPassword, logout_devices: change.signsOutOtherDevices, auth};
    await client.request('POST', `${CLIENT_API_PATH}/account/password`, body);
}

export async function postConfirmationCodeRequest(client: RestClient): Promise<void> {
    await client.request('POST', CONFIRMATION_CODE_PATH, {});
}

export function buildSsoConfirmationUrl(baseUrl: string, challengeId: string): string {
    return `${baseUrl}${CLIENT_API_PATH}/auth/${LoginType.Sso}/fallback/web?session=${encodeURIComponent(challengeId)}`;
}
