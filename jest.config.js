const ES_MODULE_PACKAGES = [
    '@expo',
    '@formatjs',
    '@gorhom',
    '@react-native',
    '@react-navigation',
    '@shopify/flash-list',
    'expo',
    'intl-messageformat',
    'react-intl',
    'react-native',
    'standard-navigation',
];

function createProject(platform) {
    const {transform} = require(`jest-expo/${platform}/jest-preset`);

    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/app'],
        testMatch: ['**/*.test.tsx'],
        resolver: 'react-native-reanimated/jest/resolver.js',

        // The package's CommonJS build evaluates every export of React Native, including those that Jest does not provide.
        moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
        transform: {'\\.mjs$': transform['\\.[jt]sx?$']},
        transformIgnorePatterns: [
            `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
            '/node_modules/react-native-reanimated/plugin/',
            '/node_modules/@react-native/babel-preset/',
        ],
        setupFiles: [
            'react-native-gesture-handler/jestSetup.js',
            '@shopify/flash-list/jestSetup.js',
            '<rootDir>/test/components/setup.js',
        ],
    };
}

module.exports = {
    projects: ['ios', 'android'].map(createProject),

    // With an empty cache, the first render in a file transforms most of React Native.
    testTimeout: 180_000,
};
