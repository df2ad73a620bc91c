/** Reads and writes the account data that makes up secret storage. The engine encrypts and decrypts its contents. */
import {SecretName} from '@chancery/crypto-engine/recovery_messages';
import {isJsonObject} from '@chancery/protocol/events';
import {getAccountData, putAccountData} from '@client/rest/users';
import {readAccountData} from '@queries/account_data';

import type {RecoveryStatus} from './types';
import type {SecretStorage} from '@chancery/crypto-engine/recovery_messages';
import type {BasicEvent, JsonObject} from '@chancery/protocol/events';
import type {Reader} from '@database/transaction';
import type {SessionContext} from '@typings/session';

const DEFAULT_KEY_TYPE = 'm.secret_storage.default_key';

function getKeyDescriptionType(keyId: string): string {
    return `m.secret_storage.key.${keyId}`;
}

function getItemsByKeyId(secretContent: JsonObject | undefined): JsonObject {
    return isJsonObject(secretContent?.encrypted) ? secretContent.encrypted : {};
}

function fetchSecrets({account, client}: SessionContext): Promise<BasicEvent[]> {
    return Promise.all(Object.values(SecretName).map(async (type) => {
        return {type, content: await getAccountData(client, account.userId, type) ?? {}};
    }));
}

async function putEvents({account, client}: SessionContext, events: BasicEvent[]): Promise<void> {
    await Promise.all(events.map(({type, content}) => putAccountData(client, account.userId, type, content)));
}

export async function readRecoveryStatus(reader: Reader): Promise<RecoveryStatus> {
    const keyId = (await readAccountData(reader, DEFAULT_KEY_TYPE))?.key;
    const isStored = async (name: string) => typeof keyId === 'string' && keyId in getItemsByKeyId(await readAccountData(reader, name));
    if (!await isStored(SecretName.MasterKey)) {
        return 'missing';
    }
    return await isStored(SecretName.BackupKey) ? 'set_up' : 'incomplete';
}

export async function fetchSecretStorage(session: SessionContext): Promise<SecretStorage | undefined> {
    const {account, client} = session;
    const keyId = (await getAccountData(client, account.userId, DEFAULT_KEY_TYPE))?.key;
    if (typeof keyId !== 'string') {
        return undefined;
    }

    const [keyDescription, secrets] = await Promise.all([
        getAccountData(client, account.userId, getKeyDescriptionType(keyId)),
        fetchSecrets(session),
    ]);
    return keyDescription && {keyId, keyDescription, secrets};
}

/** The secrets stay encrypted for the previous key until the new one is the default, so one of the two works after an interruption. */
export async function replaceSecretStorage(session: SessionContext, {keyId, keyDescription, secrets}: SecretStorage): Promise<void> {
    const previousSecrets = await fetchSecrets(session);
    const combinedSecrets = secrets.map(({type, content}) => {
        const previousItems = getItemsByKeyId(previousSecrets.find((secret) => secret.type === type)?.content);
        return {type, content: {encrypted: {...previousItems, ...getItemsByKeyId(content)}}};
    });

    await putEvents(session, [{type: getKeyDescriptionType(keyId), content: keyDescription}, ...combinedSecrets]);
    await putEvents(session, [{type: DEFAULT_KEY_TYPE, content: {key: keyId}}]);
    await putEvents(session, secrets);
}

/** Account data cannot be deleted, so Matrix clients treat empty content as absent. */
export function clearSecretStorage(session: SessionContext): Promise<void> {
    return putEvents(session, [DEFAULT_KEY_TYPE, ...Object.values(SecretName)].map((type) => ({type, content: {}})));
}

export async function clearBackupSecret(session: SessionContext): Promise<void> {
    if (await session.database.read((reader) => readAccountData(reader, SecretName.BackupKey))) {
        await putEvents(session, [{type: SecretName.BackupKey, content: {}}]);
    }
}
