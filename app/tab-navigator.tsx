import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CompactText } from "@/components/ui/compact-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { useAdapters } from "@/hooks/use-adapters";
import { useTranslator } from "@/hooks/use-translator";
import type { TabParamList } from "@/types/navigation";

import { CalendarScreen } from "./tabs/calendar-screen";
import { CallsScreen } from "./tabs/calls-screen";
import { MapScreen } from "./tabs/map-screen";
import { ReportsScreen } from "./tabs/reports-screen";
import { SettingsScreen } from "./tabs/settings-screen";

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

export function TabNavigator(): ReactElement {
  const { t } = useTranslator();
  const { haptics } = useAdapters();
  const insets = useSafeAreaInsets();

  function getTabOptions(
    name: Lowercase<keyof TabParamList>,
    icon: IconName,
    focusedIcon: IconName,
  ): BottomTabNavigationOptions {
    const title = t(`common.tabs.${name}`);
    return {
      title,
      tabBarAccessibilityLabel: title,
      tabBarButtonTestID: `tab-${name}`,
      tabBarIcon: ({ focused }) => (
        <Icon name={focused ? focusedIcon : icon} size={25} color={focused ? "accent" : "textSecondary"} />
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
        component={CallsScreen}
        options={getTabOptions("calls", "account-multiple-outline", "account-multiple")}
      />
      <Tab.Screen name="Map" component={MapScreen} options={getTabOptions("map", "map-outline", "map")} />
      <Tab.Screen
        name="Reports"
        component={ReportsScreen}
        options={getTabOptions("reports", "chart-box-outline", "chart-box")}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions("settings", "cog-outline", "cog")}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // In a view shorter than its line, `adjustsFontSizeToFit` reduces the text to its minimum size on Android.
  label: { flexShrink: 0 },
});
