import { execFileSync, spawn } from "node:child_process";

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGTERM and returns the exit code. */
  stop: () => Promise<number | null>;
}

export interface ServerCommand {
  nodeArguments: string[];
  workingDirectory?: string;
}

const SOURCE_COMMAND: ServerCommand = { nodeArguments: ["--import", "tsx", "server/src/main.ts"] };

/** Runs `npm run build:server` into `outputDirectory` and returns the command that starts the result. */
export function buildServer(outputDirectory: string): ServerCommand {
  execFileSync(process.execPath, ["--import", "tsx", "scripts/build-server.ts", outputDirectory], { stdio: "pipe" });
  return { nodeArguments: ["main.cjs"], workingDirectory: outputDirectory };
}

/** Starts a server on a free loopback port. Rejects with its output if it exits before it listens. */
export function startServerProcess(
  environment: Record<string, string | undefined>,
  { nodeArguments, workingDirectory }: ServerCommand = SOURCE_COMMAND,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", ...environment },
  });
  const exitCode = new Promise<number | null>((resolve) => child.on("close", resolve));
  let output = "";

  function stopProcess(): Promise<number | null> {
    child.kill("SIGTERM");
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    function handleOutput(chunk: Buffer): void {
      output += chunk.toString();
      const url = /listening at (http:\/\/[\d.:]+)["\n]/.exec(output)?.[1];
      if (url && child.pid) resolve({ url, pid: child.pid, stop: stopProcess });
    }
    child.stdout.on("data", handleOutput);
    child.stderr.on("data", handleOutput);
    child.on("error", reject);
    child.on("close", (code) => reject(new Error(`server exited with code ${code}:\n${output}`)));
  });
}
