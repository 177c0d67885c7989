// Checks the contents and sizes of the Hermes bundles that `npm run build:phone` writes to dist/.
import { sumBy } from "es-toolkit/math";
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
};

const MAX_BUNDLE_MEGABYTES = 5;
const MAX_ASSET_MEGABYTES = 3;
const NON_PHONE_SOURCE =
  /^\/?(dev|test|scripts)\/|\.test\.tsx?$|node_modules\/(react-native-web|sql\.js)\//;

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(`dist/${path}`, "utf8")) as Value;
}

function getMegabytes(paths: string[]): number {
  return sumBy([...new Set(paths)], (path) => statSync(`dist/${path}`).size) / 1e6;
}

for (const [platform, { bundle, assets }] of Object.entries(
  readJson<ExportMetadata>("metadata.json").fileMetadata
)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const bundleMegabytes = getMegabytes([bundle]);
  const assetMegabytes = getMegabytes(assets.map((asset) => asset.path));
  console.log(
    `${platform}: bundle ${bundleMegabytes.toFixed(2)} MB, assets ${assetMegabytes.toFixed(2)} MB`
  );

  assert(
    sources.includes("/src/adapters/createDeviceAdapters.ts"),
    `The ${platform} bundle lacks the device adapters`
  );
  assert.deepEqual(
    sources.filter((source) => NON_PHONE_SOURCE.test(source)),
    []
  );
  assert(
    bundleMegabytes <= MAX_BUNDLE_MEGABYTES,
    `The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`
  );
  assert(
    assetMegabytes <= MAX_ASSET_MEGABYTES,
    `The ${platform} assets exceed ${MAX_ASSET_MEGABYTES} MB`
  );
}
