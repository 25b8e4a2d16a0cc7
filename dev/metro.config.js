const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Metro watches only this directory by default.
config.watchFolders = ["src", "packages", "assets"].map((name) => path.join(__dirname, "..", name));

module.exports = config;
