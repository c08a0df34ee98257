import { toBase64 } from "@exodus/bytes/base64.js";
import { invertTransform } from "@iom/reader/ocr/geometry";
import { warpImage, type RgbaImage } from "@iom/reader/ocr/image";
import { recognizePage } from "@iom/reader/ocr/recognize-page";
import type { TextPage } from "@iom/reader/positioned-text";
import { captureOutcome, type Outcome } from "@iom/reader/sources/outcome";
import { expose } from "comlink";
import { createContext, drawReducedImage, encodeJpeg } from "../src/platform/documents/canvas.web";
import { loadOcrModels } from "./load-ocr-models";

const modelsPromise = loadOcrModels();

function waitForModels(): Promise<Outcome<null>> {
  return captureOutcome(() => modelsPromise.then(() => null));
}

function recognizeImage(
  uri: string,
  onProgress: (fraction: number) => void,
): Promise<Outcome<{ text: TextPage; imageUri: string }>> {
  return captureOutcome(async () => {
    const context = await drawReducedImage(uri);
    const photo = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
    const { text, imageToPage } = await recognizePage(photo, await modelsPromise, onProgress);
    const uprightPhoto = warpImage(photo, invertTransform(imageToPage), text);
    return { text, imageUri: await createDataUrl(uprightPhoto) };
  });
}

/** Unlike a blob: URL, a data URL is freed without being revoked. */
async function createDataUrl({ width, height, data }: RgbaImage): Promise<string> {
  const context = createContext({ width, height });
  context.putImageData(new ImageData(new Uint8ClampedArray(data), width), 0, 0);
  return `data:image/jpeg;base64,${toBase64(await encodeJpeg(context))}`;
}

const api = { waitForModels, recognizeImage };
export type OcrWorker = typeof api;
expose(api);
