import { useNavigation } from "@react-navigation/native";
import { sum } from "es-toolkit/math/sum";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { formatDuration } from "@/utils/common/duration";

export function MyWeekRow({ testID }: { testID: string }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [weekPlanMinutes] = useSetting("weekPlanMinutes");
  const weekMinutes = sum(weekPlanMinutes);
  return (
    <ListRow
      icon="calendar-week-outline"
      title={t("plan.title")}
      value={weekMinutes > 0 ? formatDuration(weekMinutes) : t("goals.notSet")}
      onPress={() => navigation.navigate("MyWeek")}
      testID={testID}
    />
  );
}
