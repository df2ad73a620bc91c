// Imports run one way. docs/architecture.md shows the layers that these rules enforce.

const DEVELOPMENT_CODE = {
    regex: '^(@test/|@chancery/dev|(\\./|(\\.\\./)+)(dev|test|e2e|bench)/)',
    message: 'Shipped code must not import development or test code.',
};
const SERVER_CODE = {
    regex: '^(@chancery/server|node:)',
    message: 'This code runs on devices, so it must not import the server or Node modules.',
};
const NATIVE_MODULES = {
    regex: '^(react$|react-native|@react-native|@react-navigation|expo|@expo/|@platform/)',
    message: 'The app core runs in Node too. Pass platform implementations in from the entry point.',
};
const VIEWS = {
    regex: '^@(components|context|hooks|init|screens)/',
    message: 'The app core must not import views or start-up code.',
};
const STORAGE_AND_TRANSPORT = {
    regex: '^@(client|database|managers)/',
    allowTypeImports: true,
    message: 'Views call actions and read queries.',
};
const APP_LOGIC = {
    regex: '^@(actions|managers|queries)/',
    allowTypeImports: true,
    message: 'Storage and transport must not import the code that calls them.',
};
const SERVER_DATABASE = {
    regex: '^(typeorm|pg$|#database/)',
    message: 'API handlers call services and contain no SQL.',
};
const SERVER_API = {
    regex: '^(express|socket\\.io|#api/)',
    message: 'Services must not depend on a transport.',
};

function restrictImports(files, patterns) {
    return {
        files,
        ignores: ['**/*.test.{ts,tsx}'],
        rules: {'no-restricted-imports': ['error', {patterns: [DEVELOPMENT_CODE, ...patterns]}]},
    };
}

// A later entry replaces an earlier one for the files that both match.
export default [
    restrictImports(['libraries/**', 'server/**'], []),
    restrictImports(['server/*/**'], [SERVER_API]),
    restrictImports(['server/api/**'], [SERVER_DATABASE]),
    restrictImports(['index.ts', 'app/**'], [SERVER_CODE]),
    restrictImports(['libraries/protocol/**'], [SERVER_CODE, NATIVE_MODULES]),
    restrictImports(['app/{,products/*/}{actions,client,database,managers,queries,store}/**'], [SERVER_CODE, NATIVE_MODULES, VIEWS]),
    restrictImports(['app/{client,database}/**'], [SERVER_CODE, NATIVE_MODULES, VIEWS, APP_LOGIC]),
    restrictImports(['app/{,products/*/}{components,screens}/**'], [SERVER_CODE, STORAGE_AND_TRANSPORT]),
];
