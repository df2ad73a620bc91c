import {V3} from '@test/server/http_client';

import {test as base, type SignedInApp} from '../../support/fixtures';

import {limitCaptureLoad, MEDIA_PERMISSIONS, recordPeerConnections, restoreCapture} from './media';

import type {AppPage} from '../../support/app_page';
import type {ResetOptions} from '../../support/devices';
import type {Locator} from '@playwright/test';
import type {TestUser} from '@test/server/test_user';

type CallFixtures = {

    /** Like `borrowDevice`, for a device that may use its camera and microphone and whose connections are recorded. */
    borrowParticipant: (displayName: string, options?: ResetOptions) => Promise<SignedInApp>;
};

export const test = base.extend<CallFixtures>({
    async borrowParticipant({borrowDevice}, use) {
        const apps: SignedInApp[] = [];

        await use(async (displayName, options) => {
            const app = await borrowDevice(displayName, {permissions: MEDIA_PERMISSIONS, ...options});
            await recordPeerConnections(app.page);
            await limitCaptureLoad(app.page);
            apps.push(app);
            return app;
        });

        await Promise.all(apps.map(({page}) => restoreCapture(page)));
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
