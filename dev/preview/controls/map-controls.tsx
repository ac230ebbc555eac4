"use no memo"; // These components read and mutate the fakes.

import type { ReactElement } from "react";

import { CheckboxControl, ControlGroup, SelectControl, type ControlProps } from "./control-inputs";

export function MapControls({ adapters }: ControlProps): ReactElement {
  const { mapFiles } = adapters;
  return (
    <ControlGroup title="Map">
      <CheckboxControl
        label="No space for tiles"
        isChecked={mapFiles.remainingWriteCount === 0}
        onChange={(isChecked) => (mapFiles.remainingWriteCount = isChecked ? 0 : Infinity)}
      />
      <SelectControl
        label="Navigation app"
        options={["google", "apple", "appleSingleStop"]}
        value={adapters.navigationApp}
        onChange={(navigationApp) => (adapters.navigationApp = navigationApp)}
      />
    </ControlGroup>
  );
}
