import { parseMeasure } from "../../text/numbers";
import { classifyText, terms } from "../../text/terms";

const CM_PER_UNIT = { mm: 0.1, cm: 1, inch: 2.54, m: 100 };
type LengthUnit = keyof typeof CM_PER_UNIT;

const LENGTH_UNITS: Record<LengthUnit, RegExp> = {
  mm: terms`MM, 毫米`,
  cm: terms`CMS?, 厘米`,
  inch: terms`INCH(?:ES)?, INS?(?! [A-Z]), ", ''`,
  m: terms`(?<=[\d(] )M(?!3)`,
};

const CUBIC_FEET = terms`CU FT, CFT, FT3, CUBIC FEET, 才数, 材积`;
const CM3_PER_CUBIC_FOOT = 28_316.846592;
const CM3_PER_CUBIC_METRE = 1_000_000;

const SIDE = String.raw`(?:[LWHDB] ?:? ?)?(\d{1,4}(?:[.,]\d{1,3})?) ?(?:CM|MM|"|''|\(?[LWH]\)?)?`;

/** Three sides with their unit: "65.5*36*48cm", "L61 x W36 x H25". */
export const DIMENSIONS = new RegExp(
  String.raw`(?<!\d)${SIDE} ?[X*] ?${SIDE} ?[X*] ?${SIDE}(?: ?(?:INCH(?:ES)?|IN|M|S)(?![A-Z]))?`,
);

export function parseSides(foldedText: string): number[] | undefined {
  return DIMENSIONS.exec(foldedText)?.slice(1).map(parseMeasure);
}

/** `unitHints` are the texts that may name the unit of length, the most specific first. */
export function computeBoxCm3(sides: number[], unitHints: string[]): number {
  const namedUnit = unitHints.map((hint) => classifyText(hint, LENGTH_UNITS)).find(Boolean);
  const cmPerUnit = CM_PER_UNIT[namedUnit ?? guessLengthUnit(Math.max(...sides))];
  return sides.reduce((volume, side) => volume * side * cmPerUnit, 1);
}

function guessLengthUnit(longestSide: number): LengthUnit {
  if (longestSide < 3) return "m";
  return longestSide > 220 ? "mm" : "cm";
}

/** Converts cubic metres, or cubic feet where `unitHint` names them. */
export function convertToCm3(volume: number, unitHint: string): number {
  return volume * (CUBIC_FEET.test(unitHint) ? CM3_PER_CUBIC_FOOT : CM3_PER_CUBIC_METRE);
}
