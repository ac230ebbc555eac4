import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useSetting } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { getMonthKey } from "@/utils/common/local-date";
import { getMonthRole } from "@/utils/goals/roles";

/** Shows the current role and opens the Name and goal screen. */
export function NameAndGoalRow({ testID }: { testID: string }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [roleChanges] = useSetting("roleChanges");
  const { role } = getMonthRole(roleChanges, getMonthKey(useToday()));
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
