import { convertMlKitLine } from "@iom/reader/ocr/ml-kit-lines";
import { rectifyPage, type RecognizedText } from "@iom/reader/ocr/rectify-page";
import { findTextArea } from "@iom/reader/ocr/text-area";
import TextRecognition from "@react-native-ml-kit/text-recognition";
import { runUntilAborted } from "./abort";
import { reducePhoto, type Photo } from "./reduce-photo";
import type { DocumentPage, ExtractionOptions } from "./document-page";
import { drawUprightPhoto } from "./draw-upright-photo";

/** Text that fills less of the frame is read again from a crop, which keeps more of its pixels. */
const MIN_TEXT_COVERAGE = 0.5;

export async function recognizeImage(
  uri: string,
  { signal, onProgress }: ExtractionOptions,
): Promise<DocumentPage> {
  let photo = await reducePhoto(uri);
  let runs = await recognizeRuns(photo, signal);
  onProgress(0.5);

  const textArea = findTextArea(runs, photo);
  if (textArea.width * textArea.height < MIN_TEXT_COVERAGE) {
    photo = await reducePhoto(uri, textArea);
    runs = await recognizeRuns(photo, signal);
  }

  const page = rectifyPage(runs, photo);
  const imageUri = await drawUprightPhoto(photo.uri, page);
  onProgress(1);
  return { text: page.text, imageUri };
}

async function recognizeRuns(photo: Photo, signal: AbortSignal): Promise<RecognizedText[]> {
  const { blocks } = await runUntilAborted(signal, () => TextRecognition.recognize(photo.uri));
  return blocks.flatMap(({ lines }) => lines).flatMap(convertMlKitLine);
}
