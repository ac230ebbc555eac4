import concurrently from "concurrently";

/**
 * The sequences run in parallel. Each Metro worker warms up its own copy of Babel, so more workers than
 * free cores only add CPU time. The preview is that of `build:preview`, without the slow minification.
 */
const COMMAND_SEQUENCES = [
  ["npm run build:native -- --max-workers 2", "npm run test:jest -- --selectProjects build"],
  [
    "npm run expo -- export --platform web --no-minify --max-workers 1 --output-dir ../../dist/preview dev/preview",
    "npm run test:jest -- --ignoreProjects build",
    "npm run test:e2e",
  ],
];

/** Runs `commands` in order until one fails, and prints the duration of each. */
function runSequence(commands: string[]): Promise<unknown> {
  return concurrently(commands, { maxProcesses: 1, killOthersOn: "failure", prefix: "none", timings: true }).result;
}

Promise.all(COMMAND_SEQUENCES.map(runSequence)).catch(() => {
  process.exitCode = 1;
});
