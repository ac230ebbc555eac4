import "./preview.css";

import { AppRoot } from "@/app/app-root";
import type { FakeAdapters } from "@/dev/fakes/fake-adapters";
import type { NativeViews } from "@/types/adapters";
import { registerRootComponent } from "expo";

import { BrowserDateTimePicker } from "./browser-date-time-picker";
import { loadFonts } from "./load-fonts";
import { NotificationBanner } from "./notification-banner";
import { createPreviewAdapters } from "./preview-adapters";
import { Workbench } from "./workbench";

declare global {
  interface Window {
    /** The running app's adapters, for the control panel and the end-to-end tests. */
    doorleaf?: FakeAdapters;
  }
}

/** A window at least this wide shows the app in a phone-sized frame beside the controls. */
const MIN_WORKBENCH_WIDTH = 760;

const PREVIEW_VIEWS: NativeViews = {
  DateTimePicker: BrowserDateTimePicker,
};

async function startApp(): Promise<void> {
  const [adapters] = await Promise.all([createPreviewAdapters(new URLSearchParams(location.search)), loadFonts()]);
  window.doorleaf = adapters;
  registerRootComponent(() => (
    <>
      <AppRoot adapters={adapters} views={PREVIEW_VIEWS} />
      <NotificationBanner notifications={adapters.notifications} />
    </>
  ));
}

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  void loadFonts();
  registerRootComponent(Workbench);
} else {
  void startApp();
}
