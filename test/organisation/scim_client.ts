import {randomUUID} from 'node:crypto';

export const USER_SCHEMA = 'urn:ietf:params:scim:schemas:core:2.0:User';
export const GROUP_SCHEMA = 'urn:ietf:params:scim:schemas:core:2.0:Group';

export class TestScimClient {
    readonly #baseUrl: string;
    readonly #token: string;

    constructor(serverUrl: string, token: string) {
        this.#baseUrl = `${serverUrl}/scim/v2`;
        this.#token = token;
    }

    /** Resolves for every status. */
    async request(method: string, path: string, body?: unknown) {
        const headers = {authorization: `Bearer ${this.#token}`, 'content-type': 'application/scim+json; charset=utf-8'};
        const response = await fetch(this.#baseUrl + path, {method, headers, body: JSON.stringify(body)});
        return {status: response.status, headers: response.headers, body: response.status === 204 ? undefined : await response.json()};
    }

    async get(path: string, query: Record<string, string> = {}) {
        return (await this.request('GET', `${path}?${new URLSearchParams(query)}`)).body;
    }

    patch(path: string, ...operations: unknown[]) {
        return this.request('PATCH', path, {schemas: ['urn:ietf:params:scim:api:messages:2.0:PatchOp'], Operations: operations});
    }

    createUser(attributes: object = {}) {
        return this.#createResource('/Users', {schemas: [USER_SCHEMA], userName: randomUUID(), externalId: randomUUID(), ...attributes});
    }

    createGroup(members: Array<{id: string}> = [], displayName: string = randomUUID()) {
        return this.#createResource('/Groups', {schemas: [GROUP_SCHEMA], displayName, members: members.map(({id}) => ({value: id}))});
    }

    async #createResource(path: string, resource: object) {
        const {status, body} = await this.request('POST', path, resource);
        if (status !== 201) {
            throw new Error(`POST ${path} returned ${status}: ${JSON.stringify(body)}`);
        }
        return {...body, path: `${path}/${body.id}`};
    }
}
