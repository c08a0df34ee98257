/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { chainTransforms, createRotation, createTranslation } from "@iom/reader/ocr/geometry";
import { Skia } from "@shopify/react-native-skia";
import { drawUprightPhoto } from "../../../src/platform/documents/draw-upright-photo";

// Skia's mock draws for real, on its WebAssembly build.
jest.mock("@shopify/react-native-skia", () =>
  require("@shopify/react-native-skia/lib/commonjs/mock").Mock(global.CanvasKit),
);

test("the photo is turned like its text", async () => {
  const photo = Skia.Surface.Make(80, 40);
  photo.getCanvas().drawRect(Skia.XYWHRect(0, 0, 16, 16), Skia.Paint());
  const photoData = Skia.Data.fromBytes(photo.makeImageSnapshot().encodeToBytes());
  jest.spyOn(Skia.Data, "fromURI").mockResolvedValue(photoData);

  const dataUrl = await drawUprightPhoto("file:///photo.png", {
    text: { origin: "ocr", width: 40, height: 80, boxes: [] },
    imageToPage: chainTransforms(createRotation(Math.PI / 2), createTranslation(40, 0)),
  });

  const page = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(dataUrl.split(",")[1]));
  const readRed = (x: number, y: number) => page.readPixels()[4 * (y * page.width() + x)];
  expect(readRed(32, 8)).toBeLessThan(10);
  expect(readRed(8, 8)).toBeGreaterThan(245);
});
