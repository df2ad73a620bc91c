const ES_MODULE_PACKAGES = [
    '@expo',
    '@formatjs',
    '@gorhom',
    '@noble',
    '@react-native',
    '@react-navigation',
    '@shopify/flash-list',
    'dom-serializer',
    'domelementtype',
    'domhandler',
    'domutils',
    'entities',
    'expo',
    'htmlparser2',
    'intl-messageformat',
    'matrix-js-sdk',
    'qr/',
    'react-intl',
    'react-native',
    'standard-navigation',
];

function createProject(platform) {
    const [, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];

    // As in the phone bundles, the `hermes` engine makes Babel keep classes and async functions.
    const caller = {...babelOptions.caller, engine: 'hermes'};
    const transformer = ['<rootDir>/test/components/transformer.cjs', {...babelOptions, caller}];

    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/app', '<rootDir>/test/components'],
        testMatch: ['**/*.test.tsx'],
        resolver: 'react-native-reanimated/jest/resolver.js',
        moduleNameMapper: {

            // The package's CommonJS build evaluates every export of React Native, including those that Jest does not provide.
            '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',

            // Tests run the crypto engine in the Jest process, which needs the package's Node entry point.
            '^@matrix-org/matrix-sdk-crypto-wasm$': require.resolve('@matrix-org/matrix-sdk-crypto-wasm'),
        },
        transform: {'\\.[jt]sx?$': transformer, '\\.mjs$': transformer},
        transformIgnorePatterns: [
            `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
            '/node_modules/react-native-reanimated/plugin/',
            '/node_modules/@react-native/babel-preset/',
            '/node_modules/react-native/Libraries/Renderer/implementations/',
        ],

        // Reading a global of Jest's sandbox is slow, and React reads these for every element.
        sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
        setupFiles: [
            'react-native-gesture-handler/jestSetup.js',
            '@shopify/flash-list/jestSetup.js',
            '<rootDir>/test/components/setup.js',
        ],
        setupFilesAfterEnv: ['<rootDir>/test/components/setup_framework.js'],
    };
}

module.exports = {
    projects: ['ios', 'android'].map(createProject),

    // With an empty cache, the first render in a file transforms most of React Native.
    testTimeout: 180_000,
};
