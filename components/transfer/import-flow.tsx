import type { ReactElement } from "react";

import { useServiceContext } from "@/hooks/use-records";
import { useTask } from "@/hooks/use-task";
import { readImportSource, type SourceResult } from "@/services/transfer/import-source";
import type { Failure } from "@/types/result";

import { ImportFailure } from "./import-failure";
import { ImportProgress } from "./import-frame";
import { ImportPreview } from "./import-preview";
import { UnlockStep } from "./unlock-step";

function renderSource(result: SourceResult | Failure<"unexpected">): ReactElement {
  if (!result.ok) return <ImportFailure failure={result} />;
  const { source } = result;
  if (source.kind === "locked") return <UnlockStep backup={source.backup} renderResult={renderSource} />;
  return <ImportPreview initialSource={source} />;
}

/** Reads the file at `uri`, and leads through its password, preview and result. */
export function ImportFlow({ uri }: { uri: string }): ReactElement {
  const context = useServiceContext();
  const { result, fraction } = useTask(uri, (fileUri, options) => readImportSource(context, fileUri, options));
  return result ? renderSource(result) : <ImportProgress stage="reading" fraction={fraction} />;
}
