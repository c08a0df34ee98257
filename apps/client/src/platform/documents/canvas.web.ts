import type { Size } from "@iom/reader/ocr/geometry";
import { limitImageSize } from "@iom/reader/ocr/image";
import { DocumentError } from "@iom/reader/sources/document-error";

type Context = OffscreenCanvasRenderingContext2D;

const JPEG_QUALITY = 0.8;

export function createContext({ width, height }: Size): Context {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`Cannot allocate a canvas of ${width} × ${height} pixels`);
  return context;
}

/** Decodes an image, with its EXIF orientation applied, onto a canvas of limited size. */
export async function drawReducedImage(uri: string, maxLength?: number): Promise<Context> {
  const response = await fetch(uri);
  const bitmap = await createImageBitmap(await response.blob()).catch((cause: unknown) => {
    throw new DocumentError("unreadable", "The image cannot be decoded", { cause });
  });
  const size = limitImageSize(bitmap, maxLength);
  const context = createContext(size);
  // Transparent pixels would otherwise read as black.
  context.fillStyle = "white";
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = "medium";
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  return context;
}

export async function encodeJpeg({ canvas }: Context): Promise<Uint8Array<ArrayBuffer>> {
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}
