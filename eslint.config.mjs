import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

// Covers scripts/ and e2e/. The app has its own configuration in client/.
export default defineConfig([
  globalIgnores(["e2e/output/"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    // A Playwright fixture without dependencies must still destructure its first parameter.
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
]);
