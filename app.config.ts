import type { ConfigContext, ExpoConfig } from "expo/config";

const NETWORK_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE"
];

/** A development build needs the network permissions to reach Metro; every other build has none. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.APP_VARIANT !== "development") {
    return config;
  }
  const blockedPermissions = config.android?.blockedPermissions?.filter(
    (permission) => !NETWORK_PERMISSIONS.includes(permission)
  );
  return { ...config, android: { ...config.android, blockedPermissions } };
}
