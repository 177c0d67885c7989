import type { ComponentType } from "react";

import type { Size } from "./geometry";
import type { ResolvedLayout, ResolvedPhotoSlot } from "./scene";

/** Opaque tints and shades of one palette color, lightest first. */
export type ColorRamp = {
  pale: string;
  light: string;
  base: string;
  dark: string;
  deep: string;
  /** Close to the background, for distant layers and panels. Never under text. */
  faint: string;
};

export type ArtColors = {
  isDark: boolean;
  background: string;
  /** Slightly lighter than `background`. The only other color that may lie under text. */
  backgroundTint: string;
  /** Near white in every palette. */
  white: string;
  /** Near black in every palette. */
  black: string;
  /** The text color, for thin lines that must show against `background`. */
  line: string;
  primary: ColorRamp;
  accent: ColorRamp;
  secondary: ColorRamp;
  /** Whichever of the three ramps is nearest to green. */
  foliage: ColorRamp;
  /** Whichever of the other two ramps is nearest to yellow. */
  gold: ColorRamp;
  /** The ramp that is neither `foliage` nor `gold`. */
  petal: ColorRamp;
  /** Whichever of `petal` and `gold` is nearer to red, for hearts, cheeks and berries. */
  red: ColorRamp;
  /**
   * A golden yellow, for the sun, the moon, flames and bread. It is `gold` unless that is coral.
   */
  amber: ColorRamp;
  /** A clear yellow in every palette, for lemons, bees and champagne. */
  yellow: ColorRamp;
};

export type BackdropProps = { colors: ArtColors; layout: ResolvedLayout };

export type PhotoOverlayProps = BackdropProps & { photoSlot: ResolvedPhotoSlot };

/** Both components draw in card units, inside an `Svg` that covers the card. */
export type BackgroundArt = {
  /** Drawn under the photo. */
  Backdrop: ComponentType<BackdropProps>;
  /** Drawn over the photo, only when the card has one. */
  PhotoOverlay?: ComponentType<PhotoOverlayProps>;
};

/** A frame draws in card units, inside an `Svg` that covers the card. */
export type FrameArtProps = Size & { colors: ArtColors };

/** A sticker draws inside the square from (-100, -100) to (100, 100). */
export type StickerArtProps = { colors: ArtColors };
