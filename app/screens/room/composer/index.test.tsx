import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {setComposerTarget} from '@actions/local/composer_target';
import {saveDraft} from '@actions/local/drafts';
import {buildMember, buildRoomUpdate, buildState, buildText, OTHER_USER_ID, OWN_USER_ID, ROOM_ID} from '@test/app/sync_fixtures';
import {fillField, pressControl, pressControlInstantly, renderSignedInApp} from '@test/components/render_app';

import type {Draft} from '@typings/drafts';

const OWN_MESSAGE = buildText('on Monday', {sender: OWN_USER_ID});
const OTHER_MESSAGE = buildText('', {
    content: {
        msgtype: 'm.text',
        body: 'the plan',
        format: 'org.matrix.custom.html',
        formatted_body: '<ul><li><a href="https://example.org/">the plan</a></li></ul><span data-mx-spoiler>approved</span>',
    },
});

async function openRoomWithDraft(draft: Draft = {message: {text: '', mentions: []}}) {
    const state = [buildState('m.room.name', {name: 'Budget'}), buildMember(OTHER_USER_ID, 'Ben Baker'), buildMember(OWN_USER_ID, 'Ada')];
    const fixture = await renderSignedInApp([buildRoomUpdate([...state, OTHER_MESSAGE, OWN_MESSAGE])]);
    await act(() => saveDraft(fixture.app.session, ROOM_ID, draft));
    await pressControlInstantly(/Budget/);
    await screen.findByText('the plan');
    await waitForInput(draft.message.text);
    return fixture;
}

function waitForInput(text: string): Promise<void> {
    return waitFor(() => expect(screen.getByLabelText('Message')).toHaveProp('value', text));
}

async function startEdit() {
    const fixture = await openRoomWithDraft({message: {text: 'unsent', mentions: []}});
    await act(() => setComposerTarget(fixture.app.session, ROOM_ID, {mode: 'edit', messageId: OWN_MESSAGE.event_id}));
    await waitForInput('on Monday');
    return fixture;
}

it('mentions the person who is picked from the suggestions', async () => {
    const {socketServer} = await openRoomWithDraft();
    await fireEvent.changeText(screen.getByLabelText('Message'), '@bak');
    await fireEvent(screen.getByLabelText('Message'), 'selectionChange', {nativeEvent: {selection: {start: 4, end: 4}}});

    await pressControl(/Ben Baker/, 'option');
    await pressControl('Send');

    const content = {body: '@Ben Baker', 'm.mentions': {user_ids: [OTHER_USER_ID]}};
    await waitFor(() => expect(socketServer.sendRequests).toMatchObject([{content}]));
});

it('sends a stored draft as the reply that it was', async () => {
    const messageId = OTHER_MESSAGE.event_id;
    const {socketServer} = await openRoomWithDraft({message: {text: 'agreed', mentions: []}, target: {mode: 'reply', messageId}});
    await screen.findByText('Replying to Ben Baker');

    await pressControl('Send');

    const content = {body: 'agreed', 'm.relates_to': {'m.in_reply_to': {event_id: messageId}}};
    await waitFor(() => expect(socketServer.sendRequests).toMatchObject([{content}]));
});

it('returns to the draft after an edit', async () => {
    await startEdit();

    await fillField('Message', 'on Friday');
    await pressControl('Save');

    expect(await screen.findByText('on Friday')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('unsent');
});

it('keeps an edit that is too long in the composer', async () => {
    const text = '予算'.repeat(10_000);
    await startEdit();

    await fillField('Message', text);
    await pressControl('Save');

    expect(await screen.findByText(/This message is too long/)).toBeOnTheScreen();
    await waitForInput(text);
});

it('shows the address of a labelled link before opening it', async () => {
    await openRoomWithDraft();

    await pressControl('the plan', 'link');
    await screen.findByText('https://example.org/');
    await pressControl('Open');

    expect(Linking.openURL.mock.calls).toEqual([['https://example.org/']]);
});

it('hides a spoiler until it is pressed', async () => {
    await openRoomWithDraft();
    expect(screen.queryByText('approved')).toBeNull();

    await pressControl('[Show hidden text]', 'link');

    expect(screen.getByText('approved')).toBeOnTheScreen();
});

it('posts a poll and counts a vote in it', async () => {
    await openRoomWithDraft();
    await pressControl('Attach');
    await pressControl('Poll', 'menuitem');
    await fillField('Question', 'Lunch?');
    await fillField('Answer 1', 'Soup');
    await fillField('Answer 2', 'Salad');
    await pressControl('Send');

    await pressControlInstantly('Salad, 0 votes', 'radio');

    expect(await screen.findByRole('radio', {name: 'Salad, 1 vote'})).toBeChecked();
});

it('finds a message from room details', async () => {
    await openRoomWithDraft();
    await pressControl('Room details');
    await pressControl('Search messages');

    await fillField('Search messages', 'MONDAY');

    expect(await screen.findByTestId('search.hit.excerpt')).toHaveTextContent('on Monday');
});
