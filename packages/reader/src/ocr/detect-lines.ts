import { findBlobs, findPrincipalAngle, fitBox } from "./blobs";
import {
  chainTransforms,
  createRotation,
  createScaling,
  createTranslation,
  transformBounds,
  transformPoint,
  wrapAngle,
  type Point,
  type RotatedBox,
} from "./geometry";
import type { RgbaImage } from "./image";
import type { Inference } from "./models";
import { computeProbabilityMap } from "./probability-map";
import { findDominantAngle, isElongated } from "./text-angle";

/** Fewer pixels lose the 6-point captions of a bill of lading. */
const INPUT_PIXEL_COUNT = 1536 * 1152;
const MAX_UPSCALING = 2;
/** Beyond this angle, in radians, the model starts to merge the cells of a column into one line. */
const MAX_TEXT_ANGLE = 0.2;
const GROWTH_ALONG = 1.6;
const GROWTH_ACROSS = 1.3;

/** Finds the lines of text. Their boxes all point the same way, which may be upside down. */
export async function detectLines(
  image: RgbaImage,
  runDetection: Inference,
): Promise<RotatedBox[]> {
  const lines = await detectAtAngle(image, 0, runDetection);
  const textAngle = findDominantAngle(lines, Math.PI);
  if (Math.abs(textAngle) <= MAX_TEXT_ANGLE) return lines;
  return detectAtAngle(image, textAngle, runDetection);
}

async function detectAtAngle(
  image: RgbaImage,
  angle: number,
  runDetection: Inference,
): Promise<RotatedBox[]> {
  const bounds = transformBounds(createRotation(-angle), image);
  const scale = Math.min(
    Math.sqrt(INPUT_PIXEL_COUNT / (image.width * image.height)),
    MAX_UPSCALING,
  );
  const toImage = chainTransforms(
    createScaling(1 / scale, 1 / scale),
    createTranslation(bounds.x, bounds.y),
    createRotation(angle),
  );
  const view = { width: bounds.width * scale, height: bounds.height * scale, toImage };
  const probabilityMap = await computeProbabilityMap(image, view, runDetection);

  return fitLines(findBlobs(probabilityMap))
    .map(growBox)
    .map((box) => ({
      center: transformPoint(toImage, box.center),
      angle: box.angle + angle,
      width: box.width / scale,
      height: box.height / scale,
    }));
}

/** A short blob, such as a single digit, has no direction of its own and takes the page's. */
function fitLines(blobs: Point[][]): RotatedBox[] {
  const fits = blobs.map((pixels) => ({ pixels, box: fitBox(pixels, findPrincipalAngle(pixels)) }));
  const boxes = fits.map(({ box }) => box);
  const textAngle = findDominantAngle(boxes, Math.PI);
  return fits.map(({ pixels, box }) => {
    if (!isElongated(box)) return fitBox(pixels, textAngle);
    return { ...box, angle: textAngle + wrapAngle(box.angle - textAngle, Math.PI) };
  });
}

/** The model marks only the core of a line, shrunk in proportion to its area over its perimeter. */
function growBox(box: RotatedBox): RotatedBox {
  const growth = (box.width * box.height) / (box.width + box.height);
  return {
    ...box,
    width: box.width + GROWTH_ALONG * growth,
    height: box.height + GROWTH_ACROSS * growth,
  };
}
