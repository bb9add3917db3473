const { transformIgnorePatterns } = require("jest-expo/jest-preset");

/** Libraries need neither the NativeWind plugin nor the worklets plugin here, and both are slow. */
function buildLibraryTransformer(platform) {
  return [
    "babel-jest",
    {
      configFile: false,
      babelrc: false,
      presets: [["babel-preset-expo", { worklets: false }]],
      caller: { name: "metro", bundler: "jest", platform },
    },
  ];
}

function buildProject(platform, testFilePattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/__tests__/${testFilePattern}`],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts", "<rootDir>/test/resetState.ts"],
    transform: {
      "\\.css$": "<rootDir>/test/cssTransformer.js",
      "/node_modules/.+\\.[jt]sx?$": buildLibraryTransformer(platform),
    },
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((pattern) => pattern.replace("|expo|", "|expo|@gorhom|")),
      // React Navigation's copy in expo-router is published as CommonJS.
      "/node_modules/expo-router/build/react-navigation/",
    ],
  };
}

module.exports = {
  // The first renderRouter call transforms every route dependency when the cache is cold.
  testTimeout: 60_000,
  // With a cold cache, every further worker repeats the same transforms.
  maxWorkers: 2,
  // Tests of screens (.tsx) run on both platforms, and tests of plain logic (.ts) once.
  projects: [buildProject("ios", "*.test.ts?(x)"), buildProject("android", "*.test.tsx")],
};
