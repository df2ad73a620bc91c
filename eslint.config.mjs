import javascript from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

import layers from './eslint/layers.mjs';
import style from './eslint/style.mjs';

const UNTYPED_FILES = ['**/*.{cjs,js,mjs}', '**/*.test.{ts,tsx}', 'bench/**', 'e2e/**', 'test/**'];

export default defineConfig([
    globalIgnores(['**/{dist,generated,.expo,.cache}/', '{,dev/}{android,ios}/', 'playwright-report/', 'test-results/']),
    javascript.configs.recommended,
    typescript.configs.recommendedTypeChecked,
    style,
    layers,
    {
        languageOptions: {
            globals: globals.node,
            parserOptions: {projectService: true, jsDocParsingMode: 'none', tsconfigRootDir: import.meta.dirname},
        },
        linterOptions: {noInlineConfig: true},
        rules: {
            '@typescript-eslint/array-type': ['error', {default: 'array-simple'}],
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-import-type-side-effects': 'error',
            '@typescript-eslint/no-misused-promises': ['error', {checksVoidReturn: {attributes: false}}],
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/no-shadow': 'error',
            '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
            '@typescript-eslint/switch-exhaustiveness-check': ['error', {considerDefaultExhaustiveForUnions: true}],
            curly: ['error', 'all'],
            eqeqeq: ['error', 'smart'],
            'max-depth': ['error', 4],
            'max-lines': ['error', {max: 300, skipBlankLines: true, skipComments: true}],
            'no-console': 'error',
            'no-else-return': 'error',
            'no-nested-ternary': 'error',
            'no-param-reassign': 'error',
            'object-shorthand': 'error',
        },
    },
    {
        // The nearest tsconfig.json would load the whole app into a second TypeScript program.
        files: ['dev/*.ts'],
        languageOptions: {parserOptions: {projectService: false, project: 'tsconfig.json'}},
    },
    {
        files: ['app/**', 'dev/**/*.tsx'],
        plugins: {'react-hooks': reactHooks},
        rules: {
            'react-hooks/exhaustive-deps': 'error',
            'react-hooks/rules-of-hooks': 'error',
        },
    },
    {
        files: ['{,dev/}public/*_worklet.js'],
        languageOptions: {globals: globals.audioWorklet},
    },
    {
        files: ['app/utils/log.ts'],
        rules: {'no-console': 'off'},
    },
    {
        files: ['app/**/*.test.tsx'],
        ignores: ['app/platform/**'],
        rules: {
            'no-restricted-properties': ['error', {object: 'jest', property: 'mock', message: 'View tests share one module registry.'}],
        },
    },
    {
        files: UNTYPED_FILES,
        extends: [typescript.configs.disableTypeChecked],
        languageOptions: {globals: globals.jest},
        rules: {
            '@typescript-eslint/no-require-imports': 'off',
            'max-lines': ['error', {max: 500, skipBlankLines: true, skipComments: true}],
        },
    },
]);
