/** Usage: npm run test:faults [-- --seed N --messages N --rounds N] */
import {parseArgs} from 'node:util';

import {z} from 'zod';

import {waitForTerminationSignal} from '@chancery/server/utils/termination_signal';

import {runWithFaults} from './fault_run.ts';
import {FAULT_INJECTORS} from './faults.ts';
import {startScratchPostgres} from './scratch_postgres.ts';

const MAX_PRINTED_VIOLATIONS = 20;

const countSchema = z.coerce.number().int().positive();
const {values} = parseArgs({options: {seed: {type: 'string'}, messages: {type: 'string'}, rounds: {type: 'string'}}});
const {seed, messages, rounds} = z.object({
    seed: countSchema.default(1),
    messages: countSchema.default(100_000),
    rounds: countSchema.default(8),
}).parse(values);

const interruption = new AbortController();
void waitForTerminationSignal().then(() => interruption.abort());

await using resources = new AsyncDisposableStack();
const postgres = await startScratchPostgres(resources);
process.env.DATABASE_URL = postgres.url;

const {violations, ...figures} = await runWithFaults({
    seed,
    memberCount: 32,
    roomCount: 8,
    minMessageCount: messages,
    roundCount: rounds,
    injectors: {...FAULT_INJECTORS, restartPostgres: () => postgres.restart('fast'), crashPostgres: () => postgres.restart('immediate')},
    signal: interruption.signal,
    onFault: (name, messageCount) => process.stdout.write(`${Math.round(process.uptime())} s, ${messageCount} messages: ${name}\n`),
});

const summary = {seed, ...figures, durationSeconds: Math.round(process.uptime()), violationCount: violations.length};
process.stdout.write(`${JSON.stringify({...summary, violations: violations.slice(0, MAX_PRINTED_VIOLATIONS)}, undefined, 2)}\n`);
process.exitCode = violations.length === 0 ? 0 : 1;
