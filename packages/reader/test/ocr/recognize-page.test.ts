// These tests run the real models.
import { createRequire } from "node:module";
import { createCanvas, GlobalFonts, type SKRSContext2D } from "@napi-rs/canvas";
import { expect, test, vi } from "vitest";
import { ocrModels } from "../../../../dev/reading/ocr-models";
import { recognizePage } from "../../src/ocr/recognize-page";
import { findBox, listTexts } from "../sources/page-queries";

vi.setConfig({ testTimeout: 60_000 });

const FONT_FILE = "@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf";
GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT_FILE), "Plex");

const SIZE = 320;

/** Recognises a drawing whose origin is the centre of the page. */
async function recognizeDrawing(draw: (context: SKRSContext2D) => void, onProgress = vi.fn()) {
  const context = createCanvas(SIZE, SIZE).getContext("2d");
  context.fillStyle = "white";
  context.fillRect(0, 0, SIZE, SIZE);
  context.translate(SIZE / 2, SIZE / 2);
  context.fillStyle = "black";
  context.font = "18px Plex";
  draw(context);
  const { width, height, data } = context.getImageData(0, 0, SIZE, SIZE);
  const { text } = await recognizePage({ width, height, data }, ocrModels, onProgress);
  return text;
}

test.each([4, 93, 186, 265])("a page turned by %i° reads upright", async (degrees) => {
  const page = await recognizeDrawing((context) => {
    context.rotate((degrees * Math.PI) / 180);
    context.fillText("Storage jar with clip lid", -110, -20);
    context.fillText("3600", -110, 30);
    context.fillText("4032.00", 40, 30);
  });
  expect(page.boxes[0].text).toBe("Storage jar with clip lid");
  expect(findBox(page, "3600").x).toBeLessThan(findBox(page, "4032.00").x);
  expect(findBox(page, "3600").y).toBeCloseTo(findBox(page, "4032.00").y, -1);
});

test("red type after a black label is read", async () => {
  const page = await recognizeDrawing((context) => {
    context.fillText("Invoice number:", -120, 0);
    context.fillStyle = "red";
    context.fillText("270148", 14, 0);
  });
  expect(listTexts(page)?.join(" ")).toBe("Invoice number: 270148");
});

test("a number under a red stamp is read", async () => {
  const page = await recognizeDrawing((context) => {
    context.fillStyle = "red";
    context.fillText("PAID", -30, 4);
    context.fillStyle = "black";
    context.fillText("3305016471270582", -90, 0);
  });
  expect(listTexts(page)).toEqual(["3305016471270582"]);
});

test("progress reaches 1 on a blank page", async () => {
  const onProgress = vi.fn();
  await recognizeDrawing(() => {}, onProgress);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});
