import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CompactText } from "@/components/ui/compact-text";
import { Icon } from "@/components/ui/icon";
import { RADII, TONES } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { Call } from "@/schemas/call";
import { getInitials } from "@/utils/calls/call-text";

import { PRIORITY_TONES } from "./priority";

const DIAMETERS = { row: 36, page: 52 };

interface CallAvatarProps {
  call: Pick<Call, "name" | "priority">;
  size?: keyof typeof DIAMETERS;
}

/** The call's initials, or a house for a nameless call, tinted by priority. It is decorative. */
export function CallAvatar({ call, size = "row" }: CallAvatarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[PRIORITY_TONES[call.priority]];
  const diameter = DIAMETERS[size];
  const initials = getInitials(call.name);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor: colors[background] }]}
    >
      {initials === "" ? (
        <Icon name="home-outline" size={diameter / 2} color={foreground} />
      ) : (
        <CompactText variant={size === "row" ? "secondary" : "subheading"} weight="bold" color={foreground}>
          {initials}
        </CompactText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.full },
});
