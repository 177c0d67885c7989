import type { ReactNode } from "react";

import type { BackdropProps } from "../../../types/artwork";
import type { ResolvedLayout } from "../../../types/scene";
import type { AnimalSpecies } from "../../motifs/animals/furColors";
import { PartyAnimal } from "../../motifs/animals/PartyAnimal";
import { getTextEdges } from "../../paths/layoutBounds";

export type ArrangedAnimal = {
  species: AnimalSpecies;
  x: number;
  /** The head's distance from the card's bottom edge ÷ the height below the text. */
  elevation: number;
  scale: number;
  isMirrored?: boolean;
};

type AnimalGroupProps = BackdropProps & { animals: readonly ArrangedAnimal[] };

/** The height below the text at which each animal has its listed scale. */
const REFERENCE_HEIGHT = 530;
const TEXT_CLEARANCE = 30;

export function getAnimalAreaHeight(layout: ResolvedLayout): number {
  return layout.height - getTextEdges(layout).bottom - TEXT_CLEARANCE;
}

/** `animals`, back to front, along the card's bottom edge. */
export function AnimalGroup({ animals, colors, layout }: AnimalGroupProps): ReactNode {
  const availableHeight = getAnimalAreaHeight(layout);
  // A taller card is no wider, so the animals grow less than the space and show more of their
  // torsos.
  const groupScale = Math.sqrt(availableHeight / REFERENCE_HEIGHT);
  return animals.map(({ species, x, elevation, scale, isMirrored }) => (
    <PartyAnimal
      key={species}
      species={species}
      placement={{
        x,
        y: layout.height - elevation * availableHeight,
        scale: scale * groupScale,
        isMirrored
      }}
      colors={colors}
    />
  ));
}
