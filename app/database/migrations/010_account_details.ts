// `content` is an `AccountDetails` as JSON.
export default `
    CREATE TABLE account_details (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        content TEXT NOT NULL
    )
`;
