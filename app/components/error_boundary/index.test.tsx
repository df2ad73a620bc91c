import {screen, userEvent} from '@testing-library/react-native';

import Text from '@components/text';
import {renderComponent} from '@test/components/render';

import ErrorBoundary from '.';

it('renders its children again on Retry', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    let shouldThrow = true;
    function Content() {
        if (shouldThrow) {
            throw new Error('Render failure');
        }
        return <Text>{'Content'}</Text>;
    }
    await renderComponent(<ErrorBoundary><Content /></ErrorBoundary>);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    shouldThrow = false;
    await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

    expect(screen.getByText('Content')).toBeOnTheScreen();
});
