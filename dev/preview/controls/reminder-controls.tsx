"use no memo"; // These components read and mutate the fakes.

import type { ReactElement } from "react";

import { CheckboxControl, ControlGroup, ControlLog, PermissionControls, type ControlProps } from "./control-inputs";

export function ReminderControls({ adapters }: ControlProps): ReactElement {
  const { notifications, linking } = adapters;
  const lines = [...notifications.pending.values()].map(
    ({ fireAtMs, body }) => `${new Date(fireAtMs).toLocaleString()}: ${body}`,
  );
  return (
    <ControlGroup title="Reminders">
      <PermissionControls adapters={adapters} permission={notifications.permission} />
      <CheckboxControl
        label="Has Android's exact-alarm setting"
        isChecked={notifications.openExactAlarmSettings !== null}
        onChange={(isChecked) => (notifications.openExactAlarmSettings = isChecked ? linking.openAppSettings : null)}
      />
      <ControlLog lines={lines} emptyText="Nothing scheduled" />
    </ControlGroup>
  );
}
