"use no memo"; // These components read and mutate the fakes.

import type { PropsWithChildren, ReactElement } from "react";

import type { FakeAdapters } from "@/dev/fakes/fake-adapters";
import type { FakePermission } from "@/dev/fakes/fake-permission";

export interface ControlProps {
  adapters: FakeAdapters;
}

export function ControlGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function CheckboxControl({
  label,
  isChecked,
  onChange,
}: {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

interface SelectControlProps<Value> {
  label: string;
  options: readonly Value[];
  /** Omitted when the fake's state cannot be read back. */
  value?: Value;
  onChange: (value: Value) => void;
}

export function SelectControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectControlProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** Changing the status also brings the app to the foreground, as returning from the phone's settings does. */
export function PermissionControls({
  adapters,
  permission,
}: ControlProps & { permission: FakePermission }): ReactElement {
  return (
    <>
      <SelectControl
        label="Permission"
        options={["undetermined", "granted", "denied", "blocked"]}
        value={permission.status}
        onChange={(status) => {
          permission.status = status;
          adapters.lifecycle.enterForeground();
        }}
      />
      <SelectControl
        label="Answer to the prompt"
        options={["granted", "denied", "blocked"]}
        value={permission.promptResponse}
        onChange={(status) => (permission.promptResponse = status)}
      />
    </>
  );
}

export function ControlLog({ lines, emptyText }: { lines: readonly string[]; emptyText: string }): ReactElement {
  return <pre>{lines.length > 0 ? lines.join("\n") : emptyText}</pre>;
}
