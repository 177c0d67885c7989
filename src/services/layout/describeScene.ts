import type { Scene } from "../../types/scene";

/** Returns the visible text of `scene` as one label for screen readers. */
export function describeScene(scene: Scene): string {
  const subject = scene.photo ? "Card with a photo" : "Card";
  const blockTexts = scene.textBlocks.map((block) =>
    block.lines.map((line) => line.text).join(" ")
  );
  return `${subject}: ${blockTexts.join(", ") || "no text"}`;
}
