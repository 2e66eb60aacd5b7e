const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Without this, Fast Refresh misses edits to the app's source.
config.watchFolders.push(path.resolve(__dirname, "../src"));

module.exports = config;
