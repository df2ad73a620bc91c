import {readFileSync} from 'node:fs';

import {screen, waitFor} from '@testing-library/react-native';

import {buildEvent, buildMember, buildRoomUpdate, buildState, OTHER_USER_ID, OWN_USER_ID} from '@test/app/sync_fixtures';
import {fillField, pressControl, pressControlInstantly, renderSignedInApp} from '@test/components/render_app';
import {createPickedFile} from '@test/files/attachments';

import type {JsonObject} from '@chancery/protocol/events';

const MXC_URI = 'mxc://example.test/abc';
const FILE_TEXT = 'Quarterly figures';

async function openRoom(...contents: JsonObject[]) {
    const pickFiles = jest.fn();
    const fileExporter = {saveFile: jest.fn(), shareFile: jest.fn(), canShareFile: () => true};
    const state = [buildMember(OWN_USER_ID, 'Ada'), buildMember(OTHER_USER_ID, 'Ben'), buildState('m.room.name', {name: 'Budget'})];
    const messages = contents.map((content) => buildEvent('m.room.message', {url: MXC_URI, ...content}));
    const fixture = await renderSignedInApp([buildRoomUpdate([...state, ...messages])], {dependencies: {pickFiles, fileExporter}});
    fixture.routes.set('/media/config', () => ({'m.upload.size': 1024}));
    fixture.routes.set('/media', () => ({mxcUri: MXC_URI}));
    fixture.routes.set('/download/example.test/abc', () => new Response(FILE_TEXT));
    await pressControlInstantly(/Budget/);
    return {...fixture, pickFiles, fileExporter};
}

async function selectSource(name: string): Promise<void> {
    await pressControl('Attach');
    await pressControl(name, 'menuitem');
}

it('sends a picked document with its caption, and releases the picked copy', async () => {
    const {app, pickFiles, socketServer} = await openRoom();
    const file = {...await createPickedFile(app, {bytes: Buffer.from(FILE_TEXT)}), release: jest.fn()};
    pickFiles.mockResolvedValue([file]);

    await selectSource('Files');
    await fillField('Caption (optional)', 'For review');
    await pressControl('Send');

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
    expect(socketServer.sendRequests).toMatchObject([{content: {body: 'For review', filename: file.name, url: MXC_URI}}]);
    expect(file.release).toHaveBeenCalledTimes(1);
});

it('explains a denied camera and does not open it', async () => {
    const {permissions, pickFiles} = await openRoom();
    permissions.statuses.set('camera', 'denied');

    await selectSource('Camera');

    expect(await screen.findByRole('button', {name: 'Settings'})).toBeOnTheScreen();
    expect(pickFiles).not.toHaveBeenCalled();
});

it('shows a downloaded picture with zoom controls, and shares it under its name', async () => {
    const {fileExporter} = await openRoom({msgtype: 'm.image', body: 'Σχέδιο.png', info: {mimetype: 'image/png', size: FILE_TEXT.length}});

    await pressControlInstantly(/Open photo Σχέδιο.png/);
    await screen.findByRole('button', {name: 'Zoom in'});
    await pressControl('Share');

    await waitFor(() => expect(fileExporter.shareFile).toHaveBeenCalledTimes(1));
    const [{uri, name}] = fileExporter.shareFile.mock.lastCall;
    expect([name, readFileSync(uri, 'utf8')]).toEqual(['Σχέδιο.png', FILE_TEXT]);
});
