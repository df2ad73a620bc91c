import {AppState} from 'react-native';

import {foregroundState} from './foreground_state';

it.each([['active', true], ['inactive', true], ['background', false]])('reports the app state %s as %s', (state, expected) => {
    const listener = jest.fn();
    foregroundState.subscribe(listener);
    listener.mockClear();

    AppState.addEventListener.mock.lastCall[1](state);

    expect(listener.mock.calls).toEqual([[expected]]);
});
