import type {Adapter, AdapterPayload} from 'oidc-provider';

/** Holds the records of one oidc-provider model in memory. The provider checks their expiry when it reads them. */
export function createProviderStore(): Adapter {
    const payloadsById = new Map<string, AdapterPayload>();
    const findByField = (field: 'uid' | 'userCode', value: string) => payloadsById.values().find((payload) => payload[field] === value);

    return {
        find: (id) => Promise.resolve(payloadsById.get(id)),
        findByUid: (uid) => Promise.resolve(findByField('uid', uid)),
        findByUserCode: (userCode) => Promise.resolve(findByField('userCode', userCode)),
        upsert(id, payload) {
            payloadsById.set(id, payload);
            return Promise.resolve();
        },
        consume(id) {
            payloadsById.set(id, {...payloadsById.get(id), consumed: Math.floor(Date.now() / 1_000)});
            return Promise.resolve();
        },
        destroy(id) {
            payloadsById.delete(id);
            return Promise.resolve();
        },
        revokeByGrantId(grantId) {
            payloadsById.entries().filter(([, payload]) => payload.grantId === grantId).forEach(([id]) => payloadsById.delete(id));
            return Promise.resolve();
        },
    };
}
