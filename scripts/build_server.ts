/**
 * Writes the server as JavaScript to `server/dist`. It then starts in half the time, and without the 30 MB that Node's
 * TypeScript loader occupies.
 */
import path from 'node:path';

import {SERVER_DIRECTORY, writeServerBundle} from './server_bundle.ts';

await writeServerBundle(path.join(SERVER_DIRECTORY, 'dist'));
