const UNREACHABLE_CODES = new Set(['EAI_AGAIN', 'ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'ENOENT', 'ENOTFOUND', 'ETIMEDOUT']);
const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const UNKNOWN_DATABASE = '3D000';

type ConnectionError = Error & {code?: string; routine?: string};

/** Turns a failure to connect to PostgreSQL into one line that says what to do. The line never contains the password. */
export function describeConnectionError(error: unknown): string {
    // A host name with several addresses fails with one error for each.
    const {code = '', message, routine} = (error instanceof AggregateError ? error.errors[0] : error) as ConnectionError;
    const quotedName = /"([^"]+)"/.exec(message)?.[1] ?? 'NAME';

    if (UNREACHABLE_CODES.has(code)) {
        return `Cannot reach PostgreSQL (${message}). Start it, or set DATABASE_URL to its address.`;
    }
    if (code === UNKNOWN_DATABASE) {
        return `PostgreSQL has no database "${quotedName}". Run "createdb ${quotedName}", or correct DATABASE_URL.`;
    }
    if (code === INVALID_AUTHORIZATION && routine === 'InitializeSessionUserId') {
        return `PostgreSQL has no login role "${quotedName}". Run "sudo -u postgres createuser --createdb ${quotedName}", ` +
            'or name another role in DATABASE_URL.';
    }
    if (code === INVALID_AUTHORIZATION || code === INVALID_PASSWORD || message.startsWith('SASL')) {
        return `PostgreSQL refused the login (${message}). Set DATABASE_URL to postgresql://USER:PASSWORD@HOST/DATABASE.`;
    }
    return `Cannot connect to PostgreSQL (${message}). Check DATABASE_URL.`;
}
