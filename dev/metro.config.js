const path = require('node:path');

const { createMetroConfig } = require('../metro.shared');

const repositoryRoot = path.dirname(__dirname);
const config = createMetroConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.nodeModulesPaths = [path.join(repositoryRoot, 'node_modules')];
config.resolver.assetExts.push('wasm');

module.exports = config;
