import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { expect, it } from "vitest";

import packageLock from "../../package-lock.json";

function readNativeConfig(appVariant) {
  const env = {
    ...process.env,
    APP_VARIANT: appVariant,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1"
  };
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], { env });
  return JSON.parse(output)._internal.modResults;
}

function listLibraryPermissions() {
  return Object.keys(packageLock.packages)
    .map((packagePath) => `./${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) =>
      [...readFileSync(path, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
        (match) => match[1]
      )
    );
}

/** Merges the app's manifest with those of its libraries, as the Android build does. */
function listAndroidPermissions(nativeConfig) {
  const entries = nativeConfig.android.manifest.manifest["uses-permission"].map((entry) => entry.$);
  const removedNames = entries
    .filter((entry) => entry["tools:node"] === "remove")
    .map((entry) => entry["android:name"]);
  const names = new Set([
    ...entries.map((entry) => entry["android:name"]),
    ...listLibraryPermissions()
  ]);
  return [...names].filter((name) => !removedNames.includes(name));
}

const releaseConfig = readNativeConfig("");

it("requests only VIBRATE in an Android release", () => {
  expect(listAndroidPermissions(releaseConfig)).toEqual(["android.permission.VIBRATE"]);
});

it("lets an Android development build reach Metro", () => {
  expect(listAndroidPermissions(readNativeConfig("development"))).toContain(
    "android.permission.INTERNET"
  );
});

it("declares no iOS usage description for the camera, microphone, calendar or contacts", () => {
  const usageKeys = Object.keys(releaseConfig.ios.infoPlist).filter((key) =>
    key.endsWith("UsageDescription")
  );
  // expo-dev-launcher adds the local network key and strips it from release builds.
  // Without the "Add" key, iOS ends the app when the share sheet's Save Image is chosen.
  expect(usageKeys.sort()).toEqual([
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription"
  ]);
});
