import "./preview.css";

import { registerRootComponent } from "expo";
import { Asset } from "expo-asset";

import { AppRoot } from "@/app/app-root";
import icon from "@/assets/images/icon.png";
import type { FakeAdapters } from "@/dev/fakes/fake-adapters";

import { overrideFontScale } from "./browser-font-scale";
import { DesktopPreview } from "./desktop-preview";
import { loadFonts } from "./load-fonts";
import { NotificationBanner } from "./notification-banner";
import { createPreviewAdapters } from "./preview-adapters";
import { createPreviewViews } from "./preview-views";

declare global {
  interface Window {
    /** The running app's adapters, for the control panel and the end-to-end tests. */
    doorleaf?: FakeAdapters;
  }
}

/** A window at least this wide shows the app in a phone-sized frame beside the controls. */
const MIN_DESKTOP_WIDTH = 760;

async function startApp(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const [adapters] = await Promise.all([createPreviewAdapters(parameters), loadFonts()]);
  const views = createPreviewViews(adapters, parameters);
  window.doorleaf = adapters;
  overrideFontScale(Number(parameters.get("fontScale") ?? 1));
  registerRootComponent(() => (
    <>
      <AppRoot adapters={adapters} views={views} />
      <NotificationBanner notifications={adapters.notifications} />
    </>
  ));
}

document.head.append(Object.assign(document.createElement("link"), { rel: "icon", href: Asset.fromModule(icon).uri }));

if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  void loadFonts();
  registerRootComponent(DesktopPreview);
} else {
  void startApp();
}
