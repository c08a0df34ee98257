import { expect, test } from "vitest";
import { decodeCharacters } from "../../src/ocr/ctc";
import { parseAlphabet } from "../../src/ocr/models";

const CLASSES = ["blank", "1", "0", ",", "，", "X", "x", "space"];
const ALPHABET = parseAlphabet("1\n0\n,\n，\nX\nx\n");

function decodeSteps(...steps: Record<string, number>[]) {
  const probabilities = steps.flatMap((step) => CLASSES.map((name) => step[name] ?? 0));
  return decodeCharacters(new Float32Array(probabilities), ALPHABET);
}

test("a repeated class is one character unless a blank separates the repeats", () => {
  const characters = decodeSteps({ 1: 1 }, { 1: 1 }, { 0: 1 }, { blank: 1 }, { 0: 1 });
  expect(characters.map(({ text }) => text)).toEqual(["1", "0", "0"]);
});

test("a character's position is the middle of its step", () => {
  expect(decodeSteps({ blank: 1 }, { 1: 1 })).toMatchObject([{ position: 0.75 }]);
});

test("full-width and ASCII forms add their probabilities", () => {
  expect(decodeSteps({ "，": 0.5, ",": 0.25, blank: 0.25 })).toMatchObject([
    { text: ",", probability: 0.75 },
  ]);
});

test("a faint space under a blank is reported on the next character", () => {
  const characters = decodeSteps({ 1: 1 }, { blank: 0.875, space: 0.125 }, { 0: 1 });
  expect(characters.map(({ followsSpace }) => followsSpace)).toEqual([false, true]);
});

test("a very faint space does not cut a number", () => {
  const characters = decodeSteps({ 1: 1 }, { ",": 1 }, { blank: 0.98, space: 0.02 }, { 0: 1 });
  expect(characters.map(({ followsSpace }) => followsSpace)).toEqual([false, false, false]);
});

test("both cases of a letter add their probabilities", () => {
  expect(decodeSteps({ X: 0.5, x: 0.25, blank: 0.25 })).toMatchObject([
    { text: "X", probability: 0.75 },
  ]);
});
