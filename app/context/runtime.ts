import {createRequiredContext} from './required_context';

import type {Runtime} from '@typings/runtime';

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');
