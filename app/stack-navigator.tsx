import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { StackParamList } from "@/types/navigation";

import { DayEditorScreen } from "./stack/day-editor-screen";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<StackParamList>();

/**
 * `getComponent` evaluates a screen's modules when it first opens, which shortens the launch.
 * The Day Editor is the exception, because it follows most launches.
 * No screen uses a modal presentation: iOS would draw it above the app's sheets.
 */
export function StackNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="DayEditor" component={DayEditorScreen} />
      <Stack.Screen name="CallDetail" getComponent={() => require("./stack/call-detail-screen").CallDetailScreen} />
      <Stack.Screen name="ReceiveCall" getComponent={() => require("./stack/receive-call-screen").ReceiveCallScreen} />
      <Stack.Screen name="CallEditor" getComponent={() => require("./stack/call-editor-screen").CallEditorScreen} />
      <Stack.Screen name="VisitEditor" getComponent={() => require("./stack/visit-editor-screen").VisitEditorScreen} />
      <Stack.Screen
        name="Territory"
        getComponent={() => require("./stack/territory-screen").TerritoryScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Street" getComponent={() => require("./stack/street-screen").StreetScreen} />
      <Stack.Screen
        name="StreetEditor"
        getComponent={() => require("./stack/street-editor-screen").StreetEditorScreen}
      />
      <Stack.Screen name="Backup" getComponent={() => require("./stack/backup-screen").BackupScreen} />
      <Stack.Screen name="Import" getComponent={() => require("./stack/import-screen").ImportScreen} />
      <Stack.Screen name="ImportFile" getComponent={() => require("./stack/import-file-screen").ImportFileScreen} />
      <Stack.Screen name="Export" getComponent={() => require("./stack/export-screen").ExportScreen} />
      <Stack.Screen name="NameAndGoal" getComponent={() => require("./stack/name-and-goal-screen").NameAndGoalScreen} />
      <Stack.Screen name="MyWeek" getComponent={() => require("./stack/my-week-screen").MyWeekScreen} />
      <Stack.Screen
        name="Route"
        getComponent={() => require("./stack/route-screen").RouteScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="MapRegions" getComponent={() => require("./stack/map-regions-screen").MapRegionsScreen} />
      <Stack.Screen
        name="PublicationLibrary"
        getComponent={() => require("./stack/publication-library-screen").PublicationLibraryScreen}
      />
      <Stack.Screen name="Reminders" getComponent={() => require("./stack/reminders-screen").RemindersScreen} />
      <Stack.Screen name="Privacy" getComponent={() => require("./stack/privacy-screen").PrivacyScreen} />
      <Stack.Screen name="About" getComponent={() => require("./stack/about-screen").AboutScreen} />
    </Stack.Navigator>
  );
}
