const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { assetExts, blockList, sourceExts } = defaultConfig.resolver;

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  transformer: {
    babelTransformerPath: require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
    // The server's virtual environment and caches hold enough files to exhaust the watcher limit.
    blockList: [blockList, /[\\/]server[\\/](\.venv|\.\w+_cache|var)([\\/]|$)/].flat(),
  },
};

module.exports = mergeConfig(defaultConfig, config);
