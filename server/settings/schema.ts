import {z} from 'zod';

import {parseServerName} from '@chancery/protocol/identifiers';
import {DEFAULT_MAX_UPLOAD_BYTES} from '@chancery/protocol/media_api';

const MAX_PORT = 65_535;

/** S3 accepts 10,000 parts per object, and each part is 5 MiB. */
const MAX_UPLOAD_LIMIT_BYTES = 50_000_000_000;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

function createIntegerSchema(minimum: number, maximum: number) {
    const message = `expected an integer from ${minimum} to ${maximum}`;
    return z.coerce.number(message).int(message).min(minimum, message).max(maximum, message);
}

const cidrListSchema = z.string().
    transform((text) => text.split(',').map((entry) => entry.trim())).
    pipe(z.array(z.union([z.cidrv4(), z.cidrv6()], 'expected comma-separated CIDRs such as 10.0.0.0/8')));

/** Every environment variable that the server reads. */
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
    CHANCERY_PUBLIC_URL: z.url({protocol: /^https?$/, error: 'expected an http or https URL such as https://chat.example.org'}).
        transform((url) => url.replace(/\/+$/, '')).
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
    CHANCERY_DATABASE_POOL_SIZE: createIntegerSchema(3, 1_000).default(10).
        describe('The maximum number of PostgreSQL connections of one process.'),
    CHANCERY_TRUSTED_PROXIES: cidrListSchema.prefault('127.0.0.0/8,::1/128').
        describe('Comma-separated CIDRs of the reverse proxies whose X-Forwarded-For header is trusted.'),
    CHANCERY_RATE_LIMIT_FACTOR: z.coerce.number('expected a number above 0').positive('expected a number above 0').default(1).
        describe('Multiplies every rate limit.'),
    CHANCERY_LOG_LEVEL: z.enum(LOG_LEVELS, `expected one of ${LOG_LEVELS.join(', ')}`).default('info').
        describe('The lowest level that is logged. "debug" logs every request.'),
});

export const settingsSchema = environmentSchema.transform((environment) => ({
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
    databasePoolSize: environment.CHANCERY_DATABASE_POOL_SIZE,
    trustedProxies: environment.CHANCERY_TRUSTED_PROXIES,
    rateLimitFactor: environment.CHANCERY_RATE_LIMIT_FACTOR,
    logLevel: environment.CHANCERY_LOG_LEVEL,
}));

export type Settings = z.output<typeof settingsSchema>;
