import type { ReactNode } from "react";

import { MeadowFlowers } from "./MeadowFlowers";
import { MeadowFoliage } from "./MeadowFoliage";
import { createBackdropPlants, getBedArea, getMeadowScale } from "./meadowPlants";
import type { BackdropProps } from "../../../types/artwork";
import { Bee } from "../../motifs/animals/Bee";
import { Butterfly } from "../../motifs/animals/Butterfly";

/** A meadow that fills the area under the text and rises along both sides of it. */
export function WildflowersBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const bedArea = getBedArea(layout);
  const scale = getMeadowScale(layout);
  return (
    <>
      <MeadowFoliage colors={colors} layout={layout} />
      <MeadowFlowers
        plants={createBackdropPlants(layout)}
        groundY={layout.height}
        colors={colors}
      />
      <Butterfly
        placement={{ x: 922, y: 96, scale: 0.54, rotation: -28 }}
        ramp={colors.gold}
        colors={colors}
      />
      {!layout.photoSlot && (
        <Bee
          placement={{
            x: 590,
            y: bedArea.y + 0.13 * bedArea.height,
            scale: 0.34 * scale,
            rotation: -10,
            isMirrored: true
          }}
          colors={colors}
        />
      )}
    </>
  );
}
