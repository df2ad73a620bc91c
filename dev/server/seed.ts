import {randomBytes, randomUUID} from 'node:crypto';

import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {buildUserId} from '@chancery/protocol/identifiers';
import {hashPassword} from '@chancery/server/accounts/passwords';
import {UserEntity} from '@chancery/server/database/entities/accounts';

import {getSampleAddress} from './sample_organisations.ts';

import type {SampleOrganisation, SampleRoom, SampleUser} from './sample_organisations.ts';
import type {Services} from '@chancery/server/services';

const PASSWORD_BYTES = 8;
const SEED_DEVICE_ID = 'SEED';

export type SampleLogin = SampleUser & {password: string};

async function seedRoom({rooms, settings}: Services, {name, topic, visibility, alias, isFederated, members, messages}: SampleRoom) {
    const creator = buildUserId(members[0], settings.serverName);
    const invitees = members.slice(1).map((username) => buildUserId(username, settings.serverName));
    const {roomId} = await rooms.creator.createRoom(creator, {
        name,
        topic,
        visibility,
        room_alias_name: alias,
        invite: invitees,
        creation_content: {'m.federate': isFederated},
        initial_state: messages ? [] : [{type: EventType.Encryption, state_key: '', content: {algorithm: MEGOLM_ALGORITHM}}],
    });

    for (const userId of invitees) {
        await rooms.membership.changeMembership({roomId, sender: userId, target: userId}, 'join');
    }
    for (const {sender, body} of messages ?? []) {
        const device = {userId: buildUserId(sender, settings.serverName), deviceId: SEED_DEVICE_ID};
        await rooms.sender.sendEvent(device, {roomId, txnId: randomUUID(), type: EventType.Message, content: {msgtype: 'm.text', body}});
    }
}

export function generatePassword(): string {
    return randomBytes(PASSWORD_BYTES).toString('hex');
}

/** Passwords are stored only as hashes, so each start sets new ones that it can print. */
async function setRandomPassword({database, settings}: Services, user: SampleUser): Promise<SampleLogin> {
    const password = generatePassword();
    const userId = buildUserId(user.username, settings.serverName);
    await database.manager.update(UserEntity, {userId}, {passwordHash: await hashPassword(password)});
    return {...user, password};
}

/** Fills an empty database with `organisation`. A database that has accounts keeps its data. */
export async function seedOrganisation(services: Services, organisation: SampleOrganisation, partners: string[]): Promise<SampleLogin[]> {
    if (!await services.database.manager.exists(UserEntity)) {
        for (const user of [...organisation.users, ...organisation.codeUsers]) {
            await services.users.createUser({...user, email: getSampleAddress(organisation, user.username)});
        }
        for (const room of organisation.rooms) {
            await seedRoom(services, room);
        }
        await services.policy.updatePolicy({federationAllow: partners});
    }
    return Promise.all(organisation.users.map((user) => setRandomPassword(services, user)));
}
