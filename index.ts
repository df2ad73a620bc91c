import {createAppDependencies} from '@init/app_dependencies';
import {startApp} from '@init/start_app';
import {createReleaseUpdates} from '@platform/release_updates';

startApp({...createAppDependencies(), releaseUpdates: createReleaseUpdates()});
