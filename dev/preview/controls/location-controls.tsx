"use no memo"; // These components read and mutate the fakes.

import type { ReactElement } from "react";

import { SAMPLE_TOWN_CENTER } from "@/dev/sample-data/sample-town";
import type { Position } from "@/types/adapters/location";

import { CheckboxControl, ControlGroup, PermissionControls, SelectControl, type ControlProps } from "./control-inputs";

const POSITIONS: Record<string, Position | null> = {
  "town centre": { ...SAMPLE_TOWN_CENTER, accuracyMeters: 8 },
  approximate: { ...SAMPLE_TOWN_CENTER, accuracyMeters: 2000 },
  "out of town": { lat: SAMPLE_TOWN_CENTER.lat + 0.2, lng: SAMPLE_TOWN_CENTER.lng + 0.3, accuracyMeters: 8 },
  "no signal": null,
};

export function LocationControls({ adapters }: ControlProps): ReactElement {
  const { location } = adapters;
  return (
    <ControlGroup title="Location">
      <PermissionControls adapters={adapters} permission={location.permission} />
      <CheckboxControl
        label="Location services"
        isChecked={location.areServicesEnabled}
        onChange={(isChecked) => (location.areServicesEnabled = isChecked)}
      />
      <SelectControl
        label="Position"
        options={Object.keys(POSITIONS)}
        onChange={(name) => location.setPosition(POSITIONS[name] ?? null)}
      />
    </ControlGroup>
  );
}
