// Jest loads React Native and the app again for each test file. `npm run test:components` therefore runs all view tests as this one.
import {globSync} from 'node:fs';
import path from 'node:path';

// Its clean-up hooks must be registered outside the `describe` blocks.
import './render_app';

describe.each(globSync('app/**/*.test.tsx', {exclude: ['app/platform/**']}).sort())('%s', (filePath) => {
    afterAll(() => {
        jest.restoreAllMocks();

        // The recorded calls of React Native's mocks would retain every rendered tree.
        jest.clearAllMocks();
    });

    require(path.resolve(filePath));
});
