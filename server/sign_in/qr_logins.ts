/**
 * The server's part of a QR login: a rendezvous that relays a few encrypted messages, and the login token.
 *
 * The new device has no account yet, so a rendezvous is protected only by its random ID, and is bounded in size, count and
 * lifetime. The approval needs no password. It needs a signature by the account's master key, so a stolen access token
 * cannot create further sessions.
 */
import {randomUUID} from 'node:crypto';

import {LessThanOrEqual, MoreThan} from 'typeorm';

import {RendezvousEntity} from '#database/entities/sign_in';
import {loadIdentity} from '#keys/key_store';
import {listValidSignatures} from '#keys/signed_keys';
import {MatrixError} from '@chancery/protocol/errors';
import {buildApprovalStatement, QR_CODE_LIFETIME_MS} from '@chancery/protocol/qr_login_api';

import type {Session} from '#accounts/session';
import type {Database} from '#database/database';
import type {LoginTokens} from './login_tokens.ts';
import type {JsonObject} from '@chancery/protocol/events';

export const MAX_RENDEZVOUS_COUNT = 10_000;

const APPEND_MESSAGE = `
    UPDATE login_rendezvous SET messages = array_append(messages, $3) WHERE rendezvous_id = $1 AND cardinality(messages) = $2
`;

function createNotFoundError(): MatrixError {
    return new MatrixError(404, 'M_NOT_FOUND', 'The rendezvous is unknown, cancelled or expired');
}

export class QrLogins {
    readonly #database: Database;
    readonly #loginTokens: LoginTokens;

    constructor({database, loginTokens}: {database: Database; loginTokens: LoginTokens}) {
        this.#database = database;
        this.#loginTokens = loginTokens;
    }

    async createRendezvous(): Promise<string> {
        const {manager} = this.#database;
        await manager.delete(RendezvousEntity, {expiresTs: LessThanOrEqual(Date.now())});
        if (await manager.count(RendezvousEntity) >= MAX_RENDEZVOUS_COUNT) {
            throw new MatrixError(429, 'M_LIMIT_EXCEEDED', `${MAX_RENDEZVOUS_COUNT} QR logins are in progress`);
        }

        const rendezvousId = randomUUID();
        const expiresTs = Date.now() + QR_CODE_LIFETIME_MS;
        await manager.insert(RendezvousEntity, {rendezvousId, messages: [], isApproved: false, expiresTs});
        return rendezvousId;
    }

    async listMessages(rendezvousId: string): Promise<string[]> {
        const rendezvous = await this.#database.manager.findOneBy(RendezvousEntity, {rendezvousId, expiresTs: MoreThan(Date.now())});
        if (!rendezvous) {
            throw createNotFoundError();
        }
        return rendezvous.messages;
    }

    /** Each `index` is written once, in order. Repeating a write is safe. */
    async putMessage(rendezvousId: string, index: number, message: string): Promise<void> {
        await this.#database.query(APPEND_MESSAGE, [rendezvousId, index, message]);
        if ((await this.listMessages(rendezvousId))[index] !== message) {
            throw new MatrixError(409, 'M_CONCURRENT_WRITE', `Index ${index} is not the next free index of the rendezvous`);
        }
    }

    async deleteRendezvous(rendezvousId: string): Promise<void> {
        await this.#database.manager.delete(RendezvousEntity, {rendezvousId});
    }

    /** Resolves to a login token, once per rendezvous. `signatures` must sign the result of `buildApprovalStatement`. */
    async approveLogin(session: Session, rendezvousId: string, signatures: JsonObject): Promise<string> {
        const {master} = await loadIdentity(this.#database, session.userId);
        const statement = {...buildApprovalStatement(rendezvousId, session.deviceId), signatures};
        if (!master || listValidSignatures(statement, master).length === 0) {
            throw new MatrixError(403, 'M_FORBIDDEN', "The approval is not signed by the account's master key");
        }

        const criteria = {rendezvousId, isApproved: false, expiresTs: MoreThan(Date.now())};
        const {affected} = await this.#database.manager.update(RendezvousEntity, criteria, {isApproved: true});
        if (affected !== 1) {
            throw createNotFoundError();
        }
        return this.#loginTokens.issueToken(session.userId, session.tokenHash);
    }
}
