import type { Placement } from "../../paths/placement";

/** A horizontal circle seen from slightly above, centered on (0, `y`). */
export type Rim = { y: number; radius: number };

/** Minor radius ÷ major radius of a rim. */
const FORESHORTENING = 0.11;

export function getFrontY({ y, radius }: Rim, x: number): number {
  return Math.round(y + FORESHORTENING * Math.sqrt(Math.max(0, radius ** 2 - x ** 2)));
}

/** Returns a clockwise half turn of `rim` that ends at its left (-1) or right (1) `side`. */
export function buildHalfRimArc({ y, radius }: Rim, side: -1 | 1): string {
  return `A${radius} ${Math.round(FORESHORTENING * radius)} 0 0 1 ${side * radius} ${y}`;
}

/** Returns the silhouette of a cylinder that extends `height` down from `rim`. */
export function buildCylinderPath(rim: Rim, height: number): string {
  const bottomRim = { ...rim, y: rim.y + height };
  return `M${-rim.radius} ${rim.y}${buildHalfRimArc(rim, 1)}V${bottomRim.y}${buildHalfRimArc(bottomRim, -1)}Z`;
}

/** Returns the shaded right side of the cylinder that extends `height` down from `rim`. */
export function buildCylinderShadePath(rim: Rim, height: number): string {
  const { y, radius } = rim;
  const [topX, bottomX] = [Math.round(0.7 * radius), Math.round(0.5 * radius)];
  const arc = `A${radius} ${Math.round(FORESHORTENING * radius)} 0 0`;
  return [
    `M${radius} ${y}v${height}${arc} 1 ${bottomX} ${getFrontY(rim, bottomX) + height}`,
    `Q${topX} ${y + height} ${topX} ${getFrontY(rim, topX)}${arc} 0 ${radius} ${y}Z`
  ].join("");
}

/** Returns `count` evenly spaced placements along the front of `rim`, tilted to follow it. */
export function createRimPlacements(rim: Rim, count: number): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const offsetRatio = (2 * index + 1) / count - 1;
    const x = offsetRatio * rim.radius;
    return { x, y: getFrontY(rim, x), rotation: -5 * offsetRatio - 10 * offsetRatio ** 3 };
  });
}
