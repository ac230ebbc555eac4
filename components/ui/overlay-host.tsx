import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { UNDO_TIMEOUT_MS } from "@/constants/time";
import { useAnnouncement } from "@/hooks/use-announcement";
import { SheetEntryContext, useOverlayStores } from "@/hooks/use-overlays";
import { findTopSheet } from "@/stores/sheet-store";

/** Renders the open sheets above `children`, and expires the snackbar that the focused screen shows. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const { sheetStore, snackbarStore } = useOverlayStores();
  const sheets = useStore(sheetStore, (state) => state.sheets);
  const snackbar = useStore(snackbarStore, (state) => state.snackbar);
  const topSheet = findTopSheet(sheets);

  useAnnouncement(snackbar?.message);
  useEffect(() => {
    if (!snackbar) return undefined;
    const timeout = setTimeout(snackbarStore.getState().expireSnackbar, UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [snackbar, snackbarStore]);

  // The listener runs before the next sheet mounts, so a field with `autoFocus` in that sheet keeps the keyboard.
  useEffect(
    () =>
      sheetStore.subscribe((state, previousState) => {
        const isRemoval = state.sheets.length < previousState.sheets.length;
        if (!isRemoval) Keyboard.dismiss();
      }),
    [sheetStore],
  );

  return (
    <View style={styles.host}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.host}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <View
          key={sheet.id}
          aria-hidden={sheet !== topSheet}
          collapsable={false}
          style={[StyleSheet.absoluteFill, sheet.isClosing && styles.closing]}
        >
          <SheetEntryContext value={sheet}>{sheet.element}</SheetEntryContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: "hidden" },
  closing: { pointerEvents: "box-only" },
});
