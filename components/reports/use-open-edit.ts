import { useRef, type Ref } from "react";

import type { PressAction } from "@/hooks/use-press";

import type { TotalEditorHandle } from "./total-editor";

export interface OpenEdit {
  editorRef: Ref<TotalEditorHandle>;
  /** Runs `action` once a figure that is typed but not saved has been saved, so that no old figure is sent. */
  runAfterEdit: (action: PressAction) => Promise<void>;
}

export function useOpenEdit(): OpenEdit {
  const editorRef = useRef<TotalEditorHandle>(null);
  return {
    editorRef,
    runAfterEdit: async (action) => {
      if (!editorRef.current || (await editorRef.current.saveEdit())) await action();
    },
  };
}
