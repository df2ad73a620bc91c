const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// Inline requires defer each module's evaluation until its first use, so a start evaluates only what its first screen needs.
// An import for a side effect must therefore have no bindings.
config.transformer.getTransformOptions = async () => ({transform: {experimentalImportSupport: true, inlineRequires: true}});

// Below this size Metro renames each module's parameters in an extra, slow pass. The minifier shortens them anyway.
config.transformer.optimizationSizeLimit = 0;

module.exports = config;
