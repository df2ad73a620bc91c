import {startPeriodicTask} from '#utils/periodic_task';

import {Blobs} from './blobs.ts';
import {LocalMedia} from './local_media.ts';
import {MediaCache} from './media_cache.ts';
import {RemoteMedia} from './remote_media.ts';
import {openMediaStore} from './stores/open_store.ts';
import {Thumbnails} from './thumbnails.ts';

import type {Media} from '#database/entities/media';
import type {FederationTransport} from '#federation/transport_services';
import type {Infrastructure} from '#services';
import type {UploadWait} from './local_media.ts';
import type {MediaAddress} from '@chancery/protocol/media_api';

const MAINTENANCE_INTERVAL_MS = 60_000;

export async function createMediaServices(dependencies: Infrastructure & FederationTransport, resources: AsyncDisposableStack) {
    const blobs = new Blobs({...dependencies, mediaStore: dependencies.mediaStore ?? await openMediaStore(dependencies)});
    resources.defer(() => blobs.stop());

    const cache = new MediaCache({...dependencies, blobs});
    const local = new LocalMedia({...dependencies, blobs});
    const remote = new RemoteMedia({...dependencies, cache});

    for (const task of [
        {name: 'renewBlobLeases', run: () => blobs.renewLeases(Date.now())},
        {name: 'deleteExpiredBlobs', run: () => blobs.deleteExpiredBlobs(Date.now())},
        {name: 'evictCachedMedia', run: () => cache.evictEntries()},
    ]) {
        resources.use(startPeriodicTask({...task, intervalMs: MAINTENANCE_INTERVAL_MS}, dependencies.logger));
    }

    function getMedia(address: MediaAddress, wait: UploadWait): Promise<Media> {
        const isLocal = address.serverName === dependencies.settings.serverName;
        return isLocal ? local.getMedia(address.mediaId, wait) : remote.getMedia(address, wait.timeoutMs);
    }
    return {blobs, cache, local, thumbnails: new Thumbnails({...dependencies, blobs, cache}), getMedia};
}
