import { render } from "@testing-library/react-native";
import svgpath from "svgpath";

import { CardCanvas } from "../../src/components/canvas/CardCanvas";
import { designs } from "../../src/data/designs";
import { frames } from "../../src/data/frames";
import { stickers } from "../../src/data/stickers";
import { buildScene } from "../../src/services/layout/buildScene";
import {
  createTestCard,
  createTestPhoto,
  createTestPlacement,
  TEST_LOCALE
} from "../support/testCards";

const catalogEntries = [
  ...designs.map(({ id }) => [`design ${id}`, { designId: id }]),
  ...frames.map(({ id }) => [`frame ${id}`, { frameId: id }]),
  ...stickers.map(({ id }) => [
    `sticker ${id}`,
    { stickers: [createTestPlacement({ stickerId: id })] }
  ])
];

function listPathData(cardOverrides, sizeKey, photo) {
  const scene = buildScene(createTestCard(cardOverrides), sizeKey, TEST_LOCALE, photo);
  const { root } = render(<CardCanvas scene={scene} width={300} />);
  return root.findAll((element) => element.type === "RNSVGPath").map((path) => path.props.d);
}

// A browser skips malformed path data, but Android's parser throws.
it.each(catalogEntries)("draws %s with well-formed native paths", (_name, cardOverrides) => {
  const pathData = ["square", "a4"].flatMap((sizeKey) =>
    [null, createTestPhoto()].flatMap((photo) => listPathData(cardOverrides, sizeKey, photo))
  );

  expect(pathData.length).toBeGreaterThan(0);
  expect(pathData.map((data) => svgpath(data).err).filter(Boolean)).toEqual([]);
});
