export interface DecodedCharacter {
  text: string;
  probability: number;
  /** Where the character was emitted, as a fraction of the line's width. */
  position: number;
  followsSpace: boolean;
}

/** The model was trained mostly on Chinese and under-predicts the spaces between Latin words. */
const MIN_SPACE_PROBABILITY = 0.005;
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
  let followsSpace = false;

  for (let step = 0; step < stepCount; step++) {
    const row = probabilities.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const text = alphabet[findMaxIndex(row)] ?? "";
    const lastCharacter = characters.at(-1);

    if (text.trim() === "") {
      followsSpace ||= (row[spaceClass] ?? 0) > MIN_SPACE_PROBABILITY;
    } else if (text === previousText && lastCharacter) {
      lastCharacter.probability = Math.max(
        lastCharacter.probability,
        sumProbability(row, alphabet, text),
      );
    } else {
      const position = (step + 0.5) / stepCount;
      const probability = sumProbability(row, alphabet, text);
      characters.push({ text, probability, position, followsSpace });
      followsSpace = false;
    }
    previousText = text;
  }
  return characters;
}

function sumProbability(row: Float32Array, alphabet: string[], text: string): number {
  let sum = 0;
  for (let index = 0; index < row.length; index++) {
    const probability = row[index] ?? 0;
    if (probability > NEGLIGIBLE_PROBABILITY && alphabet[index] === text) sum += probability;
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
