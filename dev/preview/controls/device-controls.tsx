"use no memo"; // These components read and mutate the fakes.

import type { ReactElement } from "react";

import { ControlGroup, ControlLog, type ControlProps } from "./control-inputs";

export function DeviceControls({ adapters }: ControlProps): ReactElement {
  return (
    <ControlGroup title="Phone">
      <button onClick={adapters.accelerometer.simulateShake}>Shake</button>
      <button onClick={() => location.reload()}>Close and reopen the app</button>
      <ControlLog lines={adapters.linking.openedUrls} emptyText="No links opened" />
    </ControlGroup>
  );
}
