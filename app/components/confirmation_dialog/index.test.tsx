import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderComponent} from '@test/components/render';
import {pressControl} from '@test/components/render_app';

import ConfirmationDialog from './index';

it('cannot be dismissed until its action has ended', async () => {
    const outcome = Promise.withResolvers();
    const onClose = jest.fn();
    await renderComponent(
        <ConfirmationDialog
            title='Leave this room?'
            message='You will need an invite to return.'
            confirmLabel='Leave'
            onConfirm={() => outcome.promise}
            onClose={onClose}
        />,
    );
    await pressControl('Leave');

    await fireEvent(screen.getByLabelText('Leave this room?'), 'accessibilityEscape');
    await fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));
    expect(onClose).not.toHaveBeenCalled();

    await act(async () => outcome.resolve({error: {code: 'forbidden'}}));
    await pressControl('Cancel');
    expect(onClose).toHaveBeenCalledTimes(1);
});
