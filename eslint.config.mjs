import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import { configs as typescriptConfigs } from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

const devAndTestImports = {
  regex: "^\\.{1,2}/(.*/)?(dev|test)/",
  message: "The phone app must not import from dev/ or test/."
};
const adapterImports = {
  regex: "^\\.{1,2}/(.*/)?adapters/",
  message: "Only index.ts imports src/adapters. Call useAdapters() or take a parameter."
};
const nativeIoImports = {
  regex:
    "^(expo-(?!font$|status-bar$)|@react-native-(async-storage|community|documents)/|react-native-(view-shot|zip-archive))",
  message: "Only src/adapters imports native I/O libraries."
};
const userInterfaceImports = {
  regex: "^(@?react|@?expo)|^\\.{1,2}/(.*/)?(artwork|components|hooks|navigation|screens)/",
  message: "src/services and src/data are plain TypeScript without React, React Native or Expo."
};
const navigationAndStorageImports = {
  regex: "^@react-navigation/|/(screens|navigation|services/database)/",
  allowTypeImports: true,
  message: "Components take props; they neither navigate nor store."
};
const serviceImports = {
  regex: "/services/",
  allowTypeImports: true,
  message: "Screens reach services through hooks."
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [devAndTestImports, ...patterns] }] }
  };
}

const nativeImports = [adapterImports, nativeIoImports];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "test-results", "playwright-report"]),
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "import/order": [
        "error",
        {
          groups: [
            ["builtin", "external"],
            ["parent", "sibling", "index"]
          ],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true }
        }
      ]
    }
  },
  {
    files: ["index.ts", "App.tsx", "{src,dev,scripts}/**/*.{ts,tsx,mts}"],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      // An async adapter method turns a synchronous native exception into a rejection.
      "@typescript-eslint/require-await": "off",
      "@typescript-eslint/switch-exhaustiveness-check": "error"
    }
  },
  {
    files: ["index.ts", "App.tsx", "src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", "window", "document", "navigator", "Buffer", "fetch"]
    }
  },
  restrictImports(["App.tsx", "src/**"], nativeImports),
  restrictImports(["index.ts", "src/adapters/**"], []),
  restrictImports(["src/{services,data}/**"], [...nativeImports, userInterfaceImports]),
  restrictImports(["src/{components,artwork}/**"], [...nativeImports, navigationAndStorageImports]),
  restrictImports(["src/screens/**"], [...nativeImports, serviceImports])
);
