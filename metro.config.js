const { readdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Inline requires defer each import to its first use, so a start with no window loads no screen.
// Files in these directories load their imports at start instead, not during the first tap.
const TAP_DIRECTORIES = ['src/core/emv', 'src/core/payment', 'src/platform/native'];

const tapFilePaths = TAP_DIRECTORIES.map((directory) => path.join(__dirname, directory)).flatMap(
  (directory) => readdirSync(directory).map((name) => path.join(directory, name)),
);

const config = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        inlineRequires: {
          blockList: Object.fromEntries(tapFilePaths.map((filePath) => [filePath, true])),
        },
      },
    }),
  },
});

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
