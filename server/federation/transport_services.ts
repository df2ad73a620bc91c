import {resolveSrv} from 'node:dns/promises';

import {createAddressGuard} from '#network/address_guard';
import {HttpClient} from '#network/http_client';
import {PartnerContacts} from '#organisation/partner_contacts';

import {EduRegistry} from './inbound/edu_registry.ts';
import {KeyRing} from './keys/key_ring.ts';
import {Outbox} from './outbox/outbox.ts';
import {RequestAuthenticator} from './transport/authenticator.ts';
import {FederationClient} from './transport/client.ts';
import {ServerDiscovery} from './transport/discovery.ts';

import type {Infrastructure} from '#services';

/** The part of federation that knows nothing of rooms or accounts, and on which those services build. */
export function createFederationTransport(infrastructure: Infrastructure) {
    const httpClient = new HttpClient(createAddressGuard(infrastructure.settings.privateNetworks));
    const discovery = new ServerDiscovery({...infrastructure, httpClient, resolveSrv});
    const contacts = new PartnerContacts(infrastructure);
    const client = new FederationClient({...infrastructure, contacts, discovery, httpClient});
    const keyRing = new KeyRing({...infrastructure, client});
    const outbox = new Outbox({...infrastructure, client});

    return {
        client,
        contacts,
        httpClient,
        keyRing,
        outbox,
        authenticator: new RequestAuthenticator({...infrastructure, contacts, keyRing, outbox}),
        edus: new EduRegistry(infrastructure),

        /** Aborts outbound requests, so that a peer that does not answer cannot delay the shutdown. */
        async stop(): Promise<void> {
            await Promise.all([outbox.stop(), httpClient.close()]);
        },
    };
}

export type FederationTransport = ReturnType<typeof createFederationTransport>;
