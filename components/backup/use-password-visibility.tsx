import { useState, type ReactElement } from "react";
import type { TextInputProps } from "react-native";

import { SwitchRow } from "@/components/ui/switch-row";
import { useTranslator } from "@/hooks/use-translator";

interface PasswordVisibility {
  inputProps: Pick<TextInputProps, "secureTextEntry" | "autoCapitalize" | "autoCorrect">;
  visibilitySwitch: ReactElement;
}

/** Returns the props of a password input, and the switch that reveals its text. */
export function usePasswordVisibility(): PasswordVisibility {
  const { t } = useTranslator();
  const [isVisible, setIsVisible] = useState(false);
  return {
    inputProps: { secureTextEntry: !isVisible, autoCapitalize: "none", autoCorrect: false },
    visibilitySwitch: (
      <SwitchRow
        title={t("backup.password.show")}
        isOn={isVisible}
        onChange={setIsVisible}
        testID="backup-password-show"
      />
    ),
  };
}
