import type { ExpoConfig } from "expo/config";
import { withXcodeProject } from "expo/config-plugins";

type XcodeProject = {
  addBuildProperty: (name: string, value: string, configuration: string) => void;
};

const NETWORK_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE"
];

/** A development build needs the network permissions to reach Metro; every other build has none. */
function withNetworkPermissions(config: ExpoConfig): ExpoConfig {
  const blockedPermissions = config.android?.blockedPermissions?.filter(
    (permission) => !NETWORK_PERMISSIONS.includes(permission)
  );
  return { ...config, android: { ...config.android, blockedPermissions } };
}

/** Moves 1 MB of debug information out of the iOS release bundle, as Android does by default. */
function withReleaseSourceMap(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults as XcodeProject;
    project.addBuildProperty(
      "SOURCEMAP_FILE",
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      "Release"
    );
    return modConfig;
  });
}

/** `config` holds the contents of app.json. */
export default function createConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  const isDevelopmentBuild = process.env.APP_VARIANT === "development";
  return withReleaseSourceMap(isDevelopmentBuild ? withNetworkPermissions(config) : config);
}
