import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { chunk } from "es-toolkit/array/chunk";
import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { useContentPadding } from "@/components/ui/screen";
import { RADII } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import type { StatusedDoor } from "@/utils/territories/door-status";

import { AddDoorCell, DoorCell, MAX_CELL_FONT_SCALE } from "./door-cell";

const MIN_COLUMN_WIDTH = 68;
const CELL_GAP = 6;
const CARD_PADDING = 10;

type Cell = StatusedDoor | "add";

interface DoorGridProps {
  doors: readonly StatusedDoor[];
  currentDoorId: string | undefined;
  onSelectDoor: (door: StatusedDoor) => void;
  /** Adds a last cell that calls it. */
  onAddDoors?: () => void;
  header: ReactElement;
  emptyState: ReactElement;
}

/** A virtualized card of doors that keeps the current one in view. */
export function DoorGrid({
  doors,
  currentDoorId,
  onSelectDoor,
  onAddDoors,
  header,
  emptyState,
}: DoorGridProps): ReactElement {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const { width, fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<Cell[]>>(null);

  const gridWidth = width - 2 * (contentPadding.paddingHorizontal + CARD_PADDING);
  const columnCount = Math.floor(
    gridWidth / (MIN_COLUMN_WIDTH * Math.min(Math.max(fontScale, 1), MAX_CELL_FONT_SCALE)),
  );
  const rows = chunk<Cell>(onAddDoors && doors.length > 0 ? [...doors, "add"] : doors, columnCount);
  const currentRowIndex = Math.floor(doors.findIndex(({ id }) => id === currentDoorId) / columnCount);

  function revealRow(rowIndex: number): void {
    const list = listRef.current;
    const layout = list?.getLayout(rowIndex);
    if (!list || !layout) return;
    const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
    // The bottom padding is the height that a snackbar covers.
    const isVisible = top >= 0 && top + layout.height <= list.getWindowSize().height - contentPadding.paddingBottom;
    if (!isVisible) void list.scrollToIndex({ index: rowIndex, viewPosition: 0.3 });
  }
  const revealCurrentRow = useEffectEvent(revealRow);
  useEffect(() => {
    if (currentRowIndex >= 0) revealCurrentRow(currentRowIndex);
  }, [currentRowIndex]);

  function renderCell(cell: Cell | undefined): ReactElement | undefined {
    if (cell === "add") return onAddDoors && <AddDoorCell onPress={onAddDoors} />;
    return cell && <DoorCell door={cell} isCurrent={cell.id === currentDoorId} onPress={onSelectDoor} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      onLoad={() => currentRowIndex >= 0 && revealRow(currentRowIndex)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      testID="door-grid"
      renderItem={({ item: row, index: rowIndex }) => (
        <View style={[styles.row, rowIndex === 0 && styles.firstRow, rowIndex === rows.length - 1 && styles.lastRow]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {renderCell(row[columnIndex])}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    gap: CELL_GAP,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: CELL_GAP / 2,
    backgroundColor: colors.surface,
  },
  firstRow: { paddingTop: CARD_PADDING, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { paddingBottom: CARD_PADDING, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  column: { flex: 1 },
}));
