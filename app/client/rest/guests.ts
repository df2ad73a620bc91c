import {z} from 'zod';

import {GUEST_INVITES_CAPABILITY, guestInviteResponseSchema} from '@chancery/protocol/guest_api';
import {CLIENT_API_PATH, parseResponse} from '@client/http';

import type {RestClient} from './client';
import type {GuestInvite, GuestInviteResponse} from '@chancery/protocol/guest_api';

const capabilitiesSchema = z.object({
    capabilities: z.object({[GUEST_INVITES_CAPABILITY]: z.object({enabled: z.boolean()}).default({enabled: false})}),
});

export async function getCanInviteGuests(client: RestClient): Promise<boolean> {
    const {capabilities} = parseResponse(capabilitiesSchema, await client.request('GET', `${CLIENT_API_PATH}/capabilities`));
    return capabilities[GUEST_INVITES_CAPABILITY].enabled;
}

export async function postGuestInvite(client: RestClient, roomId: string, invite: GuestInvite): Promise<GuestInviteResponse> {
    return parseResponse(guestInviteResponseSchema, await client.request('POST', `/rooms/${encodeURIComponent(roomId)}/guests`, invite));
}
