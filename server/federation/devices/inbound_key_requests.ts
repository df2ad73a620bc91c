import {formatPublishedKeys} from '#keys/key_directory';
import {MatrixError} from '@chancery/protocol/errors';
import {getServerName} from '@chancery/protocol/identifiers';

import {loadLatestDeviceUpdates, removeDeviceName} from './device_announcer.ts';

import type {Database} from '#database/database';
import type {PublishedKeysResponse} from '#keys/key_directory';
import type {LocalKeys, PublishedKeys} from '#keys/local_keys';
import type {KeyQuery} from '#keys/schemas';
import type {Settings} from '#settings/schema';

type Dependencies = {database: Database; localKeys: LocalKeys; settings: Settings};

/** Answers other servers' requests for the keys of local users. */
export class InboundKeyRequests {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    async queryKeys(query: KeyQuery): Promise<PublishedKeysResponse> {
        return formatPublishedKeys(query, await this.#loadLocalKeys([...query.keys()]));
    }

    async getDeviceList(userId: string) {
        // The stream ID is read first, so that the peer still applies a concurrent update that the list may lack.
        const latestUpdate = (await loadLatestDeviceUpdates(this.#dependencies.database, [userId])).get(userId);
        const keys = (await this.#loadLocalKeys([userId])).get(userId);
        if (!keys) {
            throw new MatrixError(400, 'M_INVALID_PARAM', `${userId} belongs to another server`);
        }
        return {
            user_id: userId,
            stream_id: latestUpdate?.stream_id ?? 0,
            devices: keys.devices.map((device) => ({device_id: device.device_id, keys: device})),
            master_key: keys.masterKey,
            self_signing_key: keys.selfSigningKey,
        };
    }

    async #loadLocalKeys(userIds: string[]): Promise<Map<string, PublishedKeys>> {
        const {localKeys, settings} = this.#dependencies;
        const {keysByUser} = await localKeys.getPublishedKeys(userIds.filter((userId) => getServerName(userId) === settings.serverName));
        return new Map([...keysByUser].map(([userId, keys]) => [userId, {...keys, devices: keys.devices.map(removeDeviceName)}]));
    }
}
