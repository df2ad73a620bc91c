const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');

const shippedConfig = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = shippedConfig.resolver.assetExts;
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
