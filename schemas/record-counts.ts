import { z } from "zod";

const recordCountSchema = z.int().min(0);

export const recordCountsSchema = z.object({
  calls: recordCountSchema,
  visits: recordCountSchema,
  days: recordCountSchema,
  notes: recordCountSchema,
  monthlyReports: recordCountSchema.default(0),
  territories: recordCountSchema.default(0),
});
export type RecordCounts = z.infer<typeof recordCountsSchema>;
