import { backupFlows } from "./backupFlows";
import { editorFlows } from "./editorFlows";
import { exportFlows } from "./exportFlows";
import type { Flow } from "./flow";
import { libraryFlows } from "./libraryFlows";

/** Together these reach every screen, sheet and state of the app. */
export const flowsByName: Record<string, Flow> = {
  ...libraryFlows,
  ...editorFlows,
  ...exportFlows,
  ...backupFlows
};
