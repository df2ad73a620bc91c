import {fileURLToPath} from 'node:url';

import {listIgnoredVariables, parseSettings} from '#settings/parse_settings';
import {createLogger} from '#utils/logger';
import {runCommand} from '#utils/run_command';
import {waitForTerminationSignal} from '#utils/termination_signal';

import {startServer} from './start_server.ts';

// `#main` is this source file, also when the code runs from server/dist.
const WEB_CLIENT_DIRECTORY = fileURLToPath(new URL('../dist/web', import.meta.resolve('#main')));

await runCommand(async () => {
    const settings = parseSettings(process.env);
    const logger = createLogger(settings.logLevel);
    for (const variable of listIgnoredVariables(process.env, settings)) {
        logger.warn({variable}, 'Ignored a variable that is no setting, or whose provider is not in CHANCERY_PROVIDERS');
    }

    const server = await startServer({settings, logger, webClientDirectory: WEB_CLIENT_DIRECTORY});
    const terminationSignal = waitForTerminationSignal();
    logger.info({url: server.url, publicUrl: settings.publicUrl, serverName: settings.serverName}, 'Chancery is listening');

    logger.info({signal: await terminationSignal}, 'Chancery is stopping');
    await server.stop();

    // Engine.IO keeps a 30 s timer for each polling client that has not fetched its close packet.
    process.exit();
});
