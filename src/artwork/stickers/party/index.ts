import type { ComponentType } from "react";

import { BalloonBunchSticker } from "./BalloonBunchSticker";
import { BalloonSticker } from "./BalloonSticker";
import { CrownSticker } from "./CrownSticker";
import { MirrorBallSticker } from "./MirrorBallSticker";
import { PartyPopperSticker } from "./PartyPopperSticker";
import type { StickerArtProps } from "../../../types/artwork";

export const partyStickerArtById: Record<string, ComponentType<StickerArtProps>> = {
  balloon: BalloonSticker,
  "balloon-bunch": BalloonBunchSticker,
  "party-popper": PartyPopperSticker,
  crown: CrownSticker,
  "mirror-ball": MirrorBallSticker
};
