import {createRequiredContext} from './required_context';

import type {AppDependencies} from '@typings/app_dependencies';

export const [DependenciesContext, useDependencies] = createRequiredContext<AppDependencies>('DependenciesContext');
