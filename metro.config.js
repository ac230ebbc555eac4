const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("pmtiles");
// An optional dependency of react-native-calendars that only its agenda list uses.
config.resolver.blockList = [config.resolver.blockList, /node_modules[\\/]moment[\\/]/].flat();

module.exports = config;
