import { DAYS_PER_WEEK } from "@/constants/time";
import type { DayEntry } from "@/schemas/day-entry";
import type { MonthKey } from "@/schemas/primitives";
import type { Weekday } from "@/types/adapters/device";
import { countLeadingCells, getShadeLevel, GRID_WEEK_COUNT } from "@/utils/calendar/month-grid";
import { listMonthDates } from "@/utils/common/local-date";

const CELL_PITCH = 12;
/** A square is drawn with a stroke of `CELL_STROKE_WIDTH` around it, which rounds its corners. */
const SQUARE_SIZE = 6;
export const CELL_STROKE_WIDTH = 4;

const CELL_GAP = CELL_PITCH - SQUARE_SIZE - CELL_STROKE_WIDTH;
export const MONTH_THUMBNAIL_WIDTH = DAYS_PER_WEEK * CELL_PITCH - CELL_GAP;
export const MONTH_THUMBNAIL_HEIGHT = GRID_WEEK_COUNT * CELL_PITCH - CELL_GAP;

/** 0 is a day without field time. */
export type CellShade = 0 | ReturnType<typeof getShadeLevel>;

/** Returns the SVG path data of the days of `month`, one path for each shade that occurs. */
export function buildMonthThumbnailPaths(
  month: MonthKey,
  dayEntries: readonly DayEntry[],
  firstWeekday: Weekday,
): Map<CellShade, string> {
  const leadingCellCount = countLeadingCells(month, firstWeekday);
  const paths = new Map<CellShade, string>();
  listMonthDates(month).forEach((date, dayIndex) => {
    const minutes = dayEntries.find((entry) => entry.date === date)?.minutes ?? 0;
    const shade = minutes === 0 ? 0 : getShadeLevel(minutes);
    const cellIndex = leadingCellCount + dayIndex;
    const x = (cellIndex % DAYS_PER_WEEK) * CELL_PITCH + CELL_STROKE_WIDTH / 2;
    const y = Math.floor(cellIndex / DAYS_PER_WEEK) * CELL_PITCH + CELL_STROKE_WIDTH / 2;
    paths.set(shade, `${paths.get(shade) ?? ""}M${x} ${y}h${SQUARE_SIZE}v${SQUARE_SIZE}h-${SQUARE_SIZE}z`);
  });
  return paths;
}
