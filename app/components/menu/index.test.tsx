import {act, screen, userEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import Text from '@components/text';
import {PHONE_WIDTH, renderComponent, TABLET_WIDTH} from '@test/components/render';

import Menu from '.';

async function renderMenu(width: number) {
    const onClose = jest.fn();
    const onPress = jest.fn();
    await renderComponent(
        <>
            <Text>{'Screen content'}</Text>
            <Menu
                label='Actions'
                items={[{label: 'Copy', onPress}]}
                position={{x: 0, y: 0}}
                onClose={onClose}
            />
        </>,
        width,
    );
    return {onClose, onPress};
}

describe.each([PHONE_WIDTH, TABLET_WIDTH])('at width %d', (width) => {
    it('closes and runs the selected item', async () => {
        const {onClose, onPress} = await renderMenu(width);

        await userEvent.press(screen.getByRole('menuitem', {name: 'Copy'}));

        expect(onClose).toHaveBeenCalledTimes(1);
        expect(onPress).toHaveBeenCalledTimes(1);
    });

    it('hides the screen behind it from screen readers', async () => {
        await renderMenu(width);

        expect(screen.getByText('Screen content', {includeHiddenElements: true})).not.toBeVisible();
    });

    it('closes on the hardware back button', async () => {
        const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
        const {onClose} = await renderMenu(width);

        await act(() => addEventListener.mock.lastCall[1]());

        expect(onClose).toHaveBeenCalledTimes(1);
    });
});
