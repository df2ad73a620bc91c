import {defineConfig} from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({...baseConfig, projects: [{name: 'interop', testDir: 'e2e/interop', testIgnore: []}]});
