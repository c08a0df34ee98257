import { computeSum } from "../statistics";
import { detectLines } from "./detect-lines";
import { sliceBox, type RotatedBox } from "./geometry";
import type { RgbaImage } from "./image";
import { MAX_RUNNER_COUNT } from "./inference-pool";
import type { OcrModels } from "./models";
import { measureLegibility, recognizeLine } from "./recognize-line";
import { rectifyPage, type RecognizedText, type RectifiedPage } from "./rectify-page";
import { splitLine } from "./split-line";
import { findRulePositions } from "./table-rules";

const DETECTION_PROGRESS = 0.25;
/** Enough to keep every runner busy, without holding the tensors of a whole page in memory. */
const CONCURRENT_LINE_COUNT = 2 * MAX_RUNNER_COUNT;
const ORIENTATION_SAMPLE_COUNT = 4;
/** In line heights: enough characters to tell upright text from inverted text. */
const ORIENTATION_SAMPLE_LENGTH = 6;

/** Reads a photo or scan at any rotation into an upright page. */
export async function recognizePage(
  image: RgbaImage,
  models: OcrModels,
  onProgress: (fraction: number) => void,
): Promise<RectifiedPage> {
  const detectedLines = await detectLines(image, models.runDetection);
  // Longest first, so that parallel workers finish together.
  detectedLines.sort((first, second) => getAspectRatio(second) - getAspectRatio(first));
  const lines = await orientLines(image, detectedLines, models);
  onProgress(DETECTION_PROGRESS);

  const runs = await recognizeLines(image, lines, models, (fraction) =>
    onProgress(DETECTION_PROGRESS + (1 - DETECTION_PROGRESS) * fraction),
  );
  onProgress(1);
  return rectifyPage(runs, image);
}

async function recognizeLines(
  image: RgbaImage,
  lines: RotatedBox[],
  models: OcrModels,
  onProgress: (fraction: number) => void,
): Promise<RecognizedText[]> {
  const totalLength = computeSum(lines.map(getAspectRatio));
  const queue = lines.entries();
  const runsByLine: RecognizedText[][] = [];
  let readLength = 0;

  async function drainQueue(): Promise<void> {
    for (const [index, line] of queue) {
      const characters = await recognizeLine(image, line, models);
      runsByLine[index] = splitLine(line, characters, findRulePositions(image, line));
      readLength += getAspectRatio(line);
      onProgress(Math.min(readLength / totalLength, 1));
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_LINE_COUNT }, drainQueue));
  return runsByLine.flat();
}

/** Reads a few lines both ways up, and turns every line over if that reads better. */
async function orientLines(
  image: RgbaImage,
  lines: RotatedBox[],
  models: OcrModels,
): Promise<RotatedBox[]> {
  const samples = lines
    .slice(0, ORIENTATION_SAMPLE_COUNT)
    .map((line) =>
      sliceBox(line, 0, Math.min(ORIENTATION_SAMPLE_LENGTH / getAspectRatio(line), 1)),
    );

  async function scoreSamples(boxes: RotatedBox[]): Promise<number> {
    const scores = await Promise.all(boxes.map((box) => measureLegibility(image, box, models)));
    return computeSum(scores);
  }

  const [score, invertedScore] = await Promise.all([
    scoreSamples(samples),
    scoreSamples(samples.map(invertBox)),
  ]);
  return invertedScore > score ? lines.map(invertBox) : lines;
}

function invertBox(box: RotatedBox): RotatedBox {
  return { ...box, angle: box.angle + Math.PI };
}

function getAspectRatio(box: RotatedBox): number {
  return box.width / box.height;
}
