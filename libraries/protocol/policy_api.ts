import {z} from 'zod';

import {parseServerName} from './identifiers.ts';

/** The allow-list entry that matches every server. */
export const ALLOW_ALL_SERVERS = '*';
export const MAX_ALLOWED_SERVERS = 1_000;

export const allowedServerSchema = z.string().trim().toLowerCase().refine(
    (entry) => entry === ALLOW_ALL_SERVERS || parseServerName(entry) !== undefined,
    'Expected a server name such as example.org, or * for every server',
);

/** The body of `PUT /admin/policy`. An omitted field keeps its value. */
export const policyUpdateSchema = z.strictObject({
    federationAllow: z.array(allowedServerSchema).max(MAX_ALLOWED_SERVERS).transform((entries) => [...new Set(entries)]),
    guestAccess: z.boolean(),
}).partial();

export type PolicyUpdate = z.output<typeof policyUpdateSchema>;

/** The response of `GET` and `PUT /admin/policy`. */
export type OrganisationPolicy = Required<PolicyUpdate>;

/** An item of `GET /admin/policy/partners`. A contact is a request, in either direction, that reached its destination. */
export type PartnerStatus = {
    serverName: string;
    lastContactTs: number | null;
    lastErrorTs: number | null;
    lastError: string | null;
};
