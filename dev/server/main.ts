import {runCommand} from '@chancery/server/utils/run_command';
import {waitForTerminationSignal} from '@chancery/server/utils/termination_signal';

import {startMetro} from './metro.ts';
import {SAMPLE_PROVIDER} from './sample_provider.ts';
import {startSampleServers} from './sample_servers.ts';
import {formatSummary} from './summary.ts';

const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
const APP_URLS = [`http://localhost:${METRO_PORT}/app/`, `http://127.0.0.1:${METRO_PORT}/app/`];

await runCommand(async () => {
    const terminationSignal = waitForTerminationSignal();
    await using resources = new AsyncDisposableStack();
    const servers = await startSampleServers(resources, APP_URLS);

    const homeservers = servers.map((server) => ({
        name: server.serverName,
        baseUrl: server.publicUrl,
        supportsPassword: true,
        supportsCode: true,
        providers: [SAMPLE_PROVIDER],
    }));
    const metro = resources.use(await startMetro(METRO_PORT, {EXPO_PUBLIC_SAMPLE_SERVERS: JSON.stringify(homeservers)}));

    async function runUntilMetroExits(): Promise<void> {
        process.stdout.write('Building the app. The first build takes about a minute.\n');
        await metro.waitForWebBundle();
        process.stdout.write(formatSummary(APP_URLS, servers));
        await metro.exit;
    }
    await Promise.race([terminationSignal, runUntilMetroExits()]);
});
