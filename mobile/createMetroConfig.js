const { getDefaultConfig } = require('expo/metro-config');

// Expo's dev server, which loads this file, calls this on every rebuild. Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { promise, ...resolvers };
};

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
