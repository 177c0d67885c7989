import type { ResolvedPhotoSlot } from "../../types/scene";

const ROUNDED_CORNER_RADIUS = 28;

/** Returns the radius of the slot's top and bottom corners, in card units. */
export function getCornerRadii({ rect, shape }: ResolvedPhotoSlot): {
  top: number;
  bottom: number;
} {
  const maxRadius = Math.min(rect.width, rect.height) / 2;
  switch (shape) {
    case "rectangle":
      return { top: 0, bottom: 0 };
    case "rounded":
      return { top: ROUNDED_CORNER_RADIUS, bottom: ROUNDED_CORNER_RADIUS };
    case "arch":
      return { top: maxRadius, bottom: 0 };
    case "circle":
      return { top: maxRadius, bottom: maxRadius };
  }
}
