const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Returns the Metro configuration of an Expo project that bundles this workspace's source. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate a module at first use, so launch skips unopened screens and Firestore.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: require.resolve("./global.css"),
    configPath: require.resolve("./tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
