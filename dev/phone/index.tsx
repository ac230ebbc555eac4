import { AppRoot } from "@/app/app-root";
import { createSampleRecords } from "@/dev/sample-data/sample-records";
import { seedStorage } from "@/dev/sample-data/seed-storage";
import { createNativeAdapters } from "@/lib/native-adapters";
import { NATIVE_VIEWS } from "@/lib/native-views";
import { registerRootComponent } from "expo";
import { Suspense, use, type ReactElement } from "react";

const adapters = createNativeAdapters();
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
