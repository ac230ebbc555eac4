import { readAddressFile } from "@/server/src/places/address-file";
import { buildRegionIndex } from "@/server/src/places/region-index";
import type { Repositories } from "@/server/src/server-context";

const SAMPLE_ADDRESS_FILE = "dev/sample-town/addresses.jsonl";

export async function importSampleAddresses({ places }: Repositories): Promise<void> {
  await places.replaceRegion(buildRegionIndex(await readAddressFile(SAMPLE_ADDRESS_FILE)));
}
