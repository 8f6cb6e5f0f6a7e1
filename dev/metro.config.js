const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { handlePrintRequest } = require('./printing/handlePrintRequest');

const config = getDefaultConfig(__dirname);

// The app's source lies outside this workspace.
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  handlePrintRequest(request, response, () => middleware(request, response, next));

module.exports = config;
