const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Metro sees only workspaces by default; the app's source and assets are in the root package.
config.watchFolders.push(path.resolve(__dirname, "../src"), path.resolve(__dirname, "../assets"));

module.exports = config;
