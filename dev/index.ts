import {createAppDependencies} from '@init/app_dependencies';
import {startApp} from '@init/start_app';
import {readSessionRecord} from '@store/stored_session';

import {createSampleAccountsApi} from './sample_accounts_api';
import {createSocketPushGateway} from './socket_push_gateway';

import type {Homeserver} from '@typings/accounts';

// `npm run dev` sets this variable, and Metro inlines it.
const sampleServers = JSON.parse(String(process.env.EXPO_PUBLIC_SAMPLE_SERVERS)) as Homeserver[];
const dependencies = createAppDependencies();
const readUserId = async () => (await readSessionRecord(dependencies.settings))?.account.userId;

startApp({
    ...dependencies,
    ...createSocketPushGateway(dependencies.connectSocket, readUserId),
    accounts: createSampleAccountsApi(sampleServers, dependencies.accounts),
    defaultServerAddress: sampleServers[0]?.name ?? '',
});
