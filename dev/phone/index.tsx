import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Suspense, use, type ReactElement } from "react";

import { AppRoot } from "@/app/app-root";
import { getDevApiUrl } from "@/dev/api-url";
import { createSampleRecords } from "@/dev/sample-data/sample-records";
import { seedStorage } from "@/dev/sample-data/seed-storage";
import townPack from "@/dev/sample-town/town.pmtiles";
import { loadBundledPacks } from "@/lib/bundled-packs";
import { getEmbeddedSettings } from "@/lib/embedded-settings";
import { nativeMapFiles } from "@/lib/map-files";
import { createNativeAdapters } from "@/lib/native-adapters";
import { createNativeViews } from "@/lib/native-views";

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const settings = { ...getEmbeddedSettings(), apiUrl: getDevApiUrl(metroHostname) };
const adapters = {
  ...createNativeAdapters(settings),
  mapFiles: { ...nativeMapFiles, listBundledPacks: () => loadBundledPacks([townPack]) },
};
const views = createNativeViews(settings);
const seeding = seedStorage(adapters.storage, () => createSampleRecords(adapters.clock.getNow()));

function SeededApp(): ReactElement {
  use(seeding);
  return <AppRoot adapters={adapters} views={views} />;
}

registerRootComponent(() => (
  <Suspense>
    <SeededApp />
  </Suspense>
));
