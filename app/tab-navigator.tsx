import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TimerBar } from "@/components/timer/timer-bar";
import { CompactText } from "@/components/ui/compact-text";
import { CountBadge } from "@/components/ui/count-badge";
import { Icon, type IconName } from "@/components/ui/icon";
import { useAdapters } from "@/hooks/use-adapters";
import { useHasBeenIdle } from "@/hooks/use-has-been-idle";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { TabParamList } from "@/types/navigation";
import { countDueCalls } from "@/utils/appointments/agenda";
import { listActiveCalls } from "@/utils/records/call-records";

import { CalendarScreen } from "./tabs/calendar-screen";

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 49;

/** The tabs, below the timer bar. That bar belongs to Calendar, and shows on every tab while the timer runs. */
function TabBar(props: BottomTabBarProps): ReactElement {
  const isCalendar = props.state.routes[props.state.index]?.name === "Calendar";
  const hasTimerBar = useRecords(({ timer, settings }) => timer.running || (isCalendar && settings.isTimerBarEnabled));
  return (
    <>
      {hasTimerBar && <TimerBar />}
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslator();
  const { haptics } = useAdapters();
  const insets = useSafeAreaInsets();
  const today = useToday();
  // Calls and Reports mount in the background after the launch, which more than halves the time to open them.
  const hasBeenIdle = useHasBeenIdle();
  const dueCallCount = useRecords((records) => countDueCalls(listActiveCalls(records), today));

  function getTabOptions(
    name: Lowercase<keyof TabParamList>,
    icon: IconName,
    focusedIcon: IconName,
    dueCount = 0,
  ): BottomTabNavigationOptions {
    const title = t(`common.tabs.${name}`);
    return {
      title,
      tabBarAccessibilityLabel: dueCount > 0 ? `${title}, ${t("agenda.dueCount", { count: dueCount })}` : title,
      tabBarButtonTestID: `tab-${name}`,
      tabBarIcon: ({ focused }) => (
        <>
          <Icon name={focused ? focusedIcon : icon} size={25} color={focused ? "accent" : "textSecondary"} />
          {dueCount > 0 && <CountBadge count={dueCount} />}
        </>
      ),
      tabBarLabel: ({ focused }) => (
        <CompactText
          variant="caption"
          weight="medium"
          color={focused ? "accent" : "textSecondary"}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {title}
        </CompactText>
      ),
    };
  }

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
      screenListeners={{ tabPress: () => haptics.playFeedback("selection") }}
    >
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={getTabOptions("calendar", "calendar-month-outline", "calendar-month")}
      />
      <Tab.Screen
        name="Calls"
        getComponent={() => require("./tabs/calls-screen").CallsScreen}
        options={{
          ...getTabOptions("calls", "account-multiple-outline", "account-multiple", dueCallCount),
          lazy: !hasBeenIdle,
        }}
      />
      <Tab.Screen
        name="Map"
        getComponent={() => require("./tabs/map-screen").MapScreen}
        options={getTabOptions("map", "map-outline", "map")}
      />
      <Tab.Screen
        name="Reports"
        getComponent={() => require("./tabs/reports-screen").ReportsScreen}
        options={{ ...getTabOptions("reports", "chart-box-outline", "chart-box"), lazy: !hasBeenIdle }}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => require("./tabs/settings-screen").SettingsScreen}
        options={getTabOptions("settings", "cog-outline", "cog")}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // In a view shorter than its line, `adjustsFontSizeToFit` reduces the text to its minimum size on Android.
  label: { flexShrink: 0 },
});
