export interface DecodedCharacter {
  text: string;
  probability: number;
  /** Where the character was emitted, as a fraction of the line's width. */
  position: number;
  followsSpace: boolean;
}

/** The model was trained mostly on Chinese and under-predicts the spaces between Latin words. */
const MIN_SPACE_PROBABILITY = 0.012;
/** The wide digits of a typewriter font look like faint spaces, which would cut a number in two. */
const MIN_SPACE_PROBABILITY_IN_NUMBER = 0.1;
const MAX_DIGIT_STEP_COUNT = 5;
const NEGLIGIBLE_PROBABILITY = 0.001;

/** Greedy CTC decoding of `probabilities`, which holds one row of `alphabet.length` per step. */
export function decodeCharacters(
  probabilities: Float32Array,
  alphabet: string[],
): DecodedCharacter[] {
  const stepCount = probabilities.length / alphabet.length;
  const spaceClass = alphabet.length - 1;
  const characters: DecodedCharacter[] = [];
  let previousText = "";
  let previousStep = 0;
  let spaceProbability = 0;

  for (let step = 0; step < stepCount; step++) {
    const row = probabilities.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const text = alphabet[findMaxIndex(row)] ?? "";
    const lastCharacter = characters.at(-1);

    if (text.trim() === "") {
      spaceProbability = Math.max(spaceProbability, row[spaceClass] ?? 0);
    } else if (text === previousText && lastCharacter) {
      lastCharacter.probability = Math.max(
        lastCharacter.probability,
        sumProbability(row, alphabet, text),
      );
    } else {
      const position = (step + 0.5) / stepCount;
      const probability = sumProbability(row, alphabet, text);
      const isInNumber =
        step - previousStep <= MAX_DIGIT_STEP_COUNT && continuesNumber(characters, text);
      const followsSpace =
        spaceProbability > (isInNumber ? MIN_SPACE_PROBABILITY_IN_NUMBER : MIN_SPACE_PROBABILITY);
      characters.push({ text, probability, position, followsSpace });
      previousStep = step;
      spaceProbability = 0;
    }
    previousText = text;
  }
  return characters;
}

function continuesNumber(characters: DecodedCharacter[], nextText: string): boolean {
  const ending = characters.slice(-2).map(({ text }) => text);
  return /\d[.,]?[\d.,]$/.test(ending.join("") + nextText);
}

/** Counts both cases of a letter: "X" and "x" differ only in size, and mean the same in a code. */
function sumProbability(row: Float32Array, alphabet: string[], text: string): number {
  const upperCaseText = text.toUpperCase();
  let sum = 0;
  for (let index = 0; index < row.length; index++) {
    const probability = row[index] ?? 0;
    if (probability <= NEGLIGIBLE_PROBABILITY) continue;
    if (alphabet[index]?.toUpperCase() === upperCaseText) sum += probability;
  }
  return Math.min(sum, 1);
}

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if ((values[index] ?? 0) > (values[maxIndex] ?? 0)) maxIndex = index;
  }
  return maxIndex;
}
