const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const { listMutualImportZones } = require("./scripts/mutual-import-zones");

/** Each layer may import the layers after it. */
const LAYERS = ["app", "components", "hooks", "services", "stores", "utils", "schemas"];
const SHARED_DIRECTORIES = ["types", "constants", "config", "locales"];
const TOOLING_DIRECTORIES = ["dev", "scripts", "benchmarks", "e2e", "__tests__"];
const TEST_FILES = ["**/__tests__/**", "e2e/**"];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);
const createZone = (targets, sources) => ({ target: toPaths(targets), from: toPaths(sources) });
const layersAboveSchemas = LAYERS.slice(0, -1);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => createZone([layer], LAYERS.slice(0, index + 1))),
  createZone(SHARED_DIRECTORIES, layersAboveSchemas),
  createZone([...LAYERS, ...SHARED_DIRECTORIES], ["lib", "server"]),
  createZone(["lib"], ["app", "components", "hooks", "services", "stores", "server"]),
  createZone(["server/src"], ["app", "components", "hooks", "services", "stores", "types", "config", "locales", "lib"]),
  { target: "./server/src", from: "./constants", except: ["./logo.ts", "./map-palette.ts", "./theme.ts"] },
  // The app and the server must measure distances, fold accents and number tiles identically.
  {
    target: "./server/src",
    from: "./utils",
    except: ["./common/distance.ts", "./common/search-text.ts", "./map/web-mercator.ts", "./map-regions/area-tiles.ts"],
  },
  createZone(
    [...LAYERS, ...SHARED_DIRECTORIES, "lib", "plugins", "server/src", "index.tsx", "app.config.ts"],
    TOOLING_DIRECTORIES,
  ),
  ...["components", "utils"].flatMap((layer) => listMutualImportZones(__dirname, layer)),
];

const DEVICE_MODULES = [
  "expo-*",
  "!expo-status-bar",
  "@react-native-async-storage/*",
  "@react-native-community/*",
  "react-native-maps",
  "axios",
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "**/expo-env.d.ts"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } }, "import/ignore": ["node_modules"] },
    rules: {
      eqeqeq: "error",
      // Oxlint runs this rule.
      "import/namespace": "off",
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
      "max-lines": ["error", 300],
      // React Compiler skips a component or hook that has one of these, and its effects then run on every render.
      "react-hooks/hooks": "error",
      "react-hooks/invariant": "error",
      "react-hooks/rule-suppression": "error",
      "react-hooks/syntax": "error",
      "react-hooks/todo": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      // A module of the app can be required where it is first used, to keep it out of the launch.
      "@typescript-eslint/no-require-imports": ["error", { allow: ["^@/", "^\\./"] }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
    },
  },
  {
    files: [...LAYERS, ...SHARED_DIRECTORIES].map((directory) => `${directory}/**`),
    rules: {
      "no-restricted-globals": ["error", "window", "document", "navigator", "localStorage", "fetch", "__DEV__"],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            { name: "date-fns", message: "Import each function from its own module: Metro does not tree-shake." },
            { name: "es-toolkit", message: "Import each function from its own module: Metro does not tree-shake." },
          ],
          patterns: [{ group: DEVICE_MODULES, message: "Only lib/ imports device modules. Use an adapter." }],
        },
      ],
    },
  },
  {
    // `tsc` does not resolve the `require` in React Navigation's `getComponent` pattern.
    files: ["app/*-navigator.tsx"],
    rules: { "import/no-unresolved": ["error", { commonjs: true }] },
  },
  {
    // The preview's controls mutate the fakes.
    files: ["dev/**"],
    rules: { "react-hooks/immutability": "off" },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
