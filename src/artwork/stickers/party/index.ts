import type { ComponentType } from "react";

import { BalloonBunchSticker } from "./BalloonBunchSticker";
import { BalloonSticker } from "./BalloonSticker";
import { CheersSticker } from "./CheersSticker";
import { CrownSticker } from "./CrownSticker";
import { GiftSticker } from "./GiftSticker";
import { MirrorBallSticker } from "./MirrorBallSticker";
import { PartyHatSticker } from "./PartyHatSticker";
import { PartyPopperSticker } from "./PartyPopperSticker";
import type { StickerArtProps } from "../../../types/artwork";

export const partyStickerArtById: Record<string, ComponentType<StickerArtProps>> = {
  balloon: BalloonSticker,
  "balloon-bunch": BalloonBunchSticker,
  "party-hat": PartyHatSticker,
  gift: GiftSticker,
  "party-popper": PartyPopperSticker,
  crown: CrownSticker,
  "mirror-ball": MirrorBallSticker,
  cheers: CheersSticker
};
