export type SqlValue = string | number | null | Uint8Array;

export type SqliteConnection = {

    /** Runs one or more statements that have no parameters. */
    executeScript: (sql: string) => Promise<void>;

    /** Runs one statement with positional parameters, and returns its rows if it has any. */
    executeQuery: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
    close: () => Promise<void>;
};

/** Where the platform encrypts database files, the driver creates, stores and deletes each file's key. */
export type SqliteDriver = {
    openDatabase: (name: string) => Promise<SqliteConnection>;

    /** Deletes a closed database. Resolves if it does not exist. */
    deleteDatabase: (name: string) => Promise<void>;
};
