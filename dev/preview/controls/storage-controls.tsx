"use no memo"; // These components read and mutate the fakes.

import { clear } from "idb-keyval";
import type { ReactElement } from "react";

import { MAP_FILE_STORE } from "../browser-map-files";
import { RECORD_SEEDS } from "../preview-adapters";
import { CheckboxControl, ControlGroup, type ControlProps } from "./control-inputs";

async function resetStorage(seedName: string): Promise<void> {
  await Promise.all([clear(), clear(MAP_FILE_STORE)]);
  location.search = `?seed=${seedName}`;
}

export function StorageControls({ adapters: { storage } }: ControlProps): ReactElement {
  return (
    <ControlGroup title="Storage">
      <CheckboxControl
        label="Fail every write"
        isChecked={storage.shouldFailWrite(storage.writeCount)}
        onChange={(isChecked) => (storage.shouldFailWrite = () => isChecked)}
      />
      {Object.keys(RECORD_SEEDS).map((seedName) => (
        <button key={seedName} onClick={() => void resetStorage(seedName)}>
          Reset to {seedName}
        </button>
      ))}
    </ControlGroup>
  );
}
