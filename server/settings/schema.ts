import {z} from 'zod';

import {parseServerName} from '@chancery/protocol/identifiers';
import {DEFAULT_MAX_UPLOAD_BYTES} from '@chancery/protocol/media_api';

import type {ProviderSettings} from './provider_schema.ts';

const MAX_PORT = 65_535;
const DEFAULT_MEDIA_CACHE_BYTES = 10 * 1024 * 1024 * 1024;

/** S3 accepts 10,000 parts per object, and each part is 5 MiB. */
const MAX_UPLOAD_LIMIT_BYTES = 50_000_000_000;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

function createIntegerSchema(minimum: number, maximum: number) {
    const message = `expected an integer from ${minimum} to ${maximum}`;

    // `Number` alone would read a thousands separator, as in 100.000, as a decimal point.
    return z.string().regex(/^\d+$/, message).transform(Number).pipe(z.number(message).min(minimum, message).max(maximum, message));
}

function createBaseUrlSchema(example: string) {
    const error = `expected an http or https URL such as ${example}`;
    return z.url({protocol: /^https?$/, error}).transform((url) => url.replace(/\/+$/, ''));
}

function createListSchema(entrySchema: z.ZodType<string, string>) {
    return z.string().transform((text) => text.split(',').map((entry) => entry.trim())).pipe(z.array(entrySchema));
}

const cidrListSchema = createListSchema(z.union([z.cidrv4(), z.cidrv6()], 'expected comma-separated CIDRs such as 10.0.0.0/8'));
const publicUrlSchema = createBaseUrlSchema('https://chat.example.org').
    transform((url) => new URL(url)).
    refine(({href, origin}) => href === `${origin}/`, 'expected a URL without a path, such as https://chat.example.org').
    transform(({origin}) => origin);
const providerIdSchema = z.string().toLowerCase().regex(/^[a-z0-9]+$/, 'expected comma-separated IDs of letters and digits');
const turnUriSchema = z.string().
    regex(/^turns?:[^\s/?]+(\?transport=(udp|tcp))?$/, 'expected comma-separated URIs such as turn:turn.example.org:3478?transport=udp');
const booleanSchema = z.stringbool('expected true or false');
const positiveNumberSchema = z.coerce.number('expected a number above 0').positive('expected a number above 0');

/** Every environment variable that the server reads, except those of each identity provider. */
export const environmentSchema = z.object({
    DATABASE_URL: z.string().
        regex(/^postgres(ql)?:\/\//, 'expected a URL such as postgresql://user:password@host/database').
        describe('The address of the PostgreSQL database, such as postgresql://user:password@host/chancery.'),
    HOST: z.string().default('127.0.0.1').
        describe('The address to listen on.'),
    PORT: createIntegerSchema(0, MAX_PORT).default(8008).
        describe('The port to listen on.'),
    CHANCERY_SERVER_NAME: z.string().
        refine((name) => parseServerName(name) !== undefined, 'expected a host name with an optional port, such as example.org').
        toLowerCase().
        describe('The "server" of @name:server, such as example.org. It cannot change after the first start.'),
    CHANCERY_PUBLIC_URL: publicUrlSchema.
        describe('The address at which clients reach this server, such as https://chat.example.org.'),
    CHANCERY_FEDERATION_PORT: createIntegerSchema(1, MAX_PORT).optional().
        describe('The port of a TLS listener for other homeservers, usually 8448. Not needed behind a reverse proxy.'),
    CHANCERY_TLS_CERT: z.string().optional().
        describe('The path to the PEM certificate chain of the TLS listener.'),
    CHANCERY_TLS_KEY: z.string().optional().
        describe('The path to the PEM private key of the TLS listener.'),
    CHANCERY_PRIVATE_NETWORKS: cidrListSchema.default([]).
        describe('Comma-separated CIDRs that outbound requests may reach although they are not public.'),
    CHANCERY_MAX_UPLOAD_BYTES: createIntegerSchema(1, MAX_UPLOAD_LIMIT_BYTES).default(DEFAULT_MAX_UPLOAD_BYTES).
        describe('The size limit of an uploaded file, and of a file fetched from another server.'),
    CHANCERY_MEDIA_CACHE_BYTES: createIntegerSchema(0, Number.MAX_SAFE_INTEGER).default(DEFAULT_MEDIA_CACHE_BYTES).
        describe('The space in the media store for thumbnails and for files fetched from other servers.'),
    CHANCERY_S3_BUCKET_URL: createBaseUrlSchema('https://s3.example.org/bucket').optional().
        describe('The bucket of an S3-compatible media store, such as https://s3.example.org/bucket. Unset, media is in PostgreSQL.'),
    CHANCERY_S3_REGION: z.string().default('us-east-1').
        describe('The region of the media bucket.'),
    CHANCERY_S3_ACCESS_KEY_ID: z.string().optional().
        describe('The access key ID for the media bucket.'),
    CHANCERY_S3_SECRET_ACCESS_KEY: z.string().optional().
        describe('The secret access key for the media bucket.'),
    CHANCERY_DATABASE_POOL_SIZE: createIntegerSchema(3, 1_000).default(10).
        describe('The maximum number of PostgreSQL connections of one process.'),
    CHANCERY_DATABASE_TIMEOUT_SECONDS: createIntegerSchema(1, 3_600).default(30).
        describe('The time after which a PostgreSQL connection that does not answer is replaced. It does not limit migrations.'),
    CHANCERY_TRUSTED_PROXIES: cidrListSchema.
        refine((cidrs) => !cidrs.some((cidr) => cidr.endsWith('/0')), 'expected no /0 range, which lets any client choose its address').
        prefault('127.0.0.0/8,::1/128').
        describe('Comma-separated CIDRs of the reverse proxies whose X-Forwarded-For header is trusted.'),
    CHANCERY_PROVIDERS: createListSchema(providerIdSchema).default([]).
        describe('Comma-separated IDs of identity providers. The variables CHANCERY_PROVIDER_<ID>_* configure each.'),
    CHANCERY_PASSWORD_LOGIN: booleanSchema.default(true).
        describe('Whether accounts may sign in with a password stored on this server. It does not affect LDAP.'),
    CHANCERY_SSO_REDIRECT_URLS: createListSchema(z.url('expected comma-separated URLs such as https://app.example.org/')).default([]).
        describe('Comma-separated URL prefixes of other Matrix apps that may receive a login token after single sign-on.'),
    CHANCERY_SESSION_LIFETIME_HOURS: positiveNumberSchema.default(Infinity).
        describe('The hours after which a device must sign in again. Unset, a sign-in does not expire.'),
    CHANCERY_SMTP_URL: z.url({protocol: /^smtps?$/, error: 'expected a URL such as smtp://user:password@host:587'}).optional().
        describe('The SMTP server for sign-in codes, such as smtp://user:password@host:587 or smtps://host:465.'),
    CHANCERY_SMTP_REQUIRE_TLS: booleanSchema.default(true).
        describe('Whether mail is withheld from an smtp:// server that does not offer STARTTLS.'),
    CHANCERY_MAIL_FROM: z.string().includes('@', 'expected an e-mail address').optional().
        describe('The sender of mail. The default is "Chancery <noreply@HOST>", with the host of CHANCERY_SERVER_NAME.'),
    CHANCERY_TURN_URIS: createListSchema(turnUriSchema).optional().
        describe("Comma-separated URIs of the organisation's TURN server, such as turn:turn.example.org:3478?transport=udp."),
    CHANCERY_TURN_SECRET: z.string().optional().
        describe("The TURN server's static-auth-secret, from which short-lived credentials are derived."),
    CHANCERY_TURN_RELAY_ONLY: booleanSchema.default(false).
        describe("Whether the app sends all call media through the TURN server, which hides people's IP addresses from each other."),
    CHANCERY_RATE_LIMIT_FACTOR: positiveNumberSchema.default(1).
        describe('Multiplies every rate limit.'),
    CHANCERY_METRICS_PORT: createIntegerSchema(1, MAX_PORT).optional().
        describe('The port on which /metrics is served to Prometheus, without authentication. Unset, no metrics are collected.'),
    CHANCERY_METRICS_HOST: z.string().default('127.0.0.1').
        describe('The address of the metrics listener.'),
    CHANCERY_LOG_LEVEL: z.enum(LOG_LEVELS, `expected one of ${LOG_LEVELS.join(', ')}`).default('info').
        describe('The lowest level that is logged. "debug" logs every request.'),
});

function checkTurnVariables(environment: z.output<typeof environmentSchema>, context: z.RefinementCtx): void {
    const names = ['CHANCERY_TURN_URIS', 'CHANCERY_TURN_SECRET'] as const;
    const missingNames = names.filter((name) => environment[name] === undefined);
    if (environment.CHANCERY_TURN_RELAY_ONLY || missingNames.length < names.length) {
        missingNames.forEach((name) => context.addIssue({code: 'custom', path: [name], message: 'expected a value'}));
    }
}

export const settingsSchema = environmentSchema.superRefine(checkTurnVariables).transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    host: environment.HOST,
    port: environment.PORT,
    serverName: environment.CHANCERY_SERVER_NAME,
    publicUrl: environment.CHANCERY_PUBLIC_URL,
    federationPort: environment.CHANCERY_FEDERATION_PORT,
    tlsCertificatePath: environment.CHANCERY_TLS_CERT,
    tlsKeyPath: environment.CHANCERY_TLS_KEY,
    privateNetworks: environment.CHANCERY_PRIVATE_NETWORKS,
    maxUploadBytes: environment.CHANCERY_MAX_UPLOAD_BYTES,
    mediaCacheBytes: environment.CHANCERY_MEDIA_CACHE_BYTES,
    s3: {
        bucketUrl: environment.CHANCERY_S3_BUCKET_URL,
        region: environment.CHANCERY_S3_REGION,
        accessKeyId: environment.CHANCERY_S3_ACCESS_KEY_ID,
        secretAccessKey: environment.CHANCERY_S3_SECRET_ACCESS_KEY,
    },
    databasePoolSize: environment.CHANCERY_DATABASE_POOL_SIZE,
    databaseTimeoutMs: environment.CHANCERY_DATABASE_TIMEOUT_SECONDS * 1_000,
    trustedProxies: environment.CHANCERY_TRUSTED_PROXIES,
    webClientUrl: `${environment.CHANCERY_PUBLIC_URL}/app/`,
    providerIds: [...new Set(environment.CHANCERY_PROVIDERS)],
    isPasswordLoginEnabled: environment.CHANCERY_PASSWORD_LOGIN,
    ssoRedirectUrls: environment.CHANCERY_SSO_REDIRECT_URLS,
    sessionLifetimeMs: environment.CHANCERY_SESSION_LIFETIME_HOURS * 3_600_000,
    smtpUrl: environment.CHANCERY_SMTP_URL,
    isSmtpTlsRequired: environment.CHANCERY_SMTP_REQUIRE_TLS,
    mailFrom: environment.CHANCERY_MAIL_FROM ?? `Chancery <noreply@${parseServerName(environment.CHANCERY_SERVER_NAME)?.host}>`,
    turn: {
        uris: environment.CHANCERY_TURN_URIS,
        secret: environment.CHANCERY_TURN_SECRET,
        isRelayOnly: environment.CHANCERY_TURN_RELAY_ONLY,
    },
    rateLimitFactor: environment.CHANCERY_RATE_LIMIT_FACTOR,
    metricsPort: environment.CHANCERY_METRICS_PORT,
    metricsHost: environment.CHANCERY_METRICS_HOST,
    logLevel: environment.CHANCERY_LOG_LEVEL,
}));

export type Settings = z.output<typeof settingsSchema> & {providers: ProviderSettings[]};
