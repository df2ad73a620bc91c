import {encodeCanonicalJson} from '#rooms/protocol/canonical_json';
import {verifyTextSignature} from '#rooms/protocol/json_signing';
import {assertBodyValueCount} from '#utils/json_size';
import {MatrixError} from '@chancery/protocol/errors';
import {getServerName, parseServerName} from '@chancery/protocol/identifiers';

import {encodeSignedRequest, parseAuthorizationHeader, type RequestCredentials} from './request_signing.ts';

import type {KeyRing} from '#federation/keys/key_ring';
import type {Outbox} from '#federation/outbox/outbox';
import type {PartnerContacts} from '#organisation/partner_contacts';
import type {Policy} from '#organisation/policy';
import type {Settings} from '#settings/schema';

type InboundRequest = {
    method: string;
    uri: string;
    authorization?: string;
    body?: string;
};

type AuthenticatorDependencies = {contacts: PartnerContacts; keyRing: KeyRing; outbox: Outbox; policy: Policy; settings: Settings};

function createUnauthorizedError(message: string): MatrixError {
    return new MatrixError(401, 'M_UNAUTHORIZED', message);
}

function parseContent(body: string | undefined): unknown {
    try {
        return body === undefined ? undefined : JSON.parse(body);
    } catch {
        throw new MatrixError(400, 'M_NOT_JSON', 'The request body is not valid JSON');
    }
}

/** A server may act only for its own users. */
export function assertUserOfOrigin(userId: string, origin: string): void {
    if (getServerName(userId) !== origin) {
        throw new MatrixError(403, 'M_FORBIDDEN', `${userId} is not a user of ${origin}`);
    }
}

/** Every request from another homeserver passes through here, and so through the allow-list. */
export class RequestAuthenticator {
    readonly #dependencies: AuthenticatorDependencies;

    constructor(dependencies: AuthenticatorDependencies) {
        this.#dependencies = dependencies;
    }

    /** Resolves to the name of the requesting server and the parsed body that it signed. */
    async authenticateRequest({method, uri, authorization, body}: InboundRequest): Promise<{origin: string; content: unknown}> {
        const {contacts, keyRing, outbox, policy, settings} = this.#dependencies;
        const {origin, keyId, signature} = this.#parseCredentials(authorization);
        if (!await policy.isServerAllowed(origin)) {
            throw new MatrixError(403, 'M_FORBIDDEN', `${settings.serverName} does not allow contact with ${origin}`);
        }

        const publicKey = await keyRing.findRequestKey(origin, keyId);
        if (publicKey === undefined) {
            throw createUnauthorizedError(`Cannot obtain a valid key ${keyId} from ${origin}`);
        }

        // The body is tried as it was sent before it is re-encoded, because a transaction may hold a value that has no
        // canonical form, such as a float. That must invalidate one item, not block the sender's whole queue.
        const request = {method, uri, origin, destination: settings.serverName};
        const isSigned = (json?: string) => verifyTextSignature(encodeSignedRequest({...request, body: json}), signature, publicKey);
        const isSignedAsSent = isSigned(body);
        if (!isSignedAsSent) {
            assertBodyValueCount(body ?? '');
        }

        const content = parseContent(body);
        if (!isSignedAsSent && (body === undefined || !isSigned(encodeCanonicalJson(content)))) {
            throw createUnauthorizedError('The request signature is invalid');
        }

        await outbox.resetBackoff(origin);
        await contacts.recordContact(origin);
        return {origin, content};
    }

    #parseCredentials(authorization = ''): RequestCredentials {
        const credentials = parseAuthorizationHeader(authorization);
        if (!credentials || !parseServerName(credentials.origin)) {
            throw createUnauthorizedError('Expected an "Authorization: X-Matrix" header with origin, key and sig');
        }

        const {serverName} = this.#dependencies.settings;
        if (credentials.destination !== undefined && credentials.destination !== serverName) {
            throw createUnauthorizedError(`The destination of the request is not ${serverName}`);
        }
        return credentials;
    }
}
