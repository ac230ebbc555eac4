import { AppRoot } from "@/app/app-root";
import { getDevApiUrl } from "@/dev/api-url";
import { createSampleRecords } from "@/dev/sample-data/sample-records";
import { seedStorage } from "@/dev/sample-data/seed-storage";
import { getEmbeddedSettings } from "@/lib/embedded-settings";
import { createNativeAdapters } from "@/lib/native-adapters";
import { NATIVE_VIEWS } from "@/lib/native-views";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Suspense, use, type ReactElement } from "react";

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const adapters = createNativeAdapters({ ...getEmbeddedSettings(), apiUrl: getDevApiUrl(metroHostname) });
const seeding = seedStorage(adapters.storage, () => createSampleRecords(adapters.clock.getNow()));

function SeededApp(): ReactElement {
  use(seeding);
  return <AppRoot adapters={adapters} views={NATIVE_VIEWS} />;
}

registerRootComponent(() => (
  <Suspense>
    <SeededApp />
  </Suspense>
));
