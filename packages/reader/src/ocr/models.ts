import { BYTES_PER_PIXEL, type RgbaImage } from "./image";

export interface Tensor {
  data: Float32Array;
  dims: readonly number[];
}

/** Runs one model. Calls may overlap: the implementation queues or distributes them. */
export type Inference = (input: Tensor) => Promise<Tensor>;

/** The PP-OCRv4 models, run by whichever runtime the platform has. */
export interface OcrModels {
  /** From [1, 3, height, width] to the probability of text at each pixel. */
  runDetection: Inference;
  /** From [1, 3, 48, width] to [1, width / 8, alphabet.length] class probabilities. */
  runRecognition: Inference;
  alphabet: string[];
}

/** How one input plane is made: `(image[channel] / 255 - mean) / deviation`. */
export interface PlaneFormat {
  channel: number;
  mean: number;
  deviation: number;
}

export const CHANNELS = { red: 0, green: 1, blue: 2 } as const;

// prettier-ignore
const ASCII_FORMS: Record<string, string> = {
  "×": "x", "—": "-", "。": ".", "′": "'", "‘": "'", "’": "'", "“": '"', "”": '"',
};

/**
 * The text of each recognition class: the CTC blank, the dictionary's lines, then the space.
 * Full-width and typographic forms become ASCII, so several classes can share a text.
 */
export function parseAlphabet(dictionary: string): string[] {
  const characters = dictionary.replace(/\n$/, "").normalize("NFKC").split("\n");
  return ["", ...characters.map((character) => ASCII_FORMS[character] ?? character), " "];
}

export function createInputTensor(image: RgbaImage, planes: PlaneFormat[]): Tensor {
  const pixelCount = image.width * image.height;
  const data = new Float32Array(planes.length * pixelCount);
  planes.forEach(({ channel, mean, deviation }, planeIndex) => {
    for (let index = 0; index < pixelCount; index++) {
      const value = (image.data[index * BYTES_PER_PIXEL + channel] ?? 0) / 255;
      data[planeIndex * pixelCount + index] = (value - mean) / deviation;
    }
  });
  return { data, dims: [1, planes.length, image.height, image.width] };
}
