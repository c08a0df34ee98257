import type { DecodedCharacter } from "./ctc";
import { sliceBox, type RotatedBox } from "./geometry";
import type { RecognizedText } from "./rectify-page";

/** Distances in line heights. A word space puts characters less than one apart. */
const MIN_CELL_GAP = 1.4;
const HALF_CHARACTER_WIDTH = 0.25;

/** Separates the table cells that were detected as one line, at wide gaps and at vertical rules. */
export function splitLine(
  box: RotatedBox,
  characters: DecodedCharacter[],
  rulePositions: number[],
): RecognizedText[] {
  const lineHeight = box.height / box.width;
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
    const start = cell[0]?.position ?? 0;
    const end = cell.at(-1)?.position ?? 1;
    const characterConfidences = cell.map(({ probability }) => probability);
    return {
      text: joinCharacters(cell),
      confidence: Math.min(...characterConfidences),
      characterConfidences,
      box: sliceBox(box, start - margin, end + margin),
    };
  });
}

function joinCharacters(characters: DecodedCharacter[]): string {
  const parts = characters.map(({ text, followsSpace }) => (followsSpace ? ` ${text}` : text));
  // The model reads a label's colon and the space after it as one full-width colon.
  return parts
    .join("")
    .replace(/(\p{L}:)(?=[\p{L}\d])/gu, "$1 ")
    .trim();
}
