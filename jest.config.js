const { escapeRegExp } = require("es-toolkit");
const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist/"],
};

/** The source that needs React Compiler or the worklets plugin. */
const BABEL_SOURCE_PATTERN = `^${escapeRegExp(__dirname)}/(app|components|hooks|lib)/.*\\.tsx?$`;
/** The package code that needs Expo's inlined variables or the worklets plugin. */
const BABEL_PACKAGE_PATTERN = "/node_modules/(expo[^/]*/|.*/ReanimatedSwipeable/).*\\.[jt]sx?$";

function createSwcTransform(parser) {
  const transform = { react: { runtime: "automatic" }, useDefineForClassFields: false };
  return ["@swc/jest", { jsc: { target: "es2022", parser, transform } }];
}

/** Runs the files that match `testPattern` under the Jest preset of `platform`, with React Compiler. */
function createPlatformProject(platform, testPattern) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { "\\.[jt]sx?$": babelTransform, ...assetTransforms } = preset.transform;
  const babelOptions = {
    caller: { ...babelTransform[1].caller, supportsReactCompiler: true },
    presets: ["babel-preset-expo"],
  };
  return {
    ...preset,
    ...sharedConfig,
    displayName: platform,
    testMatch: [`<rootDir>/__tests__/${testPattern}/**/*.test.{ts,tsx}`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...sharedConfig.moduleNameMapper,
      // Metro follows this entry's `react-native` field. Jest would load a build whose worklets are not compiled.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/react-native-setup.ts"],
    // The first match applies. SWC is far faster than Babel, which gets only the files that need it.
    transform: {
      ...assetTransforms,
      [BABEL_SOURCE_PATTERN]: ["babel-jest", babelOptions],
      [BABEL_PACKAGE_PATTERN]: ["babel-jest", babelOptions],
      "\\.ts$": createSwcTransform({ syntax: "typescript" }),
      "\\.tsx$": createSwcTransform({ syntax: "typescript", tsx: true }),
      "\\.jsx?$": createSwcTransform({ syntax: "flow", jsx: true, enums: true, components: true }),
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("|expo|", "|expo|@noble|supercluster|kdbush|p-limit|yocto-queue|"),
    ),
  };
}

const ES_MODULE_PACKAGES = [
  "@noble",
  "fast-png",
  "flatbush",
  "iobuffer",
  "lineclip",
  "p-limit",
  "polylabel",
  "quickselect",
  "rbush",
  "tinyqueue",
  "yocto-queue",
];

/** Code that does not import React Native. */
const nodeProject = {
  ...sharedConfig,
  testEnvironment: "<rootDir>/__tests__/support/time-zone-environment.js",
  // A global is slow to read inside Jest's sandbox, and validation and deep equality read these most.
  sandboxInjectedGlobals: ["Array", "Math", "Object", "Symbol"],
  transform: { "\\.[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
};

module.exports = {
  maxWorkers: "100%",
  // A larger worker takes longer to exit than Jest waits.
  workerIdleMemoryLimit: "700MB",
  testSequencer: "<rootDir>/__tests__/support/test-sequencer.js",
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: "unit",
      testMatch: ["<rootDir>/__tests__/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/__tests__/(app|components|lib|build|end-to-end)/"],
    },
    { ...nodeProject, displayName: "build", testMatch: ["<rootDir>/__tests__/build/*.test.ts"] },
    {
      ...nodeProject,
      displayName: "server",
      testMatch: ["<rootDir>/server/__tests__/**/*.test.ts", "<rootDir>/__tests__/end-to-end/*.test.ts"],
    },
    createPlatformProject("ios", "{app,components,lib}"),
    // Only the native adapters differ between the platforms.
    createPlatformProject("android", "lib"),
  ],
};
