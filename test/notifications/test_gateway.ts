import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';

import {expect, onTestFinished} from 'vitest';

import {PUSH_GATEWAY_PATH} from '@chancery/protocol/push_api';

import {V3} from '../server/http_client.ts';

import type {TestUser} from '../server/test_user.ts';
import type {Pusher, PushPayload} from '@chancery/protocol/push_api';

/** The server settings under which a `TestGateway` is reachable. */
export const LOOPBACK_ENVIRONMENT = {CHANCERY_PRIVATE_NETWORKS: '127.0.0.1/32'};

/** The HTTP side of a push gateway, on loopback. */
export class TestGateway {
    readonly pushkey = randomUUID();

    /** The notifications that were answered with status 200. */
    readonly notifications: PushPayload[] = [];
    readonly rejectedPushkeys: string[] = [];
    requestCount = 0;
    status = 200;
    url: string;

    /** Listens until the test finishes. */
    async start(): Promise<this> {
        const server = createServer(async (request, response) => {
            const {notification} = await json(request);
            this.requestCount += 1;
            if (this.status === 200) {
                this.notifications.push(notification);
            }
            response.writeHead(this.status).end(JSON.stringify({rejected: this.rejectedPushkeys}));
        });
        await once(server.listen(0, '127.0.0.1'), 'listening');
        onTestFinished(() => server.close().closeAllConnections());
        this.url = `http://127.0.0.1:${server.address().port}${PUSH_GATEWAY_PATH}`;
        return this;
    }

    buildPusher(): Pusher {
        const labels = {app_display_name: 'Test app', device_display_name: 'Test phone', lang: 'en'};
        return {...labels, kind: 'http', app_id: 'org.example.app', pushkey: this.pushkey, data: {url: this.url}};
    }

    /** `fields` are added to the body of `POST /pushers/set`. */
    setPusher(user: TestUser, fields: object = {}) {
        return user.request('POST', `${V3}/pushers/set`, {body: {...this.buildPusher(), ...fields}});
    }

    /** Pushes arrive in order, so this also proves that no other event before the last of `eventIds` is pushed. */
    async expectEventIds(...eventIds: string[]): Promise<void> {
        await expect.poll(() => this.notifications.flatMap((notification) => notification.event_id ?? [])).toEqual(eventIds);
    }
}

export async function listPushers(user: TestUser): Promise<Pusher[]> {
    return (await user.get(`${V3}/pushers`)).pushers;
}
