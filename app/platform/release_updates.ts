import type {ReleaseUpdates} from '@typings/platform/release_updates';

/** Phones get each release from the store or the device management system that installed the app. */
export function createReleaseUpdates(): ReleaseUpdates | undefined {
    return undefined;
}
