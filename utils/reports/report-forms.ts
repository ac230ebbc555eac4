import type { TFunction } from "i18next";
import { z } from "zod";

import { monthKeySchema } from "@/schemas/monthly-report";
import { MAX_GOAL_HOURS, ROLES, type RoleChange } from "@/schemas/report-settings";
import type { ReportPeriod } from "@/types/report-period";
import { createHoursFieldSchema, createIntegerFieldSchema } from "@/utils/common/form-fields";
import { listMonthDates } from "@/utils/common/local-date";
import { listPeriodMonths } from "@/utils/common/report-period";
import { ROLE_SCOPES, type RoleScope } from "@/utils/goals/roles";

import { getDailyLimit, isDurationFigure, type TotalName } from "./report-edit";
import { formatFigure } from "./report-text";

/** Returns a schema that parses the typed value of one total of `period`. */
export function createTotalFieldSchema(t: TFunction, name: TotalName, period: ReportPeriod): z.ZodType<number, string> {
  const isDuration = isDurationFigure(name);
  const createFieldSchema = isDuration ? createHoursFieldSchema : createIntegerFieldSchema;
  if (period.unit === "day") {
    const max = getDailyLimit(name);
    const rangeMessage = isDuration ? t("validation.dayTooLong") : t("validation.countTooHigh", { max });
    return createFieldSchema(t, { max, rangeMessage });
  }
  const max = getDailyLimit(name) * listPeriodMonths(period).flatMap(listMonthDates).length;
  const rangeMessage = t(`reports.edit.tooHigh.${period.unit}`, { max: formatFigure(name, max) });
  return createFieldSchema(t, { max, rangeMessage });
}

interface RoleFormValues<GoalHours> extends Omit<RoleChange, "goalHours"> {
  scope: RoleScope;
  goalHours: GoalHours;
}

export function createRoleFormSchema(t: TFunction): z.ZodType<RoleFormValues<number>, RoleFormValues<string>> {
  const rangeMessage = t("goals.hoursRange", { max: MAX_GOAL_HOURS });
  return z
    .object({
      month: monthKeySchema,
      scope: z.enum(ROLE_SCOPES),
      role: z.enum(ROLES),
      goalHours: createIntegerFieldSchema(t, { max: MAX_GOAL_HOURS, rangeMessage }),
    })
    .refine(({ role, goalHours }) => role === "publisher" || goalHours > 0, {
      path: ["goalHours"],
      error: rangeMessage,
    });
}

export function createCreditCapSchema(t: TFunction): z.ZodType<number, string> {
  const rangeMessage = t("goals.hoursRange", { max: MAX_GOAL_HOURS });
  return createIntegerFieldSchema(t, { min: 1, max: MAX_GOAL_HOURS, rangeMessage });
}
