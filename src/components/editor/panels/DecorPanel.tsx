import type { ReactNode } from "react";

import { FramePicker } from "./FramePicker";
import { StickerArranger, type StickerArrangerProps } from "./StickerArranger";
import { StickerPicker } from "./StickerPicker";
import type { ChoiceOption } from "../../../types/controls";
import type { DecorSection } from "../../../types/editor";
import { SegmentedControl } from "../../controls/SegmentedControl";

const SECTION_OPTIONS: ChoiceOption<DecorSection>[] = [
  { value: "stickers", label: "Stickers" },
  { value: "arrange", label: "Arrange" },
  { value: "frames", label: "Frames" }
];

export function DecorPanel(props: StickerArrangerProps): ReactNode {
  const { editor, focus, scene, stickerActions } = props;
  return (
    <>
      <SegmentedControl
        label="Decor"
        options={SECTION_OPTIONS}
        value={focus.decorSection}
        onChange={focus.selectDecorSection}
      />
      {focus.decorSection === "stickers" && (
        <StickerPicker palette={scene.palette} onAdd={stickerActions.addSticker} />
      )}
      {focus.decorSection === "arrange" && <StickerArranger {...props} />}
      {focus.decorSection === "frames" && (
        <FramePicker
          frameId={scene.frameId}
          palette={scene.palette}
          onChange={(frameId) => editor.updateCard({ frameId })}
        />
      )}
    </>
  );
}
