import { decodeCharacters, type DecodedCharacter } from "./ctc";
import { chainTransforms, createBoxTransform, createScaling, type RotatedBox } from "./geometry";
import { BYTES_PER_PIXEL, warpImage, type RgbaImage } from "./image";
import { CHANNELS, createInputTensor, type OcrModels, type PlaneFormat } from "./models";

export interface LineReading {
  box: RotatedBox;
  /** The upright picture of `box` that the model read. */
  crop: RgbaImage;
  characters: DecodedCharacter[];
}

const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 32;
const MAX_INPUT_WIDTH = 4096;
const STEP_WIDTH = 8;
/** Narrow Latin letters need more steps than the model's native aspect ratio gives them. */
const WIDENING = 1.25;
const MIN_TRUSTED_PROBABILITY = 0.9;
/** Stretching a flatter crop would turn paper grain or a faded stamp into ink. */
const MIN_CONTRAST = 0.4;

const RED_ONLY = [CHANNELS.red, CHANNELS.red, CHANNELS.red];
const FULL_COLOR = [CHANNELS.blue, CHANNELS.green, CHANNELS.red];

/**
 * Reads the red channel first, in which a red company stamp vanishes from over the text. Red type
 * vanishes too, so a weak reading is repeated in colour.
 */
export async function recognizeLine(
  image: RgbaImage,
  box: RotatedBox,
  models: OcrModels,
): Promise<LineReading> {
  const crop = cropLine(image, box);
  const inRed = await readCrop(crop, RED_ONLY, models);
  if (getMeanProbability(inRed) >= MIN_TRUSTED_PROBABILITY) return { box, crop, characters: inRed };

  const inColor = await readCrop(crop, FULL_COLOR, models);
  const characters = scoreReading(inColor) > scoreReading(inRed) ? inColor : inRed;
  return { box, crop, characters };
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
  const stepCount = Math.round((WIDENING * INPUT_HEIGHT * box.width) / box.height / STEP_WIDTH);
  const width = Math.min(Math.max(stepCount * STEP_WIDTH, MIN_INPUT_WIDTH), MAX_INPUT_WIDTH);
  const toImage = chainTransforms(
    createScaling(1 / width, 1 / INPUT_HEIGHT),
    createBoxTransform(box),
  );
  return warpImage(image, toImage, { width, height: INPUT_HEIGHT });
}

async function readCrop(
  crop: RgbaImage,
  channels: number[],
  models: OcrModels,
): Promise<DecodedCharacter[]> {
  const planes = channels.map((channel) => stretchContrast(crop, channel));
  const output = await models.runRecognition(createInputTensor(crop, planes));
  return decodeCharacters(output.data, models.alphabet);
}

/** Maps the darkest and lightest values of a channel to ±1, which undoes shadows and faint ink. */
function stretchContrast({ data }: RgbaImage, channel: number): PlaneFormat {
  let darkest = 1;
  let lightest = 0;
  for (let offset = channel; offset < data.length; offset += BYTES_PER_PIXEL) {
    const value = (data[offset] ?? 0) / 255;
    darkest = Math.min(darkest, value);
    lightest = Math.max(lightest, value);
  }
  const deviation = Math.max(lightest - darkest, MIN_CONTRAST) / 2;
  return { channel, mean: lightest - deviation, deviation };
}

function getMeanProbability(characters: DecodedCharacter[]): number {
  const sum = characters.reduce((total, { probability }) => total + probability, 0);
  return sum / Math.max(characters.length, 1);
}

/** Rewards confident characters and penalises guesses, so that length alone does not win. */
function scoreReading(characters: DecodedCharacter[]): number {
  return characters.reduce((score, { probability }) => score + probability - 0.5, 0);
}
