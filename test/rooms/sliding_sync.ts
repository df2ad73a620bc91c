import type {TestUser} from '../server/test_user.ts';

export const SLIDING_SYNC_PATH = '/_matrix/client/unstable/org.matrix.simplified_msc3575/sync';

/** Builds a request body with one list, `all`. */
export function buildListBody(list: object = {}, fields: object = {}) {
    return {lists: {all: {ranges: [[0, 19]], timeline_limit: 1, required_state: [], ...list}}, ...fields};
}

class SlidingConnection {
    user: TestUser;
    body: object;
    pos: string | undefined;

    constructor(user: TestUser, body: object = buildListBody()) {
        this.user = user;
        this.body = body;
    }

    /** Continues from the previous response. `body` applies to later requests too. */
    async requestUpdates(body = this.body, timeoutMs = 0) {
        const response = await this.user.requestOk('POST', SLIDING_SYNC_PATH, {body, query: {pos: this.pos, timeout: timeoutMs}});
        this.body = body;
        this.pos = response.pos;
        return response;
    }

    waitForUpdates() {
        return this.requestUpdates(this.body, 20_000);
    }
}

/** Resolves to a connection that has received its initial response. */
export async function openConnection(user: TestUser, body?: object): Promise<SlidingConnection> {
    const connection = new SlidingConnection(user, body);
    await connection.requestUpdates();
    return connection;
}
