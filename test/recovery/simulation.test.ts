import * as fc from 'fast-check';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {z} from 'zod';

import {startTestServer, type TestServer} from '@test/server/test_server';

import {Simulation, type StepName} from './simulation';

const {SIMULATION_MESSAGE_COUNT: MESSAGE_COUNT, SIMULATION_SEED: SEED} = z.object({
    SIMULATION_MESSAGE_COUNT: z.coerce.number().int().positive().default(40),
    SIMULATION_SEED: z.coerce.number().int().default(1),
}).parse(process.env);

const PERSON_COUNT = 5;
const ROOM_COUNT = 2;
const MAX_STEP_COUNT = 2_000 + (MESSAGE_COUNT * 10);
const TIMEOUT_MS = 240_000 + (MESSAGE_COUNT * 500);

const STEP_WEIGHTS: Record<StepName, number> = {
    sendMessage: Math.round(5 * Math.sqrt(MESSAGE_COUNT)),
    addDevice: 2,
    removeDevice: 1,
    toggleNetwork: 3,
    restartDevice: 2,
    loseResponses: 1,
    invitePerson: 10,
    joinRoom: 10,
    leaveRoom: 3,
};

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

function generateSteps() {
    const name = fc.oneof(...Object.entries(STEP_WEIGHTS).map(([key, weight]) => ({arbitrary: fc.constant(key as StepName), weight})));
    const randomValues = fc.array(fc.nat(), {minLength: 4, maxLength: 4});
    return fc.sample(fc.record({name, randomValues}), {seed: SEED, numRuns: MAX_STEP_COUNT, unbiased: true});
}

test('every entitled verified device reads every message, and no other device reads any', {timeout: TIMEOUT_MS}, async ({annotate}) => {
    const simulation = new Simulation(server, await Promise.all(Array.from({length: PERSON_COUNT}, () => server.createUser())));
    const {stepCounts} = simulation;
    await simulation.setUp(ROOM_COUNT);

    for (const {name, randomValues} of await generateSteps()) {
        await simulation.runStep(name, randomValues);
        if (stepCounts.get('sendMessage') >= MESSAGE_COUNT && stepCounts.size === Object.keys(STEP_WEIGHTS).length) {
            break;
        }
    }
    await simulation.settleDevices();
    await annotate(JSON.stringify(Object.fromEntries(stepCounts)));

    expect(stepCounts.get('sendMessage')).toBeGreaterThanOrEqual(MESSAGE_COUNT);
    await simulation.expectEntitledDevicesToRead();
    await simulation.expectOtherDevicesNotToRead();
});
