const createMetroConfig = require("@lamplight/client/create-metro-config");

const config = createMetroConfig(__dirname);
// The browser's barcode decoder is served with the bundle, so that no CDN is needed.
config.resolver.assetExts.push("wasm");

module.exports = config;
