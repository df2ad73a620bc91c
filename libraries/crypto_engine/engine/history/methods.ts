import {getIdentityState} from '../identities.ts';

import {announceBundle, buildBundle} from './bundles.ts';
import {completeBundleOffer, listBundleOffers} from './offers.ts';

import type {HistoryMethods} from '../../history_messages.ts';
import type {GrantLedger, HistoryDependencies} from './grant_ledger.ts';

export function createHistoryMethods(dependencies: HistoryDependencies, ledger: GrantLedger): HistoryMethods {
    const {machine, pinStore, historyStore} = dependencies;
    return {
        grantHistory: ({roomId, userIds}) => ledger.grantHistory(roomId, userIds),
        listGrantRoomIds: () => ledger.listRoomIds(),
        mergeGrants: ({roomId, published}) => ledger.mergeGrants(roomId, published),
        planBundles: (room) => ledger.planBundles(room),
        buildBundle: (delivery) => buildBundle(machine, delivery),
        announceBundle: async ({delivery, mxcUri, encryptionInfo}) => {
            return await ledger.canSendTo(delivery.userId) ? announceBundle(machine, delivery, mxcUri, encryptionInfo) : [];
        },
        completeDelivery: (delivery) => ledger.completeDelivery(delivery),
        signGrants: ({roomId, published}) => ledger.signGrants(roomId, published),
        listBundleOffers: () => listBundleOffers(historyStore),
        acceptsBundlesFrom: async (senderId) => await getIdentityState(machine, pinStore, senderId) !== 'changed',
        completeBundleOffer: ({offer, ciphertext}) => completeBundleOffer(dependencies, offer, ciphertext),
    };
}
