const Sequencer = require("@jest/test-sequencer").default;

const isScreenTest = (test) => /__tests__[\\/]app[\\/]/.test(test.path);

/**
 * Starts one screen test first and the other screen tests last. On a cold cache one worker then compiles the app
 * while the others run the remaining suites, instead of every worker compiling the same files.
 */
class TestSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(isScreenTest);
    return [...screenTests.slice(0, 1), ...sortedTests.filter((test) => !isScreenTest(test)), ...screenTests.slice(1)];
  }
}

module.exports = TestSequencer;
