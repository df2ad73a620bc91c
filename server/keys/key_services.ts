import {BackupKeys} from './backup/backup_keys.ts';
import {BackupVersions} from './backup/backup_versions.ts';
import {CrossSigning} from './cross_signing.ts';
import {KeyDirectory} from './key_directory.ts';
import {KeyUploads} from './key_uploads.ts';
import {LocalKeys} from './local_keys.ts';
import {SignatureUploads} from './signature_uploads.ts';
import {ToDevice} from './to_device.ts';

import type {InteractiveAuth} from '#accounts/interactive_auth';
import type {Infrastructure} from '#services';
import type {DeviceLists} from './device_lists.ts';
import type {KeySource} from './local_keys.ts';

type Dependencies = Infrastructure & {
    deviceLists: DeviceLists;
    interactiveAuth: InteractiveAuth;
    getRemoteKeySource: (serverName: string) => KeySource;
};

export function createKeyServices(dependencies: Dependencies) {
    const localKeys = new LocalKeys(dependencies);
    const keyDirectory = new KeyDirectory({...dependencies, localKeys});
    return {
        localKeys,
        keyDirectory,
        backupVersions: new BackupVersions(dependencies),
        backupKeys: new BackupKeys(dependencies),
        keyUploads: new KeyUploads(dependencies),
        crossSigning: new CrossSigning(dependencies),
        signatureUploads: new SignatureUploads({...dependencies, keyDirectory}),
        toDevice: new ToDevice(dependencies),
    };
}
