// Compiles with esbuild, which is many times faster than Babel, except for the files that need a plugin of Expo's Babel preset.
const {hash} = require('node:crypto');
const {readFileSync} = require('node:fs');

const babelJest = require('babel-jest');
const esbuild = require('esbuild');

/** Flow types, worklets, hoisted `jest.mock` calls, native component specifications, and values that the preset inlines. */
const BABEL_SOURCE_PATTERN = /@flow|['"]worklet['"]|from ['"]react-native-reanimated|jest\.mock\(|codegenNative|EXPO_OS|import\.meta/;

const ESBUILD_OPTIONS = {
    format: 'cjs',
    jsx: 'automatic',
    sourcemap: 'external',
    sourcesContent: false,
    supported: {'dynamic-import': false, using: false},

    // Like Babel, treat a TypeScript class field without an initializer as a type only.
    tsconfigRaw: {compilerOptions: {useDefineForClassFields: false}},
};

/** A change to one of these files invalidates Jest's cache. */
const TOOL_FILES = [__filename, '../../babel.config.cjs', '../../package-lock.json'];
const TOOLS_HASH = hash('sha256', TOOL_FILES.map((filePath) => readFileSync(require.resolve(filePath), 'utf8')).join('\n'));

/** Jest caches per project. This lets the iOS and Android projects of one process share their results. */
const resultsByKey = new Map();

function compileWithEsbuild(source, filePath) {
    const loader = /\.(tsx?)$/.exec(filePath)?.[1] ?? 'jsx';
    return esbuild.transformSync(source, {...ESBUILD_OPTIONS, loader, sourcefile: filePath});
}

function createTransformer(babelOptions) {
    const babel = babelJest.createTransformer(babelOptions);
    return {
        getCacheKey(source, filePath, {configString, instrument}) {
            return hash('sha256', [TOOLS_HASH, configString, instrument, filePath, source].join('\n'));
        },
        process(source, filePath, options) {
            const platform = source.includes('EXPO_OS') ? babelOptions.caller.platform : '';
            const key = [platform, filePath, source].join('\n');
            if (!resultsByKey.has(key)) {
                const compile = BABEL_SOURCE_PATTERN.test(source) ? babel.process : compileWithEsbuild;

                // For coverage, Jest instruments the output of either compiler.
                resultsByKey.set(key, compile(source, filePath, {...options, instrument: false}));
            }
            return resultsByKey.get(key);
        },
    };
}

module.exports = {createTransformer};
