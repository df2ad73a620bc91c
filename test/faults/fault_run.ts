/**
 * Members send and sync on two server processes, while each process undergoes its own sequence of faults. The seed fixes
 * those sequences; how they interleave with requests depends on timing. Members send until the last fault has happened.
 */
import {setMaxListeners} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';

import {createRoom, getSyncToken} from '../rooms/room_requests.ts';
import {startTestServer} from '../server/test_server.ts';

import {TRANSPORTS} from './client_connection.ts';
import {findViolations} from './delivery_checker.ts';
import {planFaults} from './faults.ts';
import {ProxiedProcess} from './proxied_process.ts';
import {RoomMember} from './room_member.ts';

import type {TestServer} from '../server/test_server.ts';
import type {RoomRecord} from './delivery_checker.ts';
import type {FaultInjectors} from './faults.ts';

const PROCESS_COUNT = 2;
const POLL_INTERVAL_MS = 20;
const STALL_TIMEOUT_MS = 90_000;

type FaultRunOptions = {
    seed: number;
    memberCount: number;

    /** Each member is in two rooms. */
    roomCount: number;
    minMessageCount: number;
    injectors: FaultInjectors;

    /** How often each fault happens. */
    roundCount: number;
    signal: AbortSignal;
    onFault?: (name: string, messageCount: number) => void;
};

function sumValues(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0);
}

function failOnStall<Result>(description: string, operation: Promise<Result> | Result): Promise<Result> {
    const {promise: stall, reject} = Promise.withResolvers<never>();
    const timer = setTimeout(() => reject(new Error(`${description} did not finish in ${STALL_TIMEOUT_MS} ms`)), STALL_TIMEOUT_MS).unref();
    return Promise.race([operation, stall]).finally(() => clearTimeout(timer));
}

async function createAccounts(server: TestServer, {memberCount, roomCount}: FaultRunOptions) {
    const users = await Promise.all(Array.from({length: memberCount}, () => server.createUser()));
    const listRoomIndexes = (userIndex: number) => [userIndex % roomCount, (userIndex + 1) % roomCount];
    const roomIds = await Promise.all(Array.from({length: roomCount}, (_value, roomIndex) => {
        const [creator, ...invitees] = users.filter((_user, userIndex) => listRoomIndexes(userIndex).includes(roomIndex));
        return createRoom(creator, invitees);
    }));
    return Promise.all(users.map(async (user, userIndex) => ({
        user,
        transport: TRANSPORTS[userIndex % TRANSPORTS.length],
        roomIds: listRoomIndexes(userIndex).map((roomIndex) => roomIds[roomIndex]),
        syncToken: await getSyncToken(user),
    })));
}

class FaultRun {
    readonly #options: FaultRunOptions;
    readonly #processes: ProxiedProcess[];
    readonly #members: RoomMember[];
    #faultCount = 0;
    #messageCount = 0;
    #longestSendMs = 0;
    #hasInjectedFaults = false;

    constructor(options: FaultRunOptions, processes: ProxiedProcess[], members: RoomMember[]) {
        this.#options = options;
        this.#processes = processes;
        this.#members = members;
    }

    async sendUnderFaults(): Promise<void> {
        const sends = this.#members.flatMap((member) => member.roomIds.map((roomId) => this.#sendMessages(member, roomId)));
        await Promise.all([...sends, this.#injectAllFaults()]);
    }

    async buildReport() {
        const roomIds = new Set(this.#members.flatMap((member) => member.roomIds));
        const rooms = await Promise.all(roomIds.values().map((roomId) => this.#collectRoomRecord(roomId)));
        return {
            messageCount: this.#messageCount,
            deliveryCount: sumValues(rooms.flatMap(({timelines}) => timelines.map(({length}) => length))),
            faultCount: this.#faultCount,
            retryCount: sumValues(this.#members.map(({retryCount}) => retryCount)),
            gapCount: sumValues(this.#members.map(({gapCount}) => gapCount)),
            longestSendMs: Math.round(this.#longestSendMs),
            violations: rooms.flatMap(findViolations),
        };
    }

    async #sendMessages(member: RoomMember, roomId: string): Promise<void> {
        while (!this.#hasInjectedFaults || this.#messageCount < this.#options.minMessageCount) {
            const startTime = performance.now();
            await failOnStall(`A send to ${roomId}`, member.sendMessage(roomId));
            this.#longestSendMs = Math.max(this.#longestSendMs, performance.now() - startTime);
            this.#messageCount++;
        }
    }

    async #injectAllFaults(): Promise<void> {
        const {injectors, roundCount, seed} = this.#options;
        const names = await planFaults(injectors, roundCount, seed);
        await Promise.all(this.#processes.map((target, processIndex) => (
            this.#injectFaults(target, names.filter((_name, index) => index % PROCESS_COUNT === processIndex))
        )));
        this.#hasInjectedFaults = true;
    }

    async #injectFaults(target: ProxiedProcess, names: string[]): Promise<void> {
        const {injectors, minMessageCount, onFault} = this.#options;
        const messagesPerFault = minMessageCount / (names.length + 1);
        await this.#waitForMessages(messagesPerFault);
        for (const name of names) {
            await failOnStall(`The fault ${name}`, injectors[name](target));
            this.#faultCount++;
            onFault?.(name, this.#messageCount);
            await this.#waitForMessages(messagesPerFault);
        }
    }

    #waitForMessages(additionalCount: number): Promise<void> {
        const expectedCount = this.#messageCount + additionalCount;
        return this.#waitUntil(() => this.#messageCount >= expectedCount);
    }

    async #waitUntil(isSatisfied: () => boolean): Promise<void> {
        while (!isSatisfied()) {
            await sleep(POLL_INTERVAL_MS, undefined, {signal: this.#options.signal});
        }
    }

    /** A message that has not arrived after `STALL_TIMEOUT_MS` is reported as lost. */
    async #collectRoomRecord(roomId: string): Promise<RoomRecord> {
        const members = this.#members.filter((member) => member.roomIds.includes(roomId));
        const timelines = members.map((member) => member.receivedByRoom.get(roomId));
        const history = await failOnStall(`Reading the history of ${roomId}`, members[0].readHistory(roomId));
        const deadline = performance.now() + STALL_TIMEOUT_MS;
        const isDelivered = () => timelines.every((timeline) => timeline.at(-1)?.eventId === history.at(-1)?.eventId);
        await this.#waitUntil(() => isDelivered() || performance.now() > deadline);
        return {acknowledged: members.flatMap((member) => member.acknowledgedByRoom.get(roomId)), history, timelines};
    }
}

/** Resolves to the run's figures and delivery violations. Rejects after a stall, a crash or a final refusal. */
export async function runWithFaults(options: FaultRunOptions) {
    await using resources = new AsyncDisposableStack();
    const server = resources.adopt(await startTestServer(), (testServer) => testServer.stop());
    const processes = Array.from({length: PROCESS_COUNT}, () => new ProxiedProcess(server));
    const [accounts] = await Promise.all([createAccounts(server, options), ...processes.map((target) => target.start(resources))]);
    await server.shutDown();

    const endController = resources.adopt(new AbortController(), (controller) => controller.abort());
    const signal = AbortSignal.any([options.signal, endController.signal]);
    setMaxListeners(0, signal);
    const members = accounts.map((account, index) => (
        new RoomMember({...account, signal, processes: index % 2 === 0 ? processes : processes.toReversed()})
    ));
    const run = new FaultRun({...options, signal}, processes, members);
    const syncLoops = members.map((member) => member.followRooms());
    const report = await Promise.race([run.sendUnderFaults().then(() => run.buildReport()), ...syncLoops]);

    endController.abort();
    await failOnStall('The shutdown', Promise.all(processes.map((target) => target.stop('SIGTERM'))));
    return report;
}
