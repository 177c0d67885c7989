import type { SlotField } from "../../types/catalog";
import type { Scene } from "../../types/scene";

export function getCutOffFields(scene: Scene): SlotField[] {
  return scene.warnings.flatMap((warning) =>
    warning.kind === "textCutOff" ? [warning.field] : []
  );
}
