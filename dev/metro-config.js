const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const appConfig = require("../metro.config");

/** Returns the default Metro configuration of `projectDirectory`, with the repository's source visible to it. */
function createMetroConfig(projectDirectory) {
  const repositoryDirectory = path.resolve(projectDirectory, "../..");
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [repositoryDirectory];
  config.resolver.assetExts = appConfig.resolver.assetExts;
  // Build output, such as a new screenshot, must not trigger a refresh.
  const outputPattern = path.join(repositoryDirectory, "dist", path.sep).replace(/\W/g, "\\$&");
  config.resolver.blockList = [appConfig.resolver.blockList, new RegExp(`^${outputPattern}`)].flat();
  return config;
}

module.exports = { createMetroConfig };
