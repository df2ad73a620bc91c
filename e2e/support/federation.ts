import {getServerName} from '@chancery/protocol/identifiers';
import {findFreePort} from '@test/server/ports';

import {buildFederationEnvironment} from '../../dev/server/local_federation';

import {test as base} from './fixtures';
import {Homeserver} from './homeserver';

function allowServer(server: Homeserver, peer: Homeserver): Promise<unknown> {
    return server.admin.put('/admin/policy', {federationAllow: [getServerName(peer.admin.userId)]});
}

/** `partner` is another organisation. It and `server` allow each other and nobody else. */
export const test = base.extend<{partner: Homeserver}>({
    async partner({certificate, server}, use) {
        const partner = new Homeserver();
        try {
            await partner.setUp(buildFederationEnvironment(certificate, await findFreePort()));
            await Promise.all([allowServer(server, partner), allowServer(partner, server)]);
            await use(partner);
        } finally {
            await partner.tearDown();
        }
    },
});
