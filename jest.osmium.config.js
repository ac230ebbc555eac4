// The tests that run osmium-tool, which `npm test` does not need.
const { projects, testTimeout } = require("./jest.config");

module.exports = {
  ...projects.find(({ displayName }) => displayName === "server"),
  displayName: "osmium",
  testMatch: ["<rootDir>/server/__tests__/osmium/*.osmium.ts"],
  testTimeout,
};
