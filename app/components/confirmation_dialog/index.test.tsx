import {act, screen} from '@testing-library/react-native';

import {renderComponent} from '@test/components/render';
import {pressControl} from '@test/components/render_app';

import ConfirmationDialog from './index';

it('returns with the failure of an action during which it was dismissed', async () => {
    const outcome = Promise.withResolvers();
    await renderComponent(
        <ConfirmationDialog
            title='Leave this room?'
            message='You will need an invite to return.'
            confirmLabel='Leave'
            onConfirm={() => outcome.promise}
            onClose={jest.fn()}
        />,
    );
    await pressControl('Leave');
    await pressControl('Close');
    expect(screen.queryByText('Leave this room?')).toBeNull();

    await act(async () => outcome.resolve({error: {code: 'forbidden'}}));

    expect(await screen.findByText(/permission/)).toBeOnTheScreen();
});
