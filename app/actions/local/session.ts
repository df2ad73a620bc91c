import {runAction} from '@actions/run_action';

import type {Runtime} from '@typings/runtime';
import type {Session} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export function retryStart(runtime: Runtime): Promise<ActionResult> {
    return runAction(() => runtime.sessionManager.restore());
}

export function reconnectSession(session: Session): void {
    session.syncManager.ensureConnected();
}
