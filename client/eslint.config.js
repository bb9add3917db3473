const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "api/schema.d.ts"]),
  expoConfig,
  // i18next documents these members on its default export, and also exports them by name.
  { rules: { "import/no-named-as-default-member": "off" } },
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    ignores: ["dev/**", "test/**", "__tests__/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["**/dev", "**/dev/**", "**/test/**"] }],
    },
  },
]);
