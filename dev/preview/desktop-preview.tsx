"use no memo"; // These components read and mutate the fakes.

import { useEffect, useRef, useState, type ReactElement } from "react";

import type { FakeAdapters } from "@/dev/fakes/fake-adapters";

import { DeviceControls } from "./controls/device-controls";
import { LocationControls } from "./controls/location-controls";
import { MapControls } from "./controls/map-controls";
import { ReminderControls } from "./controls/reminder-controls";
import { ServerControls } from "./controls/server-controls";
import { SharingControls } from "./controls/sharing-controls";
import { StorageControls } from "./controls/storage-controls";

const POLL_INTERVAL_MS = 300;

/** Shows the app in a phone-sized frame, beside controls for that frame's fake adapters. */
export function DesktopPreview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // The fakes are mutable objects, so each poll stores a new wrapper to render their current state.
  const [{ adapters }, setPollResult] = useState<{ adapters?: FakeAdapters }>({});

  useEffect(() => {
    const interval = setInterval(
      () => setPollResult({ adapters: frameRef.current?.contentWindow?.doorleaf }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);

  return (
    <main className="desktop-preview">
      <iframe ref={frameRef} title="Doorleaf" src={location.href} />
      <aside>
        <h1>Doorleaf preview</h1>
        <p>These controls replace the parts of a phone that a browser lacks.</p>
        {adapters && (
          <div className="control-groups">
            <DeviceControls adapters={adapters} />
            <ReminderControls adapters={adapters} />
            <LocationControls adapters={adapters} />
            <MapControls adapters={adapters} />
            <ServerControls adapters={adapters} />
            <SharingControls adapters={adapters} />
            <StorageControls adapters={adapters} />
          </div>
        )}
      </aside>
    </main>
  );
}
