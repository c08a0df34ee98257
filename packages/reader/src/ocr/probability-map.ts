import { chainTransforms, createTranslation, type Homography, type Size } from "./geometry";
import { warpImage, type RgbaImage } from "./image";
import { CHANNELS, createInputTensor, type Inference, type PlaneFormat } from "./models";

export interface ProbabilityMap {
  /** The probability of text at each pixel, row by row. */
  probabilities: Float32Array;
  width: number;
}

const INPUT_SIZE_MULTIPLE = 32;
/** Fixed, so that the result does not depend on how many workers share the bands. */
const BAND_COUNT = 4;
/** Rows of context on each side of a band, so that a line on its edge is seen whole. */
const BAND_OVERLAP = 32;

/** The model was trained on BGR planes with the ImageNet statistics in this order. */
const INPUT_PLANES: PlaneFormat[] = [
  { channel: CHANNELS.blue, mean: 0.485, deviation: 0.229 },
  { channel: CHANNELS.green, mean: 0.456, deviation: 0.224 },
  { channel: CHANNELS.red, mean: 0.406, deviation: 0.225 },
];

/** Runs detection on a view of `image`, in horizontal bands that workers can take in parallel. */
export async function computeProbabilityMap(
  image: RgbaImage,
  view: Size & { toImage: Homography },
  runDetection: Inference,
): Promise<ProbabilityMap> {
  const width = padLength(view.width);
  const height = padLength(view.height);
  const bandHeight = padLength(height / BAND_COUNT);
  const probabilities = new Float32Array(width * height);

  async function detectBand(top: number): Promise<void> {
    const bottom = Math.min(top + bandHeight, height);
    const inputTop = Math.max(top - BAND_OVERLAP, 0);
    const inputHeight = Math.min(bottom + BAND_OVERLAP, height) - inputTop;
    const toImage = chainTransforms(createTranslation(0, inputTop), view.toImage);
    const input = warpImage(image, toImage, { width, height: inputHeight });
    const { data } = await runDetection(createInputTensor(input, INPUT_PLANES));
    const band = data.subarray((top - inputTop) * width, (bottom - inputTop) * width);
    probabilities.set(band, top * width);
  }

  const bandCount = Math.ceil(height / bandHeight);
  await Promise.all(
    Array.from({ length: bandCount }, (_, index) => detectBand(index * bandHeight)),
  );
  return { probabilities, width };
}

function padLength(length: number): number {
  return Math.max(Math.ceil(Math.round(length) / INPUT_SIZE_MULTIPLE), 1) * INPUT_SIZE_MULTIPLE;
}
