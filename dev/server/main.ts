import {runCommand} from '@chancery/server/utils/run_command';
import {waitForTerminationSignal} from '@chancery/server/utils/termination_signal';

import {startMetro} from './metro.ts';
import {startSampleServers} from './sample_servers.ts';
import {formatSummary} from './summary.ts';

const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);

await runCommand(async () => {
    const terminationSignal = waitForTerminationSignal();
    await using resources = new AsyncDisposableStack();
    const servers = await startSampleServers(resources);

    const homeservers = servers.map((server) => ({
        name: server.serverName,
        baseUrl: server.publicUrl,
        supportsPassword: true,
        providers: [],
    }));
    const metro = resources.use(await startMetro(METRO_PORT, {EXPO_PUBLIC_SAMPLE_SERVERS: JSON.stringify(homeservers)}));

    async function runUntilMetroExits(): Promise<void> {
        process.stdout.write('Building the app. The first build takes about a minute.\n');
        await metro.waitForWebBundle();
        process.stdout.write(formatSummary(METRO_PORT, servers));
        await metro.exit;
    }
    await Promise.race([terminationSignal, runUntilMetroExits()]);
});
