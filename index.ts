import {createAppDependencies} from '@init/app_dependencies';
import {startApp} from '@init/start_app';

startApp(createAppDependencies());
