import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

function listBundledSources(platform) {
  const bundleDirectory = path.join("dist/native/_expo/static/js", platform);
  const sourceMapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith(".hbc.map"));
  return JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), "utf8")).sources;
}

beforeAll(() => {
  if (!existsSync("dist/native")) throw new Error("dist/native does not exist: run `npm run build:native` first");
});

describe.each(["ios", "android"])("the %s Hermes bundle", (platform) => {
  test("contains the native adapters", () => {
    expect(listBundledSources(platform)).toContain("/lib/native-adapters.ts");
  });

  test.each(["/moment/", "/glyphmaps/"])("omits the unused %s", (unusedPath) => {
    expect(listBundledSources(platform).filter((source) => source.includes(unusedPath))).toEqual([]);
  });

  test("contains no development or browser code", () => {
    const forbiddenPattern = /^\/(dev|server|scripts|__tests__)\/|node_modules\/(react-native-web|react-dom|leaflet)\//;
    expect(listBundledSources(platform).filter((source) => forbiddenPattern.test(source))).toEqual([]);
  });
});
