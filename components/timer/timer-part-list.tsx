import type { ReactElement } from "react";

import { RuledList } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useTranslator } from "@/hooks/use-translator";
import { formatDuration } from "@/utils/common/duration";
import { sumTimerParts, type TimerPart } from "@/utils/timer/timer-split";
import { describeTimerPartDate } from "@/utils/timer/timer-text";

/** The split of a run. The whole days between its first and last date share one row. */
export function TimerPartList({ parts }: { parts: readonly TimerPart[] }): ReactElement {
  const translator = useTranslator();
  const [firstPart, ...laterParts] = parts;
  const wholeDayParts = laterParts.slice(0, -1);
  const lastPart = laterParts.at(-1);
  const renderPart = (part: TimerPart): ReactElement => (
    <ListRow title={describeTimerPartDate(translator, part)} value={formatDuration(part.minutes)} />
  );

  return (
    <RuledList>
      {firstPart && renderPart(firstPart)}
      {wholeDayParts.length > 0 && (
        <ListRow
          title={translator.t("timer.review.wholeDays", { count: wholeDayParts.length })}
          value={formatDuration(sumTimerParts(wholeDayParts))}
          testID="timer-whole-days"
        />
      )}
      {lastPart && renderPart(lastPart)}
    </RuledList>
  );
}
