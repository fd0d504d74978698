const { getDefaultConfig } = require('expo/metro-config');

/**
 * Expo's configuration with inline requires: a module is evaluated on first use, not at launch.
 * @param {string} projectRoot
 * @returns {import('expo/metro-config').MetroConfig}
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
