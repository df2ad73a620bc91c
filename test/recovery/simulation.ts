/**
 * Drives several people's devices through random steps on a real server and crypto engine.
 *
 * Most steps do not wait for their effects. The exceptions stay within the limits in docs/limits.md: a departure or
 * a removal counts from the moment that the online devices have synced it, a device finishes its backup before it is
 * removed, a person leaves only when they owe no keys, and an inviter can read the history that they share.
 */
import {expect} from 'vitest';

import {acceptInvite, inviteToRoom} from '@actions/remote/rooms';
import {finishBackup, verifyWithRecoveryKey} from '@encryption/recovery/actions';
import {buildRoomPath} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';

import {decryptTexts, fetchCiphertexts, setUpRecoveryKey} from './fixture';
import {SimulatedDevice, SYNC_MARKER_TYPE} from './simulated_device';

import type {EncryptedEvent} from '@chancery/crypto-engine/types';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

type Person = {user: TestUser; devices: SimulatedDevice[]; recoveryKey?: string};

/** `entitledCounts` holds, for each person who is out of the room, the number of messages that it had when they left. */
type Room = {roomId: string; memberships: Map<Person, 'join' | 'invite'>; entitledCounts: Map<Person, number>};

type Actors = {person: Person; otherPerson: Person; room: Room; device?: SimulatedDevice};

export type StepName =
    | 'sendMessage' | 'addDevice' | 'removeDevice' | 'toggleNetwork' | 'restartDevice' | 'loseResponses'
    | 'invitePerson' | 'joinRoom' | 'leaveRoom';

const MAX_DEVICE_COUNT = 3;

function pickItem<Item>(items: Item[], randomValue: number): Item {
    return items[randomValue % items.length];
}

export class Simulation {
    readonly stepCounts = new Map<StepName, number>();
    private readonly server: TestServer;
    private readonly people: Person[];
    private readonly rooms: Room[] = [];
    private readonly removedDevices: Array<{device: SimulatedDevice; entitledCounts: number[]}> = [];
    private readonly unverifiedDevice = new SimulatedDevice();
    private syncMarker = 0;

    constructor(server: TestServer, users: TestUser[]) {
        this.server = server;
        this.people = users.map((user) => ({user, devices: []}));
    }

    /** The first person creates the rooms and stays in them. Nobody else has signed in yet. */
    async setUp(roomCount: number): Promise<void> {
        const [creator, ...others] = this.people;
        await this.addDevice({person: creator});
        await this.unverifiedDevice.signIn(this.server, creator.user);
        while (this.rooms.length < roomCount) {
            this.rooms.push({
                roomId: await creator.devices[0].app.createRoom(),
                memberships: new Map([[creator, 'join']]),
                entitledCounts: new Map(others.map((person) => [person, 0])),
            });
        }
    }

    /** Skips a step that does not apply to the actors that `randomValues` choose. */
    async runStep(name: StepName, randomValues: number[]): Promise<void> {
        const person = pickItem(this.people, randomValues[0]);
        const actors = {
            person,
            otherPerson: pickItem(this.people, randomValues[1]),
            room: pickItem(this.rooms, randomValues[2]),
            device: pickItem(person.devices, randomValues[3]),
        };
        if ((actors.device || name === 'addDevice') && await this[name](actors)) {
            this.stepCounts.set(name, (this.stepCounts.get(name) ?? 0) + 1);
        }
    }

    /** Gives everybody a device, brings every device online and accepts the open invites. */
    async settleDevices(): Promise<void> {
        for (const person of this.people) {
            for (const room of this.rooms) {
                await this.signInAndJoin(person, room);
            }
        }
        for (const device of this.listDevices()) {
            device.losesNextResponse = false;
            await device.setOnline(true);
        }
        await this.synchronizeDevices();
    }

    async expectEntitledDevicesToRead(): Promise<void> {
        const histories = await this.fetchHistories();
        expect(histories.flat()).toHaveLength(this.stepCounts.get('sendMessage'));
        for (const [index, {roomId, memberships}] of this.rooms.entries()) {
            for (const device of [...memberships.keys()].flatMap((person) => person.devices)) {
                await device.expectReadableHistory(roomId, histories[index].length);
            }
        }
    }

    /** Passes each engine the ciphertexts that it must not open, as a dishonest server could. */
    async expectOtherDevicesNotToRead(): Promise<void> {
        const histories = await this.fetchHistories();
        expect(await decryptTexts(this.unverifiedDevice.app, histories.flat())).toEqual([]);
        for (const room of this.rooms) {
            for (const person of room.entitledCounts.keys()) {
                await this.expectNoLaterMessageReadable(person, room);
            }
        }
        for (const {device: {app}, entitledCounts} of this.removedDevices) {
            expect(await decryptTexts(app, histories.flatMap((events, index) => events.slice(entitledCounts[index])))).toEqual([]);
        }
    }

    private async sendMessage({person, room, device}: Actors): Promise<boolean> {
        const isJoined = room.memberships.get(person) === 'join' && (await device.app.readRoom(room.roomId))?.membership === 'join';
        if (isJoined) {
            await device.app.sendText(room.roomId, `Message ${this.stepCounts.get('sendMessage') ?? 0}`);
        }
        return isJoined;
    }

    private async addDevice({person}: Pick<Actors, 'person'>): Promise<boolean> {
        if (person.devices.length === MAX_DEVICE_COUNT) {
            return false;
        }

        const device = new SimulatedDevice();
        await device.signIn(this.server, person.user);
        if (person.recoveryKey) {
            await device.runAction((session) => verifyWithRecoveryKey(session, person.recoveryKey));
        } else {
            person.recoveryKey = await setUpRecoveryKey(device.app);
        }
        person.devices.push(device);
        return true;
    }

    /** The device stays offline with all its keys, like a stolen one. */
    private async removeDevice({person, device}: Actors): Promise<boolean> {
        await device.setOnline(true);
        await this.synchronizeDevices();
        await device.runAction(finishBackup);
        await device.setOnline(false);
        person.devices = person.devices.filter((other) => other !== device);

        const {user} = person;
        await user.post(`${V3}/delete_devices`, {devices: [device.app.session.account.deviceId], auth: user.buildPasswordAuth()});
        this.removedDevices.push({device, entitledCounts: (await this.fetchHistories()).map((events) => events.length)});
        await this.synchronizeDevices();
        return true;
    }

    private async toggleNetwork({device}: Actors): Promise<boolean> {
        await device.setOnline(!device.isOnline);
        return true;
    }

    private async restartDevice({device}: Actors): Promise<boolean> {
        await device.app.restart();
        return true;
    }

    private loseResponses({device}: Actors): boolean {
        device.losesNextResponse = true;
        device.losesNextAcknowledgement = true;
        return true;
    }

    private async invitePerson({person, otherPerson, room, device}: Actors): Promise<boolean> {
        if (room.memberships.get(person) !== 'join' || room.memberships.has(otherPerson) || !await this.backUpWholeHistory(person, room)) {
            return false;
        }

        await this.expectNoLaterMessageReadable(otherPerson, room);
        await device.runAction((session) => inviteToRoom(session, room.roomId, otherPerson.user.userId));
        room.memberships.set(otherPerson, 'invite');
        room.entitledCounts.delete(otherPerson);
        return true;
    }

    private async joinRoom({person, room, device}: Omit<Actors, 'otherPerson'>): Promise<boolean> {
        const isInvited = room.memberships.get(person) === 'invite';
        if (isInvited) {
            await device.runAction((session) => acceptInvite(session, room.roomId));
            room.memberships.set(person, 'join');
        }
        return isInvited;
    }

    private async leaveRoom({person, room}: Actors): Promise<boolean> {
        if (person === this.people[0] || room.memberships.get(person) !== 'join') {
            return false;
        }

        for (const member of room.memberships.keys()) {
            await this.signInAndJoin(member, room);
        }
        await Promise.all(person.devices.map((device) => device.setOnline(true)));
        await this.synchronizeDevices();
        await Promise.all(person.devices.map((device) => device.waitUntilGrantsFulfilled(room.roomId)));

        await person.user.post(buildRoomPath(room.roomId, 'leave'));
        room.memberships.delete(person);
        room.entitledCounts.set(person, (await this.fetchHistory(room)).length);
        await this.synchronizeDevices();
        return true;
    }

    private async signInAndJoin(person: Person, room: Room): Promise<void> {
        if (person.devices.length === 0) {
            await this.addDevice({person});
        }
        await this.joinRoom({person, room, device: person.devices[0]});
    }

    private async expectNoLaterMessageReadable(person: Person, room: Room): Promise<void> {
        const laterEvents = (await this.fetchHistory(room)).slice(room.entitledCounts.get(person));
        for (const {app} of person.devices) {
            expect(await decryptTexts(app, laterEvents)).toEqual([]);
        }
    }

    /** Resolves with false unless an online device of `person` opens the first message of every room key. */
    private async backUpWholeHistory(person: Person, room: Room): Promise<boolean> {
        await this.synchronizeDevices();
        const eventsBySessionId = Map.groupBy(await this.fetchHistory(room), ({event}) => event.content.session_id);
        const firstEvents = [...eventsBySessionId.values()].map(([firstEvent]) => firstEvent);
        for (const device of person.devices.filter(({isOnline}) => isOnline)) {
            if ((await decryptTexts(device.app, firstEvents)).length === firstEvents.length) {
                await device.runAction(finishBackup);
                return true;
            }
        }
        return false;
    }

    /** Resolves once every online device has sent its queue and synced what the others sent. */
    private async synchronizeDevices(): Promise<void> {
        const devices = this.listDevices().filter(({isOnline}) => isOnline);
        await Promise.all(devices.map((device) => device.waitUntilSent()));
        this.syncMarker += 1;
        const marker = this.syncMarker;
        await Promise.all(this.people.map(({user}) => user.put(`${V3}/user/${user.userId}/account_data/${SYNC_MARKER_TYPE}`, {marker})));
        await Promise.all(devices.map((device) => device.waitForSyncMarker(marker)));
    }

    private listDevices(): SimulatedDevice[] {
        return this.people.flatMap((person) => person.devices);
    }

    private fetchHistory({roomId}: Room): Promise<EncryptedEvent[]> {
        return fetchCiphertexts(this.people[0].user, roomId);
    }

    private fetchHistories(): Promise<EncryptedEvent[][]> {
        return Promise.all(this.rooms.map((room) => this.fetchHistory(room)));
    }
}
