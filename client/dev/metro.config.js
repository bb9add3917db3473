const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// dev/ is not an npm workspace, so Metro does not watch ../app and ../components by default.
config.watchFolders = [path.resolve(__dirname, "../..")];

// NativeWind resolves `input` against the working directory, which must be client/.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
