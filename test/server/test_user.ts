import {HttpClient, V3} from './http_client.ts';

export type TestCredentials = {
    username: string;
    password: string;
    userId: string;
    deviceId: string;
    accessToken: string;
};

/** One signed-in device. Its requests carry its access token. */
export class TestUser extends HttpClient {
    readonly username: string;
    readonly password: string;
    readonly userId: string;
    readonly deviceId: string;
    declare readonly accessToken: string;

    constructor(baseUrl: string, credentials: TestCredentials) {
        super(baseUrl, credentials.accessToken);
        this.username = credentials.username;
        this.password = credentials.password;
        this.userId = credentials.userId;
        this.deviceId = credentials.deviceId;
    }

    /** Returns the same device, sending its requests to another process. */
    connectTo({url}: {url: string}): TestUser {
        return new TestUser(url, this);
    }

    /** Builds the `auth` field of a request that needs user-interactive authentication. */
    buildPasswordAuth(session?: string) {
        return {type: 'm.login.password', identifier: {type: 'm.id.user', user: this.userId}, password: this.password, session};
    }
}

/** Signs a new device in. `fields` are added to the body of `POST /login`. */
export async function logInDevice(baseUrl: string, username: string, password: string, fields: object = {}): Promise<TestUser> {
    const identifier = {type: 'm.id.user', user: username};
    const body = await new HttpClient(baseUrl).post(`${V3}/login`, {type: 'm.login.password', identifier, password, ...fields});
    return new TestUser(baseUrl, {username, password, userId: body.user_id, deviceId: body.device_id, accessToken: body.access_token});
}
