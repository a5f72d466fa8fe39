const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Evaluates a module at its first use, so launch skips the libraries of unopened screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
