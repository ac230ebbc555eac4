import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useSetting } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { getMonthKey } from "@/utils/common/local-date";
import { getMonthRole } from "@/utils/goals/roles";

/** Shows the role of `month`, by default the current one, and opens the Name and goal screen. */
export function NameAndGoalRow({ month, testID }: { month?: MonthKey; testID: string }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [roleChanges] = useSetting("roleChanges");
  const today = useToday();
  const { role } = getMonthRole(roleChanges, month ?? getMonthKey(today));
  return (
    <ListRow
      icon="account-outline"
      title={t("goals.title")}
      value={t(`goals.role.${role}`)}
      onPress={() => navigation.navigate("NameAndGoal")}
      testID={testID}
    />
  );
}
