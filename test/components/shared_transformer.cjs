// Jest caches transforms per project. This lets the iOS and Android projects of one process share Babel's output.
const babelJest = require('babel-jest');

/** The expressions for which Expo's Babel preset can inline the platform's name. */
const PLATFORM_PATTERN = /\b(EXPO_OS|Platform)\b/;

const resultsByFile = new Map();

function createTransformer(babelOptions) {
    const transformer = babelJest.createTransformer(babelOptions);
    return {
        ...transformer,
        process(source, filePath, options) {
            if (PLATFORM_PATTERN.test(source)) {
                return transformer.process(source, filePath, options);
            }

            const key = `${filePath}\n${source}`;
            if (!resultsByFile.has(key)) {
                resultsByFile.set(key, transformer.process(source, filePath, options));
            }
            return resultsByFile.get(key);
        },
    };
}

module.exports = {createTransformer};
