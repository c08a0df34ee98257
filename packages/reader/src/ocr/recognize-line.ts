import { computeSum } from "../statistics";
import { decodeCharacters, type DecodedCharacter } from "./ctc";
import type { RotatedBox } from "./geometry";
import { BYTES_PER_PIXEL, cropImage, type RgbaImage } from "./image";
import { CHANNELS, createInputTensor, type OcrModels } from "./models";

const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 32;
const MAX_INPUT_WIDTH = 4096;
const STEP_WIDTH = 8;
/** Sentences keep their spaces when widened; short cells read better and faster as they are. */
const SENTENCE_WIDENING = 1.25;
const MIN_SENTENCE_ASPECT_RATIO = 4;
const MIN_TRUSTED_PROBABILITY = 0.9;
const MIN_REDNESS = 45;
const MIN_RED_SHARE = 0.005;
/** A character less probable than this counts against the reading that contains it. */
const NEUTRAL_PROBABILITY = 0.75;

const RED_ONLY = [CHANNELS.red, CHANNELS.red, CHANNELS.red];
const FULL_COLOR = [CHANNELS.blue, CHANNELS.green, CHANNELS.red];

/**
 * Reads the red channel first, in which a red company stamp vanishes from over the text. Red type
 * vanishes too, so a line with red in it, or one that reads badly, is also read in colour.
 */
export async function recognizeLine(
  image: RgbaImage,
  box: RotatedBox,
  models: OcrModels,
): Promise<DecodedCharacter[]> {
  const crop = cropLine(image, box);
  const inRed = await readCrop(crop, RED_ONLY, models);
  const isConfident = getMeanProbability(inRed) >= MIN_TRUSTED_PROBABILITY;
  if (isConfident && !hasRedInk(crop)) return inRed;

  const inColor = await readCrop(crop, FULL_COLOR, models);
  return scoreReading(inColor) > scoreReading(inRed) ? inColor : inRed;
}

/** How well `box` reads in its own direction; comparable between readings of the same line. */
export async function measureLegibility(
  image: RgbaImage,
  box: RotatedBox,
  models: OcrModels,
): Promise<number> {
  return scoreReading(await readCrop(cropLine(image, box), FULL_COLOR, models));
}

function cropLine(image: RgbaImage, box: RotatedBox): RgbaImage {
  const aspectRatio = box.width / box.height;
  const widening = aspectRatio >= MIN_SENTENCE_ASPECT_RATIO ? SENTENCE_WIDENING : 1;
  const stepCount = Math.round((widening * aspectRatio * INPUT_HEIGHT) / STEP_WIDTH);
  const width = Math.min(Math.max(stepCount * STEP_WIDTH, MIN_INPUT_WIDTH), MAX_INPUT_WIDTH);
  return cropImage(image, box, { width, height: INPUT_HEIGHT });
}

async function readCrop(
  crop: RgbaImage,
  channels: number[],
  models: OcrModels,
): Promise<DecodedCharacter[]> {
  const planes = channels.map((channel) => ({ channel, mean: 0.5, deviation: 0.5 }));
  const output = await models.runRecognition(createInputTensor(crop, planes));
  return decodeCharacters(output.data, models.alphabet);
}

function hasRedInk({ data, width, height }: RgbaImage): boolean {
  let redPixelCount = 0;
  for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
    const redness = (data[offset + CHANNELS.red] ?? 0) - (data[offset + CHANNELS.green] ?? 0);
    if (redness > MIN_REDNESS) redPixelCount++;
  }
  return redPixelCount > MIN_RED_SHARE * width * height;
}

function getMeanProbability(characters: DecodedCharacter[]): number {
  const sum = computeSum(characters.map(({ probability }) => probability));
  return sum / Math.max(characters.length, 1);
}

/** Rewards confident characters and penalises guesses, so that length alone does not win. */
function scoreReading(characters: DecodedCharacter[]): number {
  return characters.reduce(
    (score, { probability }) => score + probability - NEUTRAL_PROBABILITY,
    0,
  );
}
