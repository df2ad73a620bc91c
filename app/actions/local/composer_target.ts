import type {SessionContext} from '@typings/session';
import type {ComposerTarget} from '@typings/timeline';

/** A `target` of undefined returns the composer to writing a new message. */
export function setComposerTarget({store}: SessionContext, roomId: string, target: ComposerTarget | undefined): void {
    store.setState({composerTargets: new Map(store.getState().composerTargets).set(roomId, target)});
}
