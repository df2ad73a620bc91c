import type {Runtime} from '@typings/runtime';

/** The steps before the runtime starts. Phones are always `running`. */
export type LaunchState =
    | {status: 'pending'}
    | {status: 'insecure_context'}
    | {status: 'webassembly_unavailable'}
    | {status: 'storage_unavailable'}
    | {status: 'open_in_other_tab'; requestTakeover: () => void}
    | {status: 'running'; runtime: Runtime};
