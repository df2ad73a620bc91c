import stylistic from '@stylistic/eslint-plugin';
import {importX} from 'eslint-plugin-import-x';

import tsconfig from '../tsconfig.json' with {type: 'json'};

const aliasPatterns = Object.keys(tsconfig.compilerOptions.paths).map((alias) => `${alias}*`);

export default [
    stylistic.configs.customize({
        arrowParens: true,
        blockSpacing: false,
        braceStyle: '1tbs',
        indent: 4,
        quoteProps: 'as-needed',
        semi: true,
    }),
    {
        plugins: {'import-x': importX},
        rules: {
            '@stylistic/brace-style': ['error', '1tbs', {allowSingleLine: false}],
            '@stylistic/dot-location': ['error', 'object'],
            '@stylistic/jsx-first-prop-new-line': ['error', 'multiline'],
            '@stylistic/jsx-max-props-per-line': ['error', {maximum: 1}],
            '@stylistic/jsx-one-expression-per-line': 'off',
            '@stylistic/jsx-curly-brace-presence': ['error', {props: 'never', children: 'always'}],
            '@stylistic/jsx-quotes': ['error', 'prefer-single'],
            '@stylistic/list-style': ['error', {empty: 'never', singleLine: {spacing: 'never'}}],
            '@stylistic/max-len': ['error', {code: 140, ignoreRegExpLiterals: true, ignorePattern: 'defaultMessage|https?://'}],
            '@stylistic/multiline-ternary': 'off',
            '@stylistic/operator-linebreak': ['error', 'after', {overrides: {'|': 'before'}}],
            '@stylistic/quotes': ['error', 'single', {avoidEscape: true}],
            'import-x/no-duplicates': 'error',
            'import-x/order': ['error', {
                alphabetize: {order: 'asc', caseInsensitive: true},
                groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index'], 'type'],
                'newlines-between': 'always',
                pathGroups: [
                    {pattern: '@chancery/**', group: 'internal'},
                    {pattern: '#*{,/**}', patternOptions: {nocomment: true}, group: 'internal'},
                    ...aliasPatterns.map((pattern) => ({pattern, group: 'internal'})),
                ],
                pathGroupsExcludedImportTypes: ['type'],
            }],
        },
    },
];
