import {expect, PHONE_VIEWPORT, test} from './support/fixtures';

import type {AppPage} from './support/app_page';

async function fillPoll(app: AppPage, question: string, answers: string[]): Promise<void> {
    await app.getButton('Attach').click();
    await app.page.getByRole('menuitem', {name: 'Poll'}).click();
    await app.getField('Question').fill(question);
    for (const [index, answer] of answers.entries()) {
        await app.getField(`Answer ${index + 1}`).fill(answer);
    }
}

function getAnswer(app: AppPage, name: string) {
    return app.page.getByTestId('room.message.poll').getByRole('radio', {name, exact: true});
}

test('a poll can be sent once it has two answers', {tag: '@check-06'}, async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer', {viewport: PHONE_VIEWPORT});
    await alice.createPrivateRoom('Canteen');

    await fillPoll(alice, 'Lunch?', ['Soup']);
    await expect(alice.getButton('Send')).toBeDisabled();

    await alice.getField('Answer 2').fill('Salad');
    await alice.getButton('Send').click();

    await expect(alice.getSendState('Lunch?', 'Sent')).toBeVisible();
    await expect(getAnswer(alice, 'Salad, 0 votes')).toBeVisible();
});

test('an undisclosed poll shows its counts only after the creator ends it', {tag: '@check-07'}, async ({borrowDevice}) => {
    const [alice, bob] = await Promise.all([borrowDevice('Alice Archer'), borrowDevice('Bob Baker')]);
    await alice.createPrivateRoom('Canteen', [bob.account]);
    await bob.acceptInvite('Canteen');
    await fillPoll(alice, 'Lunch?', ['Soup', 'Salad']);
    await alice.page.getByRole('radio', {name: /^Undisclosed/}).click();
    await alice.getButton('Send').click();

    await getAnswer(bob, 'Soup').click();
    await getAnswer(bob, 'Salad').click();
    await expect(getAnswer(bob, 'Salad')).toBeChecked();
    await bob.sendMessage('Voted');
    await expect(alice.getMessage('Voted')).toBeVisible();
    await getAnswer(alice, 'Salad').click();
    for (const app of [alice, bob]) {
        await expect(app.page.getByTestId('room.message.poll')).not.toContainText(/\d/);
    }
    await expect(bob.getButton('End poll')).toBeHidden();

    await alice.getButton('End poll').click();
    await alice.page.getByRole('dialog').getByRole('button', {name: 'End poll'}).click();

    for (const app of [alice, bob]) {
        await expect(getAnswer(app, 'Soup, 0 votes')).toBeDisabled();
        await expect(getAnswer(app, 'Salad, 2 votes')).toBeVisible();
    }
});
