// An offered room key bundle has no deadline. It is downloaded only once the account has joined the room and its sender
// is known there, so that a stranger cannot make a device download anything.

import {fromByteArray} from 'base64-js';

import {loadAllMembers} from '@actions/remote/members';
import {parseMxcUri} from '@chancery/protocol/media_api';
import {downloadBytes} from '@client/rest/media';
import {createOnlineTask} from '@managers/session_task';
import {readMembership} from '@queries/encryption';
import {readRoomRow} from '@queries/rooms';
import {AppError, toAppError} from '@utils/errors';
import {runForEach} from '@utils/run_for_each';

import type {BundleOffer} from '@chancery/crypto-engine/history_messages';
import type {Membership} from '@chancery/protocol/events';
import type {SessionContext} from '@typings/session';

/** About 50,000 room keys. */
const MAX_BUNDLE_BYTES = 32 * 1024 * 1024;

export class BundleImporter {
    private readonly session: SessionContext;
    private offers: BundleOffer[] = [];

    constructor(session: SessionContext) {
        this.session = session;
    }

    start(): void {
        const {database, encryption} = this.session;
        const task = createOnlineTask('Importing shared room history', this.session, () => this.importOffers(['join']));
        encryption.services.subscribe(({historyRoomIds, userIds}) => {
            if (historyRoomIds.length > 0 || this.offers.some(({senderId}) => userIds.includes(senderId))) {
                task.requestRun();
            }
        });
        database.subscribe((changes) => {
            const roomIds = changes.getRoomIds(['members']);
            if (this.offers.some(({roomId}) => roomIds.has(roomId))) {
                task.requestImmediateRun();
            }
        });
    }

    /** Imports the bundles for the rooms in which the account has one of `memberships`. */
    async importOffers(memberships: Membership[]): Promise<void> {
        let hasImported = true;
        while (hasImported) {
            hasImported = await this.importNewestOffers(memberships);
        }
    }

    /** Resolves with false if no offer could be imported. */
    private async importNewestOffers(memberships: Membership[]): Promise<boolean> {
        let hasImported = false;
        this.offers = await this.session.encryption.services.engine.call('listBundleOffers', null);
        await runForEach(this.offers, async (offer) => {
            if (await this.isOfferDue(offer, memberships) && await this.importOffer(offer)) {
                hasImported = true;
            }
        });
        return hasImported;
    }

    private async isOfferDue({roomId, senderId}: BundleOffer, memberships: Membership[]): Promise<boolean> {
        const {database} = this.session;
        const room = await database.read((reader) => readRoomRow(reader, roomId));
        if (!room || !memberships.includes(room.membership)) {
            return false;
        }

        await loadAllMembers(this.session, roomId);
        const senderMembership = await database.read((reader) => readMembership(reader, roomId, senderId));
        return senderId === room.inviter_id || senderMembership === 'join' || senderMembership === 'leave';
    }

    /** The engine authenticates the sending device against the sender's identity, so their keys must be current. */
    private async importOffer(offer: BundleOffer): Promise<boolean> {
        const {engine, keyExchange} = this.session.encryption.services;
        const [unreachableServerName] = await keyExchange.queryKeys([offer.senderId]);
        if (unreachableServerName !== undefined) {
            throw new AppError('remote_unreachable', `Cannot fetch device keys from ${unreachableServerName}`);
        }
        const isAccepted = await engine.call('acceptsBundlesFrom', offer.senderId);
        if (isAccepted) {
            await engine.call('completeBundleOffer', {offer, ciphertext: await this.downloadBundle(offer.mxcUri)});
        }
        return isAccepted;
    }

    /** Resolves with undefined if the bundle can never be imported. */
    private async downloadBundle(mxcUri: string): Promise<string | undefined> {
        const address = parseMxcUri(mxcUri);
        try {
            const bytes = address && await downloadBytes(this.session.client, address);
            return bytes && bytes.length <= MAX_BUNDLE_BYTES ? fromByteArray(bytes) : undefined;
        } catch (error) {
            if (['federation_denied', 'not_found', 'too_large'].includes(toAppError(error).code)) {
                return undefined;
            }
            throw error;
        }
    }
}
