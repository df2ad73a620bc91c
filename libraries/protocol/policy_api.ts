import * as z from 'zod';

import {parseServerName} from './identifiers.ts';

/** The allow-list entry that matches every server. */
export const ALLOW_ALL_SERVERS = '*';
export const MAX_ALLOWED_SERVERS = 1_000;

/** Reduces a URL, a user ID or an e-mail address to its server name, and never to the wildcard. */
function extractServerName(entry: string): string {
    const serverName = entry.replace(/^https?:\/\//, '').replace(/[/?#].*$/, '').replace(/^@[^:]*:|^.+@/, '').replace(/\.$/, '');
    return serverName === ALLOW_ALL_SERVERS ? entry : serverName;
}

export const allowedServerSchema = z.string().trim().toLowerCase().transform(extractServerName).refine(
    (entry) => entry === ALLOW_ALL_SERVERS || parseServerName(entry) !== undefined,
    'Expected a server name such as example.org, or * for every server',
);

/** The response of `GET` and `PUT /admin/policy`. */
export const policySchema = z.object({
    federationAllow: z.array(allowedServerSchema).max(MAX_ALLOWED_SERVERS).transform((entries) => [...new Set(entries)]),
    guestAccess: z.boolean(),
});

/** The body of `PUT /admin/policy`. An omitted field keeps its value. */
export const policyUpdateSchema = z.strictObject(policySchema.shape).partial();

const partnerErrorKindSchema = z.enum([
    'unknown_host',
    'blocked_address',
    'certificate',
    'unreachable',
    'outage',
    'unauthorized',
    'forbidden',
    'refused',
]);

/** An item of `GET /admin/policy/partners`. A contact is a successful request in either direction. */
export const partnerStatusSchema = z.object({
    serverName: z.string(),
    lastContactTs: z.number().nullable(),
    lastErrorTs: z.number().nullable(),
    lastError: z.string().nullable(),

    /** Null without an error, and for one that an older release recorded. */
    lastErrorKind: partnerErrorKindSchema.nullable().default(null),
});

export type OrganisationPolicy = z.output<typeof policySchema>;
export type PolicyUpdate = z.output<typeof policyUpdateSchema>;
export type PartnerErrorKind = z.output<typeof partnerErrorKindSchema>;
export type PartnerStatus = z.output<typeof partnerStatusSchema>;
