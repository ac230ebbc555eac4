import type { ReactElement } from "react";

import { CompactText } from "@/components/ui/compact-text";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { RADII } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { StatusedDoor } from "@/utils/territories/door-status";
import { describeDoorStatus, getDoorCaption } from "@/utils/territories/territory-text";

import { DOOR_APPEARANCES } from "./door-appearance";

export const MAX_CELL_FONT_SCALE = 1.5;
const MAX_LARGE_LABEL_LENGTH = 4;

interface DoorCellProps {
  door: StatusedDoor;
  isCurrent: boolean;
  onPress: (door: StatusedDoor) => void;
}

export function DoorCell({ door, isCurrent, onPress }: DoorCellProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const translator = useTranslator();
  const { foreground, background, icon } = DOOR_APPEARANCES[door.status];
  const isUntried = door.status === "untried";
  const noteLabel = door.note ? `, ${door.note}` : "";
  return (
    <Touchable
      label={`${door.label}, ${describeDoorStatus(translator, door)}${noteLabel}`}
      role="radio"
      aria-checked={isCurrent}
      onPress={() => onPress(door)}
      isRepeatable
      testID="door-cell"
      style={[
        styles.cell,
        { backgroundColor: colors[background] },
        isUntried && styles.untried,
        isCurrent && (door.status === "call" ? styles.currentCall : styles.current),
      ]}
    >
      <CompactText
        variant={door.label.length > MAX_LARGE_LABEL_LENGTH ? "secondary" : "rowTitle"}
        weight="bold"
        align="center"
        color={isCurrent && isUntried ? "accent" : foreground}
        maxFontScale={MAX_CELL_FONT_SCALE}
        numberOfLines={2}
        style={styles.label}
      >
        {door.label}
      </CompactText>
      {icon && (
        <Row style={styles.caption}>
          <Icon name={icon} size={11} color={foreground} />
          <CompactText
            variant="caption"
            weight="medium"
            color={foreground}
            maxFontScale={MAX_CELL_FONT_SCALE}
            numberOfLines={1}
            style={styles.captionText}
          >
            {getDoorCaption(translator, door)}
          </CompactText>
        </Row>
      )}
      {door.note ? <Row style={styles.noteDot} /> : null}
    </Touchable>
  );
}

export function AddDoorCell({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslator();
  return (
    <Touchable
      label={t("territories.street.addDoors")}
      onPress={onPress}
      testID="add-doors-button"
      style={[styles.cell, styles.untried, styles.dashed]}
    >
      <Icon name="plus" size={22} color="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 4,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  untried: { borderColor: colors.border },
  dashed: { borderStyle: "dashed", borderColor: colors.textTertiary },
  current: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
  currentCall: { borderColor: colors.accent, boxShadow: `inset 0 0 0 2.5px ${colors.surface}` },
  label: { paddingHorizontal: 3 },
  caption: { gap: 1 },
  captionText: { fontSize: 10, letterSpacing: -0.1 },
  noteDot: {
    position: "absolute",
    top: 5,
    right: 5,
    width: 6,
    height: 6,
    borderRadius: RADII.full,
    backgroundColor: colors.noteDot,
  },
}));
