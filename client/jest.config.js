const { transformIgnorePatterns } = require("jest-expo/jest-preset");

module.exports = {
  // The first renderRouter call transforms every route dependency when the cache is cold.
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts", "<rootDir>/test/resetState.ts"],
    transform: { "\\.css$": "<rootDir>/test/cssTransformer.js" },
    // @gorhom requires the worklets Babel plugin.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("|expo|", "|expo|@gorhom|"),
    ),
  })),
};
