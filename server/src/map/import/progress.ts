export type ReportProgress = (stage: string, completedCount: number, totalCount: number) => void;

export interface Reporters {
  reportProgress: ReportProgress;
  /** Receives the description of data that is omitted without a failure. */
  reportWarning?: (message: string) => void;
}

export function printWarning(message: string): void {
  console.warn(`warning: ${message}`);
}

/** Rewrites one line per stage on a terminal, and prints a line per 10% elsewhere. */
export function createProgressReporter(): ReportProgress {
  const { stderr } = process;
  const percentStep = stderr.isTTY ? 1 : 10;
  let previousLine = "";
  return (stage, completedCount, totalCount) => {
    const percent = Math.floor((100 * completedCount) / totalCount / percentStep) * percentStep;
    const line = `${stage}: ${percent}%`;
    if (line !== previousLine) stderr.write(stderr.isTTY && percent < 100 ? `${line}\r` : `${line}\n`);
    previousLine = line;
  };
}
