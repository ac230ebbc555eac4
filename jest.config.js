const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist/"],
};

/** Runs the files that match `testPattern` under the Jest preset of `platform`, with React Compiler. */
function createPlatformProject(platform, testPattern) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelPattern, [, babelOptions]] = Object.entries(preset.transform).find(
    ([, value]) => value[0] === "babel-jest",
  );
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
    transform: {
      ...preset.transform,
      [babelPattern]: [
        "babel-jest",
        {
          ...babelOptions,
          caller: { ...babelOptions.caller, supportsReactCompiler: true },
          presets: ["babel-preset-expo"],
        },
      ],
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
  "osm-pbf-parser-node",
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
  transform: { "\\.[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
};

module.exports = {
  maxWorkers: "100%",
  // A larger worker takes longer to exit than Jest waits.
  workerIdleMemoryLimit: "700MB",
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: "unit",
      testMatch: ["<rootDir>/__tests__/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/__tests__/(app|components|lib|build)/"],
    },
    { ...nodeProject, displayName: "build", testMatch: ["<rootDir>/__tests__/build/*.test.ts"] },
    { ...nodeProject, displayName: "server", testMatch: ["<rootDir>/server/__tests__/**/*.test.ts"] },
    createPlatformProject("ios", "{app,components,lib}"),
    // Only the native adapters differ between the platforms.
    createPlatformProject("android", "lib"),
  ],
};
