import { registerRootComponent } from "expo";

import { AppRoot } from "@/app/app-root";
import { getEmbeddedSettings } from "@/lib/embedded-settings";
import { createNativeAdapters } from "@/lib/native-adapters";
import { NATIVE_VIEWS } from "@/lib/native-views";

const adapters = createNativeAdapters(getEmbeddedSettings());

registerRootComponent(() => <AppRoot adapters={adapters} views={NATIVE_VIEWS} />);
