const { execFileSync } = require("node:child_process");
const { createHash } = require("node:crypto");
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

const CLIENT_DIRECTORY = path.dirname(require.resolve("../tailwind.config.js"));
/** The directories that `content` names in tailwind.config.js. */
const CONTENT_DIRECTORIES = ["components", "theme"];

function listTailwindInputs() {
  const contentFiles = CONTENT_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(CLIENT_DIRECTORY, directory), { recursive: true })
      .filter((name) => /\.(tsx?|json)$/.test(name))
      .map((name) => path.join(directory, name)),
  );
  return ["tailwind.config.js", "../package-lock.json", ...contentFiles].map((file) =>
    path.join(CLIENT_DIRECTORY, file),
  );
}

/** Compiles global.css to native styles so that tests can assert className results with toHaveStyle. */
module.exports = {
  getCacheKey(source) {
    const hash = createHash("sha256").update(source);
    for (const file of [module.filename, ...listTailwindInputs()]) hash.update(readFileSync(file));
    return hash.digest("hex");
  },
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
