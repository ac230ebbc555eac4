import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { StackParamList } from "@/types/navigation";

import { AboutScreen } from "./stack/about-screen";
import { BackupScreen } from "./stack/backup-screen";
import { CallDetailScreen } from "./stack/call-detail-screen";
import { CallEditorScreen } from "./stack/call-editor-screen";
import { DayEditorScreen } from "./stack/day-editor-screen";
import { MapRegionsScreen } from "./stack/map-regions-screen";
import { MyWeekScreen } from "./stack/my-week-screen";
import { NameAndGoalScreen } from "./stack/name-and-goal-screen";
import { PrivacyScreen } from "./stack/privacy-screen";
import { PublicationLibraryScreen } from "./stack/publication-library-screen";
import { ReceiveCallScreen } from "./stack/receive-call-screen";
import { RemindersScreen } from "./stack/reminders-screen";
import { RouteScreen } from "./stack/route-screen";
import { StreetEditorScreen } from "./stack/street-editor-screen";
import { StreetScreen } from "./stack/street-screen";
import { TerritoryScreen } from "./stack/territory-screen";
import { VisitEditorScreen } from "./stack/visit-editor-screen";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<StackParamList>();

/** No screen uses a modal presentation: iOS would draw it above the app's sheets. */
export function StackNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="DayEditor" component={DayEditorScreen} />
      <Stack.Screen name="CallDetail" component={CallDetailScreen} />
      <Stack.Screen name="ReceiveCall" component={ReceiveCallScreen} />
      <Stack.Screen name="CallEditor" component={CallEditorScreen} />
      <Stack.Screen name="VisitEditor" component={VisitEditorScreen} />
      <Stack.Screen name="Territory" component={TerritoryScreen} options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="Street" component={StreetScreen} />
      <Stack.Screen name="StreetEditor" component={StreetEditorScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="NameAndGoal" component={NameAndGoalScreen} />
      <Stack.Screen name="MyWeek" component={MyWeekScreen} />
      <Stack.Screen name="Route" component={RouteScreen} options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="MapRegions" component={MapRegionsScreen} />
      <Stack.Screen name="PublicationLibrary" component={PublicationLibraryScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
