import { registerRootComponent } from "expo";

import { AppRoot } from "@/app/app-root";
import { getEmbeddedSettings } from "@/lib/embedded-settings";
import { createNativeAdapters } from "@/lib/native-adapters";
import { createNativeViews } from "@/lib/native-views";

const settings = getEmbeddedSettings();
const adapters = createNativeAdapters(settings);
const views = createNativeViews(settings);

registerRootComponent(() => <AppRoot adapters={adapters} views={views} />);
