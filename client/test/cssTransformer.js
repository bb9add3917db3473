const { execFileSync } = require("node:child_process");
const { randomUUID } = require("node:crypto");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

/** Compiles global.css to native styles so that tests can assert className results with toHaveStyle. */
module.exports = {
  // The output depends on every Tailwind content file, so it must not be cached.
  getCacheKey: () => randomUUID(),
  process(_source, filename) {
    const css = execFileSync(
      process.execPath,
      [require.resolve("tailwindcss/lib/cli.js"), "--input", filename],
      {
        env: { ...process.env, NATIVEWIND_OS: "ios" },
        stdio: "pipe",
      },
    );
    const data = cssToReactNativeRuntime(css, { inlineRem: 16 });
    return {
      code: `require('react-native-css-interop').StyleSheet.registerCompiled(${JSON.stringify(data)});`,
    };
  },
};
