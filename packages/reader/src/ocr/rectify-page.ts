import type { Rectangle, TextBox, TextPage } from "../positioned-text";
import {
  chainTransforms,
  createTranslation,
  transformBounds,
  transformBox,
  type Homography,
  type RotatedBox,
  type Size,
} from "./geometry";
import { estimatePerspective } from "./perspective";

/** A run of text where it lies in the photo, with `box.angle` in its reading direction. */
export interface RecognizedText extends Omit<TextBox, keyof Rectangle> {
  box: RotatedBox;
}

export interface RectifiedPage {
  text: TextPage;
  /** Maps the photo's pixels to the coordinates of `text`. */
  imageToPage: Homography;
}

/** Removes the rotation, skew and perspective of a photo from the text that was read in it. */
export function rectifyPage(runs: RecognizedText[], image: Size): RectifiedPage {
  const imageBoxes = runs.map(({ box }) => box);
  const perspective = estimatePerspective(imageBoxes, image);
  const { x, y, width, height } = transformBounds(perspective, image);
  const imageToPage = chainTransforms(perspective, createTranslation(-x, -y));
  const boxes = runs
    .map(({ box, ...run }) => ({ ...run, ...transformBox(imageToPage, box) }))
    .sort((first, second) => first.y - second.y);
  return {
    text: { origin: "ocr", width: Math.round(width), height: Math.round(height), boxes },
    imageToPage,
  };
}
