import type { LocalDate } from "@/schemas/primitives";

/** The day, month or service year that contains `date`. */
export interface ReportPeriod {
  unit: "day" | "month" | "year";
  date: LocalDate;
}
