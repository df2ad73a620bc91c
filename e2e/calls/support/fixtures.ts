import {V3} from '@test/server/http_client';

import {test as base, type SignedInApp} from '../../support/fixtures';

import {getMediaLaunchOptions, limitCaptureLoad, MEDIA_PERMISSIONS, recordPeerConnections} from './media';

import type {AppPage} from '../../support/app_page';
import type {BrowserContextOptions, Locator} from '@playwright/test';
import type {TestUser} from '@test/server/test_user';

type CallFixtures = {

    /** Like `signInNewUser`, on a device that may use its camera and microphone and whose connections are recorded. */
    signInParticipant: (displayName: string, options?: BrowserContextOptions) => Promise<SignedInApp>;
};

export const FRAMES_PER_SECOND = 5;

export const test = base.extend<CallFixtures>({
    launchOptions: [getMediaLaunchOptions(FRAMES_PER_SECOND), {scope: 'worker'}],

    async signInParticipant({signInNewUser}, use) {
        await use(async (displayName, options) => {
            const app = await signInNewUser(displayName, {permissions: MEDIA_PERMISSIONS, ...options});
            await recordPeerConnections(app.page);
            await limitCaptureLoad(app.page);
            return app;
        });
    },
});

export async function createEncryptedRoom(name: string, creator: TestUser, ...members: TestUser[]): Promise<string> {
    const {roomId} = await creator.post('/rooms', {name, invitees: members.map((member) => member.userId)});
    for (const member of members) {
        await member.post(`${V3}/rooms/${roomId}/join`);
    }
    return roomId;
}

/** Opens a room, and waits until the app knows how many members it has, which decides the kind of call. */
export async function openRoomWithMembers(app: AppPage, name: string, memberCount: number): Promise<void> {
    await app.openRoom(name);
    await app.page.getByText(`${memberCount} members`, {exact: true}).waitFor();
}

export function getTile({page}: AppPage, name: string): Locator {
    return page.getByTestId('calls.tile').filter({has: page.getByText(name, {exact: true})});
}
