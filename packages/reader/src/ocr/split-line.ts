import type { DecodedCharacter } from "./ctc";
import { sliceBox } from "./geometry";
import { BYTES_PER_PIXEL, type RgbaImage } from "./image";
import type { LineReading } from "./recognize-line";
import type { RecognizedText } from "./rectify-page";

/** Distances in line heights. A word space puts characters less than one apart. */
const MIN_CELL_GAP = 1.4;
const HALF_CHARACTER_WIDTH = 0.22;
/** In crop pixels: a table rule is narrower than this and leans by less. */
const RULE_RADIUS = 5;
const MIN_RULE_CONTRAST = 14;

/** Separates the table cells that were detected as one line, at wide gaps and at vertical rules. */
export function splitLine({ box, crop, characters }: LineReading): RecognizedText[] {
  const lineHeight = box.height / box.width;
  const rulePositions = findRulePositions(crop);
  const cells: DecodedCharacter[][] = [];
  let previousPosition = -Infinity;

  for (const character of characters) {
    const { position, text } = character;
    if (text === "|") {
      previousPosition = -Infinity;
      continue;
    }
    const followsGap = position - previousPosition > MIN_CELL_GAP * lineHeight;
    const followsRule = rulePositions.some((rule) => rule > previousPosition && rule <= position);
    if (followsGap || followsRule) cells.push([]);
    cells.at(-1)?.push(character);
    previousPosition = position;
  }

  const margin = HALF_CHARACTER_WIDTH * lineHeight;
  return cells.map((cell) => {
    const positions = cell.map(({ position }) => position);
    return {
      text: joinCharacters(cell),
      confidence: Math.min(...cell.map(({ probability }) => probability)),
      box: sliceBox(box, Math.min(...positions) - margin, Math.max(...positions) + margin),
    };
  });
}

function joinCharacters(characters: DecodedCharacter[]): string {
  const parts = characters.map(({ text, followsSpace }) => (followsSpace ? ` ${text}` : text));
  return parts.join("").trim();
}

/** Unlike the stem of a letter, a rule also crosses the margins above and below the text. */
function findRulePositions(crop: RgbaImage): number[] {
  const positions: number[] = [];
  for (let x = RULE_RADIUS; x < crop.width - RULE_RADIUS; x++) {
    let y = 0;
    while (y < crop.height && isThinStroke(crop, x, y)) y++;
    if (y === crop.height) positions.push((x + 0.5) / crop.width);
  }
  return positions;
}

function isThinStroke({ data, width }: RgbaImage, x: number, y: number): boolean {
  const readRed = (column: number): number => data[(y * width + column) * BYTES_PER_PIXEL] ?? 0;
  const paper = Math.min(readRed(x - RULE_RADIUS), readRed(x + RULE_RADIUS));
  const ink = Math.min(readRed(x - 1), readRed(x), readRed(x + 1));
  return paper - ink >= MIN_RULE_CONTRAST;
}
