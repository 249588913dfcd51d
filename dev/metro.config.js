const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');

const { ENDPOINTS } = requireTypeScript('../constants/endpoints.ts', __filename);
const { createPriceProxy } = requireTypeScript('./price-proxy.ts', __filename);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = require('../metro.config').transformer.getTransformOptions;
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (middleware) => createPriceProxy(ENDPOINTS.pricesUrl, middleware);

module.exports = config;
