import type { ReactElement } from "react";

import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { useTranslator } from "@/hooks/use-translator";
import type { Street } from "@/schemas/territory";
import { isOnSide } from "@/utils/territories/door-labels";
import { isNotAtHome, type StatusedDoor } from "@/utils/territories/door-status";

export type DoorFilter = "all" | "notAtHome" | "odd" | "even";

export function filterDoors(doors: readonly StatusedDoor[], filter: DoorFilter): StatusedDoor[] {
  return doors.filter((door) => (filter === "notAtHome" ? isNotAtHome(door) : isOnSide(door.label, filter)));
}

interface StreetFilterBarProps {
  street: Street;
  doors: readonly StatusedDoor[];
  filter: DoorFilter;
  onChange: (filter: DoorFilter) => void;
}

export function StreetFilterBar({ street, doors, filter, onChange }: StreetFilterBarProps): ReactElement {
  const { t } = useTranslator();
  const sides = ["odd", "even"] as const;
  const hasSides = street.kind === "street" && sides.every((side) => filterDoors(doors, side).length > 0);
  const filters: DoorFilter[] = ["all", "notAtHome", ...(hasSides ? sides : [])];
  return (
    <Row role="radiogroup" aria-label={t("territories.street.show")} isWrapping style={{ columnGap: 6 }}>
      {filters.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={value === "notAtHome" ? t("territories.status.notAtHome") : t(`territories.side.${value}`)}
          count={value === "notAtHome" ? filterDoors(doors, value).length : undefined}
          isSelected={value === filter}
          onPress={() => onChange(value)}
          testID={`door-filter-${value}`}
        />
      ))}
    </Row>
  );
}
