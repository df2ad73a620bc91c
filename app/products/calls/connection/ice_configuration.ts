import {RELAY_ONLY_FIELD, TURN_SERVER_PATH, turnCredentialsSchema} from '@chancery/protocol/calls';
import {parseResponse} from '@client/http';
import {getOptionalResource} from '@client/rest/client';

import type {RestClient} from '@client/rest/client';
import type {IceConfiguration} from '@typings/platform/webrtc';

/** Without TURN, peers connect only over their own addresses. No other STUN server is ever contacted. */
const DIRECT_CONFIGURATION: IceConfiguration = {iceServers: [], iceTransportPolicy: 'all'};

/** Fetches the homeserver's TURN credentials, and reuses them for half of their lifetime. */
export class IceConfigurationCache {
    private readonly client: RestClient;
    private entry?: {configuration: IceConfiguration; renewalTs: number};

    constructor(client: RestClient) {
        this.client = client;
    }

    async getConfiguration(): Promise<IceConfiguration> {
        if (this.entry && Date.now() < this.entry.renewalTs) {
            return this.entry.configuration;
        }

        const response = await getOptionalResource(this.client, TURN_SERVER_PATH);
        if (!response) {
            return DIRECT_CONFIGURATION;
        }

        const credentials = parseResponse(turnCredentialsSchema, response);
        const configuration: IceConfiguration = {
            iceServers: [{urls: credentials.uris, username: credentials.username, credential: credentials.password}],
            iceTransportPolicy: credentials[RELAY_ONLY_FIELD] ? 'relay' : 'all',
        };
        this.entry = {configuration, renewalTs: Date.now() + ((credentials.ttl * 1_000) / 2)};
        return configuration;
    }
}
