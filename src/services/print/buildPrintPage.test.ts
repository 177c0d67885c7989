import { describe, expect, it } from "vitest";

import { buildPrintPage } from "./buildPrintPage";
import { getContentRect } from "./getContentRect";
import { getDefaultPaperKey, getPageSize } from "./pageSize";
import { sizeKeys } from "../../data/outputSizes";
import { containsPoint, containsRect, getOverlapArea, insetRect } from "../geometry/rects";

const QUARTER_INCH = 18;
const PLACEMENT_COUNTS = { onePerSheet: 1, twoPerSheet: 2, fourPerSheet: 4, folded: 2 };

const allOptions = Object.keys(PLACEMENT_COUNTS).flatMap((layoutKey) =>
  ["a4", "letter"].flatMap((paperKey) =>
    sizeKeys.map((sizeKey) => ({ layoutKey, paperKey, sizeKey }))
  )
);

const buildFullPage = (options) => buildPrintPage(options, ["first", "second", "third", "fourth"]);
const getAspectRatio = ({ width, height }) => width / height;

describe.each(allOptions)("$sizeKey, $layoutKey on $paperKey", (options) => {
  const page = buildFullPage(options);
  const rects = page.placements.map((placement) => placement.rect);
  const printableArea = insetRect({ x: 0, y: 0, ...getPageSize(options.paperKey) }, QUARTER_INCH);

  it("places every card inside the printable area", () => {
    expect(rects.filter((rect) => containsRect(printableArea, rect))).toHaveLength(
      PLACEMENT_COUNTS[options.layoutKey]
    );
  });

  it("keeps each placement's aspect ratio", () => {
    for (const placement of page.placements) {
      const contentSizeKey = placement.rotation === 180 ? options.paperKey : options.sizeKey;
      expect(getAspectRatio(getContentRect(placement))).toBeCloseTo(
        getAspectRatio(getPageSize(contentSizeKey)),
        6
      );
    }
  });

  it("has no overlapping placements", () => {
    expect(
      rects.filter((rect) =>
        rects.some((other) => other !== rect && getOverlapArea(rect, other) > 0)
      )
    ).toEqual([]);
  });

  it("keeps marks inside the printable area and off the cards", () => {
    const misplacedPoints = page.marks
      .flatMap(({ start, end }) => [start, end])
      .filter(
        (point) =>
          !containsRect(printableArea, { ...point, width: 0, height: 0 }) ||
          rects.some((rect) => containsPoint(rect, point))
      );
    expect(misplacedPoints).toEqual([]);
  });
});

it("keeps the size of cards that fit", () => {
  const [placement] = buildFullPage({
    sizeKey: "square",
    layoutKey: "fourPerSheet",
    paperKey: "letter"
  }).placements;
  expect(placement).toMatchObject({ rotation: 0, rect: getPageSize("square") });
});

it("rotates cards when that avoids scaling", () => {
  const { width, height } = getPageSize("portrait");
  const [placement] = buildFullPage({
    sizeKey: "portrait",
    layoutKey: "twoPerSheet",
    paperKey: "a4"
  }).placements;
  expect(placement).toMatchObject({ rotation: 90, rect: { width: height, height: width } });
});

it("marks both ends of each of the six cuts of a 2 × 2 grid", () => {
  expect(
    buildFullPage({ sizeKey: "a5", layoutKey: "fourPerSheet", paperKey: "a4" }).marks
  ).toHaveLength(12);
});

it("fills the page with the card for cardOnly", () => {
  const size = getPageSize("a5");
  expect(buildFullPage({ sizeKey: "a5", layoutKey: "cardOnly", paperKey: "letter" })).toEqual({
    ...size,
    marks: [],
    placements: [{ content: "first", rotation: 0, rect: { x: 0, y: 0, ...size } }]
  });
});

describe("a folded card", () => {
  const {
    width,
    height,
    placements: [front, inside]
  } = buildFullPage({ sizeKey: "a5", layoutKey: "folded", paperKey: "a4" });
  const quarter = { width: width / 2, height: height / 2 };

  it("has its front upright at the bottom right", () => {
    expect(containsRect({ x: width / 2, y: height / 2, ...quarter }, front.rect)).toBe(true);
    expect(front.rotation).toBe(0);
  });

  it("has its inside upside down at the top left", () => {
    expect(containsRect({ x: 0, y: 0, ...quarter }, inside.rect)).toBe(true);
    expect(inside.rotation).toBe(180);
  });
});

it.each([
  ["US", "letter"],
  ["CA", "letter"],
  ["DE", "a4"],
  [null, "a4"]
])("defaults region %s to %s paper", (regionCode, expectedKey) => {
  expect(getDefaultPaperKey(regionCode)).toBe(expectedKey);
});
