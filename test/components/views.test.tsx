// Jest loads React Native and the app again for each test file. `npm run test:components` therefore runs all view tests as this one.
import {globSync} from 'node:fs';
import path from 'node:path';

import {Platform} from 'react-native';

// Its clean-up hooks must be registered outside the `describe` blocks.
import './render_app';

/** Between them, these render every screen and all view code that differs between iOS and Android. */
const IOS_TEST_DIRECTORIES = ['app/components', 'app/products/encryption/recovery', 'app/products/files/screens', 'app/screens/navigation'];

const testPatterns = (Platform.OS === 'ios' ? IOS_TEST_DIRECTORIES : ['app']).map((directory) => `${directory}/**/*.test.tsx`);

describe.each(globSync(testPatterns, {exclude: ['app/platform/**']}).sort())('%s', (filePath) => {
    afterAll(() => {
        jest.restoreAllMocks();

        // The recorded calls of React Native's mocks would retain every rendered tree.
        jest.clearAllMocks();
    });

    require(path.resolve(filePath));
});
