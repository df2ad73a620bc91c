import pg from 'pg';

/** Returns the tables of which any row contains `text`, in a text column or a binary one. */
export async function findTablesContaining(databaseUrl: string, text: string): Promise<string[]> {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    try {
        const tableNames = [];
        for (const {tablename} of (await client.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")).rows) {
            const dump = JSON.stringify((await client.query(`SELECT table_row::text FROM "${tablename}" table_row`)).rows);
            if (dump.includes(text) || dump.includes(Buffer.from(text).toString('hex'))) {
                tableNames.push(tablename);
            }
        }
        return tableNames;
    } finally {
        await client.end();
    }
}
