import { useEffect, useEffectEvent, useState } from "react";

import type { Failure } from "@/types/result";
import type { TaskOptions } from "@/types/task";

import { useAdapters } from "./use-adapters";

export interface TaskState<Result> {
  /** That of the latest run to finish. A rejection is logged and becomes `unexpected`. */
  result: Result | Failure<"unexpected"> | undefined;
  isRunning: boolean;
  fraction: number;
}

/** Runs `runTask` for each new `input`, which must be state or a prop. A change or unmounting aborts the run. */
export function useTask<Input, Result>(
  input: Input | undefined,
  runTask: (input: Input, options: TaskOptions) => Promise<Result>,
): TaskState<Result> {
  const { logError } = useAdapters();
  const [progress, setProgress] = useState<{ input: Input; fraction: number }>();
  const [outcome, setOutcome] = useState<{ input: Input; result: TaskState<Result>["result"] }>();
  const startTask = useEffectEvent(runTask);

  useEffect(() => {
    if (input === undefined) return;
    const controller = new AbortController();
    const { signal } = controller;
    let percent = 0;
    const onProgress = (fraction: number): void => {
      if (Math.floor(fraction * 100) === percent) return;
      percent = Math.floor(fraction * 100);
      setProgress({ input, fraction });
    };
    startTask(input, { signal, onProgress }).then(
      (result) => signal.aborted || setOutcome({ input, result }),
      (error: unknown) => {
        if (signal.aborted) return;
        logError("runTask", error);
        setOutcome({ input, result: { ok: false, reason: "unexpected" } });
      },
    );
    return () => controller.abort();
  }, [input, logError]);

  return {
    result: outcome?.result,
    isRunning: input !== undefined && outcome?.input !== input,
    fraction: progress && progress.input === input ? progress.fraction : 0,
  };
}
