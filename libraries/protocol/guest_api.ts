import * as z from 'zod';

import {displayNameSchema, emailSchema} from './account_api.ts';

/** The server gives this prefix to every guest and to nobody else. A user ID never changes, so neither does being a guest. */
export const GUEST_USERNAME_PREFIX = 'guest+';

/** The entry of `GET /capabilities` that says whether the user may invite guests. */
export const GUEST_INVITES_CAPABILITY = 'app.chancery.guest_invites';

export const GuestErrcode = {
    AccessDisabled: 'APP.CHANCERY_GUEST_ACCESS_DISABLED',
    InviteeBanned: 'APP.CHANCERY_INVITEE_BANNED',
    InviteeJoined: 'APP.CHANCERY_INVITEE_JOINED',
} as const;

/** Body of `POST /rooms/:roomId/guests`. `displayName` applies only to a new account. */
export const guestInviteSchema = z.object({email: emailSchema, displayName: displayNameSchema.min(1)});

export const guestInviteResponseSchema = z.object({

    /** The account that has the address, which may be a colleague's. A colleague is invited as usual and gets no mail. */
    userId: z.string(),
    mailDelivery: z.enum(['sent', 'failed', 'not_applicable']),
});

export type GuestInvite = z.output<typeof guestInviteSchema>;
export type GuestInviteResponse = z.output<typeof guestInviteResponseSchema>;

export function isGuestUser(userId: string): boolean {
    return userId.startsWith(`@${GUEST_USERNAME_PREFIX}`);
}
