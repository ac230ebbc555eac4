import { readAddressFile } from "./places/address-file";
import { buildRegionIndex } from "./places/region-index";
import { openDatabase } from "./postgres/database";
import { createPostgresPlaceRepository } from "./postgres/postgres-place-repository";
import { describeError, runMain } from "./process-lifecycle";
import { readSettings, serverSettingsSchema } from "./settings";

runMain(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0) throw new Error("Expected one argument: the path of an address file");
  const { DATABASE_URL } = readSettings(serverSettingsSchema.pick({ DATABASE_URL: true }), process.env);

  const addressFile = await readAddressFile(filePath).catch((error: unknown) => {
    throw new Error(`Nothing was imported from ${filePath}: ${describeError(error)}`, { cause: error });
  });
  const region = buildRegionIndex(addressFile);
  const database = await openDatabase(DATABASE_URL);
  await createPostgresPlaceRepository(database).replaceRegion(region);
  await database.destroy();

  const addressCount = addressFile.rows.filter(({ houseNumber }) => houseNumber).length;
  console.log(`Imported region ${region.regionId} (streets: ${region.streets.length}, addresses: ${addressCount})`);
});
