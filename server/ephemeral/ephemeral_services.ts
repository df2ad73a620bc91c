import {startPeriodicTask} from '#utils/periodic_task';

import {EphemeralReader} from './ephemeral_reader.ts';
import {registerEduHandlers} from './inbound_edus.ts';
import {Receipts} from './receipts.ts';
import {Typing} from './typing.ts';

import type {EduRegistry} from '#federation/inbound/edu_registry';
import type {EphemeralDependencies} from './types.ts';

const TYPING_EXPIRY_INTERVAL_MS = 1_000;

export function createEphemeralServices(dependencies: EphemeralDependencies & {edus: EduRegistry}, resources: AsyncDisposableStack) {
    const receipts = new Receipts(dependencies);
    const typing = new Typing(dependencies);
    registerEduHandlers({...dependencies, receipts, typing});

    const expiryTask = {name: 'removeExpiredTypists', intervalMs: TYPING_EXPIRY_INTERVAL_MS, run: () => typing.removeExpiredTypists()};
    resources.use(startPeriodicTask(expiryTask, dependencies.logger));
    return {receipts, typing, ephemeralReader: new EphemeralReader(dependencies)};
}
