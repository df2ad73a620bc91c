import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempDisposable, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import {AwsClient} from 'aws4fetch';

import {generateName} from '../../server/names.ts';
import {findFreePort} from '../../server/ports.ts';

import type {S3Bucket} from '@chancery/server/media/stores/s3_store';

const START_TIMEOUT_MS = 90_000;
const START_POLL_INTERVAL_MS = 250;
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((service) => [`-${service}.port`, `-${service}.port.grpc`]);

/** By default SeaweedFS listens on every interface and sends telemetry. */
const SERVER_FLAGS = [
    '-s3',
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-s3.port.iceberg=0',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=100',
];

async function createBucketWhenReady(client: AwsClient, bucketUrl: string): Promise<void> {
    const deadline = performance.now() + START_TIMEOUT_MS;
    while (!await client.fetch(bucketUrl, {method: 'PUT'}).then(({ok}) => ok, () => false)) {
        if (performance.now() > deadline) {
            throw new Error(`SeaweedFS did not create ${bucketUrl} within ${START_TIMEOUT_MS} ms`);
        }
        await sleep(START_POLL_INTERVAL_MS);
    }
}

/** Starts the `weed` on PATH with one empty bucket. Disposing of `resources` stops it and deletes its data. */
export async function startSeaweedFs(resources: AsyncDisposableStack): Promise<{bucket: S3Bucket; client: AwsClient}> {
    const directory = resources.use(await mkdtempDisposable(path.join(tmpdir(), 'chancery-s3-'))).path;
    const [accessKey, secretKey] = [generateName('access'), generateName('secret')];
    const configPath = path.join(directory, 's3.json');
    const identity = {name: 'chancery', credentials: [{accessKey, secretKey}], actions: ['Admin', 'Read', 'Write', 'List']};
    await writeFile(configPath, JSON.stringify({identities: [identity]}));

    const ports = new Map(await Promise.all(PORT_FLAGS.map(async (flag) => [flag, await findFreePort()] as const)));
    const portFlags = [...ports].map(([flag, port]) => `${flag}=${port}`);
    const flags = [...SERVER_FLAGS, ...portFlags, `-dir=${directory}`, `-s3.config=${configPath}`];
    const child = spawn('weed', ['server', ...flags], {cwd: directory, env: {...process.env, TMPDIR: directory}, stdio: 'ignore'});
    await once(child, 'spawn');
    const exit = once(child, 'exit');
    resources.defer(async () => {
        child.kill('SIGKILL');
        await exit;
    });

    const credentials = {region: 'us-east-1', accessKeyId: accessKey, secretAccessKey: secretKey};
    const client = new AwsClient({...credentials, service: 's3'});
    const bucketUrl = `http://127.0.0.1:${ports.get('-s3.port')}/media`;
    await createBucketWhenReady(client, bucketUrl);
    return {bucket: {...credentials, bucketUrl}, client};
}
